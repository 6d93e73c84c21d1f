import { type Db, newId, type Tables } from '../platform';

export type Payment = Tables['payments'];

/** The order's lock covers its payment and its refunds. */
export function readPayment(db: Db, orderId: string) {
  return db.selectFrom('payments').selectAll().where('orderId', '=', orderId).executeTakeFirstOrThrow();
}

export async function startPayment(
  tx: Db,
  fields: Pick<
    Payment,
    'orderId' | 'method' | 'amountCents' | 'installments' | 'source' | 'card' | 'createdAt'
  >,
): Promise<Payment> {
  const payment: Payment = {
    ...fields,
    id: newId(),
    status: 'pending',
    paidCents: 0,
    reference: null,
    declineReason: null,
    challengeUrl: null,
    voucherRef: null,
    voucherExpiresAt: null,
    voucherUrl: null,
    attention: null,
    open: 1,
    paidAt: null,
  };
  await tx.insertInto('payments').values(payment).execute();
  return payment;
}

export async function changePayment(tx: Db, payment: Payment, change: Partial<Payment>) {
  await tx.updateTable('payments').set(change).where('orderId', '=', payment.orderId).execute();
  Object.assign(payment, change);
}

/** Records a refund of up to `wantedCents`, never past what was paid. Cash cannot go back through the gateway. */
export async function addRefund(
  tx: Db,
  payment: Payment,
  wantedCents: number,
  reason: string | null,
  now: number,
) {
  const earlier = await tx
    .selectFrom('refunds')
    .select('amountCents')
    .where('orderId', '=', payment.orderId)
    .execute();
  const amountCents = Math.min(
    wantedCents,
    earlier.reduce((left, refund) => left - refund.amountCents, payment.paidCents),
  );
  if (amountCents <= 0) return undefined;
  const state = payment.method === 'card' ? ('pending' as const) : ('owed' as const);
  const refund = {
    id: newId(),
    orderId: payment.orderId,
    amountCents,
    state,
    reason,
    createdAt: now,
    settledAt: null,
  };
  await tx.insertInto('refunds').values(refund).execute();
  return refund;
}

export function readRefund(db: Db, id: string) {
  return db.selectFrom('refunds').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function readChargedBackCents(db: Db, orderId: string) {
  const { cents } = await db
    .selectFrom('refunds')
    .select((eb) => eb.fn.sum<number | null>('amountCents').as('cents'))
    .where('orderId', '=', orderId)
    .where('state', '=', 'charged_back')
    .executeTakeFirstOrThrow();
  return cents ?? 0;
}

export async function changeRefund(tx: Db, id: string, change: Partial<Tables['refunds']>) {
  await tx.updateTable('refunds').set(change).where('id', '=', id).execute();
}

export async function forgetRefundReasons(tx: Db, orderIds: readonly string[]) {
  await tx.updateTable('refunds').set({ reason: null }).where('orderId', 'in', orderIds).execute();
}
