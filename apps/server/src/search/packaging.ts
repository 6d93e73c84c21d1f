import { isFiller, type Token } from './tokens';
import type { Size } from './units';

const wordsOf = (words: string) => new Set(words.split(' '));

/** Several different pieces sold together. */
export const setWords = wordsOf('juego juegos jgo kit set combo');
/** Never the product when another word follows: "Rollo de malla". */
export const measureWords = wordsOf(
  'rollo rollos metro metros kilo kilos par pares tramo tramos bulto bultos saco sacos costal paquete paquetes paq pack blister madeja carrete galon litro litros',
);
/** Products themselves, unless they come with something: "Caja para herramienta", "Caja con 100 pijas". */
const containerWords = wordsOf('bolsa caja estuche bote cubeta lata tarro frasco tira display vitrolero');

const leadingContainer = new RegExp(`^\\s*(?:${[...containerWords].join('|')})s? (?:de|con) `, 'i');
/** "pintura" for "cubeta de pintura". */
export const withoutContainer = (query: string) => query.replace(leadingContainer, '');

const isAmount = (token: Token | undefined): token is Size =>
  typeof token === 'object' && ['', 'pc', 'm', 'kg', 'g', 'l', 'ml'].includes(token.unit);

function wraps(tokens: readonly Token[], at: number): boolean {
  const [word, next, third] = tokens.slice(at, at + 3);
  if (typeof word !== 'string' || next === 'para' || next === 'p') return false;
  if (measureWords.has(word) || setWords.has(word) || word === 'mini') return true;
  if (!containerWords.has(word)) return false;
  return (
    next === 'con' ||
    next === 'c' ||
    (isAmount(next) && !next.unit && third !== 'x') ||
    (next === 'de' && isAmount(third) && !third.unit)
  );
}

/** Where a name stops describing its packaging and names the thing: at "pijas" in "Bolsa con 100 pijas". */
export function thingAt(tokens: readonly Token[]): number {
  const at = tokens.findIndex(
    (token, at) => typeof token === 'string' && !isFiller(token) && !wraps(tokens, at),
  );
  return Math.max(at, 0);
}
