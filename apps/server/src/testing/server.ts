import { onTestFinished } from 'vitest';
import { listen } from '../app';
import { seedDemoStore } from '../demo/store';
import { createLog, openPlatform, readConfig } from '../platform';
import { openServices, type Services } from '../services';
import { createClient } from './client';
import { emptyDatabase } from './database';

export type StoreOptions = {
  /** A real store starts empty; the demo starts with its settings, branches and carrier rates. */
  demo?: boolean;
  env?: Record<string, string>;
  /** Swaps or wraps a service before the modules see it, to inject a failure or run a rival at a chosen point. */
  change?(services: Services): void;
};

function movableClock() {
  let aheadMs = 0;
  let stoppedAt: number | undefined;
  const base = () => stoppedAt ?? Date.now();
  return {
    now: () => base() + aheadMs,
    advance(ms: number) {
      aheadMs += ms;
    },
    set(time: string) {
      aheadMs = Date.parse(time) - base();
    },
    /** From now on it moves only when told to, so a test can stand on either side of one millisecond. */
    freeze() {
      stoppedAt = base();
    },
  };
}

export type RunningStore = Awaited<ReturnType<typeof startStore>>;

/** The real server on a free port and a new database. Its jobs run when the test says so. */
export async function startStore({ demo = true, env: given, change }: StoreOptions = {}) {
  const env = {
    ...(await emptyDatabase()),
    PORT: '0',
    RATE_LIMIT_ALLOW: '127.0.0.1',
    LOG_LEVEL: 'debug',
    ...given,
  };
  const clock = movableClock();
  const logs: string[] = [];
  const queries: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logs.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });

  /** Another server on the same database, as a second process or a restart would be. */
  async function startServer(changeServices?: StoreOptions['change']) {
    const platform = await openPlatform(readConfig(env), demo, {
      clock,
      log,
      onQuery: ({ query }) => void queries.push(query.sql),
    });
    if (demo) await seedDemoStore(platform);
    const services = await openServices(platform);
    changeServices?.(services);
    const { app, address: url } = await listen(services);
    let stopped: Promise<void> | undefined;
    const stop = () => {
      stopped ??= app.close().then(platform.close);
      return stopped;
    };
    onTestFinished(stop);
    async function runJobs() {
      await services.jobs.runDue();
      await services.changes.catchUp();
    }
    return { url, app, services, stop, runJobs };
  }

  const server = await startServer(change);
  const client = (headers?: Record<string, string>) => createClient(() => server.url, headers);
  return {
    ...server,
    db: server.services.db,
    env,
    clock,
    logs,
    startServer,
    client,
    guest: client(),
    /** How many queries `work` makes, the polling for changes aside. */
    async countQueries(work: () => Promise<unknown>) {
      const before = queries.length;
      await work();
      return queries.slice(before).filter((sql) => !/^select .* from .changes./.test(sql)).length;
    },
  };
}
