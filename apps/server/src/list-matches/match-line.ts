import { quantityOf } from './packs';
import { type Ask, asksOf, isMeasure } from './quantities';

type Product = { name: string; unit: string; categoryId: string };
type Search<P> = (
  query: string,
  limit: number,
) => { products: P[]; approximate: boolean; incidental: boolean };

const maxCandidates = 5;

/** Reads a line the first way that the catalog bears out. */
function firstBorneOut<P>(asks: readonly Ask[], search: Search<P>) {
  let tried: ({ ask: Ask } & ReturnType<Search<P>>) | undefined;
  for (const ask of asks) {
    tried = { ask, ...search(ask.query, maxCandidates) };
    if (tried.products.length > 0 && !tried.approximate && !tried.incidental) break;
  }
  return tried;
}

/** For 20 m of cable, the metre beats a roll of 100; for a litre of cement, two cans beat twenty tubes. */
function bestSizedAt(candidates: readonly ({ product: Product } & ReturnType<typeof quantityOf>)[]) {
  const [first] = candidates;
  const fitting = candidates.filter(
    ({ product, wastes }) => !wastes && (first?.isGuess || product.categoryId === first?.product.categoryId),
  );
  const fewest = Math.min(...fitting.map(({ qty }) => qty));
  return candidates.findIndex((candidate) => fitting.includes(candidate) && candidate.qty <= 2 * fewest);
}

export function matchLine<P extends Product>(words: string, search: Search<P>) {
  const asks = asksOf(words);
  const found = firstBorneOut(asks, search);
  if (!found) return { query: words, qty: 1, askedQty: 1, approximate: false, candidates: [] };
  const { ask, products, approximate, incidental } = found;
  const candidates = products.map((product) => ({ product, ...quantityOf(product, ask) }));

  const fitting = isMeasure(ask.amount.unit) ? bestSizedAt(candidates) : 0;
  if (fitting > 0) candidates.unshift(...candidates.splice(fitting, 1));
  const [first] = candidates;
  return {
    query: ask.query,
    qty: first?.qty ?? quantityOf({ name: '', unit: '' }, ask).qty,
    askedQty: ask.amount.value,
    approximate: approximate || incidental || (first?.isGuess ?? false),
    candidates,
  };
}
