import { formatPesos } from '@ferreteria/domain';
import type { PaymentGateway } from '../payments';
import type { Db, Tables } from '../platform';

async function readPayments(db: Db) {
  const refundsIn = (state: Tables['refunds']['state']) =>
    db
      .selectFrom('refunds')
      .select((eb) => eb.fn.sum<number>('refunds.amountCents').as('cents'))
      .where('refunds.state', '=', state);
  const rows = await db
    .selectFrom('payments')
    .select((eb) => [
      'id',
      'orderId',
      'paidCents',
      'open',
      refundsIn('refunded').where('refunds.orderId', '=', eb.ref('payments.orderId')).as('refundedCents'),
      refundsIn('pending').where('refunds.orderId', '=', eb.ref('payments.orderId')).as('pendingCents'),
      refundsIn('charged_back')
        .where('refunds.orderId', '=', eb.ref('payments.orderId'))
        .as('chargedBackCents'),
    ])
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * The gateway's records cannot be read in the shop's snapshot. Amounts only grow, so each must lie
 * between the shop's own from before and from after the reading, counting what is still under way.
 * A refund settled by a dispute shows at the gateway only if it was made there, outside the shop.
 */
export async function gatewayProblems(db: Db, gateway: PaymentGateway | null): Promise<string[]> {
  const before = await readPayments(db);
  if (!gateway) {
    return [...before.values()].some(({ paidCents }) => paidCents > 0)
      ? ['There are payments, but no gateway is configured to compare them with.']
      : [];
  }
  const charges = new Map<string, { paidCents: number; refundedCents: number }>();
  const problems: string[] = [];
  for await (const charge of gateway.allCharges()) {
    if (charge.status !== 'approved') continue;
    if (charges.has(charge.attemptId)) problems.push(`Payment ${charge.attemptId} was charged twice.`);
    charges.set(charge.attemptId, { paidCents: charge.amountCents, refundedCents: charge.refundedCents });
  }
  const after = await readPayments(db);

  for (const [id, { paidCents }] of charges) {
    if (!after.has(id))
      problems.push(`The gateway took ${formatPesos(paidCents)} for payment ${id}, which has no order.`);
  }
  for (const [id, now] of after) {
    const earlier = before.get(id);
    const { paidCents, refundedCents } = charges.get(id) ?? { paidCents: 0, refundedCents: 0 };
    if (paidCents < (earlier?.paidCents ?? 0) || (paidCents > now.paidCents && !now.open)) {
      problems.push(
        `Order ${now.orderId} records ${formatPesos(now.paidCents)} paid, and the gateway ${formatPesos(paidCents)}.`,
      );
    }
    if (
      refundedCents < (earlier?.refundedCents ?? 0) ||
      refundedCents > (now.refundedCents ?? 0) + (now.pendingCents ?? 0) + (now.chargedBackCents ?? 0)
    ) {
      problems.push(
        `Order ${now.orderId} records ${formatPesos(now.refundedCents ?? 0)} refunded, and the gateway ${formatPesos(refundedCents)}.`,
      );
    }
  }
  return problems;
}
