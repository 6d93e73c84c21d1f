/** The products of one category that go by one noun. A bare "tornillo" means the biggest such family. */
type Family = { size: number; rarity: number };

/** Past this many, keeping a page in order as it fills costs more than one sort of every match. */
const longestKeptInOrder = 200;

/** Orders matches by what they cost, adding what each product costs whatever the search. */
export function createRanking() {
  const families = new Map<string, Family>();
  const familyAt: Family[] = [];
  const handicapAt: number[] = [];

  function resize(family: Family | undefined, by: number) {
    if (!family) return;
    family.size += by;
    family.rarity = 5 / Math.log2(family.size + 2);
  }

  return {
    /** Slots are added in order. */
    add(familyKey: string, handicap: number) {
      const family = families.get(familyKey) ?? { size: 0, rarity: 0 };
      families.set(familyKey, family);
      resize(family, 1);
      familyAt.push(family);
      handicapAt.push(handicap);
    },
    remove: (slot: number) => resize(familyAt[slot], -1),
    /**
     * The `limit` cheapest slots in order. `surcharge`, which is slow to look up and never negative,
     * is added only to those that still have a chance.
     */
    cheapest(slots: Int32Array, costs: Float32Array, surcharge: (slot: number) => number, limit: number) {
      const order = (a: number, b: number) => (costs[a] ?? 0) - (costs[b] ?? 0) || a - b;
      const keepsOrder = limit <= longestKeptInOrder;
      const kept: number[] = [];
      let last: number | undefined;
      for (let at = 0; at < slots.length; at++) {
        const slot = slots[at] ?? 0;
        costs[slot] = (costs[slot] ?? 0) + (handicapAt[slot] ?? 0) + (familyAt[slot]?.rarity ?? 0);
        if (last !== undefined && order(slot, last) > 0) continue;
        costs[slot] = (costs[slot] ?? 0) + surcharge(slot);
        let place = kept.push(slot) - 1;
        if (!keepsOrder) continue;
        for (; place > 0 && order(slot, kept[place - 1] ?? 0) < 0; place--)
          kept[place] = kept[place - 1] ?? 0;
        kept[place] = slot;
        if (kept.length > limit) kept.pop();
        last = kept[limit - 1];
      }
      return keepsOrder ? kept : kept.sort(order).slice(0, limit);
    },
  };
}
