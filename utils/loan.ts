const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns the level monthly payment of an amortised loan, rounded half up to a cent. */
export function calculateMonthlyPaymentCents(
  principalCents: number,
  aprBasisPoints: number,
  termMonths: number,
): number {
  if (aprBasisPoints === 0) return Math.round(principalCents / termMonths);
  const monthlyRate = aprBasisPoints / BASIS_POINTS_PER_UNIT / 12;
  return Math.round((principalCents * monthlyRate) / (1 - (1 + monthlyRate) ** -termMonths));
}
