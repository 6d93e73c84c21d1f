import { type RawBuilder, sql, type TableMetadata } from 'kysely';
import { type Db, isMysql, SetupError } from '../platform';
import type { Batch, Cell } from './format';

type Row = Record<string, Cell>;

const rowsPerRead = 500;
const filesPerRead = 8;
/** Keeps a restore's statement well under MySQL's packet limit. */
const bytesPerBatch = 2 ** 20;

/** Whatever the database holds, so that a new table is backed up without being listed anywhere. */
export async function listTables(db: Db): Promise<TableMetadata[]> {
  return (await db.introspection.getTables()).filter(({ isView }) => !isView);
}

const names = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

async function primaryKey(db: Db, table: string): Promise<string[]> {
  const { rows } = await (isMysql(db)
    ? sql<{ name: string }>`select column_name as name from information_schema.statistics
        where table_schema = database() and table_name = ${table} and index_name = 'PRIMARY' order by seq_in_index`
    : sql<{ name: string }>`select name from pragma_table_info(${table}) where pk > 0 order by pk`
  ).execute(db);
  if (rows.length === 0)
    throw new SetupError(`Table ${table} has no primary key, so it cannot be backed up.`);
  return rows.map(({ name }) => name);
}

/** `(a, b) > (x, y)`, spelled so that both engines seek in the index: MariaDB would scan for the short form. */
function after([column = '', ...rest]: string[], last: Row): RawBuilder<unknown> {
  const beyond = sql`${sql.id(column)} > ${last[column]}`;
  if (rest.length === 0) return beyond;
  return sql`(${sql.id(column)} >= ${last[column]} and (${beyond} or ${after(rest, last)}))`;
}

const sizeOf = (row: Cell[]) =>
  row.reduce<number>((size, cell) => size + (typeof cell === 'number' ? 8 : (cell?.length ?? 0)), 0);

function* bySize(rows: Cell[][]): Generator<Cell[][]> {
  let batch: Cell[][] = [];
  let size = 0;
  for (const row of rows) {
    if (batch.length > 0 && size + sizeOf(row) > bytesPerBatch) {
      yield batch;
      batch = [];
      size = 0;
    }
    batch.push(row);
    size += sizeOf(row);
  }
  if (batch.length > 0) yield batch;
}

export async function* readTable(
  db: Db,
  { name: table, columns: shapes }: TableMetadata,
): AsyncGenerator<Batch> {
  const key = await primaryKey(db, table);
  const columns = shapes.map(({ name }) => name);
  const limit = shapes.some(({ dataType }) => /blob/i.test(dataType)) ? filesPerRead : rowsPerRead;
  let last: Row | undefined;
  do {
    const { rows: page } = await sql<Row>`select ${names(columns)} from ${sql.id(table)}
      ${last ? sql`where ${after(key, last)}` : sql``} order by ${names(key)} limit ${limit}`.execute(db);
    for (const rows of bySize(page.map((row) => columns.map((column) => row[column] ?? null))))
      yield { table, columns, rows };
    last = page[limit - 1];
  } while (last);
}

export async function hasRows(db: Db, table: string): Promise<boolean> {
  return (await sql`select 1 from ${sql.id(table)} limit 1`.execute(db)).rows.length > 0;
}

export async function insertBatch(db: Db, { table, columns, rows }: Batch) {
  const values = sql.join(rows.map((row) => sql`(${sql.join(row)})`));
  await sql`insert into ${sql.id(table)} (${names(columns)}) values ${values}`.execute(db);
}
