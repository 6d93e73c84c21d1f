import type { MovementKind } from '@ferreteria/contract/admin';
import { sql } from 'kysely';
import { batchesOf, recordChange, type Tx } from '../platform';

export type Place = { productId: string; branchId: string };
export type Movement = Place & {
  kind: MovementKind;
  onHandDelta?: number;
  reservedDelta?: number;
  countedAt?: number;
};
export type Cause = { now: number; orderId?: string; staffId?: string; note?: string };

export const placeKey = ({ productId, branchId }: Place) => `${productId} ${branchId}`;

export function availableQty(
  { onHand, reserved }: { onHand: number; reserved: number },
  safetyQty: number,
): number {
  return Math.max(0, onHand - reserved - safetyQty);
}

/** Locks the products' rows at every branch, in key order, so that two carts cannot wait for each other. */
export async function lockStock(tx: Tx, productIds: readonly string[]) {
  const rows = [];
  for (const batch of batchesOf([...new Set(productIds)].sort())) {
    rows.push(
      await tx
        .selectFrom('stock')
        .selectAll()
        .where('productId', 'in', batch)
        .orderBy('productId')
        .orderBy('branchId')
        .forUpdate()
        .execute(),
    );
  }
  return rows.flat();
}

/** Past this many products, processes reload all stock instead of patching it. */
const patchLimit = 2000;

/** The only writer of `stock`: every change is also a row of the ledger. */
export async function move(tx: Tx, movements: readonly Movement[], { now, orderId, staffId, note }: Cause) {
  const inKeyOrder = movements
    .map((movement) => ({ key: placeKey(movement), movement }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  for (const batch of batchesOf(inKeyOrder.map(({ movement }) => movement))) {
    await tx
      .insertInto('stock')
      .values(
        batch.map(({ productId, branchId, onHandDelta = 0, reservedDelta = 0, countedAt = null }) => ({
          productId,
          branchId,
          onHand: onHandDelta,
          reserved: reservedDelta,
          countedAt,
        })),
      )
      .onConflict((conflict) =>
        conflict.columns(['productId', 'branchId']).doUpdateSet((eb) => ({
          onHand: sql`${eb.ref('stock.onHand')} + ${eb.ref('excluded.onHand')}`,
          reserved: sql`${eb.ref('stock.reserved')} + ${eb.ref('excluded.reserved')}`,
          countedAt: eb.fn.coalesce('excluded.countedAt', 'stock.countedAt'),
        })),
      )
      .execute();
    const entries = batch
      .filter(({ onHandDelta, reservedDelta }) => onHandDelta || reservedDelta)
      .map(({ productId, branchId, kind, onHandDelta = 0, reservedDelta = 0 }) => ({
        productId,
        branchId,
        kind,
        onHandDelta,
        reservedDelta,
        orderId: orderId ?? null,
        staffId: staffId ?? null,
        note: note ?? null,
        at: now,
      }));
    if (entries.length > 0) await tx.insertInto('stock_movements').values(entries).execute();
  }
  const changed = new Set(
    movements
      .filter(({ onHandDelta, reservedDelta }) => onHandDelta || reservedDelta)
      .map(({ productId }) => productId),
  );
  await recordChange(tx, 'stock', changed.size > patchLimit ? null : [...changed]);
}
