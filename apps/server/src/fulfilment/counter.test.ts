import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { dayMs } from '@ferreteria/domain';
import { expect, test } from 'vitest';
import { openTrade } from '../testing/trade';

const idsOf = ({ items }) => items.map(({ id }) => id);

async function shelves(manager, product) {
  const { items } = await manager.call(adminApi.getProductStock, { params: product });
  return Object.fromEntries(
    items
      .filter(({ onHand }) => onHand > 0)
      .map(({ branchId, onHand, reserved }) => [branchId, [onHand, reserved]]),
  );
}

async function delivery(store, customer, address = {}) {
  await store.settings({ deliveryFeeCents: 0 });
  return { fulfilment: 'local', addressId: (await customer.address(address)).id };
}

test("goods leave the count at pickup, against the customer's code", async () => {
  const { store, hammer, customer, manager, advance } = await openTrade();
  const clerk = await store.staff('clerk');
  const order = await customer.buy(hammer);
  const handOver = (body) =>
    clerk.send(adminApi.advanceOrder, { params: order, body: { to: 'picked_up', ...body } });
  expect((await handOver({ pickupCode: order.pickupCode })).code).toBe('wrong_state');
  expect(await advance(order, 'preparing', 'ready_for_pickup')).not.toHaveProperty('pickupCode');

  expect((await handOver({})).code).toBe('pickup_code_wrong');
  expect((await handOver({ override: true })).code).toBe('forbidden');
  expect(await shelves(manager, hammer)).toEqual({ centro: [10, 1] });
  expect((await handOver({ pickupCode: ` ${order.pickupCode.toLowerCase()}` })).status).toBe(200);

  expect(await shelves(manager, hammer)).toEqual({ centro: [9, 0] });
});

test('a parcel ships with a tracking number, which can be corrected', async () => {
  const { hammer, customer, manager, advance } = await openTrade();
  const addressId = (await customer.address({ postalCode: '06000' })).id;
  const params = await customer.buy(hammer, {
    fulfilment: 'parcel',
    carrier: 'Estafeta',
    addressId,
    shippingCents: 18_900,
  });
  await advance(params, 'preparing');

  expect(
    (await manager.send(adminApi.advanceOrder, { params, body: { to: 'shipped' } })).body.error.fields,
  ).toEqual({ trackingNumber: 'required' });
  await advance(params, 'shipped');
  await manager.call(adminApi.correctTracking, { params, body: { trackingNumber: 'A&B' } });

  expect(await customer.order(params)).toMatchObject({
    trackingNumber: 'A&B',
    trackingUrl: expect.stringContaining('=A%26B&'),
  });
});

test("delivery comes from one branch that has everything, in the address's town if it can", async () => {
  const { store, hammer, customer, advance } = await openTrade();
  await store.count(hammer, 'Lerdo', 2);
  const toLerdo = await delivery(store, customer, { postalCode: '35150' });

  expect((await advance(await customer.buy({ ...hammer, qty: 3 }, toLerdo))).picks).toMatchObject([
    { branchId: 'centro', qty: 3 },
  ]);
  expect((await advance(await customer.buy({ ...hammer, qty: 2 }, toLerdo))).picks).toMatchObject([
    { branchId: 'lerdo', qty: 2 },
  ]);
});

test('goods from several branches are gathered at the lead branch before they leave', async () => {
  const { store, hammer, customer, manager, advance } = await openTrade({ qty: 2 });
  await store.count(hammer, 'Lerdo', 2);
  const params = await customer.buy({ ...hammer, qty: 3 }, await delivery(store, customer));
  const supplier = await store.staff('clerk', { at: 'Lerdo' });
  expect(idsOf(await supplier.call(adminApi.listAdminOrders))).toEqual([params.id]);
  expect((await supplier.send(adminApi.gatherOrder, { params })).code).toBe('forbidden');
  await expect(advance(params, 'preparing', 'out_for_delivery')).rejects.toThrow('not_gathered');

  await Promise.all([1, 2].map(() => manager.call(adminApi.gatherOrder, { params })));

  expect(await shelves(manager, hammer)).toEqual({ centro: [3, 3], lerdo: [1, 0] });
  await advance(params, 'out_for_delivery', 'delivered');
  expect(await shelves(manager, hammer)).toEqual({ lerdo: [1, 0] });
});

