import { maxStockQty } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { Bad, type Reading, textOf } from './cells';
import type { Cell } from './sheets';

export type Mark = '.' | ',';

/** What a column, or failing that its file, shows of how it writes numbers. It settles only forms like `1,800`. */
export type Style = { decimal?: Mark | 'both'; longDecimals?: boolean };

const shapes = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?$/,
};
const parts = /^(-?) ?(?:mxn|mx|m\.?n\.?)? ?\$? ?([-+]?)([\d.,'’ ]*\d[.,]?) ?(\D*3?)$/;

function valueWith(digits: string, decimal: Mark) {
  const [, whole, fraction = ''] = shapes[decimal].exec(digits) ?? [];
  return whole === undefined
    ? undefined
    : { value: Number(`0${whole.replace(/\D/g, '')}.${fraction}0`), decimals: fraction.length };
}

function split(cell: Cell | undefined) {
  const text = textOf(cell)
    .toLowerCase()
    .replace('−', '-')
    .replace(/^\((.*)\)$/, '-$1');
  const [, before, after, digits, unit = ''] = (text.length < 40 && parts.exec(text)) || [];
  if (digits === undefined) return undefined;
  return {
    sign: before || after === '-' ? -1 : 1,
    unit,
    point: valueWith(digits.trim(), '.'),
    comma: valueWith(digits.trim(), ','),
  };
}

export function styleOf(cells: Iterable<Cell | undefined>): Style {
  const style: Style = {};
  for (const cell of cells) {
    if (typeof cell !== 'string' || !/[.,]/.test(cell)) continue;
    const { point, comma } = split(cell) ?? {};
    const only = point && comma ? undefined : (point ?? comma);
    if (!only) continue;
    const decimal = point ? '.' : ',';
    style.decimal = (style.decimal ?? decimal) === decimal ? decimal : 'both';
    style.longDecimals ||= only.decimals > 2;
  }
  return style;
}

/**
 * With no evidence, Mexico's way of writing is taken only where the other is absurd for the field:
 * `1,800` pesos, grams or pieces, and `1.800` kilos.
 */
type Usual = 'thousands' | 'decimals';

function readNumber(
  cell: Cell | undefined,
  style: Style,
  usual: (unit: string) => Usual,
): Reading<{ value: number; unit: string }> {
  if (typeof cell === 'number') return { value: cell, unit: '' };
  if (textOf(cell) === '') return undefined;
  const { sign = 1, unit = '', point, comma } = split(cell) ?? {};
  let read = point ?? comma;
  if (!read) return new Bad('not_a_number');
  if (point && comma && point.value !== comma.value) {
    if (style.decimal === 'both') return new Bad('ambiguous_number');
    read = style.decimal === ',' ? comma : point;
    const as = read.decimals > 0 ? 'decimals' : 'thousands';
    if (!style.decimal && as !== usual(unit)) return new Bad('ambiguous_number');
  }
  return { value: sign * read.value, unit };
}

const scaled = (value: number, factor: number) => Math.round(Number((value * factor).toPrecision(15)));

/** Systems that keep four or six decimals are rounded to the cent, as their tills do. */
export function readCents(cell: Cell | undefined, style: Style): Reading<number> {
  const read = readNumber(cell, style, () => 'thousands');
  if (read === undefined || read instanceof Bad) return read;
  if (!/^(\$|mxn?|mx\$|m\.? ?n\.?|pesos)?$/.test(read.unit)) return new Bad('not_a_number');
  // Among prices with two decimals, `1.299` is likelier a slip for 1,299 than $1.30.
  const { point, comma } = typeof cell === 'string' && !style.longDecimals ? (split(cell) ?? {}) : {};
  if (point && comma && Math.abs(read.value) < Math.max(point.value, comma.value))
    return new Bad('ambiguous_number');
  const cents = scaled(read.value, 100);
  return cents >= 1 && cents <= 1e9 ? cents : new Bad('out_of_range');
}

/** As written: it may be negative or have a fraction. */
export function readQuantity(cell: Cell | undefined, style: Style): Reading<number> {
  const read = readNumber(cell, style, () => 'thousands');
  if (read === undefined || read instanceof Bad) return read;
  if (!/^((pz|pza|pieza|pc|u|ud|unidade?|unit)s?\.?)?$/.test(read.unit)) return new Bad('not_a_number');
  return Math.abs(read.value) <= maxStockQty ? read.value : new Bad('out_of_range');
}

type Measure = {
  units: [name: RegExp, factor: number][];
  unnamed: { factor: number; from: number; to: number };
  most: number;
};

/** In grams. With no unit it is kilos, as long as kilos make sense. */
export const weight: Measure = {
  units: [
    [/^(kgs?|kilos?|kilogram\w*)$/, 1000],
    [/^(g|grs?|gramos?|grams?)$/, 1],
    [/^(lbs?|libras?|pounds?)$/, 453.592],
    [/^oz$/, 28.3495],
    [/^(t|ton\w*)$/, 1e6],
  ],
  unnamed: { factor: 1000, from: 0, to: 100 },
  most: 1e8,
};

/** In cubic centimetres. */
export const volume: Measure = {
  units: [
    [/^(cm3|cc|ml)$/, 1],
    [/^(l|lts?|litros?|dm3)$/, 1000],
    [/^m3$/, 1e6],
  ],
  unnamed: { factor: 1, from: 10, to: 1e9 },
  most: 1e9,
};

/** The unit is the cell's or else the heading's. Suppliers write 0 for "unknown". */
export function measureReader({ units, unnamed, most }: Measure, heading: string, style: Style) {
  const factorIn = (text: string) => {
    const words = fold(text.replace('³', '3')).split(/[^a-z\d]+/);
    return units.find(([name]) => words.some((word) => name.test(word)))?.[1];
  };
  const ofHeading = factorIn(heading);
  const factorOf = (unit: string) => (unit ? factorIn(unit) : ofHeading);
  return (cell: Cell | undefined): Reading<number> => {
    const read = readNumber(cell, style, (unit) =>
      (factorOf(unit) ?? unnamed.factor) === 1 ? 'thousands' : 'decimals',
    );
    if (read === undefined || read instanceof Bad) return read;
    if (read.value === 0) return undefined;
    const factor = factorOf(read.unit);
    if (read.value < 0) return new Bad('out_of_range');
    if (!factor && (read.unit || read.value < unnamed.from || read.value > unnamed.to))
      return new Bad('unit_unclear');
    const amount = Math.max(1, scaled(read.value, factor ?? unnamed.factor));
    return amount <= most ? amount : new Bad('out_of_range');
  };
}
