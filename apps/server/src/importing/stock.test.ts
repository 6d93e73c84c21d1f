import { adminApi } from '@ferreteria/contract/admin';
import { hourMs } from '@ferreteria/domain';
import { expect, test } from 'vitest';
import { checkIntegrity } from '../integrity';
import { startCommand } from '../testing/command';
import { fileHolding, openImportingStore } from '../testing/importing';

test('stock comes as a row per branch, a column per branch, or one branch named apart', async () => {
  const store = await openImportingStore();
  const hammer = await store.stock({ sku: 'M', qty: 10 });
  const shelves = () =>
    Promise.all(['Centro', 'Lerdo', 'Revolución'].map((at) => store.available(hammer, at)));

  const long = await store.apply(
    'SKU,Sucursal,Existencia\nM,Suc. LERDO,4\nM,revolucion,2.5\nM,Marte,1\nX,Lerdo,1',
  );
  expect(long.problems.items.map(({ cause }) => cause)).toEqual([
    'unknown_branch',
    'unknown_sku',
    'fraction',
  ]);
  expect(await shelves()).toEqual([10, 4, 2]);

  await store.apply('SKU,Centro,Lerdo,Revolución\nM,"1,200",,-3');
  expect(await shelves()).toEqual([1200, 4, 0]);

  const report = 'Código,Descripción,Costo,Existencia\nM,MART UÑA,80,7';
  expect((await store.preview(report)).question.reason).toBe('branch_needed');
  await store.apply(report, { branch: 'lerdo' });
  expect(await shelves()).toEqual([1200, 7, 0]);
  expect(await store.products()).toMatchObject([{ name: 'Martillo de uña' }]);
});

test('a count leaves reservations alone, and flags the orders that it cannot cover', async () => {
  const store = await openImportingStore();
  const hammer = await store.stock({ sku: 'M', qty: 30 });
  const order = await (await store.shopper()).buy({ ...hammer, qty: 29 });

  await store.apply('sku,Centro\nM,80');
  expect(await store.available(hammer, 'Centro')).toBe(51);

  expect((await store.apply('sku,Centro\nM,20')).counts.short).toBe(1);
  expect(await store.available(hammer, 'Centro')).toBe(0);
  expect((await store.manager.call(adminApi.getAdminOrder, { params: order })).flags).toContain(
    'short_stock',
  );
  expect(await checkIntegrity(store.services)).toEqual([]);
});

test('goods handed over after a count was taken do not come back with it', async () => {
  const store = await openImportingStore();
  const hammer = await store.stock({ sku: 'M', qty: 10 });
  store.clock.advance(hourMs);
  const counted = new Date(store.clock.now()).toISOString();
  store.clock.advance(hourMs);
  const order = await (await store.shopper()).buy({ ...hammer, qty: 3 });
  for (const to of ['preparing', 'ready_for_pickup', 'picked_up'])
    await store.manager.call(adminApi.advanceOrder, { params: order, body: { to, override: true } });
  store.clock.advance(hourMs);

  await store.apply(`sku,Centro,Fecha de conteo\nM,12,${counted}`);
  expect(await store.available(hammer, 'Centro')).toBe(9);

  expect((await store.apply('sku,Centro\nM,50', { countedAt: '2020-01-31 09:00' })).counts.superseded).toBe(
    1,
  );
  expect(await store.available(hammer, 'Centro')).toBe(9);
  expect(await checkIntegrity(store.services)).toEqual([]);
});

test("the point of sale's key sets stock and nothing else", async () => {
  const store = await openImportingStore();
  const hammer = await store.stock({ sku: 'M', priceCents: 18_900 });
  const { key } = await (await store.staff('owner')).call(adminApi.createApiKey, { body: { name: 'Caja' } });
  const till = store.client({ authorization: `Bearer ${key}` });
  const bytes = 'Codigo,Descripcion,Precio Venta,Inventario\nM,MART,1,4\nN,NUEVO,1,4';

  expect((await store.guest.send(adminApi.postStockFile, { bytes })).status).toBe(401);
  expect((await till.send(adminApi.postStockFile, { bytes })).body.error.details.reason).toBe(
    'branch_needed',
  );
  expect((await till.send(adminApi.postStockFile, { bytes: 'sku,precio\nM,1' })).status).toBe(422);
  expect(await till.call(adminApi.postStockFile, { bytes, query: { branch: 'Centro' } })).toMatchObject({
    rows: 2,
    badRows: 1,
  });

  expect(await store.available(hammer, 'Centro')).toBe(4);
  expect(await store.products()).toMatchObject([{ name: 'Martillo de uña', priceCents: 18_900 }]);
});

test('an import that is killed while it writes leaves all of it or none', async () => {
  const store = await openImportingStore();
  const rows = Array.from({ length: 12_000 }, (_, n) => `S${n},Tornillo ${n},1.50,3`);
  const command = startCommand(
    ['import', fileHolding(['sku,nombre,precio,Centro', ...rows].join('\n')), '--apply'],
    store.env,
  );

  await command.printed(/Writing: [5-9]\d%/);
  command.child.kill('SIGKILL');
  await command.ended;

  const written = [
    (await store.products()).length,
    (await store.db.selectFrom('stock').selectAll().execute()).length,
  ];
  expect([
    [0, 0],
    [12_000, 12_000],
  ]).toContainEqual(written);
  expect(await checkIntegrity(store.services)).toEqual([]);
});
