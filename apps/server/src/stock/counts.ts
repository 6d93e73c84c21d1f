import { sql } from 'kysely';
import { batchesOf, type Tx } from '../platform';
import { type Cause, lockStock, move, type Place, placeKey } from './ledger';

/** Reserved goods leave in full even where the count, which stops at 0, fell by less. */
const unitsMoved = sql<number>`case when kind in ('hand_over', 'missing', 'transfer') then reservedDelta else onHandDelta end`;

/**
 * Sets what is on hand, goods set aside included, and never touches reservations. A count taken at
 * `countedAt` is carried forward by what has moved since, and yields to a later count.
 */
export async function recordCounts(
  tx: Tx,
  counts: readonly (Place & { qty: number })[],
  cause: Cause & { countedAt?: number },
) {
  const countedAt = Math.min(cause.countedAt ?? cause.now, cause.now);
  const productIds = [...new Set(counts.map(({ productId }) => productId))];
  const rows = new Map((await lockStock(tx, productIds)).map((row) => [placeKey(row), row]));

  const movedSince = new Map<string, number>();
  for (const batch of countedAt < cause.now ? batchesOf(productIds) : []) {
    const sums = await tx
      .selectFrom('stock_movements')
      .select((eb) => ['productId', 'branchId', eb.fn.sum<number>(unitsMoved).as('delta')])
      .where('productId', 'in', batch)
      .where('at', '>', countedAt)
      .where('kind', '!=', 'count')
      .groupBy(['productId', 'branchId'])
      .execute();
    for (const sum of sums) movedSince.set(placeKey(sum), sum.delta);
  }

  const movements = counts.flatMap(({ productId, branchId, qty }) => {
    const key = placeKey({ productId, branchId });
    const row = rows.get(key);
    if ((row?.countedAt ?? 0) > countedAt) return [];
    const onHand = Math.max(0, qty + (movedSince.get(key) ?? 0));
    return {
      productId,
      branchId,
      kind: 'count' as const,
      onHandDelta: onHand - (row?.onHand ?? 0),
      countedAt,
    };
  });
  await move(tx, movements, cause);
}
