import { lockOrder } from '../orders';
import { changeRefund, readRefund } from '../payments';
import { type Db, found, type Tables } from '../platform';

export type RefundState = Tables['refunds']['state'];

/** Moves a refund on if it is still in one of the states `from`, and returns it with its locked order if so. */
export async function advanceRefund(
  tx: Db,
  id: string,
  from: readonly RefundState[],
  state: RefundState,
  now: number,
) {
  const order = await lockOrder(tx, found(await readRefund(tx, id)).orderId);
  const { amountCents, state: current } = found(await readRefund(tx, id));
  if (!from.includes(current)) return undefined;
  await changeRefund(tx, id, { state, settledAt: state === 'owed' ? null : now });
  return { order, amountCents };
}
