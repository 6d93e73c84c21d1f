import { fulfilments, maxCartLines, orderStates } from '@ferreteria/domain';
import { z } from 'zod';
import { addressData } from './addresses';
import { cardFacts, cardToken } from './cards';
import { endpoint } from './endpoint';
import { byId, cents, email, id, instant, lineQty, page, pageOf, queryFlag, queryInt, text } from './fields';
import { invoiceSummary } from './invoices';

export const orderErrors = {
  /** Details: `paymentDecline`. */
  payment_declined: 402,
  /** Details: `cartChanges`. */
  cart_changed: 409,
  cannot_cancel: 409,
  key_reused: 422,
  card_invalid: 422,
  payments_not_offered: 422,
  delivery_unavailable: 422,
  installments_unavailable: 422,
  below_minimum_charge: 422,
  over_cash_limit: 422,
  too_many_vouchers: 422,
  contact_unconfirmed: 422,
  /** The gateway needs `payer` for a voucher, and the account lacks a full name or an e-mail. */
  payer_required: 422,
} as const;

export const ordersPerPage = 20;

export const declineReason = z.enum([
  'declined',
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'authentication_failed',
  'installments_unavailable',
  'processing_error',
  'timed_out',
]);
export type DeclineReason = z.infer<typeof declineReason>;
export const paymentDecline = z.object({ reason: declineReason });

/** The values now in force for every line. `availableQty` is at the pickup branch, or overall; 0 when off sale. */
export const cartChanges = z.object({
  lines: z.array(z.object({ productId: id, unitPriceCents: cents, availableQty: z.int() })),
  shippingCents: cents,
  totalCents: cents,
});
export type CartChanges = z.infer<typeof cartChanges>;

export const paymentMethod = z.enum(['card', 'cash_voucher']);

export const orderEvent = z.object({
  seq: z.int(),
  kind: z.enum([
    'state',
    'challenge',
    'voucher',
    'tracking',
    'line_refunded',
    'returned',
    'refund_owed',
    'refund_paid',
    'invoice_requested',
    'invoice_issued',
    'invoice_failed',
  ]),
  /** The order's state once this had happened. */
  state: z.enum(orderStates),
  at: instant,
  /** Staff's words, or a tracking number. */
  note: z.string().nullable(),
  amountCents: cents.nullable(),
});
export type OrderEvent = z.infer<typeof orderEvent>;

export const orderLine = z.object({
  id,
  productId: id,
  sku: z.string(),
  name: z.string(),
  unit: z.string(),
  imageUrl: z.string(),
  qty: z.int(),
  unitPriceCents: cents,
  refundedQty: z.int(),
});

export const order = z.object({
  id,
  number: z.string(),
  state: z.enum(orderStates),
  cancelReason: z.enum(['customer', 'store', 'expired', 'declined']).nullable(),
  lines: z.array(orderLine),
  fulfilment: z.enum(fulfilments),
  addressSnapshot: addressData.nullable(),
  /** The pickup branch. */
  branchId: id.nullable(),
  /** Shown, with its QR, to collect a paid pickup order. */
  pickupCode: z.string().nullable(),
  carrier: z.string().nullable(),
  etaDays: z.int().nullable(),
  trackingNumber: z.string().nullable(),
  trackingUrl: z.string().nullable(),
  subtotalCents: cents,
  shippingCents: cents,
  totalCents: cents,
  /** Given back or owed, of which `refundPendingCents` has yet to be paid. */
  refundedCents: cents,
  refundPendingCents: cents,
  payment: paymentMethod,
  paymentStatus: z.enum(['pending', 'needs_action', 'awaiting_cash', 'paid', 'declined', 'void']),
  declineReason: declineReason.nullable(),
  /** The bank's page, while `needs_action`. */
  challengeUrl: z.string().nullable(),
  card: cardFacts.nullable(),
  installments: z.int(),
  /** Its barcode is this reference in Code 128. */
  voucherRef: z.string().nullable(),
  voucherExpiresAt: instant.nullable(),
  voucherUrl: z.string().nullable(),
  taxProfileId: id.nullable(),
  invoice: invoiceSummary.nullable(),
  events: z.array(orderEvent),
  createdAt: instant,
  updatedAt: instant,
});
export type Order = z.infer<typeof order>;

