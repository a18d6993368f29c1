import { calculateMonthlyPaymentCents } from './loan';

test.each([
  [1_200_000, 600, 60, 23_199],
  [100_000, 299, 36, 2_908],
  [100_000, 450, 84, 1_390],
])('%i cents at %i basis points over %i months costs %i cents a month', (principal, apr, term, expectedCents) => {
  expect(calculateMonthlyPaymentCents(principal, apr, term)).toBe(expectedCents);
});

test('divides the principal evenly at 0% APR, rounding half up', () => {
  expect(calculateMonthlyPaymentCents(100_020, 0, 24)).toBe(4_168);
});
