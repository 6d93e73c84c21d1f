import {
  CompiledQuery,
  type Dialect,
  MysqlDialect,
  MysqlQueryCompiler,
  type OnConflictNode,
  type ReferenceNode,
} from 'kysely';
import { createPool } from 'mysql2';

/** Lets every upsert be written once, as `onConflict` with `excluded.column`. */
class Compiler extends MysqlQueryCompiler {
  protected override visitOnConflict({ columns, updates }: OnConflictNode) {
    this.append('on duplicate key update ');
    if (updates) return this.compileList(updates);
    const [column] = columns ?? [];
    if (!column) throw new Error('Name the columns of the conflict');
    this.visitNode(column);
    this.append(' = ');
    this.visitNode(column);
  }

  protected override visitReference(node: ReferenceNode) {
    if (node.table?.table.identifier.name !== 'excluded') return super.visitReference(node);
    this.append('values(');
    this.visitNode(node.column);
    this.append(')');
  }
}

class ShopDialect extends MysqlDialect {
  override createQueryCompiler() {
    return new Compiler();
  }
}

// The modes are set so that the server's own cannot truncate values or change how text is escaped.
const sessionSetup = [
  "set session sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY,NO_ENGINE_SUBSTITUTION', innodb_lock_wait_timeout = 120, group_concat_max_len = 1000000",
  'set session transaction isolation level read committed',
];

export function mysqlDialect(url: string): Dialect {
  return new ShopDialect({
    pool: createPool({
      uri: url,
      connectionLimit: 20,
      charset: 'utf8mb4_bin',
      decimalNumbers: true,
      trace: false,
    }),
    async onCreateConnection(connection) {
      for (const statement of sessionSetup) await connection.executeQuery(CompiledQuery.raw(statement));
    },
  });
}
