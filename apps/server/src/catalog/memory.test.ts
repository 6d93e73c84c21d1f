import { api } from '@ferreteria/contract';
import { expect, test } from 'vitest';
import { recordChange, transact } from '../platform';
import { openStore } from '../testing';
import { followShelf } from './following';
import { fieldsOf, productRow, saveProducts } from './products';

test('a large catalog reloads while the old one serves, and keeps what changes meanwhile', async () => {
  const store = await openStore();
  const { catalog, changes } = store.services;
  const hammer = await store.stock({ name: 'Martillo', qty: 10 });
  const save = (rows) => transact(store.db, (tx) => saveProducts(tx, rows)).then(changes.catchUp);
  const screws = Array.from({ length: 2500 }, (_, place) =>
    productRow({ ...fieldsOf(hammer), sku: `P-${place}`, name: 'Pija' }, 0),
  );
  await save(screws);
  const before = catalog.shelf();

  await save(screws.map((row) => ({ ...row, priceCents: 50 })));
  expect(catalog.shelf()).toBe(before);
  let qty = 10;
  while (catalog.shelf() === before) {
    qty += 1;
    await Promise.all([store.count(hammer, 'Centro', qty), save([{ ...hammer, priceCents: qty * 100 }])]);
  }

  const { items } = await store.guest.call(api.lookUpProducts, {
    body: { productIds: [hammer.id, screws[0].id] },
  });
  expect(items).toMatchObject([{ availableQty: qty, priceCents: qty * 100 }, { priceCents: 50 }]);
});

test('a server that is starting keeps a count made after it read that product', async () => {
  const store = await openStore();
  const hammer = await store.stock({ name: 'Martillo', qty: 10 });
  let counted: Promise<unknown> | undefined;
  const db = store.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.rows.some((row) => row.productId === hammer.id))
        counted ??= store.count(hammer, 'Centro', 3);
      await counted;
      return result;
    },
  });

  const shelf = await followShelf({ ...store.services, db });

  expect(counted).toBeDefined();
  expect(shelf().products.get(hammer.id).availableQty).toBe(3);
});

test('a count of the whole store is read into the catalog that is already in memory', async () => {
  const store = await openStore();
  const { catalog, changes } = store.services;
  const hammer = await store.stock({ name: 'Martillo', qty: 10 });
  const before = catalog.shelf();

  await store.db.updateTable('stock').set({ onHand: 4 }).where('onHand', '=', 10).execute();
  await recordChange(store.db, 'stock', null);
  await changes.catchUp();

  expect(catalog.shelf()).toBe(before);
  expect(catalog.stockedById(hammer.id).availableQty).toBe(4);
});
