import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { openStore } from '../testing';
import { enqueue, openPlatform, readConfig, readSnapshot, recordChange, saveFile, transact } from '.';

const chore = { kind: 'chore', payload: z.object({ n: z.int() }) };

test('a server that starts, answers a search and stops logs no warning or error', async () => {
  const store = await openStore();
  await store.guest.call(api.listProducts, { query: { q: 'martillo' } });
  await store.stop();

  expect(store.logs.map((line) => JSON.parse(line)).filter(({ level }) => level >= 40)).toEqual([]);
});

test('a job runs once although two servers look for it', async () => {
  const store = await openStore();
  const other = await store.startServer();
  const ran = [];
  for (const { services } of [store, other]) services.jobs.handle(chore, async ({ n }) => void ran.push(n));
  for (let n = 0; n < 60; n++) await enqueue(store.db, chore, { n }, { now: store.clock.now() });

  await Promise.all([store.runJobs(), other.runJobs()]);

  expect(ran.toSorted((a, b) => a - b)).toEqual([...Array(60).keys()]);
});

test('a failing job backs off, makes health degraded, and clears once it works', async () => {
  const store = await openStore();
  let tries = 0;
  store.services.jobs.handle(chore, async () => {
    if (++tries <= 3) throw new Error('no route to ana@example.com');
  });
  await enqueue(store.db, chore, { n: 1 }, { now: store.clock.now() });

  for (const wait of [0, 1000, 4000]) {
    store.clock.advance(wait);
    await store.runJobs();
  }
  await store.runJobs();
  expect(tries).toBe(3);
  expect(await store.guest.call(api.getHealth)).toMatchObject({ status: 'degraded', jobs: { stuck: 1 } });
  expect(store.logs.join('')).not.toContain('ana@example.com');

  const manager = await store.staff('manager');
  const { items } = await manager.call(adminApi.listStuckJobs);
  expect(items).toMatchObject([{ kind: 'chore', attempts: 3, lastError: 'no route to [hidden]' }]);
  await manager.call(adminApi.retryJob, { params: items[0] });
  await store.runJobs();
  expect((await store.guest.call(api.getHealth)).status).toBe('ok');
});

test('a change that commits after a later-numbered one is still heard', async () => {
  const store = await openStore();
  const heard = [];
  store.services.changes.listen('shelf', (subjects) => void heard.push(...subjects));
  await recordChange(store.db, 'shelf', ['first']);
  const { id } = await store.db
    .selectFrom('changes')
    .select('id')
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow();
  const commit = (at, subject) =>
    store.db
      .insertInto('changes')
      .values({ id: at, topic: 'shelf', subjects: `["${subject}"]`, at: Date.now() })
      .execute();

  await commit(id + 2, 'quick');
  await store.services.changes.catchUp();
  await commit(id + 1, 'slow');
  await store.services.changes.catchUp();
  await store.services.changes.catchUp();

  expect(heard).toEqual(['first', 'quick', 'slow']);
});

test('a snapshot does not see what is written meanwhile, and a failed transaction writes nothing', async () => {
  const { db } = await openStore();
  const file = (id) => ({ id, contentType: 'text/plain', bytes: Buffer.from(id), createdAt: 0 });
  const ids = async (from) =>
    (await from.selectFrom('files').select('id').orderBy('id').execute()).map(({ id }) => id);
  await saveFile(db, file('pena'));

  await readSnapshot(db, async (snapshot) => {
    await ids(snapshot);
    await saveFile(db, file('peña'));
    expect(await ids(snapshot)).toEqual(['pena']);
  });
  await expect(
    transact(db, (tx) => saveFile(tx, file('lost')).then(() => Promise.reject(new Error('no')))),
  ).rejects.toThrow('no');

  expect(await ids(db)).toEqual(['pena', 'peña']);
});

test('a database that a newer program has migrated is refused', async () => {
  const store = await openStore();
  await sql`insert into kysely_migration values ('9999-future', '2030-01-01T00:00:00.000Z')`.execute(
    store.db,
  );

  await expect(openPlatform(readConfig(store.env), true)).rejects.toThrow('newer than this program');
});

test('a wrong setting is named', () => {
  expect(() =>
    readConfig({ PORT: 'abc', DATABASE_URL: 'postgres://x/y', SMTP_URL: 'smtp://127.0.0.1' }),
  ).toThrow(/PORT must be .*\n.*DATABASE_URL must look like .*\n.*MAIL_FROM is needed with SMTP_URL/);
});

test('an app older than MIN_APP_VERSION is told to update', async () => {
  const store = await openStore({ env: { MIN_APP_VERSION: '1.10.0' } });
  const statusFor = async (version) =>
    (await store.client({ 'x-app-version': version }).send(api.getHealth)).status;

  expect([await statusFor('1.9.3'), await statusFor('1.10.0')]).toEqual([426, 200]);
});

test('an unknown API path has the one error shape', async () => {
  const { guest } = await openStore();

  expect(await guest.send({ method: 'GET', path: '/api/nothing' })).toMatchObject({
    status: 404,
    code: 'not_found',
  });
  expect(await guest.send({ method: 'GET', path: '/api/%zz' })).toMatchObject({
    status: 400,
    code: 'invalid_request',
  });
});
