// Writing a busy month takes most of a second, which the shop's requests must not wait for.
import { parentPort, workerData } from 'node:worker_threads';
import { localTime } from '@ferreteria/domain';
import writeWorkbook, { type Cell } from 'write-excel-file/node';
import type { Entry, Workbook } from './month';

const { sheets, timeZone }: Workbook = workerData;

function cellOf(entry: Entry): Cell {
  if (entry === null || typeof entry !== 'object') return entry;
  if ('cents' in entry) return { value: entry.cents / 100, format: '#,##0.00' };
  // A spreadsheet's dates have no zone, so they hold the store's wall clock.
  const { date, time } = localTime(entry.at, timeZone);
  return { value: new Date(`${date}T${time}Z`), format: 'yyyy-mm-dd hh:mm' };
}

const workbook = writeWorkbook(
  sheets.map(({ name, headings, rows }) => ({
    sheet: name,
    stickyRowsCount: 1,
    columns: headings.map(() => ({ width: 20 })),
    data: [
      headings.map((value): Cell => ({ value, fontWeight: 'bold' })),
      ...rows.map((row) => row.map(cellOf)),
    ],
  })),
);
parentPort?.postMessage(await workbook.toBuffer());
