import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimalPesos, formatPesos, parsePesos, splitIva, subtotalOf } from './money';

const cents = fc.integer({ min: 0, max: 999_999_999_999 });

test('an amount reads back as the same cents, however it was written', () => {
  fc.assert(
    fc.property(cents, (amount) => {
      const plain = decimalPesos(amount);
      for (const typed of [formatPesos(amount), plain, plain.replace('.', ','), ` $ ${plain} MXN`])
        expect(parsePesos(typed)).toBe(amount);
    }),
  );
});

test.each(['', '$', '1.299,50', '1.299', '1,29,9', '0,500', '-5', '1e3', '12.345', 'doce'])(
  '"%s" is not taken for an amount',
  (typed) => {
    expect(parsePesos(typed)).toBeNull();
  },
);

test('pesos are written with thousands, two decimals and the sign first', () => {
  expect([0, 5, 129_950, 100_000_000, -129_950].map(formatPesos)).toEqual([
    '$0.00',
    '$0.05',
    '$1,299.50',
    '$1,000,000.00',
    '-$1,299.50',
  ]);
});

test('a subtotal is exact', () => {
  const line = fc.record({ qty: fc.integer({ min: 1, max: 999 }), unitPriceCents: fc.nat(1e10) });
  fc.assert(
    fc.property(fc.array(line, { maxLength: 100 }), (lines) => {
      const exact = lines.reduce(
        (sum, { qty, unitPriceCents }) => sum + BigInt(qty) * BigInt(unitPriceCents),
        0n,
      );
      expect(BigInt(subtotalOf(lines))).toBe(exact);
    }),
  );
});

test('base and IVA add up to the amount, with the base within half a cent', () => {
  fc.assert(
    fc.property(cents, fc.constantFrom(0, 8, 16), (amount, percent) => {
      const { baseCents, ivaCents } = splitIva(amount, percent);
      expect(baseCents + ivaCents).toBe(amount);
      expect(Math.abs(baseCents * (100 + percent) - amount * 100)).toBeLessThanOrEqual((100 + percent) / 2);
    }),
  );
});

test('IVA on 999 units at $0.35 is taken from their total', () => {
  expect(splitIva(subtotalOf([{ qty: 999, unitPriceCents: 35 }]), 16)).toEqual({
    baseCents: 30_142,
    ivaCents: 4823,
  });
});
