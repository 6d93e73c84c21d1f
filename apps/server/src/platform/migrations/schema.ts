import { type CreateTableBuilder, type Kysely, sql } from 'kysely';
import { isMysql } from '../database/connect';
import { failureCode } from '../database/failures';

export type SchemaDb = Kysely<unknown>;

type Column = { mysql: string; sqlite: string; nullable?: true };

export const varchar = (length: number): Column => ({ mysql: `varchar(${length})`, sqlite: 'text' });
export const id = varchar(64);
/** Cents, quantities, flags and times alike. */
export const integer: Column = { mysql: 'bigint', sqlite: 'integer' };
export const real: Column = { mysql: 'double', sqlite: 'real' };
export const text: Column = { mysql: 'longtext', sqlite: 'text' };
export const bytes: Column = { mysql: 'longblob', sqlite: 'blob' };
/** A rising primary key that is never reused. */
export const serial: Column = {
  mysql: 'bigint primary key auto_increment',
  sqlite: 'integer primary key autoincrement',
};
export const nullable = (column: Column): Column => ({ ...column, nullable: true });

type Keys<Name> = { primaryKey?: Name[]; unique?: Name[][]; indexes?: Name[][] };

/**
 * Text compares byte for byte on both engines. MySQL commits each statement of a migration by itself,
 * so what an interrupted run already made is passed over.
 */
export async function createTable<Name extends string>(
  db: SchemaDb,
  table: string,
  columns: Record<Name, Column>,
  { primaryKey, unique = [], indexes = [] }: Keys<NoInfer<Name>> = {},
) {
  const engine = isMysql(db) ? 'mysql' : 'sqlite';
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(table).ifNotExists();
  for (const [name, column] of Object.entries<Column>(columns)) {
    builder = builder.addColumn(name, sql.raw(column[engine]), (added) =>
      column.nullable ? added : added.notNull(),
    );
  }
  if (primaryKey) builder = builder.addPrimaryKeyConstraint(`${table}_key`, primaryKey);
  // Rows under a compound key are read by its first part, so SQLite keeps them in key order, as MySQL does.
  const sqliteOptions = primaryKey && primaryKey.length > 1 ? sql`strict, without rowid` : sql`strict`;
  await builder
    .modifyEnd(
      engine === 'mysql' ? sql`engine = InnoDB charset = utf8mb4 collate = utf8mb4_bin` : sqliteOptions,
    )
    .execute();

  for (const names of [...unique, ...indexes]) {
    const index = db.schema
      .createIndex([table, ...names].join('_').slice(0, 64))
      .on(table)
      .columns<string>(names);
    await (unique.includes(names) ? index.unique() : index).execute().catch((error: unknown) => {
      if (failureCode(error) !== 'ER_DUP_KEYNAME') throw error;
    });
  }
}
