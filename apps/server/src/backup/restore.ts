import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import {
  appliedMigrations,
  type Config,
  connect,
  type Db,
  databaseLocation,
  migrate,
  migrations,
  SetupError,
  transact,
} from '../platform';
import { type Header, readBatches, readHeader } from './format';
import { hasRows, insertBatch, listTables } from './tables';

/** Tables with no rows count as empty: they are what an interrupted restore leaves. */
async function requireEmpty(db: Db, header: Header) {
  for (const { name } of await listTables(db)) {
    if (await hasRows(db, name))
      throw new SetupError(
        `The database is not empty (${name} has rows), so nothing was changed. Restore into a new DATA_DIR or an empty MySQL database.`,
      );
  }
  if ((await appliedMigrations(db)).some((name) => !header.migrations.includes(name)))
    throw new SetupError('The database has newer tables than the backup. Restore into a new database.');
}

function load(db: Db, file: string) {
  return transact(db, async (tx) => {
    const known = new Set((await listTables(tx)).map(({ name }) => name));
    const leftOut = new Set<string>();
    let rows = 0;
    for await (const batch of readBatches(file)) {
      if (!known.has(batch.table)) {
        leftOut.add(batch.table);
        continue;
      }
      await insertBatch(tx, batch).catch((error: Error) => {
        throw new SetupError(`Nothing was restored: table ${batch.table} was refused. ${error.message}`);
      });
      rows += batch.rows.length;
    }
    return { rows, leftOut: [...leftOut] };
  });
}

/** Loads a backup into the empty database that the settings lead to: all of it or none. */
export async function restore(config: Config, file: string) {
  const header = await readHeader(file);
  if (header.migrations.some((name) => !(name in migrations)))
    throw new SetupError(`${file} was made by a newer program (${header.program}). Install that version.`);
  // MySQL cannot roll back the making of tables, so the file is read through before the database is touched.
  await finished(Readable.from(readBatches(file), { highWaterMark: 1 }).resume());

  const db = await connect(databaseLocation(config, header.mode === 'demo'));
  try {
    await requireEmpty(db, header);
    await migrate(db, header.migrations.at(-1));
    const loaded = await load(db, file);
    await migrate(db);
    return { ...loaded, mode: header.mode, takenAt: header.takenAt };
  } finally {
    await db.destroy();
  }
}
