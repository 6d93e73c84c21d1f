const spellings = {
  in: `" pulgada pulgadas pulg pul plg pg in inch inches`,
  mm: 'mm milimetro milimetros',
  cm: 'cm cms centimetro centimetros',
  m: 'm mt mts mtr mtrs metro metros meter meters',
  ft: 'ft pie pies feet foot',
  g: 'g gr grs gramo gramos',
  kg: 'kg kgs k kilo kilos kilogramo kilogramos',
  ton: 'ton t tons tonelada toneladas',
  lb: 'lb lbs libra libras',
  oz: 'oz onza onzas',
  ml: 'ml mililitro mililitros',
  l: 'l lt lts litro litros liter liters',
  gal: 'gal galon galones gallon',
  w: 'w watt watts wat wats vatios',
  v: 'v volt volts voltios',
  a: 'a amp amps ampere amperes amper amperios',
  hp: 'hp caballo caballos',
  cal: 'awg',
  deg: '° grados',
  pc: 'pz pzs pza pzas pieza piezas pc pcs',
};

export const units: ReadonlyMap<string, string> = new Map(
  Object.entries(spellings).flatMap(([unit, words]) => words.split(' ').map((word) => [word, unit] as const)),
);

export type Size = { value: number; unit: string };

const scales: readonly Record<string, number>[] = [
  { mm: 1, cm: 10, m: 1000 },
  { g: 1, kg: 1000, ton: 1e6 },
  { ml: 1, l: 1000 },
];

/** The same size in every metric unit of its kind, its own included. */
export function conversionsOf({ value, unit }: Size): Size[] {
  const scale = scales.find((scale) => unit in scale) ?? { [unit]: 1 };
  const base = value * (scale[unit] ?? 1);
  return Object.entries(scale).map(([unit, factor]) => ({ value: base / factor, unit }));
}

/** Pipe is sold by either name, in inches or in millimetres. */
const pipeSizes = [
  [0.375, 10],
  [0.5, 13],
  [0.75, 19],
  [1, 25],
  [1.25, 32],
  [1.5, 38],
  [1.5, 40],
  [2, 50],
  [2, 51],
  [3, 75],
  [4, 100],
  [4, 110],
  [6, 150],
] as const;

export function nominalTwinsOf({ value, unit }: Size): Size[] {
  return pipeSizes.flatMap(([inches, millimetres]): Size[] => {
    if (unit === 'mm') return value === millimetres ? [{ value: inches, unit: 'in' }] : [];
    return unit === 'in' && value === inches ? [{ value: millimetres, unit: 'mm' }] : [];
  });
}

/** A number whatever its unit. */
export const numberTerm = (value: number) => `#${Math.round(value * 1e4) / 1e4}`;
export const sizeTerm = ({ value, unit }: Size) => `${numberTerm(value)}:${unit}`;
/** Two numbers in a row, which tells 2 x 4 from 4 x 2 and from 4 x 4. */
export const pairTerm = (first: Size, second: Size) => numberTerm(first.value) + numberTerm(second.value);
