import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type SelectModifierNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';

const lockWaitMs = 120_000;
const cachedStatements = 500;
const longestCachedSql = 20_000;

/** SQLite's own busy time-out would stop the event loop, so waiting for another process happens here. */
async function whenFree<T>(attempt: () => T): Promise<T> {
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

class Handle {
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

type Shared = { path: string; reader: Handle; writer: Handle; writing: Mutex };

/** Reads outside a transaction use their own handle, so they never queue behind a write. */
class Connection implements DatabaseConnection {
  private transaction: { handle: Handle; release(): void } | undefined;

  constructor(private readonly shared: Shared) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { reader, writer, writing } = this.shared;
    if (this.transaction) return this.transaction.handle.run(query);
    if (query.query.kind === 'SelectQueryNode') return whenFree(() => reader.run(query));
    return writing.runExclusive(() => whenFree(() => writer.run(query)));
  }

  streamQuery(): never {
    throw new Error('Page through rows by key instead of streaming them');
  }

  async begin({ accessMode }: TransactionSettings) {
    const { path, writer, writing } = this.shared;
    if (accessMode === 'read only') {
      const handle = await Handle.open(path);
      handle.file.exec('begin');
      this.transaction = { handle, release: () => handle.file.close() };
      return;
    }
    const release = await writing.acquire();
    try {
      await whenFree(() => writer.prepare('begin immediate').run());
    } catch (error) {
      release();
      throw error;
    }
    this.transaction = { handle: writer, release };
  }

  end(how: 'commit' | 'rollback') {
    if (!this.transaction) return;
    const { handle, release } = this.transaction;
    // Some errors, a full disk among them, have rolled the transaction back already.
    if (how === 'commit' || handle.file.inTransaction) handle.prepare(how).run();
    this.transaction = undefined;
    release();
  }
}

/** One writer at a time makes row locks needless, so `for update` is left out. */
class Compiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode) {
    if (!node.modifier || node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

/** Migrating inside a transaction is what makes it happen once across processes. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export async function sqliteDialect(path: string): Promise<Dialect> {
  const shared = {
    path,
    writer: await Handle.open(path),
    reader: await Handle.open(path),
    writing: new Mutex(),
  };
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => new Connection(shared),
    releaseConnection: async () => {},
    beginTransaction: (connection: Connection, settings) => connection.begin(settings),
    commitTransaction: async (connection: Connection) => connection.end('commit'),
    rollbackTransaction: async (connection: Connection) => connection.end('rollback'),
    destroy: () =>
      shared.writing.runExclusive(() => {
        shared.reader.file.close();
        shared.writer.file.close();
      }),
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new Compiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
