import { api } from '@ferreteria/contract';
import type { Catalog } from '../catalog';
import type { Http, Platform } from '../platform';

const recentOrders = 50;
const shown = 12;

export function registerUsualProducts({ route }: Http, { db, catalog }: Platform & { catalog: Catalog }) {
  route(api.listUsualProducts, async ({ customer }) => {
    const recent = db
      .selectFrom('orders')
      .select(['id', 'serial'])
      .where('customerId', '=', customer.id)
      .where('state', 'not in', ['awaiting_payment', 'cancelled'])
      .orderBy('serial', 'desc')
      .limit(recentOrders);
    const lines = await db
      .selectFrom(recent.as('recent'))
      .innerJoin('order_lines', 'orderId', 'recent.id')
      .select(['productId', 'qty'])
      .whereRef('refundedQty', '<', 'qty')
      .orderBy('serial', 'desc')
      .orderBy('position')
      .execute();

    const habits = new Map<string, { times: number; lastQty: number }>();
    for (const { productId, qty } of lines) {
      const { times = 0, lastQty = qty } = habits.get(productId) ?? {};
      habits.set(productId, { times: times + 1, lastQty });
    }
    const items = [...habits]
      .filter(([id]) => catalog.shelf().products.get(id)?.active)
      .sort(([, a], [, b]) => b.times - a.times)
      .slice(0, shown)
      .flatMap(([id, { lastQty }]) => {
        const product = catalog.stockedById(id);
        return product ? { ...product, lastQty } : [];
      });
    return { items };
  });
}
