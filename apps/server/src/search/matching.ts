import { type Postings, roleAt, roleOf, slotOf } from './postings';
import { role } from './product-terms';
import type { Clause, Reading } from './query';

/** By role. What is asked for should be the thing itself, not a word further on, nor what a part fits. */
const subjectCosts = [0, 12, 13, 14, 14.5, 15, 15.5, 16, 16.5, 7, 18, 9, 17, 0, 2.5, 3, 0.4];
const wordCosts = [0.5, 0, 0.3, 0.6, 0.9, 1.2, 1.4, 1.6, 1.8, 0, 0.8, 0, 4, 0, 2.5, 3, 0.4];
const otherThingCost = 4;

/** How much meeting a clause counts when no product meets them all. */
const weights = { subject: 4, word: 2, size: 2, optional: 0 };
const thingWeight = 3;
const unset = 1e6;

export type Matches = {
  slots: number[];
  costs: Float32Array;
  approximate: boolean;
  isNamed(slot: number): boolean;
};

/** Finds the products that meet every clause, or else the closest. The costs last until the next search. */
export function createMatcher(postings: Postings, isLive: (slot: number) => boolean) {
  let scratch = scratchFor(0);

  function scratchFor(size: number) {
    return {
      costs: new Float32Array(size),
      met: new Uint8Array(size),
      /** 1 when the product's own noun was typed, 3 when it is also the subject. */
      named: new Uint8Array(size),
      best: new Float32Array(size).fill(unset),
    };
  }

  function costOfRest(rest: readonly (readonly number[])[], slot: number): number {
    let cost = 0;
    for (const list of rest) {
      const part = roleAt(list, slot);
      if (part < 0) return unset;
      if (part === role.thing) scratch.named[slot] = (scratch.named[slot] ?? 0) | 4;
      cost += wordCosts[part] ?? 0;
    }
    return cost;
  }

  /** Leaves each product's cheapest reading in `best`, and returns the products. */
  function meet(readings: readonly Reading[], isSubject: boolean): number[] {
    const { best, named } = scratch;
    const roleCosts = isSubject ? subjectCosts : wordCosts;
    const slots: number[] = [];
    for (const { terms, cost, isNoun } of readings) {
      const [first = [], ...rest] = terms.map(postings.of);
      if (rest.some((list) => list.length === 0)) continue;
      for (const posting of first) {
        const slot = slotOf(posting);
        const part = roleOf(posting);
        if (isNoun && isSubject && part !== role.thing) continue;
        const total = cost + (roleCosts[part] ?? 0) + (rest.length > 0 ? costOfRest(rest, slot) : 0);
        if (total >= unset) continue;
        if (part === role.thing) named[slot] = (named[slot] ?? 0) | (isSubject ? 3 : 1);
        const before = best[slot] ?? unset;
        if (before === unset) slots.push(slot);
        if (total < before) best[slot] = total;
      }
    }
    return slots;
  }

  function closest(slots: readonly number[], subjectMet: readonly number[]): number[] {
    const { met, named } = scratch;
    // A product that shares only a size or an adjective with the search is not close to it.
    const related = subjectMet.length > 0 ? subjectMet : slots.filter((slot) => named[slot] && isLive(slot));
    const closeness = (slot: number) => (met[slot] ?? 0) + ((named[slot] ?? 0) & 2 ? thingWeight : 0);
    const nearest = related.reduce((most, slot) => Math.max(most, closeness(slot)), 0);
    return related.filter((slot) => closeness(slot) === nearest);
  }

  return (clauses: readonly Clause[], slotCount: number): Matches => {
    if (scratch.met.length < slotCount) scratch = scratchFor(slotCount + 1024);
    const { costs, met, named, best } = scratch;
    costs.fill(0);
    met.fill(0);
    named.fill(0);

    let fewest: number[] | undefined;
    let subjectMet: number[] = [];
    const wordsMet: number[][] = [];
    let needed = 0;
    for (const { kind, readings } of clauses) {
      const slots = meet(readings, kind === 'subject');
      const weight = weights[kind];
      for (const slot of slots) {
        costs[slot] = (costs[slot] ?? 0) + (best[slot] ?? 0);
        met[slot] = (met[slot] ?? 0) + weight;
        best[slot] = unset;
      }
      needed += weight;
      if (kind === 'subject') subjectMet = slots;
      if (kind === 'word') wordsMet.push(slots);
      if (weight && (!fewest || slots.length < fewest.length)) fewest = slots;
    }

    const exact = (fewest ?? []).filter((slot) => met[slot] === needed && isLive(slot));
    const slots =
      exact.length > 0 ? exact : closest([...new Set(wordsMet.flat())], subjectMet.filter(isLive));
    for (const slot of slots) if (!named[slot]) costs[slot] = (costs[slot] ?? 0) + otherThingCost;
    return {
      slots,
      costs,
      isNamed: (slot) => named[slot] !== 0,
      approximate: exact.length === 0 && slots.length > 0,
    };
  };
}
