import { type Actor, canMove, handOverStates, type OrderState } from '@ferreteria/domain';
import { notifyState } from '../notifications';
import { addEvent, type OrderRecord, readLines } from '../orders';
import { Refusal, type Tx } from '../platform';
import { refund } from '../refunds';
import { endReservations, moveStock } from '../stock';

export type Step = { actor: Actor; now: number; staffId?: string; note?: string | null };

/** The one way that a locked order changes state: its event, its stock and its notification commit with it. */
export async function moveOrder(
  tx: Tx,
  order: OrderRecord,
  to: OrderState,
  { actor, now, staffId, note }: Step,
  change: Partial<OrderRecord> = {},
) {
  if (!canMove(order, to, actor)) throw new Refusal(actor === 'customer' ? 'cannot_cancel' : 'wrong_state');
  await addEvent(
    tx,
    order,
    { kind: 'state', note, now },
    { cancelReason: null, ...change, state: to, stateAt: now },
  );
  if (to === 'cancelled' || handOverStates.includes(to)) {
    await endReservations(tx, to === 'cancelled' ? 'release' : 'hand_over', {
      orderId: order.id,
      staffId,
      now,
    });
  }
  if (order.cancelReason !== 'declined') await notifyState(tx, order.id, to, now);
}

/** Cancels and refunds what is left. Goods that had left the branch go back on sale only if `restock` says so. */
export async function cancelOrder(
  tx: Tx,
  order: OrderRecord,
  cancelReason: NonNullable<OrderRecord['cancelReason']>,
  step: Step & { restock?: boolean },
) {
  const hadLeft = handOverStates.includes(order.state);
  await moveOrder(tx, order, 'cancelled', step, { cancelReason });
  if (hadLeft && step.restock) {
    const returned = (await readLines(tx, order.id)).map((line) => ({
      productId: line.productId,
      branchId: order.branchId,
      kind: 'return' as const,
      onHandDelta: line.qty - line.refundedQty,
    }));
    await moveStock(tx, returned, { orderId: order.id, staffId: step.staffId, now: step.now });
  }
  await refund(tx, order, { reason: step.note, now: step.now });
}
