import { expect, test } from 'vitest';
import { openStore } from '../testing';
import { runCommand } from '../testing/command';

/** One paid order, and one that was cancelled and refunded. */
async function storeWithTrade() {
  const store = await openStore();
  const [hammer, customer] = await Promise.all([store.stock(), store.shopper()]);
  const paid = await customer.buy(hammer);
  await customer.cancel(await customer.buy(hammer));
  return { ...store, paid };
}

const strayCharge = { id: 'ch', attemptId: 'stray', status: 'approved', amountCents: 500 };

test.each([
  [
    'a count that left no movement',
    (db) => db.updateTable('stock').set({ onHand: 11 }),
    /has 11 on hand .* ledger says 10/,
  ],
  [
    'a reserved figure that no order holds',
    (db) => db.updateTable('stock').set({ reserved: 2 }),
    /2 reserved.*orders hold 1/,
  ],
  ['a lost stock row', (db) => db.deleteFrom('stock'), /has 0 on hand .* ledger says 10/],
  ['a lost reservation', (db) => db.deleteFrom('reservations'), /should hold 1 .* holds 0/],
  [
    'a reservation with no order',
    (db) => db.updateTable('reservations').set({ orderId: 'gone' }),
    /Order gone should hold 0/,
  ],
  [
    'a total that is not its lines',
    (db) => db.updateTable('order_lines').set({ unitPriceCents: 1 }),
    /not its lines plus shipping/,
  ],
  ['an order with no payment', (db) => db.deleteFrom('payments'), /has no payment/],
  ['a payment with no order', (db) => db.deleteFrom('orders'), /has payments but does not exist/],
  [
    'an unpaid order that is being served',
    (db) => db.updateTable('payments').set({ paidCents: 0 }),
    /is paid with \$0.00 paid/,
  ],
  [
    'a paid order left waiting',
    (db) => db.updateTable('orders').set({ state: 'awaiting_payment' }).where('state', '=', 'paid'),
    /awaits a payment/,
  ],
  [
    'a cancelled order whose money was kept',
    (db) => db.deleteFrom('refunds'),
    /is cancelled and refunds only \$0.00/,
  ],
  [
    'a refund past the payment',
    (db) => db.updateTable('refunds').set({ amountCents: 18_901 }),
    /refunds \$189.01 of \$189.00/,
  ],
  [
    'a charge that the gateway lacks',
    (db) => db.deleteFrom('gateway_charges'),
    /\$189.00 paid, and the gateway \$0.00/,
  ],
  [
    'a charge for more',
    (db) => db.updateTable('gateway_charges').set({ amountCents: 18_901 }),
    /paid, and the gateway \$189.01/,
  ],
  [
    'a charge with no order',
    (db) => db.insertInto('gateway_charges').values(strayCharge),
    /took \$5.00 for payment stray/,
  ],
  [
    'a refund that the gateway lacks',
    (db) => db.deleteFrom('gateway_refunds'),
    /refunded, and the gateway \$0.00/,
  ],
  [
    'a larger refund at the gateway',
    (db) => db.updateTable('gateway_refunds').set({ amountCents: 18_901 }),
    /refunded, and the gateway \$189.01/,
  ],
])('the check finds %s', async (_name, corrupt, problem) => {
  const store = await storeWithTrade();
  expect(await store.check()).toEqual([]);

  await corrupt(store.db).execute();

  expect(await store.check()).toContainEqual(expect.stringMatching(problem));
});

test('a sale and a refund made while the check runs are no problem', async () => {
  const store = await openStore();
  const [hammer, customer] = await Promise.all([store.stock(), store.shopper()]);
  const earlier = await customer.buy(hammer);
  const { gateway } = store.services;
  const { allCharges } = gateway;
  gateway.allCharges = async function* () {
    await customer.buy(hammer);
    yield* allCharges();
    await customer.cancel(earlier);
    await customer.buy(hammer);
  };

  expect(await store.check()).toEqual([]);
});

test('`ferreteria check` exits 0 until something does not add up', async () => {
  const store = await storeWithTrade();
  expect(await runCommand(['check'], store.env)).toEqual({ code: 0, output: 'Stock and money add up.\n' });

  await store.db.deleteFrom('gateway_charges').execute();

  expect(await runCommand(['check'], store.env)).toEqual({
    code: 1,
    output: expect.stringContaining(store.paid.id),
  });
});
