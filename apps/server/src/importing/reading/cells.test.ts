import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Bad, guardFormula, rawTextOf, readBarcode, readCode, readFlag } from './cells';
import { readCountTime } from './count-time';
import { measureReader, readCents, readQuantity, styleOf, volume, weight } from './numbers';

const plain = (reading) => (reading instanceof Bad ? reading.cause : reading);
const prices = (...cells) => cells.map((cell) => plain(readCents(cell, styleOf(cells))));

test.each([
  ['$1,299.50', 129_950],
  ['1.299,50', 129_950],
  ['1 299,5', 129_950],
  ['$\u00a01,299.50 MXN', 129_950],
  ['MX$12', 1200],
  ['1,299', 129_900],
  ['.5', 50],
  ['57.999999', 5800],
  [1.005, 101],
  [0.1 + 0.2, 30],
  ['', undefined],
  [null, undefined],
  ['1.299', 'ambiguous_number'],
  ['*', 'not_a_number'],
  ['USD 12', 'not_a_number'],
  ['12 €', 'not_a_number'],
  ['12%', 'not_a_number'],
  ['1,29,9', 'not_a_number'],
  ['1.2E+3', 'not_a_number'],
  [new Date(0), 'not_a_number'],
  [true, 'not_a_number'],
  ['0', 'out_of_range'],
  ['-5', 'out_of_range'],
  ['($5.00)', 'out_of_range'],
  ['7501234567890', 'out_of_range'],
])('the price %j is %j', (cell, expected) => expect(prices(cell)).toEqual([expected]));

test("a column's other cells settle an ambiguous price, or leave it an error", () => {
  expect(prices('1.299', '12,50')).toEqual([129_900, 1250]);
  expect(prices('12.500', '0.125')).toEqual([1250, 13]);
  expect(prices('1.299', '12.50')).toEqual(['ambiguous_number', 1250]);
  expect(prices('1,299', '12.50', '12,50')).toEqual(['ambiguous_number', 1250, 1250]);
});

test('a price written the Mexican, German, French or Swiss way is read to the cent', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e9 }),
      fc.constantFrom('es-MX', 'de-DE', 'fr-FR', 'de-CH'),
      fc.boolean(),
      fc.constantFrom('', '$', '$ '),
      (cents, locale, useGrouping, sign) => {
        const written =
          sign + (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping });
        expect(prices(written, cents / 100)).toEqual([cents, cents]);
      },
    ),
  );
});

test('no text is read as a price of nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0019.,$ -e*'), maxLength: 9 }), (text) => {
      const [read] = prices(text);
      if (typeof read === 'number') expect(Number.isInteger(read) && read > 0).toBe(true);
      else expect(read === undefined).toBe(text.trim() === '');
    }),
  );
});

test.each([
  ['Peso (g)', '1,800', 1800],
  ['Peso[Kg]', '1.800', 1800],
  ['Peso[Kg]', '1,8', 1800],
  ['Peso', '1,800 g', 1800],
  ['Peso', 2, 2000],
  ['Weight (lbs)', '1', 454],
  ['Peso', '0', undefined],
  ['Peso[Kg]', '1,800', 'ambiguous_number'],
  ['Peso', '750', 'unit_unclear'],
  ['Peso (kg)', '2 m', 'unit_unclear'],
])('under %s, %j weighs %j', (heading, cell, expected) =>
  expect(plain(measureReader(weight, heading, {})(cell))).toBe(expected),
);

test('volumes and quantities take their units', () => {
  expect([
    measureReader(volume, 'Volumen m³', {})('0.002'),
    measureReader(volume, 'Volumen', {})('1.5 L'),
  ]).toEqual([2000, 1500]);
  expect(
    ['1,200', '12.0000', '3 pzas', '2 cajas', '-3'].map((cell) => plain(readQuantity(cell, {}))),
  ).toEqual([1200, 12, 3, 'not_a_number', -3]);
});

test.each([
  ['00750', '00750'],
  ['90.750', '90.750'],
  ['="00750"', '00750'],
  ["'00750", '00750'],
  [7_501_234_567_890, '7501234567890'],
  ['1E5', '1E5'],
  ['7.5E+12', 'mangled'],
  ['7,50E+12', 'mangled'],
  [1.2e17, 'mangled'],
  [new Date(0), 'mangled'],
  ['#N/A', 'mangled'],
])('the code %j is %j', (cell, expected) => expect(plain(readCode(cell))).toBe(expected));

test.each(['7501234567000', '7501234567000.0', '7,501,234,567,000', '7.501.234.567.000', '7 501234 567000'])(
  'the barcode %s is its digits',
  (cell) => expect(readBarcode(cell)).toBe('7501234567000'),
);

test('flags are read in both languages', () => {
  expect(['SÍ', 'no', true, 0, 'Falso', '', 'quizá'].map((cell) => plain(readFlag(cell)))).toEqual([
    true,
    false,
    true,
    false,
    false,
    undefined,
    'not_a_flag',
  ]);
});

test('guarded text never starts a formula and reads back as it was', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@a1") }), (text) => {
      expect(guardFormula(text)).not.toMatch(/^[=+\-@]/);
      expect(rawTextOf(guardFormula(text))).toBe(text);
    }),
  );
});

test.each([
  ['2027-02-01 09:00', '2027-02-01T15:00'],
  ['01/02/2027 9:00 a. m.', '2027-02-01T15:00'],
  ['2/1/27 1:30 PM', '2027-02-01T19:30'],
  ['1 de febrero de 2027', '2027-02-01T06:00'],
  ['31-ene-27 12:05 am', '2027-01-31T06:05'],
  ['20270201', '2027-02-01T06:00'],
  ['2027-02-01T09:00:00Z', '2027-02-01T09:00'],
  ['2027-02-01T09:00:00-07:00', '2027-02-01T16:00'],
  ['03/04/2026', 'not_a_date'],
  ['2027-02-30', 'not_a_date'],
  ['09:00', 'not_a_date'],
  ['ayer', 'not_a_date'],
  ['2027-02-03 09:00', 'future_date'],
])('on 2 February, a count dated %s was taken at %s', (written, expected) => {
  const read = readCountTime(written, 'America/Monterrey', Date.parse('2027-02-02T18:00Z'));
  expect(typeof read === 'number' ? new Date(read).toISOString().slice(0, 16) : plain(read)).toBe(expected);
});
