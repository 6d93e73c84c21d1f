import { statSync } from 'node:fs';
import {
  appliedMigrations,
  type Db,
  isoTime,
  type Platform,
  readSnapshot,
  SetupError,
  version,
} from '../platform';
import { formatName, formatVersion, readHeader, writeBackup } from './format';
import { listTables, readTable } from './tables';

/** A nightly job may reuse its file name, but a slip of the keyboard must not destroy another file. */
async function requireReplaceable(file: string) {
  const existing = statSync(file, { throwIfNoEntry: false });
  if (!existing || (existing.isFile() && existing.size === 0)) return;
  if (!existing.isFile() || !(await readHeader(file).catch(() => undefined)))
    throw new SetupError(`${file} exists and is not a backup, so it was left alone. Choose another name.`);
}

async function* readEverything(db: Db) {
  for (const table of await listTables(db)) yield* readTable(db, table);
}

/** Writes one moment of the whole database to `file`, and returns how many rows that is. */
export async function backUp({ db, demo, clock }: Platform, file: string): Promise<number> {
  await requireReplaceable(file);
  return readSnapshot(db, async (snapshot) =>
    writeBackup(
      file,
      {
        format: formatName,
        version: formatVersion,
        program: version,
        mode: demo ? 'demo' : 'real',
        takenAt: isoTime(clock.now()),
        migrations: await appliedMigrations(snapshot),
      },
      readEverything(snapshot),
    ),
  );
}
