import { adminApi } from '@ferreteria/contract/admin';
import { orderStates } from '@ferreteria/domain';
import { expect, test } from 'vitest';
import { transact } from '../platform';
import { recordCounts } from '../stock';
import { openStore } from '../testing';
import { seedDemoOrders } from './history';
import { demoBranchIds } from './store';

test('the invented orders cover every state, give each branch work and add up', async () => {
  const store = await openStore();
  const counts = [];
  for (let made = 0; made < 12; made++) {
    const { id } = await store.stock({ priceCents: 3500 + made * 4000 });
    counts.push(...demoBranchIds.map((branchId) => ({ productId: id, branchId, qty: 500 })));
  }
  await transact(store.db, (tx) => recordCounts(tx, counts, { now: store.clock.now() }));

  await seedDemoOrders(store.services);
  await store.runJobs();

  const orders = await store.db.selectFrom('orders').selectAll().execute();
  expect(new Set(orders.map(({ state }) => state))).toEqual(new Set(orderStates));
  const paid = await store.db.selectFrom('payments').select('method').where('paidCents', '>', 0).execute();
  expect(new Set(paid.map(({ method }) => method))).toEqual(new Set(['card', 'cash_voucher']));
  expect(orders.every(({ updatedAt }) => updatedAt <= store.clock.now())).toBe(true);
  const queue = await (await store.staff('manager')).call(adminApi.listAdminOrders, {
    query: { view: 'queue' },
  });
  expect(new Set(queue.items.map(({ branchId }) => branchId))).toEqual(new Set(demoBranchIds));
  expect(await store.db.selectFrom('invoices').selectAll().execute()).not.toEqual([]);
  expect(await store.check()).toEqual([]);
});
