import { lockOrder } from '../orders';
import { changeRefund, readRefund } from '../payments';
import { type Db, found } from '../platform';

/** Moves a refund on if it is still in state `from`, and returns it with its locked order if so. */
export async function advanceRefund(
  tx: Db,
  id: string,
  from: 'pending' | 'owed',
  state: 'owed' | 'refunded' | 'paid_by_hand' | 'charged_back',
  now: number,
) {
  const order = await lockOrder(tx, found(await readRefund(tx, id)).orderId);
  const { amountCents, state: current } = found(await readRefund(tx, id));
  if (current !== from) return undefined;
  await changeRefund(tx, id, { state, settledAt: state === 'owed' ? null : now });
  return { order, amountCents };
}
