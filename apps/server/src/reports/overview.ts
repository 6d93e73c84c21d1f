import { paymentMethod } from '@ferreteria/contract';
import { addDays, instantOf, localTime } from '@ferreteria/domain';
import { sql } from 'kysely';
import type { Catalog } from '../catalog';
import type { Db, Platform } from '../platform';
import { readAllBranches, readSettings } from '../store';

const shown = 10;
/** Low stock is looked for among this many of the best sellers. */
const watched = 500;

const noSales = () => ({ orders: 0, salesCents: 0 });

const paidSince = (db: Db, from: number) =>
  db.selectFrom('payments').innerJoin('orders', 'orders.id', 'payments.orderId').where('paidAt', '>=', from);

function readBestSellers(db: Db, from: number) {
  const kept = sql<number>`(${sql.ref('qty')} - ${sql.ref('refundedQty')})`;
  return paidSince(db, from)
    .innerJoin('order_lines', 'order_lines.orderId', 'orders.id')
    .select([
      'productId',
      sql<number>`sum(${kept})`.as('soldQty'),
      sql<number>`sum(${kept} * ${sql.ref('unitPriceCents')})`.as('salesCents'),
    ])
    .where('orders.state', '!=', 'cancelled')
    .whereRef('refundedQty', '<', 'qty')
    .groupBy('productId')
    .orderBy('salesCents', 'desc')
    .limit(watched)
    .execute();
}

export async function readOverview({ db, clock, catalog }: Platform & { catalog: Catalog }, days: number) {
  const { timeZone } = await readSettings(db);
  const today = localTime(clock.now(), timeZone).date;
  const byDay = Array.from({ length: days }, (_, place) => {
    const date = addDays(today, place + 1 - days);
    return { date, startsAt: instantOf(date, '00:00', timeZone), ...noSales() };
  });
  const from = Math.min(...byDay.map(({ startsAt }) => startsAt));
  const [branches, payments, refunded, bestSellers] = await Promise.all([
    readAllBranches(db),
    paidSince(db, from)
      .select(['paidAt', 'paidCents', 'method', 'branchId'])
      .$narrowType<{ paidAt: number }>()
      .execute(),
    db
      .selectFrom('refunds')
      .select((eb) => eb.fn.sum<number | null>('amountCents').as('cents'))
      .where('createdAt', '>=', from)
      .executeTakeFirst(),
    readBestSellers(db, from),
  ]);

  const whole = noSales();
  const byBranch = branches.map(({ id, active }) => ({ branchId: id, active, ...noSales() }));
  const byMethod = paymentMethod.options.map((method) => ({ method, ...noSales() }));
  for (const payment of payments) {
    const tallies = [
      whole,
      byDay.findLast(({ startsAt }) => startsAt <= payment.paidAt),
      byBranch.find(({ branchId }) => branchId === payment.branchId),
      byMethod.find(({ method }) => method === payment.method),
    ];
    for (const tally of tallies) {
      if (!tally) continue;
      tally.orders += 1;
      tally.salesCents += payment.paidCents;
    }
  }

  const sold = bestSellers.flatMap((row) => {
    const product = catalog.shelf().products.get(row.productId);
    return product
      ? {
          ...row,
          qty: row.soldQty,
          sku: product.sku,
          name: product.name,
          active: product.active,
          availableQty: product.availableQty,
        }
      : [];
  });
  return {
    ...whole,
    refundedCents: refunded?.cents ?? 0,
    byDay,
    byBranch: byBranch.filter(({ active, orders }) => active || orders > 0),
    byMethod,
    topProducts: sold.slice(0, shown),
    // Low means that what is left would not cover another such period.
    lowStock: sold
      .filter(({ active, availableQty, soldQty }) => active && availableQty < soldQty)
      .sort((a, b) => a.availableQty / a.soldQty - b.availableQty / b.soldQty)
      .slice(0, shown),
  };
}
