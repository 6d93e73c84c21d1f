import { fulfilments, orderStates } from '@ferreteria/domain';
import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, cents, id, instant, lineQty, optionalText, pageOf, text } from '../fields';
import { order, paymentMethod } from '../orders';
import { searchedPage } from './paging';

export const counterErrors = { wrong_state: 409, not_gathered: 409, pickup_code_wrong: 422 } as const;

const orderFlag = z.enum(['uncollected', 'short_stock', 'wrong_amount', 'disputed']);
export type OrderFlag = z.infer<typeof orderFlag>;

export const orderRow = z.object({
  id,
  number: z.string(),
  state: z.enum(orderStates),
  fulfilment: z.enum(fulfilments),
  branchId: id,
  contactName: z.string(),
  contactPhone: z.string().nullable(),
  totalCents: cents,
  payment: paymentMethod,
  flags: z.array(orderFlag),
  createdAt: instant,
});
export type OrderRow = z.infer<typeof orderRow>;

/** The pickup code is left out: the customer brings it. */
export const adminOrder = order.omit({ pickupCode: true, challengeUrl: true }).extend({
  ...orderRow.pick({ branchId: true, contactName: true, contactPhone: true, flags: true }).shape,
  /** Where the goods that are still set aside sit. */
  picks: z.array(z.object({ lineId: id, branchId: id, qty: z.int() })),
  paidCents: cents,
  /** Refunds that a dispute settled, which `refundedCents` leaves out. */
  chargedBackCents: cents,
});
export type AdminOrder = z.infer<typeof adminOrder>;

const onOrder = { method: 'POST', params: byId, response: adminOrder } as const;

/** `refundedQty` is what the screen showed, so that a repeated click cannot refund twice. */
const lineCorrection = z.object({ lineId: id, qty: lineQty, refundedQty: z.int().min(0), reason: text(300) });

export const counterApi = {
  listAdminOrders: endpoint({
    method: 'GET',
    path: '/api/admin/orders',
    summary:
      "Orders, newest first; the `queue` is what needs doing, oldest first. A clerk sees their branch's",
    access: 'orders.read',
    query: searchedPage.extend({
      view: z.enum(['queue', 'attention']).optional(),
      state: z.enum(orderStates).optional(),
      branch: id.optional(),
    }),
    response: pageOf(orderRow),
  }),
  getAdminOrder: endpoint({
    method: 'GET',
    path: '/api/admin/orders/:id',
    summary: 'An order',
    access: 'orders.read',
    params: byId,
    response: adminOrder,
  }),
  advanceOrder: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/advance',
    summary:
      "Take the next step; `picked_up` needs the code or a manager's override, and `shipped` a tracking number",
    access: 'orders.advance',
    body: z.object({
      to: z.enum(orderStates),
      pickupCode: optionalText(40),
      override: z.boolean().default(false),
      trackingNumber: optionalText(60),
    }),
  }),
  gatherOrder: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/gather',
    summary: 'Record that the goods from other branches have reached the lead branch',
    access: 'orders.advance',
  }),
  correctTracking: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/tracking',
    summary: 'Correct the tracking number',
    access: 'orders.advance',
    body: z.object({ trackingNumber: text(60) }),
  }),
  confirmPayment: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/confirm-payment',
    summary: 'Ask the gateway about the payment now',
    access: 'orders.correct',
  }),
  clearAttention: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/reviewed',
    summary: 'Mark a flagged payment as looked at',
    access: 'orders.correct',
  }),
  cancelAdminOrder: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/cancel',
    summary: 'Cancel an order and refund what is left of it',
    access: 'orders.correct',
    body: z.object({
      reason: text(300),
      /** Goods that had left are back on the shelf. */ restock: z.boolean().default(false),
    }),
  }),
  refundLine: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/line-refunds',
    summary:
      'Refund units that have not left; `missing` also takes them off the count at `branchId`, or at the lead branch',
    access: 'orders.correct',
    body: lineCorrection.extend({ missing: z.boolean(), branchId: id.nullish() }),
  }),
  returnLine: endpoint({
    ...onOrder,
    path: '/api/admin/orders/:id/returns',
    summary: 'Take back units that were handed over; `restock` puts them on sale again',
    access: 'orders.correct',
    body: lineCorrection.extend({ restock: z.boolean() }),
  }),
};
