import { z } from 'zod';
import { addEvent, type OrderRecord } from '../orders';
import {
  addRefund,
  changePayment,
  changeRefund,
  type PaymentGateway,
  readPayment,
  readRefund,
} from '../payments';
import { type Db, enqueue, found, type Http, type Platform, transact } from '../platform';
import { advanceRefund, type RefundState } from './advance';
import { registerOwedRefunds } from './owed';

type Deps = Platform & { gateway: PaymentGateway | null };

const refundJob = { kind: 'refund', payload: z.object({ refundId: z.string() }) };

/** Owes the customer of a locked order up to `cents`, or all that is left, and returns the amount. */
export async function refund(
  tx: Db,
  order: OrderRecord,
  {
    cents = Number.POSITIVE_INFINITY,
    reason = null,
    now,
  }: { cents?: number; reason?: string | null; now: number },
) {
  const added = await addRefund(tx, await readPayment(tx, order.id), cents, reason, now);
  if (!added) return 0;
  if (added.state === 'pending') await enqueue(tx, refundJob, { refundId: added.id }, { now });
  else await addEvent(tx, order, { kind: 'refund_owed', amountCents: added.amountCents, now });
  return added.amountCents;
}

/** Asks the gateway for a refund that is in one of the states `from`, and records the answer. */
async function sendRefund(
  { db, clock, gateway }: Deps,
  refundId: string,
  from: readonly RefundState[] = ['pending'],
) {
  const asked = await readRefund(db, refundId);
  if (!asked || !from.includes(asked.state)) return;
  if (!gateway) throw new Error('No gateway is configured');
  const { orderId, amountCents, reason } = asked;
  const payment = await readPayment(db, orderId);
  const outcome = await gateway.refund({ refundId, amountCents, reference: found(payment.reference) });
  const made = outcome === 'refunded';
  // A gateway also refuses when money has gone back some other way, and then staff must not pay it again.
  const charge = made ? null : await gateway.findCharge(payment);
  const leftCents = charge?.disputed ? 0 : payment.paidCents - (charge?.refundedCents ?? 0);
  await transact(db, async (tx) => {
    const now = clock.now();
    const moved = await advanceRefund(
      tx,
      refundId,
      made ? ['pending'] : from,
      made ? 'refunded' : 'owed',
      now,
    );
    if (!moved) return;
    if (leftCents >= amountCents)
      return addEvent(tx, moved.order, { kind: made ? 'refund_paid' : 'refund_owed', amountCents, now });
    // The timeline promises nothing that a manager may yet close unpaid.
    await changePayment(tx, payment, { attention: 'disputed' });
    if (leftCents <= 0) return;
    // The part that has not gone back goes to the card as a refund of its own.
    await changeRefund(tx, refundId, { amountCents: amountCents - leftCents });
    await refund(tx, moved.order, { cents: leftCents, reason, now });
  });
}

/** A bank can turn a refund down days after the gateway made it, and then it is owed again. */
export const recheckRefund = (deps: Deps, refundId: string) =>
  sendRefund(deps, refundId, ['pending', 'refunded']);

/** Asks the gateway now, so that the reply shows the refund made. If it is slow or down, the jobs finish the work. */
export async function sendRefundsOf(deps: Deps, orderId: string) {
  const pending = await deps.db
    .selectFrom('refunds')
    .select('id')
    .where('orderId', '=', orderId)
    .where('state', '=', 'pending')
    .execute();
  await Promise.all(pending.map(({ id }) => deps.waitBriefly(sendRefund(deps, id), 2000)));
}

export function registerRefunds(http: Http, deps: Deps) {
  deps.jobs.handle(refundJob, ({ refundId }) => sendRefund(deps, refundId));
  registerOwedRefunds(http, deps);
}
