import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort, startMysql } from '../scripts/mysql-server';
import type { ServerSettings } from './server';

export type Engine = 'mysql' | 'sqlite';
export type Cluster = Awaited<ReturnType<typeof startCluster>>;

type Node = { port: number; child?: ChildProcess };

/** Two servers on a throwaway MySQL, or one on SQLite, all on loopback. */
export async function startCluster({
  engine,
  program,
  folder,
  seed,
}: {
  engine: Engine;
  program: string;
  folder: string;
  seed: string;
}) {
  const mysql = engine === 'mysql' ? await startMysql() : undefined;
  const env = {
    DATA_DIR: folder,
    DATABASE_URL: await mysql?.createDatabase('stress'),
    RATE_LIMIT_ALLOW: '127.0.0.1',
    LOG_LEVEL: 'error',
    PUBLIC_URL: 'http://127.0.0.1',
  };
  const logFile = join(folder, 'servers.log');
  const log = openSync(logFile, 'a');
  const shared = { openedAt: Date.now(), skippedMs: 0, sentFile: join(folder, 'sent.jsonl') };
  const nodes: Node[] = [];
  const troubles = { kills: 0, databaseRestarts: 0, crashes: 0 };
  let starts = 0;

  async function start(node: Node) {
    const settings: ServerSettings = { ...shared, seed: `${seed} server ${starts++}` };
    const child = fork(program, [JSON.stringify(settings)], {
      env: { ...env, PORT: String(node.port) },
      execArgv: [],
      stdio: ['ignore', log, log, 'ipc'],
    });
    node.child = child;
    child.on('exit', () => {
      if (!child.killed) troubles.crashes++;
    });
    const [said] = await Promise.race([
      once(child, 'message'),
      once(child, 'exit'),
      sleep(120_000, [], { ref: false }),
    ]);
    if (said !== 'listening') throw new Error(`A server did not start; see ${logFile}`);
  }

  async function kill({ child }: Node) {
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  async function stop() {
    await Promise.all(nodes.map(kill));
    await mysql?.stop();
  }

  try {
    while (nodes.length < (mysql ? 2 : 1)) {
      const node = { port: await freePort() };
      nodes.push(node);
      await start(node);
    }
  } catch (error) {
    await stop();
    throw error;
  }

  return {
    env,
    nodes,
    troubles,
    stop,
    sentFile: shared.sentFile,
    async killServer(node: Node) {
      await kill(node);
      troubles.kills++;
      await start(node);
    },
    async restartDatabase() {
      if (!mysql) return;
      await mysql.restart();
      troubles.databaseRestarts++;
    },
    /** Every server is down while that much time passes. */
    async closeFor(ms: number) {
      await Promise.all(nodes.map(kill));
      shared.skippedMs += ms;
      await Promise.all(nodes.map(start));
    },
  };
}
