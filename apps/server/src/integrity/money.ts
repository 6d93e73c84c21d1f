import { formatPesos } from '@ferreteria/domain';
import type { Tx } from '../platform';

function readAccounts(tx: Tx) {
  return tx
    .selectFrom('orders')
    .leftJoin('payments', 'payments.orderId', 'orders.id')
    .select((eb) => [
      'orders.id',
      'state',
      'subtotalCents',
      'shippingCents',
      'totalCents',
      'amountCents',
      'paidCents',
      eb
        .selectFrom('order_lines')
        .select((line) => line.fn.sum<number>(line('qty', '*', line.ref('unitPriceCents'))).as('cents'))
        .whereRef('order_lines.orderId', '=', 'orders.id')
        .as('linesCents'),
      eb
        .selectFrom('refunds')
        .select((refund) => refund.fn.sum<number>('refunds.amountCents').as('cents'))
        .whereRef('refunds.orderId', '=', 'orders.id')
        .as('refundsCents'),
    ])
    .execute();
}

function* faultsOf(order: Awaited<ReturnType<typeof readAccounts>>[number]) {
  const { state, subtotalCents, shippingCents, totalCents, amountCents, linesCents } = order;
  const paidCents = order.paidCents ?? 0;
  const refundsCents = order.refundsCents ?? 0;
  const [total, paid, refunded] = [totalCents, paidCents, refundsCents].map(formatPesos);

  if (linesCents !== subtotalCents || subtotalCents + shippingCents !== totalCents)
    yield `totals ${total}, which is not its lines plus shipping`;
  if (amountCents !== totalCents) yield `has no payment for its total of ${total}`;
  if (refundsCents > paidCents) yield `refunds ${refunded} of ${paid} paid`;
  if (state === 'cancelled' && refundsCents < paidCents)
    yield `is cancelled and refunds only ${refunded} of ${paid} paid`;
  if (state === 'awaiting_payment' && paidCents === totalCents)
    yield `awaits a payment of ${total} that was made`;
  if (state !== 'cancelled' && state !== 'awaiting_payment' && paidCents !== totalCents)
    yield `is ${state} with ${paid} paid of ${total}`;
}

export async function moneyProblems(tx: Tx): Promise<string[]> {
  const problems = (await readAccounts(tx)).flatMap((order) =>
    [...faultsOf(order)].map((fault) => `Order ${order.id} ${fault}.`),
  );
  for (const table of ['payments', 'refunds'] as const) {
    const orphans = await tx
      .selectFrom(table)
      .leftJoin('orders', 'orders.id', 'orderId')
      .select('orderId')
      .where('orders.id', 'is', null)
      .execute();
    problems.push(...orphans.map(({ orderId }) => `Order ${orderId} has ${table} but does not exist.`));
  }
  return problems;
}