test("a clerk's queue is their branch's paid orders, oldest first, and no other order opens", async () => {
  const { store, hammer, customer } = await openTrade();
  await store.count(hammer, 'Lerdo', 1);
  const mine = [await customer.buy(hammer), await customer.buy(hammer)];
  await customer.buy(hammer, { payment: 'cash_voucher' });
  const params = await customer.buy(hammer, { pickup: 'Lerdo' });
  const clerk = await store.staff('clerk');

  expect(
    idsOf(await clerk.call(adminApi.listAdminOrders, { query: { view: 'queue', branch: 'lerdo' } })),
  ).toEqual(mine.map(({ id }) => id));
  expect((await clerk.send(adminApi.getAdminOrder, { params })).status).toBe(404);
  expect((await clerk.send(adminApi.advanceOrder, { params, body: { to: 'preparing' } })).status).toBe(404);
  expect((await clerk.send(adminApi.advanceOrder, { params: mine[0], body: { to: 'cancelled' } })).code).toBe(
    'wrong_state',
  );
});

test('an order is found by its number, name or phone as people type them', async () => {
  const { store, hammer, customer, manager } = await openTrade();
  await customer.buy(hammer);
  const named = await store.shopper({ name: 'Plomería Núñez' });
  const order = await named.buy(hammer, await delivery(store, named, { phone: '8715550123' }));

  for (const q of [order.number, `#${order.number}`, 'NUNEZ plomeria', '+52 871 555 0123', '0123']) {
    expect(idsOf(await manager.call(adminApi.listAdminOrders, { query: { q } })), q).toEqual([order.id]);
  }
});

test('a count never touches reservations, and one below them flags the orders', async () => {
  const { store, hammer, customer, advance } = await openTrade({ qty: 50 });
  const order = await customer.buy({ ...hammer, qty: 29 });

  await store.count(hammer, 'Centro', 80);
  expect([await store.available(hammer, 'Centro'), (await advance(order)).flags]).toEqual([51, []]);
  await store.count(hammer, 'Centro', 20);
  expect([await store.available(hammer, 'Centro'), (await advance(order)).flags]).toEqual([
    0,
    ['short_stock'],
  ]);
});

test('an order that nobody collects is flagged', async () => {
  const { store, hammer, customer, advance } = await openTrade();
  const params = await advance(await customer.buy(hammer), 'preparing', 'ready_for_pickup');
  await store.wait(30 * dayMs);

  const manager = await store.staff('manager');

  expect([params.flags, (await manager.call(adminApi.getAdminOrder, { params })).flags]).toEqual([
    [],
    ['uncollected'],
  ]);
});

test('events of the same instant all arrive, and a watcher hears of another server’s', async () => {
  const { store, hammer, customer, advance } = await openTrade();
  const params = await customer.buy(hammer);
  const instant = store.clock.now();
  store.clock.now = () => instant;
  await advance(params, 'preparing', 'ready_for_pickup');
  const since = (seq, wait) => ({ params, query: { since: seq, wait } });

  expect((await customer.call(api.getOrderEvents, since(2, false))).events.map(({ seq }) => seq)).toEqual([
    3, 4,
  ]);
  expect(await customer.call(api.getOrderEvents, since(4, false))).toEqual({ events: [], order: null });

  const { url } = await store.startServer();
  const watching = fetch(`${url}/api/orders/${params.id}/events?since=4`, { headers: customer.headers });
  await advance(params, 'picked_up');
  expect((await (await watching).json()).events).toMatchObject([{ seq: 5, state: 'picked_up' }]);
});
