import { randomBytes } from 'node:crypto';
import { importLimits } from '@ferreteria/contract/admin';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { headingKnower } from '../columns';
import { readTable } from './table';

const read = (file, sheet?) => readTable(Buffer.from(file), headingKnower([], {}), sheet);
const refusal = (file) => read(file).catch((error) => error.particulars.details);
const headings = ['Código', 'Descripción', 'Precio'];

test('a table is the same in any encoding, separator and line end, under any title', async () => {
  const name = fc
    .string({ unit: fc.constantFrom(...'Bañoé 1/2",;|'), minLength: 1 })
    .map((text) => `Tubo${text}`);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.stringMatching(/^0\d{3}$/), name, fc.constantFrom('12,50', '$1,299.50')), {
        minLength: 1,
        maxLength: 5,
      }),
      fc.constantFrom('utf8', 'utf16le', 'utf16be', 'win1252'),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.subarray(['sep=;', 'Lista de precios, enero', '', 'Sucursal: Centro']),
      async (rows, encoding, delimiter, newline, title) => {
        const text = [...title, Papa.unparse([headings, ...rows], { delimiter, newline }), ''].join(newline);
        const table = await read(iconv.encode(text, encoding, { addBOM: encoding.startsWith('utf16') }));
        expect(table.headings).toEqual(headings);
        expect(table.rows).toEqual(
          rows.map((cells, n) => ({ cells, line: title.length + n + 2, shifted: false })),
        );
      },
    ),
  );
});

test('Windows-1252 is recognised when its first accent comes late', async () => {
  const table = await read(iconv.encode(`sku,name\n${'1,Tubo de cobre\n'.repeat(30_000)}2,Baño`, 'win1252'));
  expect(table.rows.at(-1).cells).toEqual(['2', 'Baño']);
});

test("a workbook's table is found behind a cover sheet and at E5", async () => {
  const atE = (cells) => [null, null, null, null, ...cells];
  const book = await writeWorkbook([
    { sheet: 'Portada', data: [['Lista de precios', 'Enero']] },
    {
      sheet: 'Lista',
      data: [
        ['Ferretería'],
        [],
        [],
        [],
        atE(headings),
        atE([750, 'Tubo', 12.5]),
        [],
        atE(headings),
        atE(['00751', 'Codo', 3]),
      ],
    },
  ]).toBuffer();

  const table = await read(book);

  expect(table).toMatchObject({ sheet: 'Lista', sheets: ['Portada', 'Lista'], headerLine: 5 });
  expect(table.rows.map(({ line, cells }) => [line, ...cells.slice(4)])).toEqual([
    [6, 750, 'Tubo', 12.5],
    [9, '00751', 'Codo', 3],
  ]);
  await expect(read(book, 'Otra')).rejects.toThrow('"Portada", "Lista"');
});

test('inch marks need no escaping, and a row that an unquoted comma has shifted is marked', async () => {
  const { rows } = await read(
    'sku,nombre,precio,marca\n1,Tubo 1/2",10,\n2,"Codo 1/2" PVC",11,\n3,Bomba,1,299.50,\n4,"Te 1/2"","12",\n5,Clavo,1',
  );

  expect(rows.map(({ shifted }) => shifted)).toEqual([false, false, true, true, false]);
  expect(rows.slice(0, 2).map(({ cells }) => cells[1])).toEqual(['Tubo 1/2"', 'Codo 1/2" PVC']);
});

test.each([
  ['an empty file', '', { reason: 'empty' }],
  ['headings alone', 'sku,precio\n\n', { reason: 'empty' }],
  ['rows with no headings', 'A1,Tubo,10\nA2,Codo,11', { reason: 'no_header' }],
  [
    'a quote that swallows rows',
    'sku,nombre,precio\n1,Tubo,1\n2,"Codo,2\n3,Te,3',
    { reason: 'open_quote', line: 3 },
  ],
  ['a binary .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), { reason: 'old_workbook' }],
  ['a web page named .xls', '<html><table></table></html>', { reason: 'old_workbook' }],
  ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), { reason: 'unreadable' }],
  [
    'half a workbook',
    zipSync({ 'xl/workbook.xml': new Uint8Array(99) }).subarray(0, 60),
    { reason: 'unreadable' },
  ],
  ['too many rows', `sku,precio\n${'1,1\n'.repeat(importLimits.rows + 1)}`, { reason: 'too_large' }],
])('%s is refused with its cause', async (_, file, expected) =>
  expect(await refusal(file)).toEqual(expected),
);

test('a workbook that says it unpacks past the limit is refused without unpacking', async () => {
  const book = Buffer.from(zipSync({ 'xl/workbook.xml': randomBytes(400_000) }));
  const unpackedSizeAt = book.lastIndexOf('PK\x01\x02') + 24;
  book.writeUInt32LE(importLimits.unpackedBytes + 1, unpackedSizeAt);

  expect(await refusal(book)).toEqual({ reason: 'too_large' });
});
