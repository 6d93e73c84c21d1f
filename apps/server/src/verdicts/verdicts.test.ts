import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { hourMs, minuteMs } from '@ferreteria/domain';
import { describe, expect, test } from 'vitest';
import { statesOf } from '../testing/shopping';
import { openTrade, unreachable } from '../testing/trade';
import { heedNotice } from '.';

const cash = { payment: 'cash_voucher' };
const challenged = { card: '4000000000003220' };

async function notify(store) {
  const charge = await store.db.selectFrom('gateway_charges').selectAll().executeTakeFirstOrThrow();
  await heedNotice(store.services, { attemptId: charge.attemptId, reference: charge.id });
}

/** Money reaches the gateway, and no notice is sent. */
const payQuietly = (store, change = {}) =>
  store.db
    .updateTable('gateway_charges')
    .set({ status: 'approved', ...change })
    .execute();

const answerChallenge = (order, answer) =>
  fetch(`${order.challengeUrl}?answer=${answer}`, { method: 'POST', body: new URLSearchParams() });

test.each(['before', 'during', 'after'])(
  "a confirmation %s the charge's reply makes one event and one push",
  async (when) => {
    const { store, hammer, customer } = await openTrade();
    await customer.call(api.savePushToken, { body: { token: 'ExponentPushToken[a]' } });
    let notice: Promise<void> | undefined;
    store.intercept('charge', async (charge) => {
      const verdict = await charge();
      if (when !== 'after') notice = notify(store);
      if (when === 'before') await notice;
      return verdict;
    });

    const order = await customer.buy(hammer);
    await (notice ?? notify(store));

    expect(statesOf(await customer.order(order))).toEqual(['awaiting_payment', 'paid']);
    expect((await store.outbox()).filter(({ channel }) => channel === 'push')).toHaveLength(1);
  },
);

describe("a bank's challenge", () => {
  test.each([
    ['approve', 'paid', null, 9],
    ['reject', 'cancelled', 'authentication_failed', 10],
  ])('answered with %s ends %s', async (answer, state, declineReason, left) => {
    const { store, hammer, customer } = await openTrade();
    const { status, body: order } = await customer.tryToBuy(hammer, challenged);
    expect([status, order.paymentStatus]).toEqual([202, 'needs_action']);

    expect((await answerChallenge(order, answer)).status).toBe(200);

    expect(await customer.order(order)).toMatchObject({ state, declineReason, challengeUrl: null });
    expect(await store.available(hammer, 'Centro')).toBe(left);
  });

  test('abandoned holds the goods for 30 minutes, and cannot be approved afterwards', async () => {
    const { store, hammer, customer, later } = await openTrade();
    const order = await customer.buy(hammer, challenged);

    await later(25 * minuteMs);
    expect(await store.available(hammer, 'Centro')).toBe(9);
    await later(6 * minuteMs);
    await answerChallenge(order, 'approve');

    expect(await store.available(hammer, 'Centro')).toBe(10);
    expect((await store.gatewayTotals()).charges).toBe(0);
  });
});

test('a time-out answers 202, and the job finds the charge without making one', async () => {
  const { store, hammer, customer, later } = await openTrade();
  const { status, body: order } = await customer.tryToBuy(hammer, { card: '4000000000000259' });
  store.intercept('charge', unreachable);

  await later(minuteMs);

  expect([status, (await customer.order(order)).state]).toEqual([202, 'paid']);
});

test('while the gateway is down, an unanswered payment keeps its goods', async () => {
  const { store, hammer, customer, later } = await openTrade();
  const order = await customer.buy(hammer, { card: '4000000000000259' });
  const restore = store.intercept('findCharge', unreachable);

  await later(2 * hourMs);
  expect((await customer.order(order)).state).toBe('awaiting_payment');
  restore();
  await later(minuteMs);

  expect((await customer.order(order)).state).toBe('paid');
});

test('a card approved after it was given up is refunded, and its order shows', async () => {
  const { store, hammer, customer, later } = await openTrade();
  await customer.buy(hammer, challenged);
  await later(31 * minuteMs);

  await payQuietly(store);
  await notify(store);
  await store.runJobs();

  expect((await store.gatewayTotals()).refundedCents).toBe(18_900);
  expect((await customer.call(api.listOrders)).items).toMatchObject([
    { state: 'cancelled', refundedCents: 18_900 },
  ]);
});

