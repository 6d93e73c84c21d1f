import { rowsPerPage } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { type Expression, type SelectQueryBuilder, type SqlBool, sql } from 'kysely';

/** SQLite has no booleans. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

/** Slices that keep one statement under both engines' limits. */
export function* batchesOf<T>(rows: readonly T[], size = 500): Generator<T[]> {
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}

/** Whether a column that was stored through `fold` holds every typed word. */
export function holdsWords(column: Expression<string | null>, typed: string): Expression<SqlBool> {
  const conditions = fold(typed)
    .split(' ')
    .map((word) => sql`${column} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return sql`(${sql.join(conditions, sql` and `)})`;
}

/** One page of an ordered query, and how many rows it has in all. */
export async function readPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  page: number,
  size = rowsPerPage,
) {
  const [rows, counted] = await Promise.all([
    query
      .limit(size)
      .offset((page - 1) * size)
      .execute(),
    query
      .clearSelect()
      .clearOrderBy()
      .select(sql<number>`count(*)`.as('total'))
      .$castTo<{ total: number }>()
      .executeTakeFirstOrThrow(),
  ]);
  return { rows, total: counted.total };
}

/** For an upsert that overwrites each of the row's columns. */
export function fromExcluded(row: object) {
  return Object.fromEntries(Object.keys(row).map((column) => [column, sql.ref(`excluded.${column}`)]));
}
