import { randomBytes } from 'node:crypto';
import type { Logger } from 'kysely';
import { briefWaits } from './brief-waits';
import { type Changes, followChanges } from './changes';
import { type Clock, systemClock } from './clock';
import type { Config } from './config';
import { connect, type DatabaseLocation, type Db, databaseLocation, lacksFile } from './database/connect';
import { failureCode } from './database/failures';
import { createJobs, type Jobs } from './jobs';
import { createLog, type Log } from './log';
import { appliedMigrations, migrate } from './migrations';
import { SetupError } from './refusal';

export type Platform = {
  config: Config;
  demo: boolean;
  db: Db;
  database: DatabaseLocation;
  clock: Clock;
  log: Log;
  jobs: Jobs;
  changes: Changes;
  /** Signs tokens and links. It lives in the database, so every process has the same. */
  secret: Uint8Array;
  /** Where customers reach the shop, with no final slash; known once the server listens. */
  publicUrl: string;
  waitBriefly: ReturnType<typeof briefWaits>['waitBriefly'];
  close(): Promise<void>;
};

export type PlatformOptions = { clock?: Clock; log?: Log; onQuery?: Logger };

/** Runs `use` on a new connection, which is closed if `use` fails. */
async function withConnection<T>(
  database: DatabaseLocation,
  options: PlatformOptions,
  use: (db: Db) => Promise<T>,
) {
  let db: Db | undefined;
  try {
    db = await connect(database, options.onQuery);
    return await use(db);
  } catch (error) {
    await db?.destroy();
    const code = failureCode(error);
    if (!/^(E[A-Z_]+|SQLITE_(CANTOPEN|NOTADB|CORRUPT|READONLY))$/.test(code) || !(error instanceof Error))
      throw error;
    const setting = database.engine === 'mysql' ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SetupError(`The database at ${setting} cannot be opened: ${error.message || code}`);
  }
}

async function assemble(
  db: Db,
  database: DatabaseLocation,
  config: Config,
  options: PlatformOptions,
): Promise<Platform> {
  const { clock = systemClock, log = createLog(config.LOG_LEVEL) } = options;
  const installation = await db.selectFrom('installation').selectAll().executeTakeFirst();
  if (!installation) throw noStore();
  const jobs = createJobs({ db, clock, log });
  const changes = await followChanges(db, log);
  const { waitBriefly, finish } = briefWaits(log);
  return {
    config,
    db,
    database,
    clock,
    log,
    jobs,
    changes,
    demo: installation.mode === 'demo',
    secret: Buffer.from(installation.secret, 'base64url'),
    publicUrl: config.PUBLIC_URL ?? `http://localhost:${config.PORT}`,
    waitBriefly,
    async close() {
      await Promise.all([jobs.stop(), changes.stop(), finish()]);
      await db.destroy();
    },
  };
}

const noStore = () =>
  new SetupError(
    'There is no store at DATA_DIR or DATABASE_URL. `ferreteria serve` or `ferreteria restore` creates one.',
  );

/** Opens the database to serve it, creating it if need be. */
export function openPlatform(
  config: Config,
  demo: boolean,
  options: PlatformOptions = {},
): Promise<Platform> {
  const database = databaseLocation(config, demo);
  const mode = demo ? 'demo' : 'real';
  return withConnection(database, options, async (db) => {
    await migrate(db);
    await db
      .insertInto('installation')
      .values({ id: 1, mode, secret: randomBytes(32).toString('base64url'), createdAt: Date.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    const marked = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
    if (marked.mode !== mode) {
      throw new SetupError(
        `This database holds a ${marked.mode} store. Serve it ${demo ? 'without' : 'with'} --demo, or use another database.`,
      );
    }
    return assemble(db, database, config, options);
  });
}

/** Opens whichever store exists: the real one where DATA_DIR holds both, unless `demo` is asked for. */
export async function openExistingPlatform(
  config: Config,
  demo = false,
  options: PlatformOptions = {},
): Promise<Platform> {
  const database = [demo, true]
    .map((which) => databaseLocation(config, which))
    .find((location) => !lacksFile(location));
  if (!database) throw noStore();
  return withConnection(database, options, async (db) => {
    if ((await appliedMigrations(db)).length === 0) throw noStore();
    await migrate(db);
    return assemble(db, database, config, options);
  });
}
