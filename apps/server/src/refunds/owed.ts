import { adminApi } from '@ferreteria/contract/admin';
import { audit } from '../audit';
import { addEvent, orderNumber } from '../orders';
import { type PaymentGateway, readPayment, readRefund } from '../payments';
import { type Db, found, type Http, isoTime, type Platform, Refusal, readPage, transact } from '../platform';
import { advanceRefund } from './advance';

/** A refund whose payment is flagged as disputed stays as it is until a manager has reviewed that. */
async function settle(tx: Db, id: string, state: 'paid_by_hand' | 'charged_back', now: number) {
  const settled = await advanceRefund(tx, id, ['owed'], state, now);
  if (!settled || (await readPayment(tx, settled.order.id)).attention === 'disputed')
    throw new Refusal('wrong_state');
  return settled;
}

/** The queue of refunds that the gateway cannot make, and the two ways out of it. */
export function registerOwedRefunds(
  { route }: Http,
  { db, clock, gateway }: Platform & { gateway: PaymentGateway | null },
) {
  route(adminApi.listRefundsOwed, async ({ query }) => {
    const owed = db
      .selectFrom('refunds')
      .innerJoin('orders', 'orders.id', 'refunds.orderId')
      .innerJoin('payments', 'payments.orderId', 'refunds.orderId')
      .selectAll('refunds')
      .select(['serial', 'contactName', 'contactPhone', 'payments.method as payment'])
      .where('refunds.state', '=', 'owed')
      .where((eb) => eb.or([eb('attention', 'is', null), eb('attention', '!=', 'disputed')]))
      .orderBy('refunds.createdAt');
    const { rows, total } = await readPage(db, owed, query.page);
    return {
      total,
      items: rows.map((row) => ({ ...row, number: orderNumber(row), createdAt: isoTime(row.createdAt) })),
    };
  });

  route(adminApi.settleRefund, ({ params, staff }) =>
    transact(db, async (tx) => {
      const now = clock.now();
      const { order, amountCents } = await settle(tx, params.id, 'paid_by_hand', now);
      await addEvent(tx, order, { kind: 'refund_paid', amountCents, now });
      await audit(tx, {
        by: staff,
        action: 'refund.paid',
        subject: orderNumber(order),
        before: { owedCents: amountCents },
        after: { owedCents: 0 },
        now,
      });
    }),
  );

  route(adminApi.closeDisputedRefund, async ({ params, body: { reason }, staff }) => {
    if (!gateway) throw new Refusal('payments_not_offered');
    const payment = await readPayment(db, found(await readRefund(db, params.id)).orderId);
    // Only the gateway's word can cancel a debt to a customer.
    const charge = await gateway.findCharge(payment).catch(() => {
      throw new Refusal('unavailable');
    });
    if (!charge || !(charge.disputed || charge.refundedCents >= payment.paidCents))
      throw new Refusal('not_disputed');
    await transact(db, async (tx) => {
      const now = clock.now();
      const { order, amountCents } = await settle(tx, params.id, 'charged_back', now);
      await addEvent(tx, order, { kind: 'state', note: reason, now });
      await audit(tx, {
        by: staff,
        action: 'refund.charged_back',
        subject: orderNumber(order),
        before: { owedCents: amountCents },
        after: { owedCents: 0, reason },
        now,
      });
    });
  });
}
