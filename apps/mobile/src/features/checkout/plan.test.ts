import { aBranch, aProduct } from '@/testing/samples';
import { orderOf, planCheckout } from './plan';

const store = {
  installmentMinCents: 300_000,
  cashLimitCents: 1_000_000,
  gateway: { kind: 'local', minChargeCents: 1000 },
};
const factsFor = (unitPriceCents, more = {}) => ({
  store,
  lines: [{ ...aProduct(), productId: 'hammer', qty: 1, unitPriceCents }],
  branches: [aBranch({ id: 'lerdo' }), aBranch()],
  ...{ myBranchId: null, addresses: [{ id: 'home' }], cards: [], taxProfiles: [] },
  ...more,
});
const local = { local: { priceCents: 9900, etaDays: 1 }, quotes: [], unshippable: [] };

test('the installment minimum and the cash limit count shipping, to the cent', () => {
  const planAt = (totalCents) => planCheckout(factsFor(totalCents - 9900), { mode: 'delivery' }, local);

  expect([299_999, 300_000].map((total) => planAt(total).offersInstallments)).toEqual([false, true]);
  expect([1_000_000, 1_000_001].map((total) => planAt(total).cashAllowed)).toEqual([true, false]);
});

test('a plan chosen for a credit card is dropped with a debit card or cash', () => {
  const facts = factsFor(400_000, {
    cards: [
      { id: 'credit', funding: 'credit' },
      { id: 'debit', funding: 'debit' },
    ],
  });
  const monthsBy = (method) => orderOf(facts, planCheckout(facts, { method, installments: 6 })).installments;

  expect(['credit', 'debit', 'cash'].map(monthsBy)).toEqual([6, 1, 1]);
});

test('remembered choices that no longer exist give way to ones that do', () => {
  const facts = factsFor(18_900, { cards: [{ id: 'visa' }] });
  const plan = planCheckout(facts, { branchId: 'closed', method: 'deleted' });

  expect(orderOf(facts, plan)).toMatchObject({ branchId: 'centro', savedCardId: 'visa' });
  expect(plan.blocker).toBeUndefined();
});

test.each([
  ['missing', 18_900, { branchId: 'lerdo' }, undefined],
  ['quoting', 18_900, { mode: 'delivery' }, undefined],
  ['noShipping', 18_900, { mode: 'delivery' }, { ...local, local: null }],
  ['belowMinimum', 999, {}, undefined],
  ['overCashLimit', 1_000_001, { method: 'cash' }, undefined],
])('Pay is blocked by %s', (blocker, cents, choices, options) => {
  expect(planCheckout(factsFor(cents), choices, options).blocker).toBe(blocker);
});
