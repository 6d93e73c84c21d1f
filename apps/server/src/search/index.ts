import { createCodes } from './codes';
import { createLexicon } from './lexicon';
import { createMatcher, type Matches } from './matching';
import { measureWords, withoutContainer } from './packaging';
import { createPostings } from './postings';
import { productReader, type Searchable } from './product-terms';
import { clausesOf } from './query';
import { createRanking } from './ranking';
import { createThesaurus, type Synonym } from './thesaurus';

export { withoutBarcodePadding } from './codes';
export { numberWords } from './number-words';
export { thingAt } from './packaging';
export { plainText, tokensOf } from './tokens';
export { conversionsOf, units } from './units';

export type SearchOptions<P> = {
  inStock(product: P): boolean;
  filter?(product: P): boolean;
  limit: number;
  /** The other matches follow the best `limit`, in no order. */
  withRest?: boolean;
};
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

const outOfStockCost = 1.5;
const maxCategories = 3;

export function createSearchIndex<P extends Searchable>(synonyms: readonly Synonym[]): SearchIndex<P> {
  const lexicon = createLexicon();
  // Known words are never taken for slips: "rollo" must not become "rojo" in a store without rolls.
  for (const word of measureWords) lexicon.learn(word);
  const postings = createPostings();
  const brands = new Set<string>();
  const language = { lexicon, postings, brands, thesaurus: createThesaurus(lexicon, synonyms) };
  const read = productReader(lexicon.learn);
  /** An edited product takes a new slot and leaves its old one empty. */
  const productAt: (P | undefined)[] = [];
  const slotsById = new Map<string, number>();
  const ranking = createRanking();
  const codes = createCodes((slot) => productAt[slot]);
  const match = createMatcher(postings, (slot) => productAt[slot] !== undefined);

  function remove(id: string) {
    const slot = slotsById.get(id);
    if (slot === undefined) return;
    slotsById.delete(id);
    ranking.remove(slot);
    productAt[slot] = undefined;
  }

  function put(product: P) {
    remove(product.id);
    const { roles, thing, brandTerms, handicap } = read(product);
    const slot = productAt.push(product) - 1;
    slotsById.set(product.id, slot);
    ranking.add(`${product.categoryId} ${thing}`, handicap);
    roles.forEach((part, term) => void postings.add(term, slot, part));
    brands.add(brandTerms.join(' '));
    codes.add(product, slot);
  }

  /** "Caja de herramientas" is a box, and "caja de pijas" is screws however they come. */
  function matchesOf(query: string): Matches {
    const matchesFor = (words: string) => match(clausesOf(language, words), productAt.length);
    const namesThing = ({ approximate, slots, isNamed }: Matches) => !approximate && slots.some(isNamed);
    const contents = withoutContainer(query);
    const meansContents =
      contents !== query && !namesThing(matchesFor(query)) && namesThing(matchesFor(contents));
    return matchesFor(meansContents ? contents : query);
  }

  function byWords(query: string, { inStock, filter, limit, withRest }: SearchOptions<P>) {
    const { slots, costs, approximate, isNamed } = matchesOf(query);
    const holds = (test: (product: P) => boolean, slot: number) => {
      const product = productAt[slot];
      return product !== undefined && test(product);
    };
    const wanted = filter ? slots.filter((slot) => holds(filter, slot)) : slots;
    const page = ranking.cheapest(
      wanted,
      costs,
      (slot) => (holds(inStock, slot) ? 0 : outOfStockCost),
      limit,
    );
    const listed = withRest ? [...new Set([...page, ...wanted])] : page;
    const products = listed.map((slot) => productAt[slot]).filter((product) => product !== undefined);
    return {
      products,
      total: wanted.length,
      approximate,
      incidental: page[0] !== undefined && !isNamed(page[0]),
    };
  }

  function find(query: string, options: SearchOptions<P>) {
    const { filter = () => true, withRest } = options;
    const limit = withRest ? Number.POSITIVE_INFINITY : options.limit;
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
