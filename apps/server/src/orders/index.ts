import { EventEmitter, once } from 'node:events';
import { api, ordersPerPage } from '@ferreteria/contract';
import { found, type Http, type Platform, readPage } from '../platform';
import { findOrderByKey, presentOrder, presentOrders, readOwnOrder, wasNotDeclined } from './views';

export {
  addEvent,
  anonymiseOrders,
  changeOrder,
  insertOrder,
  lockOrder,
  markToForget,
  type OrderRecord,
  orderNumber,
  readLines,
  serialOfNumber,
  setRefundedQty,
} from './records';
export { findOrderByKey, presentOrder, readOwnOrder, wasNotDeclined } from './views';

const longPollMs = 8000;

export function registerOrders({ route, app }: Http, { db, changes }: Platform) {
  const news = new EventEmitter().setMaxListeners(0);
  const wake = (ids: string[] | null) => {
    for (const name of ids?.map((id) => `order ${id}`) ?? news.eventNames())
      if (name !== 'error') news.emit(name);
  };
  changes.listen('order', wake);
  app.addHook('preClose', async () => wake(null));

  route(api.listOrders, async ({ customer, query }) => {
    const own = db
      .selectFrom('orders')
      .selectAll()
      .where('customerId', '=', customer.id)
      .where(wasNotDeclined)
      .orderBy('serial', 'desc');
    const { rows, total } = await readPage(db, own, query.page, ordersPerPage);
    return { total, items: await presentOrders(db, rows) };
  });

  route(api.getOrder, async ({ customer, params }) =>
    presentOrder(db, await readOwnOrder(db, customer.id, params.id)),
  );
  route(api.getOrderByKey, async ({ customer, params }) =>
    presentOrder(db, found(await findOrderByKey(db, customer.id, params.key))),
  );

  route(api.getOrderEvents, async ({ customer, params, query: { since, wait } }) => {
    const stop = new AbortController();
    const timer = setTimeout(() => stop.abort(), longPollMs);
    // Listening starts before the read, so that news between the two is not missed.
    const heard = once(news, `order ${params.id}`, stop).then(
      () => true,
      () => false,
    );
    try {
      let record = await readOwnOrder(db, customer.id, params.id);
      if (record.lastEvent <= since && wait && (await heard))
        record = await readOwnOrder(db, customer.id, params.id);
      if (record.lastEvent <= since) return { events: [], order: null };
      const order = await presentOrder(db, record);
      return { events: order.events.filter(({ seq }) => seq > since), order };
    } finally {
      clearTimeout(timer);
      stop.abort();
    }
  });
}
