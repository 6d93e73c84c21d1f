import { api, type Input, type MatchedLine, type Output, type ProductItem } from '@ferreteria/contract';
import { maxLineQty } from '@ferreteria/domain';
import { publicCache, settled } from '@/api/caches';
import { request } from '@/api/request';

export const { useListMatchesQuery } = publicCache.injectEndpoints({
  endpoints: (build) => ({
    listMatches: build.query<Output<typeof api.matchList>, Input<typeof api.matchList>['body']>({
      queryFn: (body) => settled(request(api.matchList, { body })),
      keepUnusedDataFor: 0,
    }),
  }),
});

/** What a pasted line stands for: the server's reading, until the customer changes it. */
export type Choice = {
  product?: ProductItem;
  qty: number;
  packSize: number | null;
  /** Found by hand and not sold by the piece, so the number asked may be of something smaller. */
  unitUnsure: boolean;
  /** Only the closest match, and not yet looked at. */
  doubtful: boolean;
  skipped: boolean;
};

/** `product` for a line. The server counts packs for its own candidates; any other takes the number asked. */
export function choiceOf(line: MatchedLine, product: ProductItem | undefined = line.candidates[0]): Choice {
  const candidate = line.candidates.find(({ id }) => id === product?.id);
  const qty = Math.min(Math.max(1, candidate?.qty ?? Math.ceil(line.askedQty)), maxLineQty);
  const unitUnsure = !candidate && !/^(pieza|pza?)\b/i.test(product?.unit ?? '');
  return {
    product,
    qty,
    unitUnsure,
    packSize: candidate?.packSize ?? null,
    doubtful: line.approximate,
    skipped: false,
  };
}
