import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

async function openShop() {
  const store = await openStore();
  await store.stock({ name: 'Martillo de uña' });
  const owner = await store.staff('owner');
  const search = (q: string) => store.guest.call(api.listProducts, { query: { q } });
  const missed = async () => (await owner.call(adminApi.listMissedSearches, { query: {} })).items;
  return { store, owner, search, missed };
}

test('searches that found nothing are counted, commonest first, and personal data is left out', async () => {
  const { search, missed } = await openShop();
  for (const q of ['pirinola', 'Chunche', 'martillo', 'cliente@example.com', '871 555 0199']) await search(q);
  await missed();
  await search('CHÚNCHE');

  expect(await missed()).toMatchObject([
    { phrase: 'chunche', count: 2 },
    { phrase: 'pirinola', count: 1 },
  ]);
});

test('a taught word finds products and leaves the list, until it is forgotten', async () => {
  const { owner, search, missed } = await openShop();
  await search('chunche');

  await owner.call(adminApi.createSynonym, { body: { phrase: 'Chunche', means: 'pala' } });
  const { id } = await owner.call(adminApi.createSynonym, { body: { phrase: 'chunche', means: 'martillo' } });

  expect((await search('chunches')).total).toBe(1);
  expect(await missed()).toEqual([]);
  expect((await owner.call(adminApi.listSynonyms, { query: {} })).items).toEqual([
    { id, phrase: 'chunche', means: 'martillo' },
  ]);
  await owner.call(adminApi.deleteSynonym, { params: { id } });
  expect((await search('chunche')).total).toBe(0);
});

test('a missed search is dropped after 90 days', async () => {
  const { store, search, missed } = await openShop();
  await search('chunche');
  await missed();
  store.clock.advance(91 * 24 * 3_600_000);
  await search('pirinola');

  const owner = await store.staff('owner');
  expect((await owner.call(adminApi.listMissedSearches, { query: {} })).items).toMatchObject([
    { phrase: 'pirinola' },
  ]);
});
