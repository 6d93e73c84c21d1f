import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

const line = ({ id }, qty) => ({ productId: id, qty });

async function startList() {
  const store = await openStore();
  const customer = await store.shopper();
  const [elbow, tape] = [
    await store.stock({ name: 'Codo', qty: 99 }),
    await store.stock({ name: 'Cinta', qty: 99 }),
  ];
  const params = await customer.call(api.createJobList, {
    body: { name: 'Baño 🛁', lines: [line(elbow, 10)] },
  });
  const add = (...lines) => customer.send(api.addToJobList, { params, body: { lines } });
  const contents = async () =>
    (await customer.call(api.getJobList, { params })).lines.map(({ name, qty }) => `${qty} ${name}`);
  return { store, customer, elbow, tape, params, add, contents };
}

test('additions made at once are all kept, summed by product', async () => {
  const { elbow, tape, add, contents } = await startList();

  await Promise.all([add(line(elbow, 1)), add(line(tape, 2), line(tape, 1)), add(line(elbow, 4))]);

  expect(await contents()).toEqual(['15 Codo', '3 Cinta']);
});

test('an addition that does not fit or names no product is refused whole', async () => {
  const { elbow, tape, add, contents } = await startList();

  expect((await add(line(tape, 1), line(elbow, 990))).code).toBe('limit_reached');
  expect((await add(line(tape, 1), line({ id: 'unknown' }, 1))).code).toBe('not_found');
  expect(await contents()).toEqual(['10 Codo']);
});

test('a list is renamed, refilled and deleted, and the last changed comes first', async () => {
  const { store, customer, tape, params, contents } = await startList();
  const lists = async () =>
    (await customer.call(api.listJobLists)).items.map(({ name, lineCount }) => [name, lineCount]);
  await customer.call(api.createJobList, { body: { name: 'Azotea' } });
  store.clock.advance(1000);

  await customer.call(api.updateJobList, { params, body: { name: 'Cocina' } });
  expect(await lists()).toEqual([
    ['Cocina', 1],
    ['Azotea', 0],
  ]);
  await customer.call(api.updateJobList, { params, body: { lines: [line(tape, 2)] } });
  expect(await contents()).toEqual(['2 Cinta']);
  await customer.call(api.deleteJobList, { params });
  expect(await lists()).toEqual([['Azotea', 0]]);
});

test('a product taken off sale keeps its place and its name in the list', async () => {
  const { store, customer, elbow, tape, params, add } = await startList();
  const manager = await store.staff('manager');
  await manager.call(adminApi.updateProduct, {
    params: elbow,
    body: { ...(await manager.call(adminApi.getAdminProduct, { params: elbow })), active: false },
  });

  await add(line(tape, 1));

  expect((await customer.call(api.getJobList, { params })).lines).toMatchObject([
    { name: 'Codo', product: null },
    { product: { availableQty: 99 } },
  ]);
});

test('another customer can neither see nor change a list', async () => {
  const { store, tape, params, contents } = await startList();
  const other = await store.customer();

  for (const endpoint of [api.getJobList, api.updateJobList, api.addToJobList, api.deleteJobList]) {
    const body = endpoint.body && { lines: [line(tape, 1)] };
    expect((await other.send(endpoint, { params, body })).code).toBe('not_found');
  }
  expect((await other.call(api.listJobLists)).items).toEqual([]);
  expect(await contents()).toEqual(['10 Codo']);
});

test('usual products are those bought most often, with the last quantity; cancelled orders do not count', async () => {
  const { customer, elbow, tape } = await startList();
  await customer.buy({ ...tape, qty: 2 });
  await customer.buy([elbow, { ...tape, qty: 5 }]);
  for (const qty of [7, 8]) await customer.cancel(await customer.buy({ ...elbow, qty }));

  expect((await customer.call(api.listUsualProducts)).items).toMatchObject([
    { id: tape.id, lastQty: 5 },
    { id: elbow.id, lastQty: 1 },
  ]);
});
