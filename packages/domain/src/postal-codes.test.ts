import fc from 'fast-check';
import { expect, test } from 'vitest';
import { servedTown, stateOfPostalCode } from './postal-codes';

const written = (code: number) => String(code).padStart(5, '0');

test('the prefixes in use name the 32 states, and 00 and 17 to 19 name none', () => {
  const states = Array.from({ length: 100 }, (_, prefix) => stateOfPostalCode(written(prefix * 1000)));
  expect(states.flatMap((state, prefix) => (state ? [] : [prefix]))).toEqual([0, 17, 18, 19]);
  expect(new Set(states.filter(Boolean)).size).toBe(32);
  expect(['06000', '27000', '35150'].map(stateOfPostalCode)).toEqual([
    'Ciudad de México',
    'Coahuila',
    'Durango',
  ]);
});

test('a town is served from the first code of its range to the last, leading zeros or not', () => {
  const code = fc.nat(99_999);
  fc.assert(
    fc.property(code, code, code, (one, other, third) => {
      const [from, to] = [Math.min(one, other), Math.max(one, other)];
      const town = { postalRanges: [{ from: written(from), to: written(to) }] };
      for (const tried of [third, from, to, Math.max(0, from - 1), Math.min(99_999, to + 1)]) {
        expect(servedTown([town], written(tried))).toBe(tried >= from && tried <= to ? town : undefined);
      }
    }),
  );
});
