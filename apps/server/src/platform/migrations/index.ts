import { Migrator, sql } from 'kysely';
import type { Db } from '../database/connect';
import { SetupError } from '../refusal';
import * as platform from './0001-platform';
import * as store from './0002-store';
import * as people from './0003-people';
import * as orders from './0004-orders';
import * as search from './0005-search';
import * as importing from './0006-importing';

/** A released migration never changes: add another. */
export const migrations = {
  '0001-platform': platform,
  '0002-store': store,
  '0003-people': people,
  '0004-orders': orders,
  '0005-search': search,
  '0006-importing': importing,
};

/** The names of the migrations that a database has had; none when it is empty. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Brings the database up to `target`, or up to date, once across processes. */
export async function migrate(db: Db, target?: string) {
  const applied = await appliedMigrations(db);
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown)
    throw new SetupError(
      `The database is newer than this program (it has migration ${unknown}). Install the newer version.`,
    );
  if (applied.length === Object.keys(migrations).length) return;

  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await (target ? migrator.migrateTo(target) : migrator.migrateToLatest());
  if (error) throw error;
}
