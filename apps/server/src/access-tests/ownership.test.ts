import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { openStore } from '../testing';
import { password, someAddress, someTaxData } from '../testing/people';

test('a route with an id serves the customer who owns the thing, and no other', async () => {
  const store = await openStore();
  const product = await store.stock();
  const [owner, other] = [await store.shopper(), await store.shopper()];
  const lines = [{ productId: product.id, qty: 1 }];
  const [address, profile] = [await owner.address(), await owner.taxProfile()];
  const card = await owner.call(api.saveCard, { body: { cardToken: await store.cardToken() } });
  const ids = {
    addresses: address.id,
    'tax-profiles': profile.id,
    cards: card.id,
    orders: (await owner.buy(product, { key: 'first', taxProfileId: profile.id })).id,
    'order-keys': 'first',
    'job-lists': (await owner.call(api.createJobList, { body: { name: 'Baño', lines } })).id,
  };
  const fitsAll = { ...someAddress, ...someTaxData, name: 'Otra', lines };
  const callers = [
    { caller: other, taxProfileId: (await other.taxProfile()).id, status: /^404$/ },
    { caller: owner, taxProfileId: profile.id, status: /^20\d$/ },
  ];
  const endsIt = ({ method, path }) => Number(method === 'DELETE' || path.endsWith('/cancel'));
  const routes = Object.values(api)
    .filter(({ access, params }) => access === 'customer' && params)
    .sort((a, b) => endsIt(a) - endsIt(b));
  expect(routes.length).toBeGreaterThan(10);

  for (const borrowed of [
    { savedCardId: card.id },
    { taxProfileId: profile.id },
    { fulfilment: 'local', addressId: address.id, shippingCents: 9900 },
  ]) {
    expect((await other.tryToBuy(product, borrowed)).status).toBe(404);
    expect((await owner.tryToBuy(product, borrowed)).status).toBe(201);
  }
  for (const endpoint of routes) {
    const id = ids[endpoint.path.split('/')[2]];
    for (const { caller, taxProfileId, status } of callers) {
      const answer = await caller.send(endpoint, {
        params: { id, key: id },
        body: endpoint.body && { ...fitsAll, taxProfileId },
      });
      expect(String(answer.status), `${endpoint.method} ${endpoint.path}`).toMatch(status);
    }
  }
  expect((await other.call(api.listOrders)).total).toBe(0);
});

test('extra fields in a body change nothing', async () => {
  const store = await openStore();
  const extra = {
    id: 'mine',
    customerId: 'theirs',
    phone: '8715550123',
    emailConfirmed: 1,
    state: 'picked_up',
    refundedCents: 5,
  };

  const { user } = await store.guest.call(api.register, {
    body: { email: 'uno@example.com', name: 'Uno', password, ...extra },
  });
  const shopper = await store.shopper();
  const changed = await shopper.call(api.updateMe, { body: extra });
  const order = await shopper.buy(await store.stock(), extra);

  expect(user).toMatchObject({ id: expect.not.stringMatching('mine'), phone: null, emailConfirmed: false });
  expect(changed).toEqual(shopper.user);
  expect(order).toMatchObject({ id: expect.not.stringMatching('mine'), state: 'paid', refundedCents: 0 });
});

test("users' text stays text in replies, searches, e-mails and the audit log", async () => {
  const text = `<img src=x> '); drop table orders;-- =SUM(A1) 100%_\\\n🔨`;
  const store = await openStore();
  const [shopper, manager] = [await store.shopper({ name: text }), await store.staff('manager')];
  const address = await shopper.address({ street: text, recipient: text, references: text });
  const order = await shopper.buy(await store.stock({ name: text }), {
    fulfilment: 'local',
    addressId: address.id,
    shippingCents: 9900,
  });

  await manager.call(adminApi.cancelAdminOrder, { params: order, body: { reason: text } });

  const seen = await shopper.order(order);
  expect(seen).toMatchObject({
    lines: [{ name: text }],
    addressSnapshot: { street: text, references: text },
  });
  expect(seen.events.map(({ note }) => note)).toContain(text);
  expect((await manager.call(adminApi.listAdminOrders, { query: { q: text } })).items).toMatchObject([
    { contactName: text },
  ]);
  expect((await manager.call(adminApi.listAdminOrders, { query: { q: '%%' } })).total).toBe(0);
  await manager.call(adminApi.createSynonym, { body: { phrase: text, means: 'marro' } });
  expect((await manager.call(adminApi.listAudit)).items[0].subject).toContain(text);
  expect((await store.outbox())[0].body).toContain(text);
});
