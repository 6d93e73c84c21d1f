import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { checkIntegrity } from '../integrity';
import { openStore } from '../testing';

async function openStockroom() {
  const store = await openStore();
  const clerk = await store.staff('clerk', { at: 'Centro' });
  const hammer = await store.stock({ at: 'Centro', qty: 10 });
  const params = { id: hammer.id, branchId: store.branch('Centro') };
  return {
    store,
    clerk,
    hammer,
    params,
    count: (qty, more = {}) =>
      clerk.send(adminApi.countStock, { params, body: { qty, reason: 'Inventario', ...more } }),
    adjust: (qty) => clerk.send(adminApi.adjustStock, { params, body: { qty, reason: 'Merma' } }),
  };
}

test('a count includes the goods set aside, and the history says who changed what and why', async () => {
  const { store, clerk, hammer, params, count, adjust } = await openStockroom();
  const order = await (await store.shopper()).buy(hammer, { pickup: 'Centro' });

  await count(7);
  await adjust(-2);

  expect(await store.available(hammer, 'Centro')).toBe(4);
  expect((await clerk.call(adminApi.getProductStock, { params })).items).toContainEqual(
    expect.objectContaining({ branchId: params.branchId, onHand: 5, reserved: 1 }),
  );
  expect((await clerk.call(adminApi.listMovements, { params })).items.slice(0, 3)).toMatchObject([
    { kind: 'adjust', onHandDelta: -2, note: 'Merma', staffName: expect.any(String) },
    { kind: 'count', onHandDelta: -3, note: 'Inventario' },
    { kind: 'reserve', reservedDelta: 1, orderId: order.id },
  ]);
  expect(await checkIntegrity(store.services)).toEqual([]);
});

test('adjustments made at once all count, down to zero and no further', async () => {
  const { store, hammer, adjust } = await openStockroom();

  const answers = await Promise.all([-4, -4, -4, -4].map(adjust));

  expect(answers.map(({ status }) => status).sort()).toEqual([204, 204, 400, 400]);
  expect(await store.available(hammer, 'Centro')).toBe(2);
});

test('a count typed over a figure that has since changed is refused', async () => {
  const { store, hammer, count, adjust } = await openStockroom();
  await adjust(-1);

  expect((await count(12, { seenOnHand: 10 })).code).toBe('stale_edit');
  expect(await store.available(hammer, 'Centro')).toBe(9);
});

test("a clerk cannot change another branch's stock", async () => {
  const { store, clerk, params } = await openStockroom();
  const elsewhere = {
    params: { ...params, branchId: store.branch('Lerdo') },
    body: { qty: 1, reason: 'Prueba' },
  };

  for (const endpoint of [adminApi.countStock, adminApi.adjustStock])
    expect((await clerk.send(endpoint, elsewhere)).code).toBe('forbidden');
});

test("a branch's last count is dated by counts and not by adjustments", async () => {
  const { store, clerk, params, count, adjust } = await openStockroom();
  const lastCounts = async () =>
    (await clerk.call(adminApi.listLastCounts)).items.filter(({ countedAt }) => countedAt);
  const before = await lastCounts();
  store.clock.advance(60_000);

  await adjust(1);
  expect(await lastCounts()).toEqual(before);

  await count(11);
  const [after] = await lastCounts();
  expect(after.branchId).toBe(params.branchId);
  expect(Date.parse(after.countedAt) - Date.parse(before[0].countedAt)).toBeGreaterThanOrEqual(60_000);
});
