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
import { Handle, whenFree } from './sqlite-file';
import { createWriter, type Turn, type Writer } from './sqlite-writer';

type Shared = { path: string; reader: Handle; writer: Writer };

/** Reads outside a transaction use their own handle, so they never queue behind a write or see one early. */
class Connection implements DatabaseConnection {
  private transaction: Turn | undefined;

  constructor(private readonly shared: Shared) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { reader, writer } = this.shared;
    if (this.transaction) return this.transaction.run(query);
    if (query.query.kind === 'SelectQueryNode') return whenFree(() => reader.run(query));
    return /^(Insert|Update|Delete)QueryNode$/.test(query.query.kind)
      ? writer.write(query)
      : writer.runAlone(query);
  }

  streamQuery(): never {
    throw new Error('Page through rows by key instead of streaming them');
  }

  async begin({ accessMode }: TransactionSettings) {
    const { path, writer } = this.shared;
    this.transaction = await (accessMode === 'read only' ? openSnapshot(path) : writer.begin());
  }

  async end(how: 'commit' | 'rollback') {
    const { transaction } = this;
    this.transaction = undefined;
    await transaction?.end(how);
  }
}

async function openSnapshot(path: string): Promise<Turn> {
  const handle = await Handle.open(path);
  handle.file.exec('begin');
  return { run: (query) => handle.run(query), end: async () => void handle.file.close() };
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
  const shared = { path, writer: createWriter(await Handle.open(path)), reader: await Handle.open(path) };
  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => new Connection(shared),
    releaseConnection: async () => {},
    beginTransaction: (connection: Connection, settings) => connection.begin(settings),
    commitTransaction: async (connection: Connection) => connection.end('commit'),
    rollbackTransaction: async (connection: Connection) => connection.end('rollback'),
    async destroy() {
      await shared.writer.close();
      shared.reader.file.close();
    },
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new Adapter(),
    createQueryCompiler: () => new Compiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
