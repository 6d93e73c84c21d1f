import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { describe, expect, test } from 'vitest';
import { statesOf } from '../testing/shopping';
import { openTrade } from '../testing/trade';

const cash = { payment: 'cash_voucher' };

test('a card pays for an order, which sets its goods aside and tops the list', async () => {
  const { store, hammer, customer } = await openTrade();
  await customer.buy(hammer);

  const { status, body: order } = await customer.tryToBuy({ ...hammer, qty: 2 });

  expect(status).toBe(201);
  expect(order).toMatchObject({
    state: 'paid',
    totalCents: 37_800,
    card: { last4: '4242' },
    pickupCode: expect.any(String),
  });
  expect(statesOf(order)).toEqual(['awaiting_payment', 'paid']);
  expect(await store.available(hammer, 'Centro')).toBe(7);
  expect((await customer.call(api.listOrders)).items[0]).toEqual(order);
});

test('a declined card frees the goods, shows nowhere and replays its refusal', async () => {
  const { store, hammer, customer, manager } = await openTrade();
  const request = await store.orderRequest(hammer, { card: '4000000000009995' });

  for (const answer of [
    await customer.send(api.placeOrder, request),
    await customer.send(api.placeOrder, request),
  ]) {
    expect([answer.status, answer.body.error.details]).toEqual([402, { reason: 'insufficient_funds' }]);
  }
  expect(await store.available(hammer, 'Centro')).toBe(10);
  expect((await customer.call(api.listOrders)).items).toEqual([]);
  expect((await manager.call(adminApi.listAdminOrders)).items).toEqual([]);
  expect(await store.outbox()).toEqual([]);
});

test('one product sent as two lines is counted together', async () => {
  const { store, hammer, customer } = await openTrade({ qty: 5 });

  const refused = await customer.tryToBuy([
    { ...hammer, qty: 3 },
    { ...hammer, qty: 3 },
  ]);

  expect([refused.status, refused.body.error.details.lines[0].availableQty]).toEqual([409, 5]);
  expect(await store.available(hammer, 'Centro')).toBe(5);
  expect(
    (
      await customer.buy([
        { ...hammer, qty: 3 },
        { ...hammer, qty: 2 },
      ])
    ).lines,
  ).toMatchObject([{ qty: 5 }]);
});

test('pickup needs the goods at that branch, less the safety quantity', async () => {
  const { store, hammer, customer } = await openTrade({ qty: 3 });
  await store.settings({ safetyQty: 2 });

  expect((await customer.tryToBuy(hammer, { pickup: 'Lerdo' })).status).toBe(409);
  expect((await customer.tryToBuy({ ...hammer, qty: 2 })).status).toBe(409);
  expect((await customer.tryToBuy(hammer)).status).toBe(201);
});

describe('what changed since the summary is a 409 with the new values, and no charge', () => {
  test('a price, even when the total is the same', async () => {
    const { store, hammer, customer } = await openTrade();
    const saw = await store.stock({ priceCents: 10_000 });

    const { status, body } = await customer.tryToBuy([
      { ...hammer, priceCents: 18_800 },
      { ...saw, priceCents: 10_100 },
    ]);

    expect([status, body.error.details.lines.map((line) => line.unitPriceCents)]).toEqual([
      409,
      [18_900, 10_000],
    ]);
    expect((await store.gatewayTotals()).charges).toBe(0);
  });

  test('a product taken off sale', async () => {
    const { hammer, customer } = await openTrade({ active: false });
    expect((await customer.tryToBuy(hammer)).body.error.details.lines).toMatchObject([{ availableQty: 0 }]);
  });

  test('the delivery fee', async () => {
    const { store, hammer, customer } = await openTrade();
    const delivery = { fulfilment: 'local', addressId: (await customer.address()).id };
    await store.settings({ deliveryFeeCents: 12_000 });

    const { body } = await customer.tryToBuy(hammer, { ...delivery, shippingCents: 9900 });

    expect(body.error.details).toMatchObject({ shippingCents: 12_000, totalCents: 30_900 });
    await customer.buy(hammer, { ...delivery, shippingCents: 12_000 });
    expect(await store.gatewayTotals()).toMatchObject({ charges: 1, chargedCents: 30_900 });
  });

  test("a carrier's quote", async () => {
    const { hammer, customer } = await openTrade();
    const addressId = (await customer.address({ postalCode: '06000' })).id;

    const { body } = await customer.tryToBuy(hammer, {
      fulfilment: 'parcel',
      carrier: 'Estafeta',
      addressId,
      shippingCents: 15_900,
    });

    expect(body.error.details.shippingCents).toBe(18_900);
    expect((await customer.tryToBuy(hammer, { fulfilment: 'local', addressId })).code).toBe(
      'delivery_unavailable',
    );
  });
});

