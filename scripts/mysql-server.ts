import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createConnection } from 'mysql2/promise';
import { findProgram } from './shell';

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  await once(server.close(), 'close');
  if (address === null || typeof address === 'string') throw new Error('No port was given');
  return address.port;
}

/** A throwaway MariaDB or MySQL on loopback, from MYSQLD or PATH. `url` names no database. */
export async function startMysql() {
  const program = process.env.MYSQLD ?? findProgram('mariadbd', 'mysqld');
  if (!program)
    throw new Error('Install MariaDB or MySQL (Debian: apt-get install mariadb-server), or set MYSQLD.');
  const isMaria = execFileSync(program, ['--version'], { encoding: 'utf8' }).includes('MariaDB');
  const folder = mkdtempSync(join(tmpdir(), 'ferreteria-mysql-'));
  const port = await freePort();
  const url = `mysql://root@127.0.0.1:${port}`;
  const place = ['--no-defaults', `--user=${userInfo().username}`, `--datadir=${join(folder, 'data')}`];
  const options = [
    ...place,
    `--port=${port}`,
    `--socket=${join(folder, 'socket')}`,
    '--bind-address=127.0.0.1',
    '--max-connections=500',
    ...(isMaria ? [] : ['--mysqlx=OFF']),
  ];

  if (isMaria)
    execFileSync(
      'mariadb-install-db',
      [...place, '--auth-root-authentication-method=normal', '--skip-test-db'],
      { stdio: 'pipe' },
    );
  else execFileSync(program, [...place, '--initialize-insecure'], { stdio: 'pipe' });

  const launch = async (): Promise<ChildProcess> => {
    const child = spawn(program, options, { stdio: 'ignore' });
    for (let tries = 0; tries < 600 && child.exitCode === null; tries++) {
      const connection = await createConnection(url).catch(() => sleep(100));
      if (connection) return connection.end().then(() => child);
    }
    child.kill('SIGKILL');
    throw new Error(`${program} did not start`);
  };
  let server = await launch();

  async function kill() {
    if (server.kill('SIGKILL')) await once(server, 'exit');
  }

  return {
    url,
    /** Returns the new database's DATABASE_URL. */
    async createDatabase(name: string) {
      const connection = await createConnection(url);
      await connection.query('create database ??', [name]);
      await connection.end();
      return `${url}/${name}`;
    },
    /** As after a crash. */
    async restart() {
      await kill();
      server = await launch();
    },
    async stop() {
      await kill();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
