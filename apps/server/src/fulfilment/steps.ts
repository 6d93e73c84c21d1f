import type { Parsed } from '@ferreteria/contract';
import type { adminApi } from '@ferreteria/contract/admin';
import { canMove, handOverStates } from '@ferreteria/domain';
import { addEvent, type OrderRecord, readLines, setRefundedQty } from '../orders';
import { found, Refusal, type Tx } from '../platform';
import { refund } from '../refunds';
import { moveStock, releaseUnits } from '../stock';
import { cancelOrder, moveOrder, type Step } from '../transitions';
import { readPicks } from './views';

type Body<Name extends 'advanceOrder' | 'refundLine' | 'returnLine'> = Parsed<
  (typeof adminApi)[Name]
>['body'];

export async function advance(
  tx: Tx,
  order: OrderRecord,
  { to, pickupCode, override, trackingNumber }: Body<'advanceOrder'>,
  step: Step,
) {
  if (!canMove(order, to, 'clerk')) throw new Refusal('wrong_state');
  if (
    to !== 'preparing' &&
    (await readPicks(tx, order.id)).some(({ branchId }) => branchId !== order.branchId)
  )
    throw new Refusal('not_gathered');
  if (to === 'picked_up' && override && step.actor !== 'manager') throw new Refusal('forbidden');
  if (
    to === 'picked_up' &&
    !override &&
    pickupCode?.toUpperCase().replace(/[\s-]/g, '') !== order.pickupCode
  ) {
    throw new Refusal('pickup_code_wrong', { fields: { pickupCode: 'pickup_code_wrong' } });
  }
  if (to !== 'shipped') return moveOrder(tx, order, to, step);
  if (!trackingNumber) throw new Refusal('invalid_request', { fields: { trackingNumber: 'required' } });
  await moveOrder(tx, order, to, { ...step, note: trackingNumber }, { trackingNumber });
}

async function takeUnits(
  tx: Tx,
  order: OrderRecord,
  { lineId, qty, refundedQty }: Body<'refundLine' | 'returnLine'>,
) {
  const lines = await readLines(tx, order.id);
  const line = found(lines.find(({ id }) => id === lineId));
  if (line.refundedQty !== refundedQty) throw new Refusal('stale_edit');
  if (refundedQty + qty > line.qty) throw new Refusal('invalid_request', { fields: { qty: 'too_big' } });
  await setRefundedQty(tx, line, refundedQty + qty);
  const unitsLeft = lines.reduce((sum, each) => sum + each.qty - each.refundedQty, -qty);
  return { line, unitsLeft, cents: qty * line.unitPriceCents, note: `${qty} × ${line.name}` };
}

/** With nothing left to hand over the order is cancelled, which gives back its shipping too. */
export async function refundUnits(tx: Tx, order: OrderRecord, body: Body<'refundLine'>, step: Step) {
  if (!['paid', 'preparing', 'ready_for_pickup'].includes(order.state)) throw new Refusal('wrong_state');
  const { line, unitsLeft, cents, note } = await takeUnits(tx, order, body);
  const { now, staffId } = step;
  await releaseUnits(
    tx,
    { id: line.id, qty: body.qty },
    {
      missing: body.missing,
      branchId: body.branchId ?? (body.missing ? order.branchId : null),
      leadBranchId: order.branchId,
    },
    { orderId: order.id, staffId, now },
  );
  await addEvent(tx, order, {
    kind: 'line_refunded',
    note: `${note}: ${body.reason}`,
    amountCents: cents,
    now,
  });
  await refund(tx, order, { cents, reason: body.reason, now });
  if (unitsLeft === 0) await cancelOrder(tx, order, 'store', { ...step, note: body.reason });
}

export async function returnUnits(
  tx: Tx,
  order: OrderRecord,
  body: Body<'returnLine'>,
  { now, staffId }: Step,
) {
  if (![...handOverStates, 'delivered'].includes(order.state)) throw new Refusal('wrong_state');
  const { line, cents, note } = await takeUnits(tx, order, body);
  if (body.restock) {
    await moveStock(
      tx,
      [{ productId: line.productId, branchId: order.branchId, kind: 'return', onHandDelta: body.qty }],
      { orderId: order.id, staffId, now },
    );
  }
  await addEvent(tx, order, { kind: 'returned', note: `${note}: ${body.reason}`, amountCents: cents, now });
  await refund(tx, order, { cents, reason: body.reason, now });
}
