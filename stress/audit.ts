import { readFileSync } from 'node:fs';
import type { Db } from '../apps/server/src/platform';
import type { Day } from './customers';
import { scarceQty } from './opening';

/** Replays the ledger: no reservation may have taken more than was on the shelf at that moment. */
async function* oversold(db: Db, { shop }: Day) {
  const free = new Map<string, number>();
  for (const movement of await db.selectFrom('stock_movements').selectAll().orderBy('id').execute()) {
    const shelf = `${movement.productId} ${movement.branchId}`;
    const left = (free.get(shelf) ?? 0) + movement.onHandDelta - movement.reservedDelta;
    free.set(shelf, left);
    if (movement.kind === 'reserve' && left < 0) yield `Order ${movement.orderId} took more than there was.`;
  }
  const sold = await db
    .selectFrom('order_lines')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select((eb) => ['sku', eb.fn.sum<number>('qty').as('qty')])
    .where('state', '!=', 'cancelled')
    .where(
      'productId',
      'in',
      shop.scarce.map(({ productId }) => productId),
    )
    .groupBy('sku')
    .execute();
  for (const { sku, qty } of sold) if (qty > scarceQty) yield `${qty} of ${sku} were sold, of ${scarceQty}.`;
}

async function readOrders(db: Db) {
  const rows = await db.selectFrom('orders').selectAll().execute();
  const orders = new Map(
    rows.map((row) => [row.id, { ...row, events: [] as { kind: string; state: string; at: number }[] }]),
  );
  for (const event of await db.selectFrom('order_events').selectAll().orderBy('seq').execute())
    orders.get(event.orderId)?.events.push(event);
  return orders;
}
type Orders = Awaited<ReturnType<typeof readOrders>>;

function* brokenPromises(orders: Orders, { receipts }: Day) {
  const orderOfKey = new Map<string, string>();
  for (const { key, order: told, agreedCents } of receipts) {
    const kept = orders.get(told.id);
    if ((orderOfKey.get(key) ?? told.id) !== told.id) yield `The key ${key} placed two orders.`;
    orderOfKey.set(key, told.id);
    if (!kept) yield `Order ${told.id} was acknowledged and is gone.`;
    else if (kept.totalCents !== agreedCents)
      yield `Order ${told.id} costs what its customer did not agree to.`;
    else if (
      told.events.some(
        ({ seq, kind, state }) =>
          kept.events[seq - 1]?.kind !== kind || kept.events[seq - 1]?.state !== state,
      )
    ) {
      yield `Order ${told.id} lost an event that its customer saw.`;
    }
  }
}

const statesOf = ({ events }: { events: { kind: string; state: string }[] }) =>
  events.filter(({ kind }) => kind === 'state').map(({ state }) => state);

/** Money goes back for a cancellation or for units, and for nothing else. */
async function* wrongRefunds(db: Db, orders: Orders) {
  const owed = new Map<string, number>();
  const add = (id: string, cents: number) => owed.set(id, (owed.get(id) ?? 0) + cents);
  for (const line of await db.selectFrom('order_lines').selectAll().execute())
    add(line.orderId, line.refundedQty * line.unitPriceCents);
  for (const refund of await db.selectFrom('refunds').selectAll().execute())
    add(refund.orderId, -refund.amountCents);
  for (const order of orders.values()) {
    if (order.state !== 'cancelled' && owed.get(order.id) !== 0)
      yield `Order ${order.id} was refunded more or less than its returned units.`;
    if (statesOf(order).filter((state) => state === 'paid').length > 1)
      yield `Order ${order.id} became paid twice.`;
  }
}

/** Each state has its own words, so different texts are different messages; a repeated text is a resend. */
function* unsentMessages(orders: Orders, sent: Set<string>) {
  const counts = new Map<string, number>();
  for (const line of sent) {
    const { channel, text } = JSON.parse(line);
    const key = `${channel} ${/\/orders\/(\S+)/.exec(text)?.[1]}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  for (const order of orders.values()) {
    const states = statesOf(order);
    const push = order.cancelReason === 'declined' ? 0 : new Set(states).size - 1;
    const mail =
      Number(states.includes('paid')) +
      Number(order.events.some(({ kind, state }) => kind === 'voucher' && state === 'awaiting_payment'));
    for (const [channel, due] of Object.entries({ push, mail })) {
      const went = counts.get(`${channel} ${order.id}`) ?? 0;
      if (went !== due) yield `Order ${order.id} was due ${due} by ${channel} and got ${went}.`;
    }
  }
}

async function listOf(problems: AsyncIterable<string> | Iterable<string>) {
  const list = [];
  for await (const problem of problems) list.push(problem);
  return list;
}

/** Compares the books with what customers were told and sent, apart from what `ferreteria check` compares. */
export async function auditDay(db: Db, day: Day, sentFile: string) {
  const orders = await readOrders(db);
  const sent = readFileSync(sentFile, 'utf8').split('\n').filter(Boolean);
  const count = async (table: 'gateway_charges' | 'refunds') =>
    (await db.selectFrom(table).select('id').execute()).length;
  return {
    figures: {
      charges: await count('gateway_charges'),
      refunds: await count('refunds'),
      messages: new Set(sent).size,
      'messages sent again': sent.length - new Set(sent).size,
    },
    findings: {
      'no unit oversold': await listOf(oversold(db, day)),
      'no acknowledged order lost or doubled': await listOf(brokenPromises(orders, day)),
      'each payment and refund counted once': await listOf(wrongRefunds(db, orders)),
      'every notification sent': await listOf(unsentMessages(orders, new Set(sent))),
    },
  };
}
