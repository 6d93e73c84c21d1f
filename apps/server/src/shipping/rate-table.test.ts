import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packParcels } from './rate-table';

const limit = 70_000;
const load = fc.array(
  fc.record({ grams: fc.integer({ min: 1, max: limit }), qty: fc.integer({ min: 1, max: 30 }) }),
  { minLength: 1, maxLength: 8 },
);

test('parcels hold the whole load, none is empty or over the limit, and no two would fit in one', () => {
  fc.assert(
    fc.property(load, (units) => {
      const parcels = packParcels(units, limit).toSorted((a, b) => a - b);
      expect(parcels.reduce((sum, grams) => sum + grams, 0)).toBe(
        units.reduce((sum, { grams, qty }) => sum + grams * qty, 0),
      );
      expect(parcels[0]).toBeGreaterThan(0);
      expect(parcels.at(-1)).toBeLessThanOrEqual(limit);
      expect(parcels[0] + (parcels[1] ?? limit)).toBeGreaterThan(limit);
    }),
  );
});

test("the order of a cart's lines does not change its parcels", () => {
  fc.assert(
    fc.property(
      load,
      (units) => void expect(packParcels(units.toReversed(), limit)).toEqual(packParcels(units, limit)),
    ),
  );
});

test('a unit is never split between parcels', () => {
  expect(packParcels([{ grams: 40_000, qty: 3 }], limit)).toEqual([40_000, 40_000, 40_000]);
  expect(packParcels([{ grams: limit + 1, qty: 1 }], limit)).toEqual([]);
});
