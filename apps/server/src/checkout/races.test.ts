import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { hourMs, minuteMs } from '@ferreteria/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { statesOf } from '../testing/shopping';
import { openTrade, replyLost, tally, unreachable } from '../testing/trade';

const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));

test.each([1, 2])(
  '50 buyers at once for the last 5 units of %i products, in either order',
  async (products) => {
    const { store } = await openTrade();
    const goods = await times(products, () => store.stock({ qty: 5 }));
    const buyers = await times(50, () => store.shopper());
    const requests = await times(50, (index) => store.orderRequest(index % 2 ? goods : goods.toReversed()));

    const answers = await times(50, (index) => buyers[index].send(api.placeOrder, requests[index]));

    expect(tally(answers)).toEqual({ 201: 5, 409: 45 });
    expect((await store.gatewayTotals()).charges).toBe(5);
    expect(await store.available(goods[0], 'Centro')).toBe(0);
  },
);

test('the last unit is taken while its first buyer is being charged', async () => {
  const { store, hammer, customer } = await openTrade({ qty: 1 });
  const rival = await store.shopper();
  let rivalAnswer: { status: number };
  store.intercept('charge', async (charge) => {
    rivalAnswer = await rival.tryToBuy(hammer);
    return charge();
  });

  expect((await customer.buy(hammer)).state).toBe('paid');
  expect(rivalAnswer.status).toBe(409);
});

test('Pay sent 20 times at once with one key makes one order and one charge', async () => {
  const { store, hammer, customer } = await openTrade({ qty: 1 });
  const request = await store.orderRequest(hammer);

  const answers = await times(20, () => customer.send(api.placeOrder, request));

  expect(tally(answers)).toEqual({ 201: 1, 200: 19 });
  expect(new Set(answers.map(({ body }) => `${body.id} ${statesOf(body)}`)).size).toBe(1);
  expect((await store.gatewayTotals()).charges).toBe(1);
});

test('a customer holds three vouchers, however many are asked for at once', async () => {
  const { hammer, customer } = await openTrade();
  const answers = await times(8, () => customer.tryToBuy(hammer, { payment: 'cash_voucher' }));
  expect(tally(answers)).toEqual({ 201: 3, 422: 5 });
});

test.each(['orders', 'order_lines', 'order_events', 'reservations', 'stock_movements', 'jobs', 'payments'])(
  'a failure while writing %s leaves nothing behind, and the same key then works',
  async (table) => {
    const { store, hammer, customer } = await openTrade();
    const request = await store.orderRequest(hammer);
    const rename = (from, to) =>
      sql`alter table ${sql.table(from)} rename to ${sql.table(to)}`.execute(store.db);
    const quiet = vi.spyOn(console, 'error').mockReturnValue();
    onTestFinished(() => quiet.mockRestore());

    await rename(table, 'away');
    const failed = await customer.send(api.placeOrder, request);
    await rename('away', table);

    expect(failed.status).toBe(500);
    expect(await store.check()).toEqual([]);
    expect(await store.available(hammer, 'Centro')).toBe(10);
    expect((await customer.send(api.placeOrder, request)).status).toBe(201);
    expect((await store.gatewayTotals()).charges).toBe(1);
  },
);

test.each([
  ['before', unreachable],
  ['after', replyLost],
])(
  'when checkout breaks off %s the charge, the key finds the order and finishes it',
  async (_when, failure) => {
    const { store, hammer, customer } = await openTrade();
    const request = await store.orderRequest(hammer, { key: 'saved' });
    const restore = store.intercept('charge', failure);
    expect((await customer.send(api.placeOrder, request)).status).toBe(202);
    restore();

    const kept = await customer.call(api.getOrderByKey, { params: { key: 'saved' } });
    const again = await customer.send(api.placeOrder, request);

    expect([again.status, again.body.id, again.body.state]).toEqual([200, kept.id, 'paid']);
    expect((await store.gatewayTotals()).charges).toBe(1);
  },
);

test.each([
  ['before', unreachable, 'cancelled', 0],
  ['after', replyLost, 'paid', 1],
])(
  'when a server dies %s the charge and nobody returns, another settles the order',
  async (_when, failure, state, charges) => {
    const { store, hammer, customer } = await openTrade();
    store.intercept('charge', failure);
    const order = await customer.buy(hammer);

    const other = await store.startServer();
    store.clock.advance(31 * minuteMs);
    await other.runJobs();

    await customer.signInAgain();
    expect((await customer.order(order)).state).toBe(state);
    expect((await store.gatewayTotals()).charges).toBe(charges);
    expect(await store.available(hammer, 'Centro')).toBe(10 - charges);
  },
);

