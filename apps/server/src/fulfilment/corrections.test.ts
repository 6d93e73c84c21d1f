import { adminApi } from '@ferreteria/contract/admin';
import { minuteMs } from '@ferreteria/domain';
import { expect, test } from 'vitest';
import { transact } from '../platform';
import { recordCounts } from '../stock';
import { openStore } from '../testing';

test.each([
  ['centro', { centro: 1, lerdo: 2 }],
  ['lerdo', { centro: 3, lerdo: 0 }],
])('units missing at %s come off that branch', async (branchId, left) => {
  const store = await openStore();
  const [product, shopper, manager] = [
    await store.stock({ qty: 3 }),
    await store.shopper(),
    await store.staff('manager'),
  ];
  await store.count(product, 'Lerdo', 2);
  await store.settings({ deliveryFeeCents: 0 });
  const order = await shopper.buy(
    { ...product, qty: 5 },
    { fulfilment: 'local', addressId: (await shopper.address()).id },
  );

  await manager.call(adminApi.refundLine, {
    params: order,
    body: { lineId: order.lines[0].id, qty: 2, refundedQty: 0, reason: 'Faltan', missing: true, branchId },
  });

  const { items } = await manager.call(adminApi.getProductStock, { params: product });
  expect(Object.fromEntries(items.map((row) => [row.branchId, row.onHand]))).toMatchObject(left);
});

test.each([
  { counted: 5, left: 4 },
  { counted: 3, left: 2 },
  { counted: 2, left: 2 },
])(
  'of 3 units reserved and $counted counted, refunding one as missing leaves $left',
  async ({ counted, left }) => {
    const store = await openStore();
    const [product, manager] = [await store.stock({ qty: 3 }), await store.staff('manager')];
    const order = await (await store.shopper()).buy({ ...product, qty: 3 });
    await store.count(product, 'Centro', counted);

    const { flags } = await manager.call(adminApi.refundLine, {
      params: order,
      body: { lineId: order.lines[0].id, qty: 1, refundedQty: 0, reason: 'Falta', missing: true },
    });

    const { items } = await manager.call(adminApi.getProductStock, { params: product });
    expect(items.find(({ branchId }) => branchId === 'centro')).toMatchObject({ onHand: left, reserved: 2 });
    expect(flags).toEqual([]);
  },
);

test('a late count loses what was handed over since, even from a shelf that was recorded as empty', async () => {
  const store = await openStore();
  const [product, manager] = [await store.stock({ qty: 3 }), await store.staff('manager')];
  const order = await (await store.shopper()).buy({ ...product, qty: 3 });
  await store.count(product, 'Centro', 0);
  const countedAt = store.clock.now();
  store.clock.advance(minuteMs);
  for (const to of ['preparing', 'ready_for_pickup', 'picked_up'])
    await manager.call(adminApi.advanceOrder, { params: order, body: { to, override: true } });

  await transact(store.db, (tx) =>
    recordCounts(tx, [{ productId: product.id, branchId: 'centro', qty: 10 }], {
      now: store.clock.now(),
      countedAt,
    }),
  );

  expect(await store.available(product, 'Centro')).toBe(7);
});

test('money that went back outside the shop is flagged, and not queued to be paid again', async () => {
  const store = await openStore();
  const [shopper, manager] = [await store.shopper(), await store.staff('manager')];
  const order = await shopper.buy(await store.stock());
  const { reference } = await store.db.selectFrom('payments').select('reference').executeTakeFirst();
  await store.services.gateway.refund({ refundId: 'dashboard', reference, amountCents: order.totalCents });

  await shopper.cancel(order);
  await store.runJobs();

  expect((await manager.call(adminApi.listRefundsOwed)).total).toBe(0);
  expect((await manager.call(adminApi.getAdminOrder, { params: order })).flags).toEqual(['disputed']);
});
