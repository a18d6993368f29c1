import { applyMask } from './mask';

test.each([
  ['12', '12'],
  ['122', '12/2'],
  ['12/29', '12/29'],
  ['1229', '12/29'],
])('inserts the separator into %p', (text, expectedText) => {
  expect(applyMask(text, '##/##')).toBe(expectedText);
});

test.each(['1/29', '12/2029', '12-29'])('leaves %p as it was typed', (text) => {
  expect(applyMask(text, '##/##')).toBe(text);
});
