import { createHash } from 'node:crypto';
import {
  branchColumnKey,
  type ImportColumns,
  type ImportPreview,
  importFields,
  productImportFields,
} from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import type { Db } from '../platform';
import { branchWords, fieldPatterns, isCostHeading, isPriceHeading, shelfPrice, wordsOf } from './headings';
import type { Table } from './reading/table';
import { refuse } from './refuse';

export type Branch = { id: string; name: string };

/** Finds a branch by its id or by its name as people shorten it, unless two would answer. */
export function branchFinder(branches: Branch[]) {
  const seen = new Map<string, Branch | undefined>();
  return (name: string) => {
    if (!seen.has(name)) {
      const exact = branches.filter((branch) => branch.id === name || fold(branch.name) === fold(name));
      const matches =
        exact.length > 0
          ? exact
          : branches.filter((branch) => branchWords(branch.name) === branchWords(name));
      seen.set(name, matches.length === 1 ? matches[0] : undefined);
    }
    return seen.get(name);
  };
}

export function headingKnower(branches: Branch[], chosen: ImportColumns) {
  const findBranch = branchFinder(branches);
  const named = new Set(Object.values(chosen).map(fold));
  return (heading: string) => {
    const words = wordsOf(heading);
    return (
      named.has(fold(heading)) ||
      isPriceHeading(words) ||
      fieldPatterns.some(({ patterns }) => patterns.some((pattern) => pattern.test(words))) ||
      findBranch(heading) !== undefined
    );
  };
}

/** Fills in every field that `chosen` does not mention, from the headings that it leaves free. */
export function suggestColumns(
  { headings, title }: Pick<Table, 'headings' | 'title'>,
  branches: Branch[],
  chosen: ImportColumns = {},
): ImportColumns {
  const columns: ImportColumns = {};
  for (const [key, wanted] of Object.entries(chosen)) {
    columns[key] =
      wanted &&
      (headings.find((heading) => fold(heading) === fold(wanted)) ??
        refuse({ reason: 'unknown_column', names: [wanted] }));
  }
  const free = () => headings.filter((heading) => !Object.values(columns).includes(heading));
  const offer = (key: string, heading: string | undefined) => {
    if (heading && !(key in columns)) columns[key] = heading;
  };
  const headed = (pattern: RegExp) => free().find((heading) => pattern.test(wordsOf(heading)));

  offer('price', shelfPrice(free(), title).chosen);
  for (const { field, patterns } of fieldPatterns) {
    for (const pattern of patterns) offer(field, headed(pattern));
    // With no other code, `Artículo` beside `Descripción` is the code.
    if (field === 'sku' && headed(/^(descripcion|description|nombre|name)$/))
      offer('sku', headed(/^(articulo|producto?|item)$/));
  }
  const findBranch = branchFinder(branches);
  for (const heading of columns.branch ? [] : free()) {
    const branch = findBranch(heading);
    if (branch) offer(branchColumnKey(branch.id), heading);
  }
  // Beside the branches' own columns, `Existencia` is their total.
  if (!('qty' in chosen) && branches.some(({ id }) => columns[branchColumnKey(id)])) delete columns.qty;
  return columns;
}

export const hasProductColumns = (columns: ImportColumns) =>
  productImportFields.some((field) => field !== 'sku' && columns[field]);

export function openQuestion(
  table: Table,
  columns: ImportColumns,
  branches: Branch[],
  branch: Branch | undefined,
): ImportPreview['question'] {
  if (!columns.sku) return { reason: 'sku_column', names: table.headings };
  const hasStock = Boolean(columns.qty) || branches.some(({ id }) => columns[branchColumnKey(id)]);
  const { candidates } = shelfPrice(table.headings, table.title);
  // A stock report shows what the goods cost, which is no reason to ask for a price.
  if (!('price' in columns) && candidates.length > 0 && !(hasStock && candidates.every(isCostHeading)))
    return { reason: 'price_column', names: candidates };
  if (columns.qty && !columns.branch && !branch && !columns.price)
    return { reason: 'branch_needed', names: branches.map(({ name }) => name) };
  return hasStock || hasProductColumns(columns)
    ? null
    : { reason: 'nothing_to_import', names: table.headings };
}

const hashOf = ({ headings }: Table) =>
  createHash('sha256')
    .update(JSON.stringify(headings.map(fold).sort()))
    .digest('hex');

/** What staff chose the last time that they applied a file with these headings. */
export async function recallColumns(db: Db, table: Table): Promise<ImportColumns> {
  const row = await db
    .selectFrom('import_mappings')
    .select('mapping')
    .where('headersHash', '=', hashOf(table))
    .executeTakeFirst();
  return row ? JSON.parse(row.mapping) : {};
}

export async function rememberColumns(db: Db, table: Table, chosen: ImportColumns) {
  const known = Object.entries(chosen).filter(([key]) =>
    importFields.some((field) => field === key.split(':')[0]),
  );
  if (known.length === 0) return;
  const mapping = JSON.stringify(Object.fromEntries(known));
  await db
    .insertInto('import_mappings')
    .values({ headersHash: hashOf(table), mapping })
    .onConflict((conflict) => conflict.column('headersHash').doUpdateSet({ mapping }))
    .execute();
}
