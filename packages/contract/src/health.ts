import { z } from 'zod';
import { endpoint } from './endpoint';

export const healthApi = {
  getHealth: endpoint({
    method: 'GET',
    path: '/api/health',
    summary: '200 once ready to serve, `degraded` while jobs are stuck or late; 503 without the database',
    access: 'guest',
    response: z.object({
      status: z.enum(['ok', 'degraded']),
      version: z.string(),
      jobs: z.object({ stuck: z.int(), late: z.int() }),
    }),
  }),
};
