import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

async function openOffice() {
  const store = await openStore();
  const manager = await store.staff('manager');
  const openForm = ({ id }) => manager.call(adminApi.getAdminProduct, { params: { id } });
  const save = (form) => manager.send(adminApi.updateProduct, { params: { id: form.id }, body: form });
  return { store, manager, openForm, save };
}

const categoryForm = (name, parentId = null) => ({
  name,
  parentId,
  sort: 1,
  installments: true,
  noParcel: false,
});

test('saving a form that was open during a sale leaves the sale standing', async () => {
  const { store, openForm, save } = await openOffice();
  const hammer = await store.stock({ at: 'Centro', qty: 5 });
  const form = await openForm(hammer);
  await (await store.shopper()).buy(hammer, { pickup: 'Centro' });

  expect((await save({ ...form, name: 'Martillo de bola' })).status).toBe(200);

  expect(await store.available(hammer, 'Centro')).toBe(4);
});

test('of several saves of one form, one wins and the others are told that it is stale', async () => {
  const { store, openForm, save } = await openOffice();
  const form = await openForm(await store.stock({}));

  const answers = await Promise.all([100, 200, 300, 400].map((priceCents) => save({ ...form, priceCents })));

  expect(answers.filter(({ code }) => code === 'stale_edit')).toHaveLength(3);
  expect(await openForm(form)).toEqual(answers.find(({ status }) => status === 200)?.body);
});

test('a SKU is taken whatever its letter case, but Ñ is not N', async () => {
  const { store, manager, openForm } = await openOffice();
  const form = await openForm(await store.stock({ sku: 'caña-1' }));
  const create = (sku) => manager.send(adminApi.createProduct, { body: { ...form, sku } });

  expect((await create('CAÑA-1')).code).toBe('sku_taken');
  expect((await create('CANA-1')).status).toBe(201);
});

test('an edit is audited with the values before and after', async () => {
  const { store, manager, openForm, save } = await openOffice();
  await save({ ...(await openForm(await store.stock({ priceCents: 18_900 }))), priceCents: 19_900 });

  const [entry] = (await manager.call(adminApi.listAudit)).items;

  expect(entry).toMatchObject({
    action: 'product.update',
    before: { priceCents: 18_900 },
    after: { priceCents: 19_900 },
  });
});

test('staff find products by words, SKU or barcode, those off sale included', async () => {
  const { store, manager } = await openOffice();
  await store.stock({
    name: 'Válvula de esfera',
    sku: 'VE-1',
    brand: 'Peñón',
    barcode: '7501234567893',
    active: false,
  });
  await store.stock({ name: 'Codo', sku: 'CO-1' });
  const skus = async (query) =>
    (await manager.call(adminApi.listAllProducts, { query })).items.map(({ sku }) => sku);

  for (const q of ['esfera VALVULA', 've-1', '7501234567893', 'peñón'])
    expect(await skus({ q }), q).toEqual(['VE-1']);
  expect([await skus({ sale: 'on' }), await skus({ sale: 'off' })]).toEqual([['CO-1'], ['VE-1']]);
});

test('the category tree keeps to two levels and distinct names', async () => {
  const { manager } = await openOffice();
  const create = (name, parentId) =>
    manager.send(adminApi.createCategory, { body: categoryForm(name, parentId) });
  const move = (id, name, parentId) =>
    manager.send(adminApi.updateCategory, {
      params: { id },
      body: { ...categoryForm(name, parentId), version: 1 },
    });
  const top = (await create('Plomería')).body.id;
  const child = (await create('Válvulas', top)).body.id;
  const other = (await create('Gas')).body.id;

  for (const refused of [
    await create('De esfera', child),
    await create('Suelta', 'unknown'),
    await move(top, 'Plomería', other),
    await move(other, 'Gas', other),
  ]) {
    expect(refused.body.error.fields).toEqual({ parentId: 'parent_unfit' });
  }
  expect((await create('PLOMERIA')).code).toBe('category_taken');
  expect((await move(child, 'Válvulas', other)).status).toBe(204);
  expect((await move(child, 'Válvulas', top)).code).toBe('stale_edit');
});

test('only an empty category can be deleted', async () => {
  const { store, manager } = await openOffice();
  const create = async (name, parentId) =>
    (await manager.call(adminApi.createCategory, { body: categoryForm(name, parentId) })).id;
  const remove = async (id) => (await manager.send(adminApi.deleteCategory, { params: { id } })).status;
  const top = await create('Plomería');
  const [used, empty] = [await create('Válvulas', top), await create('Codos', top)];
  await store.stock({ categoryId: used, active: false });

  expect([await remove(top), await remove(used), await remove(empty), await remove(empty)]).toEqual([
    409, 409, 204, 404,
  ]);
});