test.each([
  [299_999, { installments: 3 }, 'installments_unavailable'],
  [300_000, { installments: 3 }, undefined],
  [300_000, { installments: 12, card: '4000056655665556' }, 'installments_unavailable'],
  [1_000_000, cash, undefined],
  [1_000_001, cash, 'over_cash_limit'],
  [99, {}, 'below_minimum_charge'],
])('a total of %i cents paid with %o is refused as %s', async (priceCents, payment, code) => {
  const { hammer, customer } = await openTrade({ priceCents });
  const answer = await customer.tryToBuy(hammer, payment);
  expect([answer.status, answer.code]).toEqual([code ? 422 : 201, code]);
});

test('the installment minimum and the cash limit count shipping, and every line must qualify', async () => {
  const { store, hammer, customer } = await openTrade({ priceCents: 290_001 });
  await store.settings({ deliveryFeeCents: 10_000, freeDeliveryFromCents: null });
  const delivery = { fulfilment: 'local', addressId: (await customer.address()).id, shippingCents: 10_000 };

  expect(await customer.buy(hammer, { ...delivery, installments: 3 })).toMatchObject({
    installments: 3,
    totalCents: 300_001,
  });
  expect(await store.gatewayTotals()).toMatchObject({ charges: 1, chargedCents: 300_001 });
  expect(
    (await customer.tryToBuy(await store.stock({ priceCents: 990_001 }), { ...delivery, ...cash })).code,
  ).toBe('over_cash_limit');
  const cement = await store.stock({ installments: false });
  expect((await customer.tryToBuy([hammer, cement], { installments: 3 })).code).toBe(
    'installments_unavailable',
  );
});

test('999 units at $0.35 are charged to the cent', async () => {
  const { store, hammer, customer } = await openTrade({ priceCents: 35, qty: 999 });
  await customer.buy({ ...hammer, qty: 999 });
  expect((await store.gatewayTotals()).chargedCents).toBe(34_965);
});

test('a key belongs to one customer and one body', async () => {
  const { store, hammer, customer } = await openTrade();
  const first = await customer.buy(hammer, { key: 'k' });

  expect((await customer.tryToBuy({ ...hammer, qty: 2 }, { key: 'k' })).code).toBe('key_reused');
  expect((await (await store.shopper()).buy(hammer, { key: 'k' })).id).not.toBe(first.id);
});

test("nobody reaches another customer's order, key, card or address", async () => {
  const { store, hammer, customer } = await openTrade();
  const { id } = await customer.buy(hammer, { key: 'mine', saveCard: true });
  const [card] = (await customer.call(api.listCards)).items;
  const other = await store.shopper();

  const answers = await Promise.all([
    ...[api.getOrder, api.getOrderEvents, api.cancelOrder].map((endpoint) =>
      other.send(endpoint, { params: { id } }),
    ),
    other.send(api.getOrderByKey, { params: { key: 'mine' } }),
    other.send(api.deleteCard, { params: card }),
    other.tryToBuy(hammer, { savedCardId: card.id }),
    other.tryToBuy(hammer, { fulfilment: 'local', addressId: (await customer.address()).id }),
  ]);

  expect(answers.map(({ status }) => status)).toEqual(Array(7).fill(404));
});

test('a card is saved once, only when approved, and pays again until it is deleted', async () => {
  const { store, hammer, customer } = await openTrade();
  await customer.tryToBuy(hammer, { saveCard: true, card: '4000000000000002' });
  await customer.buy(hammer, { saveCard: true });
  await customer.call(api.saveCard, { body: { cardToken: await store.cardToken() } });

  const { items } = await customer.call(api.listCards);
  expect(items).toEqual([
    { id: expect.any(String), brand: 'visa', funding: 'credit', last4: '4242', expMonth: 12, expYear: 2099 },
  ]);
  expect((await customer.buy(hammer, { savedCardId: items[0].id })).state).toBe('paid');

  const { token } = await store.db.selectFrom('cards').select('token').executeTakeFirstOrThrow();
  await customer.call(api.deleteCard, { params: items[0] });
  await store.runJobs();
  expect(await store.services.gateway.readCard(token)).toBeNull();
});

test('the gateway takes test cards only, and the shop only its tokens', async () => {
  const { store, hammer, customer } = await openTrade();
  await expect(store.cardToken('4111111111111111')).rejects.toThrow(/422.*card_invalid/);
  expect((await customer.tryToBuy(hammer, { cardToken: 'made-up' })).code).toBe('card_invalid');
});

test('checkout makes as many queries for 30 lines as for one', async () => {
  const { store, hammer, customer } = await openTrade();
  const many = [];
  while (many.length < 30) many.push(await store.stock());

  const forOne = await store.countQueries(() => customer.buy(hammer));

  expect(await store.countQueries(() => customer.buy(many))).toBe(forOne);
});
