import { z } from 'zod';
import { endpoint } from '../endpoint';
import { instant, pageOf } from '../fields';
import { searchedPage } from './paging';

const values = z.record(z.string(), z.unknown());

export const auditApi = {
  listAudit: endpoint({
    method: 'GET',
    path: '/api/admin/audit',
    summary: 'Changes by staff, newest first, with the fields that changed',
    access: 'audit.read',
    query: searchedPage,
    response: pageOf(
      z.object({
        id: z.int(),
        at: instant,
        staffName: z.string(),
        action: z.string(),
        subject: z.string(),
        before: values,
        after: values,
      }),
    ),
  }),
};
