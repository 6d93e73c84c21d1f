import { setWords, thingAt } from './packaging';
import { isFiller, plainText, type Token, tokensOf } from './tokens';
import { numberTerm, pairTerm, sizeTerm } from './units';

/** The part that a term plays in a product. `detail` to `detail + lastDetail` count the words after the thing. */
export const role = {
  thing: 0,
  detail: 1,
  packaging: 9,
  fits: 10,
  brand: 11,
  category: 12,
  size: 13,
  laterSize: 14,
  packSize: 15,
  farSize: 16,
};
const lastDetail = 7;

export type Searchable = {
  id: string;
  sku: string;
  name: string;
  brand: string;
  code: string | null;
  barcode: string | null;
  categoryId: string;
  categoryName: string;
  /** The name of the category's parent. */
  departmentName?: string;
};

const sparePart = /\b(repuestos?|refaccion(es)?|reemplazo)\b/;

/** Reads names into terms. `learn` gives a word's term. */
export function productReader(learn: (word: string) => string) {
  const labels = new Map<string, string[]>();
  function labelTerms(label: string) {
    const terms =
      labels.get(label) ??
      tokensOf(plainText(label)).flatMap((token) =>
        typeof token === 'string' && !isFiller(token) ? learn(token) : [],
      );
    labels.set(label, terms);
    return terms;
  }

  function nameRoles(tokens: readonly Token[], start: number) {
    const roles = new Map<string, number>();
    const add = (term: string, part: number) => {
      if (!roles.has(term) || part === role.thing || roles.get(term) === role.packSize) roles.set(term, part);
    };
    let words = 0;
    let sized = false;
    let fits = false;
    for (const [at, token] of tokens.entries()) {
      if (typeof token === 'object') {
        const isPackSize = at < start || token.unit === 'pc';
        // An elbow's angle may stand before or after its size, and is no second size.
        const isAngle = token.unit === 'deg';
        const place = sized ? role.laterSize : words > 2 ? role.farSize : role.size;
        const part = isPackSize ? role.packSize : isAngle ? role.size : place;
        add(numberTerm(token.value), part);
        add(sizeTerm(token), part);
        const side = tokens[at - 1] === 'x' || tokens[at - 1] === 'a' ? tokens[at - 2] : undefined;
        if (typeof side === 'object') add(pairTerm(side, token), role.size);
        sized ||= !isPackSize && !isAngle;
      } else if (token === 'para' || token === 'p') fits = true;
      else if (isFiller(token)) continue;
      else if (at < start) add(learn(token), role.packaging);
      else {
        const detail = role.detail + Math.min(words - 1, lastDetail);
        add(learn(token), words === 0 ? role.thing : fits ? role.fits : detail);
        words++;
        fits = false;
      }
    }
    return roles;
  }

  return ({ name, brand, categoryName, departmentName = '' }: Searchable) => {
    const text = plainText(name);
    const tokens = tokensOf(text);
    const start = thingAt(tokens);
    const roles = nameRoles(tokens, start);
    const first = tokens[start];
    const thing = typeof first === 'string' ? learn(first) : '';
    const brandTerms = labelTerms(brand);
    for (const term of brandTerms) if (term !== thing) roles.set(term, role.brand);
    const categoryTerms = labelTerms(categoryName);
    for (const term of [...categoryTerms, ...labelTerms(departmentName)])
      if (!roles.has(term)) roles.set(term, role.category);

    const isSet = tokens.slice(0, start).some((token) => typeof token === 'string' && setWords.has(token));
    const handicap =
      (sparePart.test(text) || categoryTerms.includes(learn('refacciones')) ? 6 : 0) +
      (isSet ? 2.5 : 0) +
      (tokens[start - 1] === 'mini' ? 1 : 0) +
      (start > 0 ? 0.3 : 0) +
      (categoryTerms.includes(thing) ? 0 : 0.6) +
      Math.min(
        tokens.slice(start).filter((token) => typeof token === 'object' || !isFiller(token)).length,
        16,
      ) *
        0.1;
    return { roles, thing, brandTerms, handicap };
  };
}
