import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { transact } from '../platform';
import { openStore } from '../testing';
import { audit } from '.';

async function openLog(subjects) {
  const store = await openStore();
  const manager = await store.staff('manager');
  await store.db.deleteFrom('audit').execute();
  await transact(store.db, async (tx) => {
    for (const subject of subjects)
      await audit(tx, { by: manager.member, action: 'product.update', subject, now: store.clock.now() });
  });
  return (query) => manager.call(adminApi.listAudit, { query });
}

test('a very long list is counted 100 pages ahead, and its last row can still be reached', async () => {
  const read = await openLog(Array.from({ length: 5101 }, (_, n) => `clavo ${n}`));

  for (const search of [{}, { q: 'clavo' }]) {
    expect((await read(search)).total).toBe(5000);
    expect((await read({ ...search, page: 2 })).total).toBe(5050);
    expect((await read({ ...search, page: 100 })).total).toBe(5101);
    expect(await read({ ...search, page: 103 })).toMatchObject({
      total: 5101,
      items: [{ subject: 'clavo 0' }],
    });
  }
});

test('a search needs every word, in any order, case or accent, and takes signs as typed', async () => {
  const read = await openLog(['Válvula 100% latón', 'Válvula 1000 PSI', 'Codo 90° A_1', 'Codo 90 AB1']);
  const find = async (q) => (await read({ q })).items.map(({ subject }) => subject);

  expect(await find('LATON valvula')).toEqual(['Válvula 100% latón']);
  expect(await find('100%')).toEqual(['Válvula 100% latón']);
  expect(await find('a_1')).toEqual(['Codo 90° A_1']);
  expect(await find('90°')).toEqual(['Codo 90° A_1']);
});
