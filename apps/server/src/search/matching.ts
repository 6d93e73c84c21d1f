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
const anyWeight = -1;
const thingRole = role.thing;

export type Matches = {
  slots: Int32Array;
  costs: Float32Array;
  approximate: boolean;
  isNamed(slot: number): boolean;
};

function scratchFor(size: number) {
  return {
    costs: new Float32Array(size),
    /** The summed weights of the clauses that each product meets. */
    met: new Uint8Array(size),
    /** 1 when the product's own noun was typed, 3 when it is also the subject, 4 when it is further on in a phrase. */
    named: new Uint8Array(size),
    best: new Float32Array(size).fill(unset),
    found: new Int32Array(size),
  };
}

/** Finds the products that meet every clause, or else the closest. What it returns lasts until the next search. */
export function createMatcher(postings: Postings, isLive: (slot: number) => boolean) {
  let scratch = scratchFor(0);

  function costOfRest(rest: readonly (readonly number[])[], slot: number): number {
    let cost = 0;
    for (const list of rest) {
      const part = roleAt(list, slot);
      if (part < 0) return unset;
      if (part === thingRole) scratch.named[slot] = (scratch.named[slot] ?? 0) | 4;
      cost += wordCosts[part] ?? 0;
    }
    return cost;
  }

  /** Leaves each product's cheapest reading in `best`, and adds new products to the `count` in `found`. */
  function read({ terms, cost, isNoun }: Reading, isSubject: boolean, among: number, count: number): number {
    const { best, named, met, found } = scratch;
    const roleCosts = isSubject ? subjectCosts : wordCosts;
    const first = postings.of(terms[0] ?? '');
    const rest = terms.slice(1).map(postings.of);
    if (rest.some((list) => list.length === 0)) return count;
    let end = count;
    for (let at = 0; at < first.length; at++) {
      const posting = first[at] ?? 0;
      const slot = slotOf(posting);
      if (among !== anyWeight && met[slot] !== among) continue;
      const part = roleOf(posting);
      if (isNoun && isSubject && part !== thingRole) continue;
      const total = cost + (roleCosts[part] ?? 0) + (rest.length > 0 ? costOfRest(rest, slot) : 0);
      if (total >= unset) continue;
      if (part === thingRole) named[slot] = (named[slot] ?? 0) | (isSubject ? 3 : 1);
      const before = best[slot] ?? unset;
      if (before === unset && !isLive(slot)) continue;
      if (before === unset) found[end++] = slot;
      if (total < before) best[slot] = total;
    }
    return end;
  }

  /** Scores a clause among the products that have met that much weight, and returns those that meet it. */
  function meet({ kind, readings }: Clause, among: number): Int32Array {
    const { costs, met, best, found } = scratch;
    const weight = weights[kind];
    let count = 0;
    for (const reading of readings) count = read(reading, kind === 'subject', among, count);
    for (let at = 0; at < count; at++) {
      const slot = found[at] ?? 0;
      costs[slot] = (costs[slot] ?? 0) + (best[slot] ?? 0);
      met[slot] = (met[slot] ?? 0) + weight;
      best[slot] = unset;
    }
    return found.subarray(0, count);
  }

  function reset() {
    scratch.costs.fill(0);
    scratch.met.fill(0);
    scratch.named.fill(0);
  }

  const breadthOf = ({ readings }: Clause) =>
    readings.reduce((sum, { terms }) => sum + postings.count(terms[0] ?? ''), 0);

  /** The rarest clause goes first, so that a brand of thousands is scored only for the few still in the running. */
  function meetingAll(clauses: readonly Clause[]): Int32Array {
    reset();
    const needed = clauses
      .filter(({ kind }) => kind !== 'optional')
      .map((clause) => ({ clause, breadth: breadthOf(clause) }))
      .sort((a, b) => a.breadth - b.breadth);
    let slots: Int32Array = scratch.found.subarray(0, 0);
    let weight = 0;
    for (const { clause } of needed) {
      slots = meet(clause, weight);
      if (slots.length === 0) return slots;
      weight += weights[clause.kind];
    }
    for (const clause of clauses) {
      if (clause.kind !== 'optional') continue;
      slots = slots.slice();
      meet(clause, weight);
    }
    return slots;
  }

  function closest(clauses: readonly Clause[]): Int32Array {
    reset();
    const { met, named } = scratch;
    let subjectMet: number[] = [];
    const wordsMet = new Set<number>();
    for (const clause of clauses) {
      const slots = meet(clause, anyWeight);
      if (clause.kind === 'subject') subjectMet = Array.from(slots);
      if (clause.kind === 'word' && subjectMet.length === 0) for (const slot of slots) wordsMet.add(slot);
    }
    // A product that shares only a size or an adjective with the search is not close to it.
    const related = subjectMet.length > 0 ? subjectMet : [...wordsMet].filter((slot) => named[slot]);
    const closeness = (slot: number) => (met[slot] ?? 0) + ((named[slot] ?? 0) & 2 ? thingWeight : 0);
    const nearest = related.reduce((most, slot) => Math.max(most, closeness(slot)), 0);
    return Int32Array.from(related.filter((slot) => closeness(slot) === nearest));
  }

  return (clauses: readonly Clause[], slotCount: number): Matches => {
    if (scratch.met.length < slotCount) scratch = scratchFor(slotCount + 1024);
    const { costs, named } = scratch;
    const exact = meetingAll(clauses);
    const slots = exact.length > 0 ? exact : closest(clauses);
    for (let at = 0; at < slots.length; at++) {
      const slot = slots[at] ?? 0;
      if (!named[slot]) costs[slot] = (costs[slot] ?? 0) + otherThingCost;
    }
    return {
      slots,
      costs,
      isNamed: (slot) => named[slot] !== 0,
      approximate: exact.length === 0 && slots.length > 0,
    };
  };
}
