import { sql } from 'kysely';
import type { Db } from '../platform';
import { availableQty } from '../stock';

/** Reads what can be bought of some products, as a quantity for each of `branchIds`. */
export function stockReader(db: Db, branchIds: readonly string[], safetyQty: number) {
  const places = new Map(branchIds.map((id, place) => [id, place]));
  const none = branchIds.map(() => 0);

  return async (productIds: readonly string[]) => {
    // One row of text for each product takes a third of the time of a row for each branch.
    const rows = await db
      .selectFrom('stock')
      .select(['productId', sql<string>`group_concat(concat(branchId, ',', onHand - reserved))`.as('pairs')])
      .where('productId', 'in', productIds)
      .whereRef('onHand', '>', 'reserved')
      .groupBy('productId')
      .execute();
    const byProduct = new Map<string, number[]>();
    for (const { productId, pairs } of rows) {
      const stock = [...none];
      const parts = pairs.split(',');
      for (let at = 0; at < parts.length; at += 2) {
        const place = places.get(parts[at] ?? '');
        if (place !== undefined)
          stock[place] = availableQty({ onHand: Number(parts[at + 1]), reserved: 0 }, safetyQty);
      }
      byProduct.set(productId, stock);
    }
    return (productId: string): readonly number[] => byProduct.get(productId) ?? none;
  };
}
