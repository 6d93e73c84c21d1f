import { existsSync, mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { Kysely, type Logger, MysqlAdapter, type Transaction } from 'kysely';
import type { Config } from '../config';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

/** Plain data, so that a worker thread can open its own connection. */
export type DatabaseLocation = { engine: 'mysql'; url: string } | { engine: 'sqlite'; path: string };

export function databaseLocation(config: Config, demo: boolean): DatabaseLocation {
  if (config.DATABASE_URL) return { engine: 'mysql', url: config.DATABASE_URL };
  return { engine: 'sqlite', path: join(config.DATA_DIR, demo ? 'demo.sqlite' : 'store.sqlite') };
}

export function lacksFile(location: DatabaseLocation): boolean {
  return location.engine === 'sqlite' && !existsSync(location.path);
}

export async function connect(location: DatabaseLocation, log?: Logger): Promise<Db> {
  if (location.engine === 'mysql') {
    const { mysqlDialect } = await import('./mysql');
    return new Kysely({ dialect: mysqlDialect(location.url), log });
  }
  mkdirSync(dirname(location.path), { recursive: true, mode: 0o700 });
  const { sqliteDialect } = await import('./sqlite');
  return new Kysely({ dialect: await sqliteDialect(location.path), log });
}

export function isMysql<T>(db: Kysely<T>): boolean {
  return db.getExecutor().adapter instanceof MysqlAdapter;
}
