import { type ImportChoices, type ImportPreview, productImportFields } from '@ferreteria/contract/admin';
import type { Db } from '../platform';
import { readAllBranches, readSettings } from '../store';
import { branchFinder, headingKnower, openQuestion, recallColumns, suggestColumns } from './columns';
import { readEntries } from './entries';
import { planImport } from './plan';
import { Bad, textOf } from './reading/cells';
import { readCountTime } from './reading/count-time';
import { readTable } from './reading/table';
import { refuse } from './refuse';
import { spellOutVariants } from './shop-exports';

/** `stockOnly` is for the point of sale, whose key must not change the catalog. */
export type Request = { choices: ImportChoices; now: number; stockOnly?: boolean };

const noProductColumns = Object.fromEntries(
  productImportFields.flatMap((field) => (field === 'sku' ? [] : [[field, '']])),
);

/** Everything short of writing: reads the file, settles its columns and compares it with the store. */
export async function stageImport(db: Db, bytes: Buffer, { choices, now, stockOnly }: Request) {
  const [branches, { timeZone }] = await Promise.all([readAllBranches(db), readSettings(db)]);
  const onlyBranch = branches.length === 1 ? branches[0] : undefined;
  const branch = choices.branch
    ? (branchFinder(branches)(choices.branch) ??
      refuse({ reason: 'unknown_branch', names: branches.map(({ name }) => name) }))
    : onlyBranch;
  const countedAt = readCountTime(choices.countedAt ?? '', timeZone, now);
  if (countedAt instanceof Bad) refuse({ reason: 'count_time' });

  const table = await readTable(bytes, headingKnower(branches, choices.columns ?? {}), choices.sheet);
  const remembered = await recallColumns(db, table);
  const chosen = { ...remembered, ...choices.columns };
  const suggested = suggestColumns(table, branches, chosen);
  const question = openQuestion(
    table,
    stockOnly ? { ...suggested, ...noProductColumns } : suggested,
    branches,
    branch,
  );
  // Without prices it is a stock report, whose `Descripción` is the counter's shorthand and should rename nothing.
  const isReport =
    !question &&
    !suggested.price &&
    Object.entries(suggested).some(([key, heading]) => heading && key.startsWith('qty'));
  const columns = Object.fromEntries(
    Object.entries(suggested).filter(
      ([key]) => !(key in noProductColumns && (stockOnly || (isReport && !(key in chosen)))),
    ),
  );

  const firstRows = table.rows.slice(0, 20);
  const preview: ImportPreview = {
    sheet: table.sheet,
    sheets: table.sheets,
    headerLine: table.headerLine,
    headings: table.headings.map((name, index) => ({
      name,
      example: (firstRows.map(({ cells }) => textOf(cells[index])).find(Boolean) ?? '').slice(0, 60),
    })),
    columns,
    remembered: Object.keys(remembered).length > 0,
    question,
    summary: null,
  };
  if (question) return { preview, table, chosen, planned: [], problems: [] };

  spellOutVariants(table, columns);
  const read = readEntries(table, columns, {
    branches,
    branch,
    countedAt,
    decimal: choices.decimal,
    timeZone,
    now,
  });
  const { planned, problems, summary } = await planImport(db, {
    ...read,
    columns,
    allowParcels: choices.allowParcels,
    now,
  });
  preview.summary = { ...summary, stockLeftOut: Boolean(columns.qty && !columns.branch && !branch) };
  return { preview, table, chosen, planned, problems };
}

export type Staged = Awaited<ReturnType<typeof stageImport>>;
