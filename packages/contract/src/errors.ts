import { z } from 'zod';
import { accountErrors } from './accounts';
import { invoiceErrors } from './invoices';
import { orderErrors } from './orders';

/** The codes that the app can meet, with their HTTP statuses. */
export const errorStatuses = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  limit_reached: 422,
  app_too_old: 426,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  ...accountErrors,
  ...invoiceErrors,
  ...orderErrors,
} as const;

export type ErrorCode = keyof typeof errorStatuses;

export const errorBody = z.object({
  error: z.object({
    code: z.string(),
    /** For developers; clients word the code. */
    message: z.string(),
    /** A code for each refused field, by dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    details: z.unknown().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBody>;
