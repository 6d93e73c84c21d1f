import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id, instant, page, pageOf } from '../fields';

export const stuckJob = z.object({
  id,
  kind: z.string(),
  attempts: z.int(),
  lastError: z.string().nullable(),
  createdAt: instant,
  nextTryAt: instant,
});

export const jobsApi = {
  listStuckJobs: endpoint({
    method: 'GET',
    path: '/api/admin/jobs',
    summary: 'Jobs that keep failing, oldest first',
    access: 'jobs.manage',
    query: z.object({ page }),
    response: pageOf(stuckJob),
  }),
  retryJob: endpoint({
    method: 'POST',
    path: '/api/admin/jobs/:id/retry',
    summary: 'Try a stuck job now',
    access: 'jobs.manage',
    params: z.object({ id: z.string().max(190) }),
  }),
};
