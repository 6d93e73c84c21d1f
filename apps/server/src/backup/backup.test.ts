import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { minuteMs } from '@ferreteria/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import {
  appliedMigrations,
  batchesOf,
  connect,
  databaseLocation,
  migrate,
  migrations,
  openPlatform,
  readConfig,
  saveFile,
  transact,
} from '../platform';
import { openStore } from '../testing';
import { runCommand } from '../testing/command';
import { emptyDatabase, scratchFolder } from '../testing/database';
import { openTrade } from '../testing/trade';
import { backUp, restore } from '.';

const sqlite = () => emptyDatabase('');
const newFile = () => join(scratchFolder(), 'store.backup');

async function open(env, demo = true) {
  const db = await connect(databaseLocation(readConfig(env), demo));
  onTestFinished(() => db.destroy());
  return db;
}

/** Read without the backup's own paging, which is what is being tested. */
async function everyTable(db) {
  const tables = {};
  for (const { name } of await db.introspection.getTables())
    tables[name] = (await db.selectFrom(name).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  return tables;
}

async function backupOf(store) {
  const file = newFile();
  await backUp(store.services, file);
  return file;
}

/** Runs `rival` after each of the backup's reads, from its first table on. */
async function backupInterruptedBy(store, rival: () => Promise<unknown>) {
  let firstTableRead = false;
  const reader = await openPlatform(readConfig(store.env), true, {
    async onQuery({ query }) {
      firstTableRead ||= /order by .* limit \?$/.test(query.sql) && /^select .*\n/.test(query.sql);
      if (firstTableRead && !/from .changes.\s+where/.test(query.sql)) await rival();
    },
  });
  return backupOf({ services: reader }).finally(reader.close);
}

function edit(file, change) {
  const lines = gunzipSync(readFileSync(file))
    .toString()
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  writeFileSync(
    file,
    gzipSync(
      change(lines)
        .map((line) => `${JSON.stringify(line)}\n`)
        .join(''),
    ),
  );
}

test('a store moves from SQLite to the tested engine and back with every table unchanged', async () => {
  const first = await sqlite();
  const { db, close } = await openPlatform(readConfig(first), false);
  onTestFinished(close);
  const shelves = Array.from({ length: 1400 }, (_, n) => ({
    productId: `${['peña', 'pena', 'PENA'][n % 3]}${Math.floor(n / 21)}`,
    branchId: `b${n % 7}`,
    onHand: n,
    reserved: 0,
    countedAt: n % 2 ? null : Number.MAX_SAFE_INTEGER,
  }));
  for (const rows of batchesOf(shelves)) await db.insertInto('stock').values(rows).execute();
  for (const [n, size] of [0, 1_200_000, ...Array(14).fill(50)].entries())
    await saveFile(db, {
      id: `f${n}`,
      contentType: `1/2' "ñ" \\ ? 🔧\u2028\r\n`,
      bytes: randomBytes(size),
      createdAt: n,
    });
  const [second, third, file] = [await emptyDatabase(), await sqlite(), newFile()];

  expect((await runCommand(['backup', file], first)).code).toBe(0);
  expect((await runCommand(['restore', file], second)).output).toContain('Restored the real store');
  expect((await runCommand(['backup', file], second)).code).toBe(0);
  await restore(readConfig(third), file);

  const original = await everyTable(db);
  expect(original.stock).toHaveLength(1400);
  expect(await everyTable(await open(second, false))).toEqual(original);
  expect(await everyTable(await open(third, false))).toEqual(original);
}, 120_000);

test('a backup holds one moment although the store is written to between its reads', async () => {
  const store = await openStore();
  const before = await everyTable(store.db);
  let writes = 0;
  const write = () =>
    transact(store.db, async (tx) => {
      const id = `later${writes++}`;
      await saveFile(tx, { id, contentType: 'text/plain', bytes: Buffer.from(id), createdAt: 0 });
      await tx.insertInto('stock').values({ productId: id, branchId: id, onHand: 1, reserved: 0 }).execute();
    });
  const file = await backupInterruptedBy(store, write);

  const copy = await sqlite();
  await restore(readConfig(copy), file);

  expect(writes).toBeGreaterThan(10);
  expect(await everyTable(await open(copy))).toEqual(before);
});

test.each([
  ['before', 'cancelled'],
  ['after', 'paid'],
])(
  'a backup begun %s a charge, while other orders are paid and refunded, restores to a store that adds up',
  async (when, state) => {
    const { store, hammer, customer } = await openTrade({ qty: 500 });
    const rival = await store.shopper();
    await rival.buy(hammer);
    let sold = 0;
    async function trade() {
      const order = await rival.buy(hammer);
      if (sold++ % 2) await rival.cancel(order);
    }
    let backup: Promise<string>;
    const stopIntercepting = store.intercept('charge', async (charge) => {
      stopIntercepting();
      if (when === 'after') await charge();
      backup = backupInterruptedBy(store, trade);
      return backup.then(charge);
    });
    // Checkout must wait for the backup, however slow the machine.
    store.services.waitBriefly = (work) => work;
    await customer.buy(hammer);
    const env = await emptyDatabase();

    await restore(readConfig(env), await backup);

    expect(sold).toBeGreaterThan(10);
    expect(await runCommand(['check'], env)).toEqual({ code: 0, output: 'Stock and money add up.\n' });
    const restored = await openStore({ env });
    await restored.wait(31 * minuteMs);
    expect(await restored.db.selectFrom('orders').select('state').orderBy('serial').execute()).toEqual([
      { state: 'paid' },
      { state },
    ]);
    expect(await restored.check()).toEqual([]);
  },
);

test('a restored demo stays a demo', async () => {
  const file = await backupOf(await openStore());
  const env = await emptyDatabase();

  expect(await restore(readConfig(env), file)).toMatchObject({ mode: 'demo' });

  expect(await (await open(env)).selectFrom('installation').select('mode').execute()).toEqual([
    { mode: 'demo' },
  ]);
});

test('a database that holds a store is refused and left as it was', async () => {
  const file = await backupOf(await openStore());
  const other = await openStore();
  const before = await everyTable(other.db);

  const { code, output } = await runCommand(['restore', file], other.env);

  expect([code, output]).toEqual([1, expect.stringContaining('not empty')]);
  expect(await everyTable(other.db)).toEqual(before);
});

const flipByte = (bytes, at) => bytes.map((byte, n) => (n === at ? byte ^ 1 : byte));

test.each([
  ['cut short', (file) => writeFileSync(file, readFileSync(file).subarray(0, -5)), 'damaged'],
  [
    'with a wrong checksum',
    (file) => writeFileSync(file, flipByte(readFileSync(file), statSync(file).size - 6)),
    'damaged',
  ],
  ['that lacks its end', (file) => edit(file, (lines) => lines.slice(0, -1)), 'damaged'],
  ['that lacks some rows', (file) => edit(file, (lines) => lines.toSpliced(1, 1)), 'damaged'],
  ['that is a price list', (file) => writeFileSync(file, 'sku,precio\n1,2\n'), 'not a backup'],
  ['that is empty', (file) => writeFileSync(file, ''), 'not a backup'],
  [
    'of a newer format',
    (file) => edit(file, ([head]) => [{ format: head.format, version: 2 }]),
    'newer program',
  ],
  [
    'of a newer database',
    (file) =>
      edit(file, ([head, ...rest]) => [
        { ...head, migrations: [...head.migrations, '9999-future'] },
        ...rest,
      ]),
    'newer program',
  ],
])('a file %s is refused before the database is touched', async (_, spoil, message) => {
  const file = await backupOf(await openStore());
  const env = await emptyDatabase();
  spoil(file);

  await expect(restore(readConfig(env), file)).rejects.toThrow(message);

  expect(readdirSync(env.DATA_DIR)).toEqual([]);
  expect(await appliedMigrations(await open(env))).toEqual([]);
});

test('a restore that fails at its last rows leaves none, and can be run again', async () => {
  const store = await openStore();
  const [good, bad, env] = [await backupOf(store), await backupOf(store), await emptyDatabase()];
  edit(bad, (lines) => {
    const repeated = lines.find(({ table }) => table === 'installation');
    return [...lines.slice(0, -1), repeated, { totalRows: lines.at(-1).totalRows + 1 }];
  });

  await expect(restore(readConfig(env), bad)).rejects.toThrow('Nothing was restored');
  const db = await open(env);
  expect(Object.values(await everyTable(db)).flat()).toEqual([]);

  await restore(readConfig(env), good);
  expect(await everyTable(db)).toEqual(await everyTable(store.db));
});

test("an older program's backup is restored and brought up to date", async () => {
  const older = await open(await emptyDatabase());
  await migrate(older, '0001-platform');
  await older
    .insertInto('installation')
    .values({ id: 1, mode: 'demo', secret: 'kept', createdAt: 0 })
    .execute();
  const file = await backupOf({ services: { db: older, demo: true, clock: Date } });
  const env = await emptyDatabase();

  await restore(readConfig(env), file);

  const db = await open(env);
  expect(await appliedMigrations(db)).toEqual(Object.keys(migrations));
  expect(await db.selectFrom('installation').select('secret').execute()).toEqual([{ secret: 'kept' }]);
});

test("a table that is not the program's is named and does not stop a restore", async () => {
  const store = await openStore();
  await sql`create table old_prices (id integer primary key)`.execute(store.db);
  await sql`insert into old_prices values (1)`.execute(store.db);

  const restored = await restore(readConfig(await emptyDatabase()), await backupOf(store));

  expect(restored.leftOut).toEqual(['old_prices']);
});

test('a backup is private, replaces only a backup, and names a place it cannot write to', async () => {
  const { services } = await openStore();
  const folder = scratchFolder();
  writeFileSync(join(folder, 'prices.csv'), 'sku,precio\n');

  await backUp(services, join(folder, 'nightly'));
  await backUp(services, join(folder, 'nightly'));
  await expect(backUp(services, join(folder, 'prices.csv'))).rejects.toThrow('is not a backup');
  await expect(backUp(services, join(folder, 'missing', 'nightly'))).rejects.toThrow('Cannot write');

  expect(statSync(join(folder, 'nightly')).mode & 0o777).toBe(0o600);
  expect(readFileSync(join(folder, 'prices.csv'), 'utf8')).toBe('sku,precio\n');
  expect(readdirSync(folder)).toEqual(['nightly', 'prices.csv']);
});
