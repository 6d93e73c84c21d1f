import { units } from './units';

const spanish = `dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis diecisiete
  dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro veinticinco veintiseis veintisiete
  veintiocho veintinueve treinta`;
const counted = (words: string, first: number, step = 1) =>
  words.split(/\s+/).map((word, place) => [word, first + place * step] as const);

/** From two up: "un" and "una" are more often articles. */
export const numberWords: ReadonlyMap<string, number> = new Map([
  ...counted(spanish, 2),
  ...counted('cuarenta cincuenta sesenta setenta ochenta noventa cien', 40, 10),
  ...counted(
    'doscientos trescientos cuatrocientos quinientos seiscientos setecientos ochocientos novecientos mil',
    200,
    100,
  ),
  ...counted('doscientas trescientas cuatrocientas quinientas', 200, 100),
  ...counted('two three four five six seven eight nine ten eleven twelve', 2),
]);

const unit = `(?:${[...units.keys()].filter((word) => word.length > 2).join('|')})\\b`;
const count = `(?:\\d{1,2}|una?|${spanish.split(/\s+/, 14).join('|')})`;
const countOf = (word = 'un') => numberWords.get(word) ?? (Number(word) || 1);
const denominators: Record<string, number> = { cua: 4, oct: 8, die: 16 };
const fraction = new RegExp(
  `\\b(?:(${count}) |(?<=\\b(?:de|y) ))(cuarto|octavo|dieciseisavo)s?\\b(?! de bano)`,
  'g',
);
const half = new RegExp(
  `\\bmedia\\b(?! (?:cana|luna|bola|cara|vuelta))|\\b(?:medio|half)(?= ${unit})|(?<=\\b(?:de|y) )medio\\b`,
  'g',
);
const oneUnit = new RegExp(`\\b(?:una?|one)(?= ${unit}| y \\d/)|(?<=\\bde )un[ao]$`, 'g');
const mixed = new RegExp(`\\b(?:(${count}) )?(?:(${unit}) )?y (\\d/\\d+)`, 'g');
const fractionOfUnit = new RegExp(`(/\\d+) de (?=${unit})`, 'g');

/** Writes the sizes of folded text as a catalog does: "tres cuartos" as 3/4, "pulgada y media" as 1-1/2 pulgada. */
export function withSizesInFigures(text: string): string {
  return text
    .replace(fraction, (_all, top, bottom: string) => `${countOf(top)}/${denominators[bottom.slice(0, 3)]}`)
    .replace(half, '1/2')
    .replace(oneUnit, '1')
    .replace(mixed, (all, whole, unit, part) =>
      whole || unit ? `${countOf(whole)}-${part} ${unit ?? ''}`.trim() : all,
    )
    .replace(/\bde pulgada\b(?<!\d de pulgada)/g, 'de 1 pulgada')
    .replace(fractionOfUnit, '$1 ');
}
