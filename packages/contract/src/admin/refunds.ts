import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, cents, id, instant, page, pageOf, text } from '../fields';
import { paymentMethod } from '../orders';

export const refundsErrors = { not_disputed: 409 } as const;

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
        payment: paymentMethod,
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
  closeDisputedRefund: endpoint({
    method: 'POST',
    path: '/api/admin/refunds/:id/charged-back',
    summary:
      'Close an owed refund without paying it, if the gateway shows its charge disputed or refunded in full',
    access: 'orders.correct',
    params: byId,
    body: z.object({ reason: text(300) }),
  }),
};
