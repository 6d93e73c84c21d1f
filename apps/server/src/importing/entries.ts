import {
  branchColumnKey,
  type ImportCause,
  type ImportColumns,
  type ImportProblem,
  type ProductFields,
} from '@ferreteria/contract/admin';
import { type Branch, branchFinder } from './columns';
import {
  Bad,
  type Reading,
  rawTextOf,
  readBarcode,
  readCode,
  readFlag,
  readKey,
  readText,
  textOf,
} from './reading/cells';
import { readCountTime } from './reading/count-time';
import {
  type Mark,
  measureReader,
  readCents,
  readQuantity,
  type Style,
  styleOf,
  volume,
  weight,
} from './reading/numbers';
import type { Cell } from './reading/sheets';
import type { Row, Table } from './reading/table';

/** What a row says of a product. What it leaves undefined stays as it is. */
export type Stated = Partial<
  Omit<ProductFields, 'sku' | 'categoryId'> & { category: string; department: string }
>;
export type Count = { branchId: string; qty: number; countedAt?: number };
export type Entry = { line: number; sku: string; stated: Stated; counts: Count[] };

export type Setting = {
  branches: Branch[];
  branch?: Branch;
  countedAt?: number;
  decimal?: Mark;
  timeZone: string;
  now: number;
};

function stylesOf({ headings, rows }: Table, numeric: string[], decimal?: Mark) {
  const styles = new Map(
    numeric.map((heading) => {
      const index = headings.indexOf(heading);
      return [heading, styleOf(rows.map(({ cells }) => cells[index]))];
    }),
  );
  const marks = new Set([...styles.values()].flatMap((style) => style.decimal ?? []));
  const ofFile = marks.size === 1 && !marks.has('both') ? [...marks][0] : undefined;
  return (heading = ''): Style => {
    const own = styles.get(heading);
    return decimal ? { decimal, longDecimals: true } : { ...own, decimal: own?.decimal ?? ofFile };
  };
}

const readCategory = (cell: Cell | undefined) =>
  /^[- ]*(sin (departamento|categor[ií]a|definir|categorizar)|uncategorized)?[- ]*$/i.test(textOf(cell))
    ? undefined
    : readText(cell, 600);

/** Reads each row by itself. A bad cell skips its row, unless the product can be sold without it. */
export function readEntries(table: Table, columns: ImportColumns, setting: Setting) {
  const findBranch = branchFinder(setting.branches);
  const ownColumns = setting.branches
    .map(({ id }) => ({ key: branchColumnKey(id), branchId: id }))
    .filter(({ key }) => columns[key]);
  const numeric = ['price', 'weight', 'volume', 'qty', ...ownColumns.map(({ key }) => key)].flatMap(
    (key) => columns[key] || [],
  );
  const style = stylesOf(table, numeric, setting.decimal);
  const priceStyle = style(columns.price);
  const readWeight = measureReader(weight, columns.weight ?? '', style(columns.weight));
  const readVolume = measureReader(volume, columns.volume ?? '', style(columns.volume));
  const indexes = new Map(
    Object.entries(columns).flatMap(([key, heading]) =>
      heading ? [[key, table.headings.indexOf(heading)] as const] : [],
    ),
  );
  const times = new Map<string, Reading<number>>();

  const entries: Entry[] = [];
  const problems: ImportProblem[] = [];

  function readRow({ line, cells, shifted }: Row) {
    const cell = (key: string) => cells[indexes.get(key) ?? -1];
    if ([...indexes.keys()].every((key) => textOf(cell(key)) === '')) return;
    if (/^(sub|gran |grand )?total(es)?:?$/i.test(textOf(cell('sku')))) return;
    const found: ImportProblem[] = [];
    function report(key: string, cause: ImportCause, skipped: boolean): undefined {
      found.push({
        line,
        sku: textOf(cell('sku')).slice(0, 80),
        column: columns[key] ?? '',
        value: textOf(cell(key)).slice(0, 80),
        cause,
        skipped,
      });
    }
    const reader =
      (skipped: boolean) =>
      <T>(key: string, read: (cell: Cell | undefined) => Reading<T>): T | undefined => {
        const value = indexes.has(key) ? read(cell(key)) : undefined;
        return value instanceof Bad ? report(key, value.cause, skipped) : value;
      };
    const [vital, optional] = [reader(true), reader(false)];

    function readCount(key: string, branchId: string | undefined, countedAt: number | undefined): Count[] {
      const qty = vital(key, (value) => readQuantity(value, style(columns[key])));
      if (qty === undefined) return [];
      // Skipping these would leave the old figure on sale.
      if (qty < 0 || !Number.isInteger(qty)) report(key, qty < 0 ? 'below_zero' : 'fraction', false);
      if (branchId) return [{ branchId, qty: Math.max(0, Math.floor(qty)), countedAt }];
      report('branch', textOf(cell('branch')) ? 'unknown_branch' : 'missing', true);
      return [];
    }

    function readCounts(): Count[] {
      const byRow = columns.qty && (columns.branch || setting.branch);
      if (!byRow && ownColumns.length === 0) return [];
      const countedAt =
        vital('countedAt', (date) => {
          const time = textOf(cell('countedTime')).replace(/^\d{4}-\d\d-\d\d /, '');
          const written =
            textOf(date) && time ? `${textOf(date).replace(' 00:00:00', '')} ${time}` : textOf(date);
          if (!times.has(written)) times.set(written, readCountTime(written, setting.timeZone, setting.now));
          return times.get(written);
        }) ?? setting.countedAt;
      const named = textOf(cell('branch'));
      return [
        ...(byRow ? readCount('qty', (named ? findBranch(named) : setting.branch)?.id, countedAt) : []),
        ...ownColumns.flatMap(({ key, branchId }) => readCount(key, branchId, countedAt)),
      ];
    }

    const sku = shifted
      ? report('', 'shifted', true)
      : vital('sku', (value) => readCode(value) ?? new Bad('missing'));
    if (sku === undefined) return void problems.push(...found);
    const stated: Stated = {
      name: vital('name', (value) => readText(value, 300)),
      priceCents: vital('price', (value) => readCents(value, priceStyle)),
      unit: vital('unit', (value) => readText(value, 40)),
      installments: vital('installments', readFlag),
      noParcel: vital('noParcel', readFlag),
      active: vital('active', readFlag),
      brand: optional('brand', (value) => readText(value, 80)),
      category: optional('category', readCategory),
      department: optional('department', readCategory),
      description: optional('description', (value) => rawTextOf(value) || undefined),
      code: optional('code', readCode),
      barcode: optional('barcode', readBarcode),
      weightGrams: optional('weight', readWeight),
      volumeCm3: optional('volume', readVolume),
      satKey: optional('satKey', (value) => readKey(value, /^\d{8}\b/)),
      satUnit: optional('satUnit', (value) => readKey(value, /^[A-Z\d]{2,3}\b/)),
    };
    const counts = readCounts();
    const faults = found.filter(({ skipped }) => skipped);
    problems.push(...(faults.length > 0 ? faults : found));
    if (faults.length === 0) entries.push({ line, sku, stated, counts });
  }

  table.rows.forEach(readRow);
  return { entries, problems };
}
