import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { runCommand } from '../testing/command';
import { fileHolding, openImportingStore } from '../testing/importing';
import { applyImport } from './apply';
import { stageImport } from './stage';

const causes = ({ problems }) => problems.items.map(({ line, cause, skipped }) => [line, cause, skipped]);

test('a preview changes nothing, and applying gives each row its exact value or an error', async () => {
  const store = await openImportingStore();
  await store.stock({ sku: 'OLD', priceCents: 5000, brand: 'Forjal' });
  const file = `Lista de enero
Código;Descripción;Precio;Peso (g);EAN;Marca;Categoría
00750;Bomba;$1,299.50;1,800;7501234567893;Hidra;Plomería > Bombas
90.750;Pintura en aerosol;1.299,50;;7.5E+12;;

A3;Sin precio;;;;;
A4;Por cotizar;*;;;;
old;Martillo nuevo;;;;;
A5;Repetido;10;;;;
A5;Repetido;11;;;;
Total;;2620;;;;`;

  const { summary } = await store.preview(file);
  expect(summary).toMatchObject({
    rows: 7,
    badRows: 4,
    added: { total: 2 },
    changed: { items: [{ fields: ['name'] }] },
    unfitForParcel: { total: 1 },
  });
  expect(causes(summary)).toEqual([
    [6, 'missing', true],
    [7, 'not_a_number', true],
    [9, 'conflict', true],
    [10, 'conflict', true],
    [4, 'mangled', false],
  ]);
  expect(await store.products()).toHaveLength(1);

  expect((await store.events(file)).slice(-2)).toEqual([{ progress: 1 }, { done: summary }]);
  expect(await store.products()).toMatchObject([
    { sku: '00750', priceCents: 129_950, weightGrams: 1800, barcode: '7501234567893', noParcel: null },
    { sku: '90.750', priceCents: 129_950, weightGrams: null, barcode: null, noParcel: 1 },
    { sku: 'OLD', name: 'Martillo nuevo', priceCents: 5000, brand: 'Forjal', weightGrams: 700 },
  ]);
  const found = async () => (await store.guest.call(api.listProducts, { query: { q: '00750' } })).items;
  await expect.poll(found, { timeout: 60_000 }).toMatchObject([{ name: 'Bomba' }]);

  const report = await store.manager.call(adminApi.downloadImportProblems, {
    bytes: file,
    query: { language: 'en' },
  });
  expect(String(report)).toContain('7,Precio: Not a number,Not imported,A4,Por cotizar,*');
});

test('it asks which price is meant, remembers the answer, and shows jumps', async () => {
  const store = await openImportingStore();
  await store.stock({ sku: '007', priceCents: 10_000 });
  await store.stock({ sku: 'B', priceCents: 10_000 });
  const file = 'Clave,Precio 1,Precio 2\nB,1,1100\n7,1,105\nZ,1,2';

  expect(await store.preview(file)).toMatchObject({
    question: { reason: 'price_column', names: ['Precio 1', 'Precio 2'] },
    summary: null,
  });
  expect((await store.events(file)).at(-1).error.details.reason).toBe('price_column');
  const summary = await store.apply(file, { columns: { price: 'precio 2' } });

  expect(summary.priceJumps.items).toMatchObject([{ sku: 'B', oldPriceCents: 10_000, priceCents: 110_000 }]);
  expect(causes(summary)).toEqual([
    [3, 'lost_zeros', true],
    [4, 'unknown_sku', true],
  ]);
  expect(await store.preview(file)).toMatchObject({
    remembered: true,
    columns: { price: 'Precio 2' },
    summary: { unchanged: 1 },
  });
});

