import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { minuteMs } from '@ferreteria/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isMysql } from '../platform';
import { openStore } from '../testing';

async function tableNames(db) {
  const list = isMysql(db) ? sql`show tables` : sql`select name from sqlite_master where type = 'table'`;
  return (await list.execute(db)).rows.map((row) => Object.values(row)[0]);
}

/** The tables, and the log, that hold any of these texts. */
async function placesHolding(store, pattern: RegExp) {
  await store.runJobs();
  const places = pattern.test(store.logs.join('')) ? ['log'] : [];
  for (const name of await tableNames(store.db)) {
    const rows = await store.db.selectFrom(name).selectAll().execute();
    if (pattern.test(JSON.stringify(rows))) places.push(name);
  }
  return [...new Set(places)].sort();
}

test('a card number is nowhere after a purchase', async () => {
  const store = await openStore();

  await (await store.shopper()).buy(await store.stock(), { saveCard: true });

  expect(await placesHolding(store, /"4242"/)).toContain('cards');
  expect(await placesHolding(store, /4242 ?4242 ?4242/)).toEqual([]);
});

test("a deleted customer's data goes at once, and from an open order when it closes", async () => {
  const store = await openStore();
  const personal = /zzyzx|8715550188|CACX7605101P8/i;
  const [product, manager] = [await store.stock(), await store.staff('manager')];
  const shopper = await store.shopper({ name: 'Cliente Zzyzx', email: 'zzyzx@example.com' });
  const address = await shopper.address({ street: 'Calle Zzyzx', phone: '8715550188' });
  const profile = await shopper.taxProfile({ rfc: 'CACX7605101P8', legalName: 'ZZYZX', taxRegime: '612' });
  await shopper.call(api.createJobList, { body: { name: 'Casa de Zzyzx' } });
  const buy = () =>
    shopper.buy(product, {
      fulfilment: 'local',
      addressId: address.id,
      shippingCents: 9900,
      taxProfileId: profile.id,
      saveCard: true,
    });
  await shopper.cancel(await buy());
  const open = await buy();
  await store.runJobs();

  await shopper.call(api.deleteMe);
  expect(await placesHolding(store, personal)).toEqual(['invoices', 'orders']);
  expect(
    await store.db.selectFrom('gateway_tokens').selectAll().where('token', 'like', 'card%').execute(),
  ).toEqual([]);

  await manager.call(adminApi.cancelAdminOrder, { params: open, body: { reason: 'Zzyzx no vino' } });
  store.clock.advance(2 * minuteMs);
  expect(await placesHolding(store, personal)).toEqual([]);
  expect(await store.check()).toEqual([]);
});
