import { adminApi } from '@ferreteria/contract/admin';
import { z } from 'zod';
import { audit } from '../audit';
import { addEvent, lockOrder, type OrderRecord, orderNumber } from '../orders';
import {
  addRefund,
  changePayment,
  changeRefund,
  type PaymentGateway,
  readPayment,
  readRefund,
} from '../payments';
import {
  type Db,
  enqueue,
  found,
  type Http,
  isoTime,
  type Platform,
  Refusal,
  readPage,
  transact,
} from '../platform';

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

/** Moves a refund on if it is still in state `from`, and returns it with its order if so. */
async function advanceRefund(
  tx: Db,
  id: string,
  from: 'pending' | 'owed',
  state: 'owed' | 'refunded' | 'paid_by_hand',
  now: number,
) {
  const order = await lockOrder(tx, found(await readRefund(tx, id)).orderId);
  const { amountCents, state: current } = found(await readRefund(tx, id));
  if (current !== from) return undefined;
  await changeRefund(tx, id, { state, settledAt: state === 'owed' ? null : now });
  await addEvent(tx, order, { kind: state === 'owed' ? 'refund_owed' : 'refund_paid', amountCents, now });
  return { order, amountCents };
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
    await advanceRefund(tx, refundId, 'pending', outcome === 'refunded' ? 'refunded' : 'owed', clock.now());
    if (alreadyBack) await changePayment(tx, payment, { attention: 'disputed' });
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

export function registerRefunds({ route }: Http, deps: Deps) {
  const { db, clock, jobs } = deps;
  jobs.handle(refundJob, ({ refundId }) => sendRefund(deps, refundId));

  route(adminApi.listRefundsOwed, async ({ query }) => {
    const owed = db
      .selectFrom('refunds')
      .innerJoin('orders', 'orders.id', 'refunds.orderId')
      .selectAll('refunds')
      .select(['serial', 'contactName', 'contactPhone'])
      .where('refunds.state', '=', 'owed')
      .where(
        'orderId',
        'not in',
        db.selectFrom('payments').select('orderId').where('attention', '=', 'disputed'),
      )
      .orderBy('refunds.createdAt');
    const { rows, total } = await readPage(owed, query.page);
    return {
      total,
      items: rows.map((row) => ({ ...row, number: orderNumber(row), createdAt: isoTime(row.createdAt) })),
    };
  });

  route(adminApi.settleRefund, ({ params, staff }) =>
    transact(db, async (tx) => {
      const settled = await advanceRefund(tx, params.id, 'owed', 'paid_by_hand', clock.now());
      if (!settled || (await readPayment(tx, settled.order.id)).attention === 'disputed')
        throw new Refusal('wrong_state');
      await audit(tx, {
        by: staff,
        action: 'refund.paid',
        subject: orderNumber(settled.order),
        before: { owedCents: settled.amountCents },
        after: { owedCents: 0 },
        now: clock.now(),
      });
    }),
  );
}