export const orderRequest = z
  .object({
    lines: z
      .array(z.object({ productId: id, qty: lineQty, unitPriceCents: cents }))
      .min(1)
      .max(maxCartLines),
    totalCents: cents,
    fulfilment: z.enum(fulfilments),
    branchId: id.nullish(),
    addressId: id.nullish(),
    carrier: text(40).nullish(),
    payment: paymentMethod,
    cardToken: cardToken.nullish(),
    /** Keep the card behind `cardToken` once it is approved. */
    saveCard: z.boolean().default(false),
    savedCardId: id.nullish(),
    installments: z.literal([1, 3, 6, 12]).default(1),
    taxProfileId: id.nullish(),
    payer: z.object({ name: text(120), email }).nullish(),
  })
  .superRefine((request, context) => {
    const refuse = (field: string, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const place = request.fulfilment === 'pickup' ? 'branchId' : 'addressId';
    if (!request[place]) refuse(place, 'required');
    if (request.fulfilment === 'parcel' && !request.carrier) refuse('carrier', 'required');
    if (request.payment === 'card' && !request.cardToken && !request.savedCardId)
      refuse('cardToken', 'required');
    if (request.cardToken && request.savedCardId) refuse('savedCardId', 'invalid');
    if (request.payment !== 'card' && request.installments > 1) refuse('installments', 'invalid');
  });
export type OrderRequest = z.input<typeof orderRequest>;

const idempotencyKey = z.string().regex(/^[\x21-\x7e]{1,128}$/);

export const ordersApi = {
  placeOrder: endpoint({
    method: 'POST',
    path: '/api/orders',
    summary: 'Place and pay for an order; 200 on a repeat, 202 while the payment is pending',
    access: 'customer',
    headers: z.looseObject({ 'idempotency-key': idempotencyKey }),
    body: orderRequest,
    response: order,
    statuses: [201, 200, 202],
  }),
  getOrderByKey: endpoint({
    method: 'GET',
    path: '/api/order-keys/:key',
    summary: 'The order that an idempotency key placed, a declined one included',
    access: 'customer',
    params: z.object({ key: idempotencyKey }),
    response: order,
  }),
  listOrders: endpoint({
    method: 'GET',
    path: '/api/orders',
    summary: 'Orders, newest first, 20 a page',
    access: 'customer',
    query: z.object({ page }),
    response: pageOf(order),
  }),
  getOrder: endpoint({
    method: 'GET',
    path: '/api/orders/:id',
    summary: 'An order',
    access: 'customer',
    params: byId,
    response: order,
  }),
  getOrderEvents: endpoint({
    method: 'GET',
    path: '/api/orders/:id/events',
    summary:
      'Events after `since`, with the order when there are any; waits up to 8 s for one unless `wait=false`',
    access: 'customer',
    params: byId,
    query: z.object({ since: queryInt(0, 1e9).default(0), wait: queryFlag.default(true) }),
    response: z.object({ events: z.array(orderEvent), order: order.nullable() }),
  }),
  receiveGatewayNotice: endpoint({
    method: 'POST',
    path: '/api/webhooks/payments',
    summary: "The payment gateway's signed notices",
    access: 'guest',
    rate: 'read',
    upload: true,
    maxBytes: 1024 * 1024,
  }),
  cancelOrder: endpoint({
    method: 'POST',
    path: '/api/orders/:id/cancel',
    summary: 'Cancel an order that is not yet being prepared, and refund it',
    access: 'customer',
    params: byId,
    response: order,
  }),
};
