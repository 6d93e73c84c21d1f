import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createConnection } from 'mysql2/promise';
import { onTestFinished } from 'vitest';
import { newId } from '../platform';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ferreteria-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an empty database that lasts for this test: MySQL when TEST_MYSQL_URL is set, else SQLite. */
export async function emptyDatabase(mysqlUrl = process.env.TEST_MYSQL_URL): Promise<Record<string, string>> {
  const DATA_DIR = scratchFolder();
  if (!mysqlUrl) return { DATA_DIR };
  const name = `test_${newId()}`;
  const connection = await createConnection(mysqlUrl);
  await connection.query(`create database ${name}`);
  onTestFinished(async () => {
    await connection.query(`drop database ${name}`);
    await connection.end();
  });
  return { DATA_DIR, DATABASE_URL: `${mysqlUrl}/${name}` };
}
