import type { Tables, Tx } from '../platform';
import { availableQty, type Cause, lockStock, type Movement, move, placeKey } from './ledger';

type Line = { id: string; productId: string; qty: number };
type Reservation = Tables['reservations'];
type OrderCause = Cause & { orderId: string };

/**
 * Locks the stock and plans where the goods come from: one branch that has everything, the earliest
 * of `branchIds` first, or else several, led by the one that fills most lines. No plan means too little.
 */
export async function planReservation(
  tx: Tx,
  lines: readonly Line[],
  branchIds: readonly string[],
  safetyQty: number,
) {
  const stock = new Map(
    (
      await lockStock(
        tx,
        lines.map(({ productId }) => productId),
      )
    ).map((row) => [placeKey(row), availableQty(row, safetyQty)]),
  );
  const at = (productId: string, branchId: string) => stock.get(placeKey({ productId, branchId })) ?? 0;
  const available = (productId: string) =>
    branchIds.reduce((sum, branchId) => sum + at(productId, branchId), 0);
  const filled = (branchId: string) =>
    lines.filter(({ productId, qty }) => at(productId, branchId) >= qty).length;
  const ranked = branchIds.toSorted((a, b) => filled(b) - filled(a));
  const [leadBranchId] = ranked;
  if (!leadBranchId || lines.some(({ productId, qty }) => available(productId) < qty)) return { available };

  const picks = lines.flatMap(({ id: lineId, productId, qty: wanted }) => {
    let left = wanted;
    return ranked.flatMap((branchId) => {
      const qty = Math.min(left, at(productId, branchId));
      left -= qty;
      return qty > 0 ? { lineId, productId, branchId, qty } : [];
    });
  });
  return { available, plan: { leadBranchId, picks } };
}

export async function reserveStock(
  tx: Tx,
  picks: readonly Omit<Reservation, 'orderId'>[],
  cause: OrderCause,
) {
  await tx
    .insertInto('reservations')
    .values(picks.map((pick) => ({ ...pick, orderId: cause.orderId })))
    .execute();
  await move(
    tx,
    picks.map(({ productId, branchId, qty }) => ({
      productId,
      branchId,
      kind: 'reserve',
      reservedDelta: qty,
    })),
    cause,
  );
}

/** Removes an order's reservations and returns them. The caller holds the order's lock. */
async function takeReservations(tx: Tx, orderId: string) {
  const held = await tx.selectFrom('reservations').selectAll().where('orderId', '=', orderId).execute();
  if (held.length === 0) return { held, onHand: () => 0, unreserved: () => 0 };
  const rows = new Map(
    (
      await lockStock(
        tx,
        held.map(({ productId }) => productId),
      )
    ).map((row) => [placeKey(row), row]),
  );
  await tx.deleteFrom('reservations').where('orderId', '=', orderId).execute();
  const at = (place: Reservation) => rows.get(placeKey(place)) ?? { onHand: 0, reserved: 0 };
  return {
    held,
    onHand: (place: Reservation) => at(place).onHand,
    /** Below 0 where a count found fewer units than are reserved. */
    unreserved: (place: Reservation) => at(place).onHand - at(place).reserved,
  };
}

/** Ends a reservation. Goods that leave take the count no lower than 0, since a count may already lack them. */
function ending(held: Reservation, kind: Movement['kind'], onHand: number): Movement {
  return {
    ...held,
    kind,
    reservedDelta: -held.qty,
    onHandDelta: kind === 'release' ? 0 : -Math.min(held.qty, onHand),
  };
}

export async function endReservations(tx: Tx, kind: 'release' | 'hand_over', cause: OrderCause) {
  const { held, onHand } = await takeReservations(tx, cause.orderId);
  await move(
    tx,
    held.map((reservation) => ending(reservation, kind, onHand(reservation))),
    cause,
  );
}

/** Lets go of some units of a line, those at `branchId` first and those at the lead branch last. */
export async function releaseUnits(
  tx: Tx,
  line: Pick<Line, 'id' | 'qty'>,
  { missing, branchId, leadBranchId }: { missing: boolean; branchId?: string | null; leadBranchId: string },
  cause: OrderCause,
) {
  const { held, unreserved } = await takeReservations(tx, cause.orderId);
  const movements: Movement[] = [];
  let left = line.qty;
  const turn = (at: Reservation) => (at.branchId === branchId ? -1 : Number(at.branchId === leadBranchId));
  for (const reservation of held.toSorted((a, b) => turn(a) - turn(b))) {
    const qty = reservation.lineId === line.id ? Math.min(left, reservation.qty) : 0;
    // Missing units that a count has already left out do not come off again.
    const counted = Math.max(0, qty + unreserved(reservation));
    movements.push(ending({ ...reservation, qty }, missing ? 'missing' : 'release', counted));
    reservation.qty -= qty;
    left -= qty;
  }
  const kept = held.filter(({ qty }) => qty > 0);
  if (kept.length > 0) await tx.insertInto('reservations').values(kept).execute();
  await move(tx, movements, cause);
}

/** Moves the goods that other branches hold for an order, with their reservations, to its lead branch. */
export async function gatherStock(tx: Tx, branchId: string, cause: OrderCause) {
  const { held, onHand } = await takeReservations(tx, cause.orderId);
  const merged = new Map<string, Reservation>();
  for (const reservation of held)
    merged.set(reservation.lineId, {
      ...reservation,
      branchId,
      qty: reservation.qty + (merged.get(reservation.lineId)?.qty ?? 0),
    });
  if (merged.size > 0)
    await tx
      .insertInto('reservations')
      .values([...merged.values()])
      .execute();
  const transfers = held
    .filter((reservation) => reservation.branchId !== branchId)
    .flatMap((reservation): Movement[] => [
      ending(reservation, 'transfer', onHand(reservation)),
      {
        productId: reservation.productId,
        branchId,
        kind: 'transfer',
        onHandDelta: reservation.qty,
        reservedDelta: reservation.qty,
      },
    ]);
  await move(tx, transfers, cause);
}
