import { fold } from '@ferreteria/domain';
import { numberWords } from './number-words';
import { type Size, units } from './units';

/** A folded word, or a number whose `unit` is empty when it has none. */
export type Token = string | Size;

const fillers = new Set(
  'de d del para pa p con c el la los las un una unos unas y o e en a al x por tipo marca no num n the for of with and to'.split(
    ' ',
  ),
);
export const isFiller = (word: string) => fillers.has(word);

/** Folds text, and writes ½ and every kind of inch mark one way. */
export const plainText = (text: string) =>
  fold(text)
    .replace(/[¼-¾⅛-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/\u2044/g, '/')
    .replace(/['"´`‘’“”′″]+/g, '"')
    .replace(/º/g, '°')
    .replace(/×/g, 'x');

const piece = new RegExp(
  [
    // Only a small number before a space is a whole part: "codo 90 1/2" has two sizes.
    /(?:(\d{1,2}) ?-|(?<!# ?)(1[0-2]|\d) +)?(\d{1,2})\/(2|4|8|16|32|64)(?!\d)/.source,
    /(\d{1,3}(?:,\d{3})+(?!\d)|\d+(?:[.,]\d+)?|(?<![a-z\d])\.\d+)/.source,
    /(?<![a-z\d"])(?!x\d|cal\d|no\d)[a-z]{1,3}\d+(?![\d/.]*\/)|x(?=\d)|[a-z]+|["°]/.source,
  ].join('|'),
  'g',
);

const gaugeWords = new Set(['cal', 'calibre', 'awg', 'gauge']);

function numberIn([text, dashed, spaced, top, bottom, figure]: RegExpExecArray): number | undefined {
  if (top) return Number(dashed ?? spaced ?? 0) + Number(top) / Number(bottom);
  if (figure) return Number(figure.replace(/,(?=\d{3}(?!\d))/g, '').replace(',', '.'));
  return numberWords.get(text);
}

/** Splits plain text into words and sizes. */
export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(piece)) {
    const [word] = match;
    const last = tokens.at(-1);
    const value = numberIn(match);
    if (value !== undefined) {
      const isGauge = typeof last === 'string' && gaugeWords.has(last);
      // "Pija número 8" has a size; "Número 8 de latón" is a house number.
      if (isGauge || (last === 'numero' && tokens.length > 1)) tokens.pop();
      tokens.push({ value, unit: isGauge ? 'cal' : '' });
      continue;
    }
    const unit = units.get(word);
    // "15 A" is a current; in "1/2 a 3/4" and "2 a pared" the same letter is a preposition.
    const isPreposition =
      word === 'a' &&
      text[match.index - 1] === ' ' &&
      /^ (\d|pared|tierra)/.test(text.slice(match.index + 1));
    if (typeof last === 'object' && unit && (!last.unit || last.unit === unit) && !isPreposition) {
      last.unit = unit;
      // In "6 x 9 m" both sides are metres.
      const side = tokens.at(-2) === 'x' ? tokens.at(-3) : undefined;
      if (typeof side === 'object' && unit !== 'in') side.unit ||= unit;
    } else if (word !== '"' && word !== '°') tokens.push(word);
  }
  return tokens;
}
