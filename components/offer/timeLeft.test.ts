import { formatTimeLeft } from './timeLeft';

test.each([
  [7 * 24 * 3_600 - 1, '6 days 23 hours'],
  [24 * 3_600 + 300, '1 day'],
  [3 * 3_600 + 720, '3 hours 12 minutes'],
  [20, '1 minute'],
])('formats %i seconds as "%s"', (totalSeconds, expectedText) => {
  expect(formatTimeLeft(totalSeconds, 2)).toBe(expectedText);
});
