import { cardSchema, type CardValues } from './cardSchema';

const CARD: CardValues = { number: '4242 4242 4242 4242', expiry: '12/29', security_code: '123' };

function listErrors(overrides: Partial<CardValues>) {
  return cardSchema.safeParse({ ...CARD, ...overrides }).error?.issues.map(({ path, message }) => [path[0], message]);
}

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 2, 31, 23, 59) }));
afterAll(() => jest.useRealTimers());

test.each(['4242 4242 4242 4242', '4242-4242-4242-4242'])('reads the digits of %p', (number) => {
  expect(cardSchema.parse({ ...CARD, number }).number).toBe('4242424242424242');
});

test('rejects a number with a mistyped digit', () => {
  expect(listErrors({ number: '4242 4242 4242 4243' })).toEqual([['number', 'Check the card number.']]);
});

test.each(['04/29', '4/29', '0429', '04 / 2029', '04-29'])('reads the expiry %p as April 2029', (expiry) => {
  expect(cardSchema.parse({ ...CARD, expiry })).toMatchObject({ expiry_month: 4, expiry_year: 2029 });
});

test('rejects a thirteenth month', () => {
  expect(listErrors({ expiry: '13/29' })).toEqual([['expiry', 'Enter it as MM/YY.']]);
});

test('accepts a card on the last day of its expiry month', () => {
  expect(listErrors({ expiry: '03/27' })).toBeUndefined();
});

test('rejects a card that expired last month', () => {
  expect(listErrors({ expiry: '02/27' })).toEqual([['expiry', 'This card has expired.']]);
});

test('rejects a two-digit security code', () => {
  expect(listErrors({ security_code: '12' })).toEqual([['security_code', 'Enter 3 or 4 digits.']]);
});
