import type { Parsed } from '@ferreteria/contract';
import type { AdminOrder, adminApi, OrderFlag, OrderRow } from '@ferreteria/contract/admin';
import { dayMs, type OrderState, parsePhone } from '@ferreteria/domain';
import { type OrderRecord, orderNumber, presentOrder, serialOfNumber, wasNotDeclined } from '../orders';
import { readChargedBackCents } from '../payments';
import { type Db, found, holdsWords, isoTime, type Platform, readPage, type StaffCaller } from '../platform';
import { readSettings } from '../store';

const workStates: OrderState[] = ['paid', 'preparing', 'ready_for_pickup', 'out_for_delivery', 'shipped'];

/** A clerk sees the orders that their branch leads or holds goods for. */
function visibleOrders(db: Db, branchId: string | null | undefined) {
  const all = db.selectFrom('orders').selectAll().where(wasNotDeclined);
  if (!branchId) return all;
  const supplied = db
    .selectFrom('reservations')
    .innerJoin('orders as supplied', 'supplied.id', 'reservations.orderId')
    .select('supplied.serial')
    .where('reservations.branchId', '=', branchId);
  return all.where((eb) => eb.or([eb('branchId', '=', branchId), eb('serial', 'in', supplied)]));
}

async function rowsOf(
  { db, clock }: Platform,
  orders: readonly OrderRecord[],
): Promise<(OrderRow & { paidCents: number })[]> {
  const ids = orders.map(({ id }) => id);
  if (ids.length === 0) return [];
  const [settings, payments, short] = await Promise.all([
    readSettings(db),
    db
      .selectFrom('payments')
      .select(['orderId', 'method', 'attention', 'paidCents'])
      .where('orderId', 'in', ids)
      .execute(),
    db
      .selectFrom('reservations')
      .innerJoin('stock', (join) =>
        join
          .onRef('stock.productId', '=', 'reservations.productId')
          .onRef('stock.branchId', '=', 'reservations.branchId'),
      )
      .select('orderId')
      .where('orderId', 'in', ids)
      .whereRef('onHand', '<', 'reserved')
      .execute(),
  ]);
  return orders.map((order) => {
    const { method, attention, paidCents } = found(payments.find(({ orderId }) => orderId === order.id));
    const flags: OrderFlag[] = attention ? [attention] : [];
    if (short.some(({ orderId }) => orderId === order.id)) flags.push('short_stock');
    if (
      order.state === 'ready_for_pickup' &&
      clock.now() - order.stateAt > settings.uncollectedAfterDays * dayMs
    )
      flags.push('uncollected');
    return {
      ...order,
      number: orderNumber(order),
      payment: method,
      paidCents,
      flags,
      createdAt: isoTime(order.createdAt),
    };
  });
}

export async function listOrders(
  platform: Platform,
  staff: StaffCaller,
  { q, view, state, branch, page }: Parsed<typeof adminApi.listAdminOrders>['query'],
) {
  const { db } = platform;
  const direction = view ? 'asc' : 'desc';
  let orders = visibleOrders(db, staff.branchId ?? branch).orderBy('serial', direction);
  if (view === 'queue') orders = orders.where('state', 'in', workStates);
  if (view === 'attention')
    orders = orders.where(
      'id',
      'in',
      db.selectFrom('payments').select('orderId').where('attention', 'is not', null),
    );
  if (state) orders = orders.where('state', '=', state);
  if (q) {
    const number = /^#?(\d{5,8})$/.exec(q)?.[1];
    orders = orders.where((eb) =>
      eb.or([
        eb('serial', '=', number ? serialOfNumber(number) : -1),
        holdsWords(db, 'searchText', parsePhone(q) ?? q),
      ]),
    );
  }
  // An index answers most filters by itself, and whole rows are read for the page alone.
  const { rows: onPage, total } = await readPage(db, orders.clearSelect().select('serial'), page);
  const serials = onPage.map(({ serial }) => serial);
  const rows =
    serials.length > 0
      ? await db
          .selectFrom('orders')
          .selectAll()
          .where('serial', 'in', serials)
          .orderBy('serial', direction)
          .execute()
      : [];
  return { total, items: await rowsOf(platform, rows) };
}

export async function readVisibleOrder(db: Db, staff: StaffCaller, id: string) {
  return found(await visibleOrders(db, staff.branchId).where('id', '=', id).executeTakeFirst());
}

export const readPicks = (db: Db, orderId: string) =>
  db.selectFrom('reservations').selectAll().where('orderId', '=', orderId).execute();

export async function presentForStaff(platform: Platform, record: OrderRecord): Promise<AdminOrder> {
  const [order, [row], picks, chargedBackCents] = await Promise.all([
    presentOrder(platform.db, record),
    rowsOf(platform, [record]),
    readPicks(platform.db, record.id),
    readChargedBackCents(platform.db, record.id),
  ]);
  return { ...found(row), ...order, branchId: record.branchId, picks, chargedBackCents };
}
