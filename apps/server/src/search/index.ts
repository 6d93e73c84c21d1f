import { setImmediate as breathe } from 'node:timers/promises';
import { createCodes } from './codes';
import { createLexicon } from './lexicon';
import { createMatcher, type Matches } from './matching';
import { measureWords, withoutContainer } from './packaging';
import { createPostings } from './postings';
import { productReader, type Searchable } from './product-terms';
import { clausesOf } from './query';
import { createThesaurus, type Synonym } from './thesaurus';

export { numberWords } from './number-words';
export { thingAt } from './packaging';
export { plainText, tokensOf } from './tokens';
export { conversionsOf, units } from './units';

type SearchOptions<P> = { inStock(product: P): boolean; filter?(product: P): boolean; limit: number };
type Found<P> = {
  products: P[];
  total: number;
  approximate: boolean;
  /** The first product only mentions what was asked for, as a float valve mentions a tank. */
  incidental: boolean;
  categoryIds: string[];
};

export type SearchIndex<P> = {
  search(query: string, options: SearchOptions<P>): Found<P>;
  put(product: P): void;
  remove(id: string): void;
};

/** The products of one category that go by one noun. A bare "tornillo" means the biggest such family. */
type Family = { size: number; rarity: number };
type Entry<P> = { product: P; family: Family };

const outOfStockCost = 1.5;
const productsPerBreath = 500;
const maxCategories = 3;

/**
 * The `limit` cheapest slots in order. A page needs no sort of every match, and `surcharge`, which is
 * slow to look up and never negative, is added only to those that still have a chance.
 */
function cheapest(
  slots: number[],
  costs: Float32Array,
  surcharge: (slot: number) => number,
  limit: number,
): number[] {
  const costOf = (slot: number) => costs[slot] ?? 0;
  const inOrder = (some: number[]) => some.sort((a, b) => costOf(a) - costOf(b) || a - b).slice(0, limit);
  let kept: number[] = [];
  let bar = Number.POSITIVE_INFINITY;
  for (const slot of slots) {
    if (costOf(slot) > bar) continue;
    costs[slot] = costOf(slot) + surcharge(slot);
    if (costOf(slot) > bar || kept.push(slot) < limit * 3) continue;
    kept = inOrder(kept);
    bar = costOf(kept.at(-1) ?? 0);
  }
  return inOrder(kept);
}

/** Indexes products in slices, so that requests go on being answered meanwhile. */
export async function buildSearchIndex<P extends Searchable>(
  products: readonly P[],
  { synonyms }: { synonyms: readonly Synonym[] },
): Promise<SearchIndex<P>> {
  const lexicon = createLexicon();
  // Known words are never taken for slips: "rollo" must not become "rojo" in a store without rolls.
  for (const word of measureWords) lexicon.learn(word);
  const postings = createPostings();
  const brands = new Set<string>();
  const language = { lexicon, postings, brands, thesaurus: createThesaurus(lexicon, synonyms) };
  const read = productReader(lexicon.learn);
  /** An edited product takes a new slot and leaves its old one empty. */
  const entries: (Entry<P> | undefined)[] = [];
  const handicaps: number[] = [];
  const slotsById = new Map<string, number>();
  const families = new Map<string, Family>();
  const codes = createCodes((slot) => entries[slot]?.product);
  const match = createMatcher(postings, (slot) => entries[slot] !== undefined);

  function resize(family: Family, by: number) {
    family.size += by;
    family.rarity = 5 / Math.log2(family.size + 2);
  }

  function remove(id: string) {
    const slot = slotsById.get(id) ?? -1;
    const entry = entries[slot];
    if (!entry) return;
    resize(entry.family, -1);
    entries[slot] = undefined;
  }

  function put(product: P) {
    remove(product.id);
    const { roles, thing, brandTerms, handicap } = read(product);
    const familyKey = `${product.categoryId} ${thing}`;
    const family = families.get(familyKey) ?? { size: 0, rarity: 0 };
    families.set(familyKey, family);
    resize(family, 1);
    const slot = entries.push({ product, family }) - 1;
    handicaps.push(handicap);
    slotsById.set(product.id, slot);
    for (const [term, part] of roles) postings.add(term, slot, part);
    brands.add(brandTerms.join(' '));
    codes.add(product, slot);
  }

  /** "Caja de herramientas" is a box, and "caja de pijas" is screws however they come. */
  function matchesOf(query: string): Matches {
    const matchesFor = (words: string) => match(clausesOf(language, words), entries.length);
    const namesThing = ({ approximate, slots, isNamed }: Matches) => !approximate && slots.some(isNamed);
    const contents = withoutContainer(query);
    const meansContents =
      contents !== query && !namesThing(matchesFor(query)) && namesThing(matchesFor(contents));
    return matchesFor(meansContents ? contents : query);
  }

  function byWords(query: string, { inStock, filter, limit }: SearchOptions<P>) {
    const { slots, costs, approximate, isNamed } = matchesOf(query);
    const passes = (entry: Entry<P> | undefined) => entry !== undefined && filter?.(entry.product);
    const wanted = filter ? slots.filter((slot) => passes(entries[slot])) : slots;
    for (const slot of wanted) costs[slot] = (costs[slot] ?? 0) + (handicaps[slot] ?? 0);
    function surcharge(slot: number) {
      const entry = entries[slot];
      return entry ? entry.family.rarity + (inStock(entry.product) ? 0 : outOfStockCost) : 0;
    }
    const page = cheapest(wanted, costs, surcharge, limit);
    const products = page.flatMap((slot) => entries[slot]?.product ?? []);
    return {
      products,
      total: wanted.length,
      approximate,
      incidental: page[0] !== undefined && !isNamed(page[0]),
    };
  }

  function find(query: string, options: SearchOptions<P>) {
    const { filter = () => true, limit } = options;
    const coded = codes.exactly(query).filter(filter);
    const worded = byWords(
      query,
      coded.length > 0
        ? { ...options, filter: (product) => filter(product) && !coded.includes(product) }
        : options,
    );
    if (worded.total > 0 && !worded.approximate)
      return {
        ...worded,
        products: [...coded, ...worded.products].slice(0, limit),
        total: coded.length + worded.total,
      };
    const matches = coded.length > 0 ? coded : codes.startingWith(query).filter(filter);
    return matches.length > 0
      ? { products: matches.slice(0, limit), total: matches.length, approximate: false, incidental: false }
      : worded;
  }

  for (const [count, product] of products.entries()) {
    put(product);
    if (count % productsPerBreath === 0) await breathe();
  }

  return {
    put,
    remove,
    search(query, options) {
      const found = find(query, options);
      const categoryIds = new Set(found.products.slice(0, 10).map(({ categoryId }) => categoryId));
      return { ...found, categoryIds: [...categoryIds].slice(0, maxCategories) };
    },
  };
}
