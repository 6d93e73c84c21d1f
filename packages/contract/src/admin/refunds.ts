import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, cents, id, instant, page, pageOf } from '../fields';

export const refundsApi = {
  listRefundsOwed: endpoint({
    method: 'GET',
    path: '/api/admin/refunds',
    summary: 'Refunds that the gateway cannot make, oldest first',
    access: 'money.read',
    query: z.object({ page }),
    response: pageOf(
      z.object({
        id,
        orderId: id,
        number: z.string(),
        contactName: z.string(),
        contactPhone: z.string().nullable(),
        amountCents: cents,
        reason: z.string().nullable(),
        createdAt: instant,
      }),
    ),
  }),
  settleRefund: endpoint({
    method: 'POST',
    path: '/api/admin/refunds/:id/paid',
    summary: 'Record that a refund was paid by hand',
    access: 'orders.correct',
    params: byId,
  }),
};
