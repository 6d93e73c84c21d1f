import { numberWords, units } from '../search';

/** `pack` is whatever the store sells the thing in: "2 cajas", "3 bultos". A `roll` is one that may be sold by length. */
export type Amount = { value: number; unit: 'piece' | 'pack' | 'roll' | 'm' | 'kg' | 'l' };
/** One way to read a line. */
export type Ask = { query: string; amount: Amount };

const one: Amount = { value: 1, unit: 'piece' };
const measures = ['m', 'kg', 'l'] as const;
export const isMeasure = (unit: string) => measures.some((measure) => measure === unit);
const spellingsOf = (...wanted: string[]) =>
  [...units].flatMap(([word, unit]) => (wanted.includes(unit) ? word : [])).join('|');

const packs =
  'cajas?|cajitas?|bolsas?|bolsitas?|paquetes?|paqs?|blisters?|bultos?|sacos?|costal(?:es)?|tramos?|botes?|latas?|cubetas?|galon(?:es)?|juegos?|jgos?|kits?|pares|hojas?|pliegos?|box(?:es)?|bags?|packs?';
const rolls = 'rollos?|carretes?|rolls?';
const pieces = `${spellingsOf('pc')}|unidad(?:es)?|uds?`;
const multiples: Record<string, number> = { docena: 12, dozen: 12, ciento: 100, millar: 1000, par: 2 };
const counter = String.raw`(${packs}|${rolls}|${pieces}|${spellingsOf(...measures)}|docenas?|dozen|cientos?|millar(?:es)?|par)\b\.?`;
const spelled = [...numberWords.keys()].join('|');
const number = String.raw`(\d{1,3}(?:,\d{3})+|\d+(?:[.,]\d+)?|(?:${spelled})(?: y (?:un[oa]?|${spelled})\b)?\b|un[oa]?\b|one\b)`;
const sizeUnit = String.raw`(?:"|°|(?:${spellingsOf('in', 'mm', 'cm', 'ft', 'w', 'v', 'hp', 'cal', 'oz', 'lb', 'ml', 'g')}|amps?|cuartos?|octavos?|vias)\b)`;

const leadingPart = new RegExp(
  String.raw`^(?:(\d+) )?(medi[oa]|1/2|1/4|3/4|un cuarto) (?:de )?(?=(?:${spellingsOf(...measures)}|docena|ciento|millar)\b)${counter} (?:de )?(.+)`,
);
const leading = new RegExp(
  String.raw`^(?:x ?|cant(?:idad)?\.?:? ?)?\(?${number}\)?(?![\d/]|[.,]\d|-\d| ?${sizeUnit}| ?x ?\d) ?(?:${counter}( y medi[oa])?|x\b)?[ |:=–-]*(?:(?:de|of) )?(.+)`,
);
const bareCounter = new RegExp(`^${counter}( y medi[oa])? (?:de|of) (.+)`);
/** Sizes, though they start with a whole number. */
const mixedSize = /^(?:1 1\/[24]|2 1\/2)\b/;
const marked = new RegExp(
  String.raw`^(.+?)(?:(?<=[a-z]{2}) ?[x*] | [x*]| ?[:=|(] ?| [-–]+ |\.{2,} ?|,? cant(?:idad)?\.?:? ?|, (?=\d+$))${number} ?(?:${counter})?\)?$`,
);
const trailing = new RegExp(String.raw`^(.+?),? (?<!\b(?:de|con|c) )(x )?${number} ?(?:${counter})?$`);

function countIn(text: string): number {
  if (/^\d/.test(text)) return Number(text.replace(/,(?=\d{3})/g, '').replace(',', '.'));
  return text.split(' y ').reduce((sum, word) => sum + (numberWords.get(word) ?? 1), 0);
}

function amountOf(value: number, counted = ''): Amount {
  const measure = measures.find((unit) => unit === units.get(counted));
  if (measure) return { value, unit: measure };
  if (new RegExp(`^(?:${rolls})$`).test(counted)) return { value, unit: 'roll' };
  if (new RegExp(`^(?:${packs})$`).test(counted)) return { value, unit: 'pack' };
  return { value: value * (multiples[counted.replace(/e?s$/, '')] ?? 1), unit: 'piece' };
}

/** The counter may be part of the name ("2 cajas de herramientas") or the product's size ("20 m cable"). */
function asksFor(query: string, value: number, counted = ''): Ask[] {
  const amount =
    counted === 'par' && /^(?:guante|bota|rodillera|zapato|tenis)/.test(query)
      ? amountOf(value)
      : amountOf(value, counted);
  if (amount.unit === 'piece') return [{ query, amount }];
  const fuller =
    amount.unit === 'pack' || amount.unit === 'roll'
      ? `${counted} de ${query}`
      : `${query}, ${value} ${amount.unit}`;
  return [
    { query: fuller, amount },
    { query, amount },
  ];
}

function leadingAsks(words: string): Ask[] | undefined {
  const [, whole = 0, part, partOf, thing] = leadingPart.exec(words) ?? [];
  if (part && thing)
    return asksFor(
      thing,
      Number(whole) + (part === '3/4' ? 0.75 : /4|cuarto/.test(part) ? 0.25 : 0.5),
      partOf,
    );
  const [, count, counted, andHalf, rest] = (!mixedSize.test(words) && leading.exec(words)) || [];
  if (
    count &&
    rest &&
    /[a-z]{2}|^\d{4}/.test(rest) &&
    (counted || words.at(-rest.length - 1)?.match(/\W/) || /^[a-z]{4}/.test(rest))
  ) {
    const value = countIn(count) + (andHalf ? 0.5 : 0);
    // "3 cajas 4x4" has no other noun than its counter.
    return counted && /^\d/.test(rest) && amountOf(1, counted).unit === 'pack'
      ? asksFor(`${counted} ${rest}`, value)
      : asksFor(rest, value, counted);
  }
  if (count && counted && rest) return asksFor(`${counted} ${rest}`, countIn(count));
  const [, alone, half, of] = bareCounter.exec(words) ?? [];
  return of ? asksFor(of, half ? 1.5 : 1, alone) : undefined;
}

function trailingAsks(words: string): Ask[] | undefined {
  const [, thing, count, counted] = marked.exec(words) ?? [];
  if (thing && count) return asksFor(thing, countIn(count), counted);
  const [, start, times, last, lastCounted] = trailing.exec(words) ?? [];
  if (!start || !last) return undefined;
  if (lastCounted) return asksFor(start, countIn(last), lastCounted);
  // "niple 1/2 x 6" is a size and "codo 1/2 x 6" six elbows, which only the catalog can tell.
  const followsSize = times || /(?:\d\/\d+|"|\d ?mm)$/.test(start);
  return followsSize ? [{ query: words, amount: one }, ...asksFor(start, countIn(last))] : undefined;
}

/** The readings of a line's folded words, to be tried in order. The last one always stands. */
export function asksOf(words: string): Ask[] {
  const asks = leadingAsks(words) ?? trailingAsks(words) ?? [{ query: words, amount: one }];
  return asks.map(({ query, amount }) => ({ query: query.trim().slice(0, 200), amount }));
}
