import { countLimit, rowsPerPage } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import { type Db, isMysql } from './connect';

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Slices that keep one statement under both engines' limits. */
export function* batchesOf<T>(rows: readonly T[], size = 500): Generator<T[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}

/** Whether a column that was stored through `fold` holds every typed word. */
export function holdsWords(db: Db, column: string, typed: string): Expression<SqlBool> {
  // MySQL looks through bytes faster than through characters.
  const text = isMysql(db) ? sql`cast(${sql.ref(column)} as binary)` : sql.ref(column);
  const conditions = fold(typed)
    .split(' ')
    .map((word) => sql`instr(${text}, ${word}) > 0`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** One page of an ordered query, and how many rows it has, up to `countLimit`. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  db: Db,
  query: SelectQueryBuilder<Schema, From, Row>,
  page: number,
  size = rowsPerPage,
) {
  const toCount = query.clearSelect().clearOrderBy().select(sql`1`.as('one')).limit(countLimit(page));
  const [rows, counted] = await Promise.all([
    query
      .limit(size)
      .offset((page - 1) * size)
      .execute(),
    db.selectFrom(toCount.as('counted')).select(sql<number>`count(*)`.as('total')).executeTakeFirstOrThrow(),
  ]);
  return { rows, total: counted.total };
}

/** For an upsert that overwrites each of the row's columns. */
export function fromExcluded(row: object) {
  return Object.fromEntries(Object.keys(row).map((column) => [column, sql.ref(`excluded.${column}`)]));
}
