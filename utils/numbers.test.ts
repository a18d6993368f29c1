import { parseWholeNumber } from './numbers';

test.each([
  ['12,345 mi', 12_345],
  [' 28 miles', 28],
  ['140 hrs', 140],
  ['0', 0],
])('parses %p as %i', (text, expectedNumber) => {
  expect(parseWholeNumber(text)).toBe(expectedNumber);
});

test.each(['12k', '500 km', '12.345', '1,23'])('refuses %p instead of guessing', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});
