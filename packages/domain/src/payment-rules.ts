export const installmentPlans = [3, 6, 12] as const;

/** Each installment is the total over `count` rounded down; the last takes the remainder. */
export function installmentAmounts(totalCents: number, count: number) {
  const eachCents = Math.floor(totalCents / count);
  return { eachCents, lastCents: totalCents - eachCents * (count - 1) };
}

/** Whether the purchase qualifies; the card must offer the plan too. The total counts shipping. */
export function allowsInstallments(
  purchase: { totalCents: number; lines: readonly { installmentEligible: boolean }[] },
  limits: { installmentMinCents: number },
): boolean {
  return (
    purchase.totalCents >= limits.installmentMinCents &&
    purchase.lines.every((line) => line.installmentEligible)
  );
}

export function allowsCash(totalCents: number, limits: { cashLimitCents: number }): boolean {
  return totalCents <= limits.cashLimitCents;
}

export const maxOpenVouchers = 3;
