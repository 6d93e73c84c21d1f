import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';

const lockWaitMs = 120_000;
const cachedStatements = 500;
const longestCachedSql = 20_000;

/** SQLite's own busy time-out would stop the event loop, so waiting for another process happens here. */
export async function whenFree<T>(attempt: () => T): Promise<T> {
  const deadline = performance.now() + lockWaitMs;
  for (let pauseMs = 1; ; pauseMs = Math.min(pauseMs * 2, 16)) {
    try {
      return attempt();
    } catch (error) {
      const busy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!busy || performance.now() > deadline) throw error;
    }
    await sleep(pauseMs);
  }
}

export class Handle {
  private readonly statements = new Map<string, Sqlite.Statement>();

  private constructor(readonly file: Sqlite.Database) {}

  static async open(path: string): Promise<Handle> {
    const file = new Sqlite(path, { timeout: 0 });
    await whenFree(() =>
      file.exec(
        'pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on; pragma cache_size = -8000',
      ),
    );
    return new Handle(file);
  }

  prepare(sql: string): Sqlite.Statement {
    const cached = this.statements.get(sql);
    if (cached) return cached;
    const statement = this.file.prepare(sql);
    if (this.statements.size >= cachedStatements) this.statements.clear();
    if (sql.length <= longestCachedSql) this.statements.set(sql, statement);
    return statement;
  }

  run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const statement = this.prepare(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    const { changes, lastInsertRowid } = statement.run(parameters);
    return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowid) };
  }
}
