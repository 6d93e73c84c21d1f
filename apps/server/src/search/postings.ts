import { role } from './product-terms';

/** A posting is one integer: a product's slot, and the role that the term plays there. */
export const slotOf = (posting: number) => posting >> 5;
export const roleOf = (posting: number) => posting & 31;

export type Postings = ReturnType<typeof createPostings>;

const none: readonly number[] = [];

/** Which products hold each term. Slots only grow, so each list is in order. */
export function createPostings() {
  const lists = new Map<string, number[]>();
  const things = new Map<string, number>();
  const of = (term: string) => lists.get(term) ?? none;
  return {
    of,
    count: (term: string) => of(term).length,
    /** How many products the term names. */
    thingCount: (term: string) => things.get(term) ?? 0,
    add(term: string, slot: number, part: number) {
      const list = lists.get(term);
      if (list) list.push((slot << 5) | part);
      else lists.set(term, [(slot << 5) | part]);
      if (part === role.thing) things.set(term, (things.get(term) ?? 0) + 1);
    },
  };
}

/** A term's role in one product, or -1. */
export function roleAt(list: readonly number[], slot: number): number {
  let low = 0;
  let high = list.length - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const posting = list[middle] ?? 0;
    if (slotOf(posting) === slot) return roleOf(posting);
    if (slotOf(posting) < slot) low = middle + 1;
    else high = middle - 1;
  }
  return -1;
}
