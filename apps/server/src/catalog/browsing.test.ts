import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

async function openCatalog() {
  const store = await openStore();
  const manager = await store.staff('manager');
  const category = async (name, more = {}) =>
    (
      await manager.call(adminApi.createCategory, {
        body: { name, parentId: null, sort: 1, installments: true, noParcel: false, ...more },
      })
    ).id;
  const list = (query) => store.guest.call(api.listProducts, { query });
  const names = async (query) => (await list(query)).items.map(({ name }) => name);
  const detail = ({ id }) => store.guest.call(api.getProduct, { params: { id } });
  return { store, manager, category, list, names, detail };
}

test("a category holds its subcategories' products, and one with nothing on sale is not shown", async () => {
  const { store, category, names } = await openCatalog();
  const plumbing = await category('Plomería');
  const valves = await category('Válvulas', { parentId: plumbing });
  const garden = await category('Jardín');
  await store.stock({ name: 'Cinta', categoryId: plumbing, priceCents: 900 });
  await store.stock({ name: 'Válvula', categoryId: valves, priceCents: 5000 });
  await store.stock({ name: 'Ángulo', categoryId: valves, priceCents: 2000 });
  await store.stock({ name: 'Pala', categoryId: garden, active: false });

  expect(await store.guest.call(api.listCategories)).toMatchObject([
    { id: plumbing, productCount: 3 },
    { id: valves, productCount: 2 },
  ]);
  expect(await names({ category: plumbing })).toEqual(['Ángulo', 'Cinta', 'Válvula']);
  expect(await names({ category: plumbing, sort: 'price' })).toEqual(['Cinta', 'Ángulo', 'Válvula']);
  expect(await names({ category: valves, sort: '-price' })).toEqual(['Válvula', 'Ángulo']);
  expect(await names({ category: 'unknown' })).toEqual([]);
});

test('pages of equal names and prices neither repeat nor skip a product', async () => {
  const { store, list } = await openCatalog();
  for (let made = 0; made < 23; made++) await store.stock({ name: 'Codo', priceCents: 500 });

  for (const query of [{ sort: 'price' }, { sort: 'name' }, { q: 'codo' }]) {
    const pages = await Promise.all(['1', '2', '3'].map((page) => list({ ...query, page })));
    expect(pages.map(({ items, total }) => [items.length, total])).toEqual([
      [20, 23],
      [3, 23],
      [0, 23],
    ]);
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(23);
  }
});

test.each([{}, { q: 'martillo' }])('brand, price and stock narrow %o', async (base) => {
  const { store, names, list } = await openCatalog();
  const branch = store.branch('Lerdo');
  await store.stock({ name: 'Martillo A', brand: 'Yunque', priceCents: 10_000, at: 'Lerdo', qty: 2 });
  await store.stock({ name: 'Martillo B', brand: 'Yunque', priceCents: 20_000, at: 'Centro', qty: 5 });
  await store.stock({ name: 'Martillo C', brand: 'Roble', priceCents: 30_000, at: 'Centro', qty: 0 });
  const kept = async (filter) =>
    (await names({ ...base, sort: 'name', ...filter })).map((name) => name.at(-1)).join('');

  expect(await kept({ brand: 'Yunque' })).toBe('AB');
  expect(await kept({ minPriceCents: '20000', maxPriceCents: '30000' })).toBe('BC');
  expect(await kept({ inStock: 'true' })).toBe('AB');
  expect(await kept({ inStock: 'true', branch })).toBe('A');
  expect((await list({ ...base, sort: 'name', branch })).items.map(({ branchQty }) => branchQty)).toEqual([
    2, 0, 0,
  ]);
  expect((await store.guest.call(api.listBrands, { query: base })).items).toEqual([
    { name: 'Yunque', count: 2 },
    { name: 'Roble', count: 1 },
  ]);
});

test("a product takes its category's flags, and its parent's, unless it has its own", async () => {
  const { store, category, detail } = await openCatalog();
  const parentId = await category('Pinturas', { installments: false, noParcel: true });
  const categoryId = await category('Esmaltes', { parentId });
  const plain = await store.stock({ categoryId, installments: null, noParcel: null });
  const excepted = await store.stock({ categoryId, installments: true, noParcel: false });

  expect(await detail(plain)).toMatchObject({ installmentEligible: false, noParcel: true });
  expect(await detail(excepted)).toMatchObject({ installmentEligible: true, noParcel: false });
});

test('the safety quantity is withheld at each branch, never below zero', async () => {
  const { store } = await openCatalog();
  const plenty = await store.stock({ at: 'Centro', qty: 5 });
  const scarce = await store.stock({ at: 'Centro', qty: 1 });

  await store.settings({ safetyQty: 2 });

  expect([await store.available(plenty, 'Centro'), await store.available(scarce, 'Centro')]).toEqual([3, 0]);
});

test('a scanned code opens its product with or without leading zeros, and so does a SKU in any case', async () => {
  const { store } = await openCatalog();
  const { id } = await store.stock({ sku: 'Mar-16', barcode: '012345678905' });
  const scan = async (code) =>
    (await store.guest.send(api.getProductByBarcode, { params: { code } })).body.id;

  expect(await Promise.all(['012345678905', '0012345678905', 'mAR-16', '999'].map(scan))).toEqual([
    id,
    id,
    id,
    undefined,
  ]);
});

test("an edit reaches another server's lists, search and lookups, and so does taking a product off sale", async () => {
  const { store, manager } = await openCatalog();
  const product = await store.stock({ name: 'Segueta', at: 'Centro', qty: 4 });
  const other = await store.startServer();
  const read = async (path) => (await fetch(other.url + path)).json();
  const params = { id: product.id };
  async function edit(change) {
    await manager.call(adminApi.updateProduct, {
      params,
      body: { ...(await manager.call(adminApi.getAdminProduct, { params })), ...change },
    });
    await other.services.changes.catchUp();
  }
  await read('/api/products');

  await edit({ name: 'Flexómetro', priceCents: 777 });
  for (const query of ['', '?q=flexometro'])
    expect((await read(`/api/products${query}`)).items).toMatchObject([{ priceCents: 777, availableQty: 4 }]);
  expect((await read('/api/products?q=segueta')).total).toBe(0);

  await edit({ active: false });
  for (const query of ['', '?q=flexometro']) expect((await read(`/api/products${query}`)).total).toBe(0);
  expect((await read(`/api/products/${product.id}`)).error.code).toBe('not_found');
  expect((await store.guest.call(api.lookUpProducts, { body: { productIds: [product.id] } })).items).toEqual(
    [],
  );
});

test('browsing asks the database nothing', async () => {
  const { store, list, detail } = await openCatalog();
  const product = await store.stock({ name: 'Martillo' });

  expect(
    await store.countQueries(() =>
      Promise.all([list({ sort: 'price' }), list({ q: 'martillo' }), detail(product)]),
    ),
  ).toBe(0);
});