test("Shopify's variants become products of their own", async () => {
  const store = await openImportingStore();

  const summary =
    await store.apply(`Handle,Title,Body (HTML),Vendor,Option1 Name,Option1 Value,Variant SKU,Variant Grams,Variant Price,Image Src,Status
guante,Guante,<p>Piel &amp; lona</p>,Forjal,Talla,M,'001,120.0,89.00,a.jpg,active
guante,,,,,G,'002,130.0,95.00,,
guante,,,,,,,,,b.jpg,`);

  expect(summary).toMatchObject({ rows: 2, badRows: 0 });
  expect(await store.products()).toMatchObject([
    { sku: '001', name: 'Guante M', description: 'Piel & lona' },
    { sku: '002', name: 'Guante G', brand: 'Forjal', weightGrams: 130, priceCents: 9500 },
  ]);
});

test.each(['csv', 'xlsx'])(
  'an export as %s keeps formulas as text and imports back with no change',
  async (format) => {
    const store = await openImportingStore();
    await store.stock({
      sku: '00750',
      name: '=SUM(A1:A9)',
      code: "'+1",
      description: 'Uno, "dos"\n<b>tres</b>',
      priceCents: 129_950,
      satKey: '01010101',
      satUnit: 'H87',
    });
    await store.stock({
      sku: '90.750',
      name: 'Thinner  1/2"',
      category: 'A > B',
      barcode: '0012345678905',
      volumeCm3: 3,
      noParcel: false,
      installments: true,
      active: false,
    });

    const file = await store.manager.call(adminApi.exportCatalog, { query: { format } });

    expect((await store.preview(file)).summary).toMatchObject({
      rows: 2,
      unchanged: 2,
      problems: { total: 0 },
    });
    if (format === 'csv') expect(String(file)).toContain(",'=SUM(A1:A9),");
    const other = await openImportingStore();
    await other.apply(file);
    expect(await other.products()).toMatchObject([
      {
        sku: '00750',
        name: '=SUM(A1:A9)',
        code: "'+1",
        priceCents: 129_950,
        weightGrams: 700,
        satKey: '01010101',
        satUnit: 'H87',
      },
      { sku: '90.750', barcode: '0012345678905', volumeCm3: 3, noParcel: 0, installments: 1, active: 0 },
    ]);
  },
);

const staged = (store, text) =>
  stageImport(store.db, Buffer.from(text), { choices: {}, now: store.clock.now() });
const options = (store, onProgress = (_done) => {}) => ({
  by: store.manager.member,
  now: store.clock.now,
  startedAt: store.clock.now(),
  onProgress,
});

test('an edit made while a file is being read survives it', async () => {
  const store = await openImportingStore();
  await store.stock({ sku: 'A' });
  const prices = await staged(store, 'sku,precio\nA,200');
  await store.apply('sku,marca\nA,Nueva');

  await applyImport(store.db, prices, options(store));

  expect(await store.products()).toMatchObject([{ priceCents: 20_000, brand: 'Nueva', version: 3 }]);
});

test('an import that fails after writing its products and stock leaves none of them', async () => {
  const store = await openImportingStore();
  const file = await staged(store, 'sku,nombre,precio,categoria,Centro\nA,Tubo,10,Nueva,5');
  const failAtEnd = (done) => {
    if (done === 1) throw new Error('power cut');
  };

  await expect(applyImport(store.db, file, options(store, failAtEnd))).rejects.toThrow('power cut');

  for (const table of ['products', 'categories', 'stock', 'stock_movements'])
    expect(await store.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('the command previews, names what it needs, and exits 0 despite bad rows', async () => {
  const store = await openImportingStore();
  const file = fileHolding('SKU,Nombre,Precio mayoreo,Precio lista\nA,Tubo,8,10\nB,Codo,8,*');
  const run = (...flags) => runCommand(['import', file, ...flags], store.env);

  expect(await run('--apply')).toMatchObject({
    code: 1,
    output: expect.stringMatching(/"Precio mayoreo", "Precio lista".*\n.*--map price=/),
  });
  expect(await run('--map', 'price=Precio lista')).toMatchObject({
    code: 0,
    output: expect.stringContaining('Line 3, SKU B'),
  });
  expect(await store.products()).toEqual([]);
  expect((await run('--map', 'price=Precio lista', '--apply')).code).toBe(0);
  expect(await store.products()).toMatchObject([{ sku: 'A', priceCents: 1000 }]);
});
