import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allowsCash, allowsInstallments, installmentAmounts, installmentPlans } from './payment-rules';

test('installments add up to the total, and the last takes less than a cent for each', () => {
  fc.assert(
    fc.property(fc.nat(1e11), fc.constantFrom(...installmentPlans), (totalCents, count) => {
      const { eachCents, lastCents } = installmentAmounts(totalCents, count);
      expect(eachCents * (count - 1) + lastCents).toBe(totalCents);
      expect(Number.isInteger(eachCents)).toBe(true);
      expect(lastCents - eachCents).toBe(totalCents % count);
    }),
  );
  expect(installmentAmounts(300_001, 3)).toEqual({ eachCents: 100_000, lastCents: 100_001 });
});

test('installments start at the minimum and need every line to qualify', () => {
  const allows = (totalCents: number, ...eligible: boolean[]) =>
    allowsInstallments(
      { totalCents, lines: eligible.map((installmentEligible) => ({ installmentEligible })) },
      { installmentMinCents: 300_000 },
    );
  expect([allows(299_999, true), allows(300_000, true), allows(300_000, true, false)]).toEqual([
    false,
    true,
    false,
  ]);
});

test('cash is allowed up to the limit', () => {
  expect([1_000_000, 1_000_001].map((total) => allowsCash(total, { cashLimitCents: 1_000_000 }))).toEqual([
    true,
    false,
  ]);
});
