import { importLimits } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import Papa from 'papaparse';
import { refuse } from '../refuse';
import { textOf } from './cells';
import { type Cell, openFile, type Sheet } from './sheets';

/** `line` is the row's number in a spreadsheet. A `shifted` row's cells may sit under the wrong headings. */
export type Row = { line: number; cells: Cell[]; shifted: boolean };

export type Table = {
  sheet: string;
  sheets: string[];
  /** The text above the headings. */
  title: string;
  headerLine: number;
  /** Unique, and never empty. */
  headings: string[];
  rows: Row[];
};

type Knows = (heading: string) => boolean;

const rowsSearched = 60;
const widest = 500;
const separators = [',', ';', '\t', '|'];

const isBlank = (cell: Cell | undefined) =>
  cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');
const isWords = (cell: Cell) => typeof cell === 'string' && /\p{L}/u.test(cell);

/** The first row with the most known headings; where none is known, the first with the most words. */
function findHeader(rows: Cell[][], knows: Knows) {
  let best = { index: -1, score: 0, known: 0 };
  for (const [index, cells] of rows.slice(0, rowsSearched).entries()) {
    const words = [...new Set(cells.slice(0, widest).filter(isWords).map(textOf))];
    const known = words.filter((word) => word.length < 80 && knows(word)).length;
    const score = words.length < 2 ? words.length / 2 : known * widest + words.length;
    if (score > best.score) best = { index, score, known };
  }
  return best;
}

function withBestHeader<T extends { rows: Cell[][] }>(candidates: T[], knows: Knows): T | undefined {
  const scores = candidates.map(({ rows }) => findHeader(rows, knows).score);
  return candidates[scores.indexOf(Math.max(...scores))];
}

/** The separator is the one that brings out the headings: counting fields is misled by titles and decimal commas. */
function splitText(whole: string, knows: Knows) {
  const text = whole.replace(/\r\n?/g, '\n');
  const parse = (input: string, delimiter: string, preview: number) =>
    Papa.parse<string[]>(input, { delimiter, preview, newline: '\n' });
  const start = text.slice(0, 256 * 1024);
  const tries = separators.map((delimiter) => ({
    delimiter,
    rows: parse(start, delimiter, rowsSearched).data,
  }));
  const { data, errors } = parse(text, withBestHeader(tries, knows)?.delimiter ?? ',', 2 ** 20 + 2);
  if (data.length > 2 ** 20 + 1) refuse({ reason: 'too_large' });
  const misquoted = new Set(errors.flatMap(({ row }) => row ?? []));
  for (const index of misquoted) {
    // The quote has swallowed the lines after it, so there is no telling what the file lost.
    if (data[index]?.some((cell) => cell.includes('\n'))) refuse({ reason: 'open_quote', line: index + 1 });
  }
  return { rows: data, misquoted };
}

function nameHeadings(cells: Cell[]): string[] {
  const taken = new Set<string>();
  return cells.map((cell, index) => {
    const base = textOf(cell).slice(0, 200) || `#${index + 1}`;
    const name = taken.has(fold(base)) ? `${base} #${index + 1}` : base;
    taken.add(fold(name));
    return name;
  });
}

function usualWidth(rows: Row[]): number {
  const widths = rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  return widths[Math.floor((widths.length - 1) / 2)] ?? 0;
}

/** The table in a CSV, TSV or XLSX file, wherever it starts. `knows` tells the headings that the caller looks for. */
export async function readTable(bytes: Buffer, knows: Knows, wantedSheet?: string): Promise<Table> {
  const file = await openFile(bytes);
  const sheets = typeof file === 'string' ? [] : file.filter(({ rows }) => rows.length > 0);
  const names = sheets.map(({ name }) => name);
  const offered = wantedSheet ? sheets.filter(({ name }) => fold(name) === fold(wantedSheet)) : sheets;
  if (sheets.length > 0 && offered.length === 0) refuse({ reason: 'unknown_sheet', names });
  const sheet: (Sheet & { misquoted?: Set<number> }) | undefined =
    typeof file === 'string' ? { name: '', ...splitText(file, knows) } : withBestHeader(offered, knows);
  if (!sheet || sheet.rows.every((cells) => cells.every(isBlank))) refuse({ reason: 'empty' });

  const { index: at, known } = findHeader(sheet.rows, knows);
  const header = sheet.rows[at];
  if (!header || (known === 0 && header.some((cell) => !isBlank(cell) && !isWords(cell))))
    refuse({ reason: 'no_header' });

  // Printed reports repeat their headings on every page.
  const repeatsHeader = (cells: Cell[]) =>
    header.every((cell, column) => (cells[column] ?? '') === (cell ?? ''));
  const rows = sheet.rows.flatMap((cells, index) =>
    index <= at || cells.every(isBlank) || repeatsHeader(cells)
      ? []
      : { line: index + 1, cells, shifted: false },
  );
  if (rows.length === 0) refuse({ reason: 'empty' });
  if (rows.length > importLimits.rows) refuse({ reason: 'too_large' });

  const width = Math.max(header.length, usualWidth(rows));
  for (const row of rows) {
    const { cells, line } = row;
    row.shifted =
      cells.length > width ||
      !cells.slice(header.length).every(isBlank) ||
      (cells.length < header.length && sheet.misquoted?.has(line - 1) === true);
  }
  return {
    sheet: sheet.name,
    sheets: names,
    title: sheet.rows.slice(0, at).flat().map(textOf).join(' '),
    headerLine: at + 1,
    headings: nameHeadings(header.slice(0, widest)),
    rows,
  };
}