test('a slow card reading uses up the wait for the charge: the answer is 202, and the order is then paid', async () => {
  const { store, hammer, customer } = await openTrade();
  const waits = vi.spyOn(store.services, 'waitBriefly');
  const now = performance.now.bind(performance);
  store.intercept('readCard', (read) => {
    const later = vi.spyOn(performance, 'now').mockImplementation(() => now() + 5900);
    onTestFinished(() => later.mockRestore());
    return read();
  });
  let answerCharge: () => void;
  const held = new Promise<void>((resolve) => {
    answerCharge = resolve;
  });
  store.intercept('charge', (charge) => held.then(charge));

  const { status, body } = await customer.tryToBuy(hammer).finally(answerCharge);

  expect([status, body.state]).toEqual([202, 'awaiting_payment']);
  expect(waits.mock.calls.map(([, ms]) => ms)).toEqual([6000, 500]);
  await Promise.all(waits.mock.calls.map(([work]) => work));
  expect((await customer.order(body)).state).toBe('paid');
  expect((await store.gatewayTotals()).charges).toBe(1);
});

test("a customer's cancel and two clerks' prepare have one winner", async () => {
  const { store, hammer, customer } = await openTrade({ qty: 12 });
  const clerks = await times(2, () => store.staff('clerk'));
  let cancelled = 0;

  for (let round = 0; round < 12; round++) {
    const params = await customer.buy(hammer);
    const acts = [
      () => customer.send(api.cancelOrder, { params }),
      ...clerks.map(
        (clerk) => () => clerk.send(adminApi.advanceOrder, { params, body: { to: 'preparing' } }),
      ),
    ];
    const answers = await Promise.all((round % 2 ? acts : acts.toReversed()).map((act) => act()));

    expect(tally(answers)).toEqual({ 200: 1, 409: 2 });
    const order = await customer.order(params);
    expect(order.refundedCents).toBe(order.state === 'cancelled' ? 18_900 : 0);
    if (order.state === 'cancelled') cancelled++;
  }
  expect(await store.available(hammer, 'Centro')).toBe(cancelled);
});

test('a cancel that lands while the expiry job asks the gateway frees the goods once', async () => {
  const { store, hammer, customer } = await openTrade();
  const order = await customer.buy(hammer, { payment: 'cash_voucher' });
  store.clock.advance(73 * hourMs);
  await customer.signInAgain();
  store.intercept('findCharge', (find) => customer.cancel(order).then(find));

  await store.runJobs();

  const ended = await customer.order(order);
  expect([ended.cancelReason, statesOf(ended)]).toEqual(['customer', ['awaiting_payment', 'cancelled']]);
  expect(await store.available(hammer, 'Centro')).toBe(10);
});

test('an order cancelled while its card is being charged is refunded', async () => {
  const { store, hammer, customer } = await openTrade();
  store.intercept('charge', (charge, { orderId }) => customer.cancel({ id: orderId }).then(charge));

  expect((await customer.buy(hammer)).state).toBe('cancelled');

  await store.runJobs();
  expect(await store.gatewayTotals()).toEqual({ charges: 1, chargedCents: 18_900, refundedCents: 18_900 });
});

test('two servers that start after the deadline expire each voucher once', async () => {
  const { store, hammer, customer } = await openTrade();
  await customer.call(api.savePushToken, { body: { token: 'ExponentPushToken[a]' } });
  const orders = await times(3, () => customer.buy(hammer, { payment: 'cash_voucher' }));
  store.clock.advance(80 * hourMs);

  const servers = [await store.startServer(), await store.startServer()];
  await Promise.all(servers.map(({ runJobs }) => runJobs()));

  await customer.signInAgain();
  for (const order of orders)
    expect(statesOf(await customer.order(order))).toEqual(['awaiting_payment', 'cancelled']);
  expect((await store.outbox()).filter(({ channel }) => channel === 'push')).toHaveLength(3);
  expect(await store.available(hammer, 'Centro')).toBe(10);
});