test.each(['picked up', 'refunded'])(
  'a confirmation repeated once the order is %s moves nothing',
  async (end) => {
    const { store, hammer, customer, advance } = await openTrade();
    const order = await customer.buy(hammer);
    await (end === 'refunded'
      ? customer.cancel(order)
      : advance(order, 'preparing', 'ready_for_pickup', 'picked_up'));
    const before = await customer.order(order);

    await notify(store);

    expect(await customer.order(order)).toEqual(before);
  },
);

test('the wrong amount is flagged until a manager gives it back', async () => {
  const { store, hammer, customer, manager } = await openTrade();
  const params = await customer.buy(hammer, cash);
  await payQuietly(store, { amountCents: 18_000 });
  await notify(store);

  const flagged = await manager.call(adminApi.listAdminOrders, { query: { view: 'attention' } });
  expect(flagged.items).toMatchObject([{ state: 'awaiting_payment', flags: ['wrong_amount'] }]);
  expect((await manager.send(adminApi.clearAttention, { params })).code).toBe('wrong_state');

  const cancelled = await manager.call(adminApi.cancelAdminOrder, {
    params,
    body: { reason: 'Importe distinto' },
  });
  expect(cancelled.refundPendingCents).toBe(18_000);
  expect((await manager.call(adminApi.clearAttention, { params })).flags).toEqual([]);
});

describe('a voucher', () => {
  test("holds the goods for 72 hours by the server's clock", async () => {
    const { store, hammer, customer, later } = await openTrade();
    const order = await customer.buy(hammer, cash);
    expect(order.voucherRef).toMatch(/^\d{14}$/);
    expect((Date.parse(order.voucherExpiresAt) - Date.parse(order.createdAt)) / hourMs).toBeCloseTo(72, 1);

    await later(71.5 * hourMs);
    expect(await store.available(hammer, 'Centro')).toBe(9);
    await later(hourMs);

    expect(await customer.order(order)).toMatchObject({ state: 'cancelled', cancelReason: 'expired' });
    expect(await store.available(hammer, 'Centro')).toBe(10);
  });

  test("outlasts its expiry by the gateway's confirmation delay", async () => {
    const { store, hammer, customer, later } = await openTrade();
    store.services.gateway.voucherConfirmedBy = (expiresAt) => expiresAt + 24 * hourMs;
    const order = await customer.buy(hammer, cash);

    await later(90 * hourMs);
    expect((await customer.order(order)).state).toBe('awaiting_payment');
    await later(7 * hourMs);
    expect((await customer.order(order)).state).toBe('cancelled');
  });

  test.each([
    [adminApi.payVoucher, 'paid'],
    [adminApi.expireVoucher, 'cancelled'],
  ])('is ended once from the demo ($1)', async (endpoint, state) => {
    const { hammer, customer, manager } = await openTrade();
    const params = await customer.buy(hammer, cash);

    await manager.call(endpoint, { params });

    expect((await customer.order(params)).state).toBe(state);
    expect((await manager.send(endpoint, { params })).code).toBe('wrong_state');
  });

  test.each(['the expiry job', 'a manager'])('paid with no notice is found by %s', async (who) => {
    const { store, hammer, customer, manager, later } = await openTrade();
    const params = await customer.buy(hammer, cash);
    expect((await manager.call(adminApi.confirmPayment, { params })).state).toBe('awaiting_payment');
    await payQuietly(store);

    await (who === 'a manager' ? manager.call(adminApi.confirmPayment, { params }) : later(73 * hourMs));

    expect(statesOf(await customer.order(params))).toEqual(['awaiting_payment', 'paid']);
  });

  test.each([
    ['it expired', { state: 'paid', cancelReason: null, refundPendingCents: 0 }],
    ['it expired and the goods sold', { state: 'cancelled', refundPendingCents: 18_900 }],
    ['the customer cancelled', { state: 'cancelled', refundPendingCents: 18_900 }],
  ])('confirmed after %s is revived or owed', async (story, outcome) => {
    const { store, hammer, customer, later } = await openTrade({ qty: 1 });
    const order = await customer.buy(hammer, cash);
    await (story === 'the customer cancelled' ? customer.cancel(order) : later(73 * hourMs));
    if (story.endsWith('sold')) await customer.buy(hammer);

    await payQuietly(store);
    await later(7 * hourMs);

    expect(await customer.order(order)).toMatchObject(outcome);
  });
});
