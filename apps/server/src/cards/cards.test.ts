import { api } from '@ferreteria/contract';
import { minuteMs } from '@ferreteria/domain';
import { expect, test } from 'vitest';
import { openTrade, unreachable } from '../testing/trade';

const cardsOf = async (customer) => (await customer.call(api.listCards)).items;

test('a card that could not be saved with its order is saved by a job', async () => {
  const { store, hammer, customer } = await openTrade();
  const restore = store.intercept('saveCard', unreachable);
  expect((await customer.buy(hammer, { saveCard: true })).state).toBe('paid');
  expect(await cardsOf(customer)).toEqual([]);
  restore();

  await store.wait(minuteMs);

  expect(await cardsOf(customer)).toMatchObject([{ last4: '4242' }]);
});

test('such a card leaves the gateway if its owner has deleted the account meanwhile', async () => {
  const { store, hammer, customer } = await openTrade();
  const restore = store.intercept('saveCard', unreachable);
  await customer.buy(hammer, { saveCard: true });
  await customer.call(api.deleteMe);
  restore();
  const removed = [];
  store.intercept('removeCard', async (original, token) => removed.push(token) && original());

  await store.wait(minuteMs);

  expect(removed).toHaveLength(1);
  expect(await store.db.selectFrom('cards').selectAll().execute()).toEqual([]);
});

test('a card deleted just after its order does not come back', async () => {
  const { store, hammer, customer } = await openTrade();
  await customer.buy(hammer, { saveCard: true });
  await customer.call(api.deleteCard, { params: (await cardsOf(customer))[0] });

  await store.wait(minuteMs);

  expect(await cardsOf(customer)).toEqual([]);
});
