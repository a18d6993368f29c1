import type { ComparedQuote, OrderPreview } from '@/api/generated/endpoints';
import { DELIVERY_ADDRESS } from '@/e2e/factories/orders';

import { type CheckoutDraft, findQuoteProblem, resolvePayment, resolveStep, STEPS } from './steps';

const COMPLETE_DRAFT: CheckoutDraft = {
  address: DELIVERY_ADDRESS,
  isTradeUnavailable: false,
  payment: { method: 'trade' },
};
const CARD = { number: '4242424242424242', expiry_month: 12, expiry_year: 2099, security_code: '123' };
const QUOTE = { amount_financed_cents: 900_000, is_selectable: true } as ComparedQuote;

function buildPreview(dueCents: number) {
  return { price: { due_cents: dueCents } } as OrderPreview;
}

test.each(STEPS.map(({ name }) => name))('opens the %s step when the earlier ones are complete', (name) => {
  expect(resolveStep(name, COMPLETE_DRAFT)).toBe(name);
});

test.each([
  [{ address: undefined }, 'address'],
  [{ isTradeUnavailable: true }, 'trade'],
  [{ payment: undefined }, 'payment'],
])('a draft with %p opens %s in place of the review', (overrides, expectedStep) => {
  expect(resolveStep('review', { ...COMPLETE_DRAFT, ...overrides })).toBe(expectedStep);
});

test('ignores an entered card when nothing is due', () => {
  expect(resolvePayment(buildPreview(0), { method: 'card', card: CARD })).toEqual({ method: 'trade' });
});

test('does not fall back to an entered card when financing has no quote', () => {
  expect(resolvePayment(buildPreview(900_000), { method: 'financing', card: CARD })).toBeUndefined();
});

test.each([
  [QUOTE, 900_000, null],
  [QUOTE, 800_000, 'amountChanged'],
  [{ ...QUOTE, is_selectable: false }, 900_000, 'unavailable'],
])('the problem of %p with %i cents due is %p', (quote, dueCents, expectedProblem) => {
  expect(findQuoteProblem(quote, dueCents)).toBe(expectedProblem);
});
