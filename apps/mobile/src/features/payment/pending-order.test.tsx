import { act, screen } from '@testing-library/react-native';
import { productsAdded } from '@/state/cart';
import { restoreState } from '@/state/persistence';
import { signIn } from '@/state/session';
import { fakeServer, noSignal, refusal, timedOut } from '@/testing/fake-server';
import { renderScreens, startStore } from '@/testing/render';
import { anOrder, aProduct, aSession } from '@/testing/samples';
import { lookUpOrder, pendingOrder, placeOrder, sendOrder, setOrderAside } from './pending-order';
import { PendingPayment } from './pending-payment';

const body = {
  lines: [{ productId: 'hammer', qty: 2, unitPriceCents: 18_900 }],
  ...{ totalCents: 37_800, fulfilment: 'pickup', branchId: 'centro', payment: 'card', cardToken: 'tok' },
};
const line = { id: 'l1', sku: 'M', name: 'Martillo', unit: 'Pieza', imageUrl: '/m.svg', refundedQty: 0 };
const bought = anOrder({ lines: [{ ...line, ...body.lines[0] }] });
const pendingIn = (store) => pendingOrder.select(store.getState());

async function paying(answer) {
  const store = await startStore();
  await store.dispatch(signIn(aSession()));
  store.dispatch(productsAdded([{ product: aProduct(), qty: 2 }]));
  fakeServer({ 'POST /api/orders': answer });
  return { store, outcome: await store.dispatch(placeOrder(body)) };
}

test('the key and the body are on the device before they are sent', async () => {
  let seen = {};
  await paying(async ({ headers }) => {
    seen = { key: headers['idempotency-key'], saved: pendingOrder.select(await restoreState()) };
    return anOrder();
  });

  expect(seen.saved).toMatchObject({ key: seen.key, body });
});

test('after a lost reply and a restart the order is found, once, and nothing is sent again', async () => {
  await paying(timedOut);
  const store = await startStore();
  const sent = pendingIn(store);
  store.dispatch(productsAdded([{ product: aProduct(), qty: 3 }]));
  const calls = fakeServer({ [`GET /api/order-keys/${sent.key}`]: bought });

  await Promise.all([store.dispatch(lookUpOrder(sent)), store.dispatch(lookUpOrder(sent))]);

  expect(store.getState().cart).toMatchObject([{ qty: 3 }]);
  expect(pendingIn(store)).toBeNull();
  expect(calls.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
});

test('an order that never arrived is resent under the same key', async () => {
  const { store } = await paying(noSignal);
  const sent = pendingIn(store);
  const calls = fakeServer({ 'POST /api/orders': bought });

  expect(await store.dispatch(lookUpOrder(sent))).toEqual({ kind: 'notReceived' });
  await store.dispatch(sendOrder(sent));

  expect(calls[1].headers['idempotency-key']).toBe(sent.key);
  expect(store.getState().cart).toEqual([]);
});

test('an order that arrives after the customer went back is shown, not paid for again', async () => {
  const { store } = await paying(timedOut);
  const { key } = pendingIn(store);
  await store.dispatch(setOrderAside(pendingIn(store)));
  const calls = fakeServer({
    'POST /api/orders': refusal(422, 'key_reused'),
    [`GET /api/order-keys/${key}`]: bought,
  });

  const outcome = await store.dispatch(placeOrder({ ...body, cardToken: 'another' }));

  expect(calls[0].headers['idempotency-key']).toBe(key);
  expect(outcome).toEqual({ kind: 'placed', order: bought });
  expect(store.getState().cart).toEqual([]);
  const later = fakeServer({ 'POST /api/orders': bought });
  await store.dispatch(placeOrder(body));
  expect(later[0].headers['idempotency-key']).not.toBe(key);
});

test.each([
  ['declined', refusal(402, 'payment_declined', { details: { reason: 'insufficient_funds' } }), false],
  ['refused', refusal(409, 'cart_changed'), false],
  ['unknown', refusal(500, 'internal'), true],
  ['unknown', refusal(429, 'rate_limited'), true],
  ['waiting', anOrder({ state: 'awaiting_payment', paymentStatus: 'pending' }), true],
])(
  'an answer that is %s keeps the cart, and the key only while it decides nothing',
  async (kind, answer, kept) => {
    const { store, outcome } = await paying(answer);

    expect(outcome.kind).toBe(kind);
    expect(store.getState().cart).toHaveLength(1);
    expect(pendingIn(store) !== null).toBe(kept);
  },
);

test('a slow gateway shows a spinner for 30 s, then "payment pending", and is still polled', async () => {
  let order = anOrder({ state: 'awaiting_payment', paymentStatus: 'pending' });
  const { store } = await paying(order);
  const sent = pendingIn(store);
  fakeServer({ [`GET /api/order-keys/${sent.key}`]: () => order });
  const onSettled = jest.fn();
  const startedAt = Date.now();
  await renderScreens(
    { index: () => <PendingPayment sent={sent} startedAt={startedAt} onSettled={onSettled} /> },
    { store },
  );
  const passUntil = (seconds) =>
    act(() => jest.advanceTimersByTimeAsync(startedAt + seconds * 1000 - Date.now()));

  await passUntil(29);
  expect(screen.getByText('Procesando tu pago')).toBeOnTheScreen();
  await passUntil(31);
  expect(screen.getByText('Pago pendiente')).toBeOnTheScreen();
  order = anOrder();
  await passUntil(40);
  expect(onSettled.mock.calls).toEqual([[{ kind: 'placed', order }]]);
});
