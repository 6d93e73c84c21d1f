import type { OrderEvent } from '@ferreteria/contract';
import type { Insertable, Selectable } from 'kysely';
import { type Db, found, recordChange, type Tables } from '../platform';

export type OrderRecord = Selectable<Tables['orders']>;
export type OrderLine = Tables['order_lines'];

const firstNumber = 10_000;
export const orderNumber = ({ serial }: { serial: number }) => String(firstNumber + serial);
export const serialOfNumber = (number: string) => Number(number) - firstNumber;

/** Every flow takes this lock first; the payment and the stock follow. */
export async function lockOrder(tx: Db, id: string): Promise<OrderRecord> {
  return found(await tx.selectFrom('orders').selectAll().where('id', '=', id).forUpdate().executeTakeFirst());
}

export function readLines(db: Db, orderId: string) {
  return db
    .selectFrom('order_lines')
    .selectAll()
    .where('orderId', '=', orderId)
    .orderBy('position')
    .execute();
}

export async function insertOrder(
  tx: Db,
  order: Omit<Insertable<Tables['orders']>, 'state' | 'lastEvent'>,
  lines: readonly OrderLine[],
) {
  const state = 'awaiting_payment';
  await tx
    .insertInto('orders')
    .values({ ...order, state, lastEvent: 1 })
    .execute();
  await tx.insertInto('order_lines').values(lines).execute();
  await tx
    .insertInto('order_events')
    .values({
      orderId: order.id,
      seq: 1,
      kind: 'state',
      state,
      note: null,
      amountCents: null,
      at: order.createdAt,
    })
    .execute();
}

export async function changeOrder(tx: Db, order: OrderRecord, change: Partial<OrderRecord>) {
  await tx.updateTable('orders').set(change).where('serial', '=', order.serial).execute();
  Object.assign(order, change);
}

type News = { kind: OrderEvent['kind']; note?: string | null; amountCents?: number; now: number };

/** Adds to a locked order's timeline, along with `change`, and wakes whoever is watching it. */
export async function addEvent(
  tx: Db,
  order: OrderRecord,
  { kind, note = null, amountCents, now }: News,
  change: Partial<OrderRecord> = {},
) {
  await changeOrder(tx, order, { ...change, lastEvent: order.lastEvent + 1, updatedAt: now });
  await tx
    .insertInto('order_events')
    .values({
      orderId: order.id,
      seq: order.lastEvent,
      kind,
      state: order.state,
      note,
      amountCents: amountCents ?? null,
      at: now,
    })
    .execute();
  await recordChange(tx, 'order', [order.id]);
}

export async function setRefundedQty(tx: Db, line: OrderLine, refundedQty: number) {
  await tx
    .updateTable('order_lines')
    .set({ refundedQty })
    .where('orderId', '=', line.orderId)
    .where('position', '=', line.position)
    .execute();
}

export async function markToForget(tx: Db, customerId: string) {
  await tx.updateTable('orders').set({ toForget: 1 }).where('customerId', '=', customerId).execute();
}

/** Removes what names the customer; the goods and the amounts stay for the books. */
export async function anonymiseOrders(tx: Db, ids: readonly string[]) {
  const blank = {
    address: null,
    contactName: '',
    contactPhone: null,
    searchText: '',
    trackingNumber: null,
    taxProfileId: null,
    toForget: 0,
  } as const;
  await tx.updateTable('orders').set(blank).where('id', 'in', ids).execute();
  await tx.updateTable('order_events').set({ note: null }).where('orderId', 'in', ids).execute();
}
