import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../testing/database';
import { connect } from './connect';
import { transact } from './transactions';

async function openNotes() {
  const location = { engine: 'sqlite', path: join(scratchFolder(), 'notes.sqlite') };
  const [db, otherProcess] = [await connect(location), await connect(location)];
  onTestFinished(() => Promise.all([db.destroy(), otherProcess.destroy()]));
  await sql`create table notes (id integer primary key, body blob)`.execute(db);
  return {
    db,
    add: (on, id, body = null) => on.insertInto('notes').values({ id, body }).execute(),
    stored: async () => (await otherProcess.selectFrom('notes').select('id').execute()).map(({ id }) => id),
  };
}

const outcomes = async (attempts) =>
  (await Promise.allSettled(attempts)).map(({ status }) => status === 'fulfilled');

test('of transactions that arrive together, each that fails undoes only its own work', async () => {
  const { db, add, stored } = await openNotes();
  const attempt = (id, fails) =>
    transact(db, async (tx) => {
      await add(tx, id);
      if (fails) throw new Error('No');
    });

  expect(
    await outcomes([
      attempt(1, true),
      attempt(2, false),
      attempt(3, true),
      attempt(4, false),
      attempt(2, false),
    ]),
  ).toEqual([false, true, false, true, false]);
  expect(await stored()).toEqual([2, 4]);
});

test('a write returns only once another process can see it', async () => {
  const { db, add, stored } = await openNotes();

  await Promise.all(
    [1, 2, 3, 4].map(async (id) => {
      await (id % 2 ? add(db, id) : transact(db, (tx) => add(tx, id)));
      expect(await stored()).toContain(id);
    }),
  );
});

test('when SQLite rolls back a shared transaction, none of its members is told that it was saved', async () => {
  const { db, add, stored } = await openNotes();
  const wreck = (tx) => sql`insert or rollback into notes (id) values (1)`.execute(tx);
  const carryOn = (tx) => wreck(tx).catch(() => add(tx, 9));

  expect(
    await outcomes([
      transact(db, (tx) => add(tx, 1)),
      transact(db, carryOn),
      transact(db, (tx) => add(tx, 2)),
    ]),
  ).toEqual([false, false, true]);
  expect(await stored()).toEqual([2]);
});

test('a full disk fails the write that meets it, and later ones go through', async () => {
  const { db, add, stored } = await openNotes();
  await sql`pragma max_page_count = 20`.execute(db);

  await expect(add(db, 1, Buffer.alloc(1e6))).rejects.toThrow('full');
  await add(db, 2);

  expect(await stored()).toEqual([2]);
});
