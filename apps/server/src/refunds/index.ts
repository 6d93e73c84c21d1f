import { z } from 'zod';
import { addEvent, type OrderRecord } from '../orders';
import { addRefund, changePayment, type PaymentGateway, readPayment, readRefund } from '../payments';
import { type Db, enqueue, found, type Http, type Platform, transact } from '../platform';
import { advanceRefund } from './advance';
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

async function sendRefund({ db, clock, gateway }: Deps, refundId: string) {
  const { state, orderId, amountCents } = found(await readRefund(db, refundId));
  if (state !== 'pending') return;
  if (!gateway) throw new Error('No gateway is configured');
  const payment = await readPayment(db, orderId);
  const outcome = await gateway.refund({ refundId, amountCents, reference: found(payment.reference) });
  // A gateway also refuses when the money has gone back some other way, and then staff must not pay it again.
  const charge = outcome === 'impossible' ? await gateway.findCharge(payment) : null;
  const alreadyBack = charge && (charge.disputed || charge.refundedCents + amountCents > payment.paidCents);
  await transact(db, async (tx) => {
    const now = clock.now();
    const made = outcome === 'refunded';
    const moved = await advanceRefund(tx, refundId, 'pending', made ? 'refunded' : 'owed', now);
    // The timeline promises nothing that a manager may yet close unpaid.
    if (alreadyBack) await changePayment(tx, payment, { attention: 'disputed' });
    else if (moved)
      await addEvent(tx, moved.order, { kind: made ? 'refund_paid' : 'refund_owed', amountCents, now });
  });
}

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
