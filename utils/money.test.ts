import { formatCents, formatExactCents, parseCents } from './money';

test.each([
  ['$8,500', 850_000],
  ['8500.00', 850_000],
  [' $ 9,999.5 ', 999_950],
  ['10499 USD', 1_049_900],
  ['19.99', 1_999],
])('parses %p as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(['8.500', '85,00', '-5', '8.5k', ''])('refuses the ambiguous or malformed amount %p', (text) => {
  expect(parseCents(text)).toBeNull();
});

test.each([
  [850_000, '$8,500'],
  [23_199, '$231.99'],
  [-300_000, '−$3,000'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

test('keeps the cents of a whole-dollar payment', () => {
  expect(formatExactCents(20_000)).toBe('$200.00');
});
