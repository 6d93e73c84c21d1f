import { z } from 'zod';
import { productItem } from './catalog';
import { endpoint } from './endpoint';
import { id, text } from './fields';

export const matchedLine = z.object({
  /** The line as it was pasted. */
  text: z.string(),
  /** What was searched for: the line without its bullet and quantity. */
  query: z.string(),
  /** How many of the first candidate's selling unit to buy. */
  qty: z.int(),
  /** The number that the line asked for, which differs from `qty` where the product comes in packs. */
  askedQty: z.number(),
  /** No product has every word of the line. */
  approximate: z.boolean(),
  /** Best first, each with the quantity of its own selling unit and what one unit holds, if a pack. */
  candidates: z.array(productItem.extend({ qty: z.int(), packSize: z.number().nullable() })),
});
export type MatchedLine = z.infer<typeof matchedLine>;

export const listMatchesApi = {
  matchList: endpoint({
    method: 'POST',
    path: '/api/list-matches',
    summary: 'Quantities and products for a pasted list of up to 200 lines',
    access: 'guest',
    body: z.object({ text: text(30_000), branch: id.optional() }),
    maxBytes: 128 * 1024,
    response: z.object({ lines: z.array(matchedLine) }),
  }),
};
