import type { Address, CardInput, ComparedQuote, OrderPreview } from '@/api/generated/endpoints';

export type PaymentMethod = 'card' | 'financing';

export type Payment =
  { method: 'card'; card: CardInput } | { method: 'financing'; quote: ComparedQuote } | { method: 'trade' };

/** What the steps have collected. */
export type CheckoutDraft = {
  address: Address | undefined;
  isTradeUnavailable: boolean;
  payment: Payment | undefined;
};

export const STEPS = [
  { name: 'address', isComplete: (draft: CheckoutDraft) => draft.address !== undefined },
  { name: 'trade', isComplete: (draft: CheckoutDraft) => !draft.isTradeUnavailable },
  { name: 'payment', isComplete: (draft: CheckoutDraft) => draft.payment !== undefined },
  { name: 'review', isComplete: () => true },
] as const;

export type StepName = (typeof STEPS)[number]['name'];

/** Returns the requested step, or an earlier one that is incomplete. */
export function resolveStep(requestedStep: StepName, draft: CheckoutDraft): StepName {
  return STEPS.find(({ name, isComplete }) => name === requestedStep || !isComplete(draft))?.name ?? 'review';
}

type PaymentChoices = { method: PaymentMethod; card?: CardInput; quote?: ComparedQuote };

export function resolvePayment(
  preview: OrderPreview | undefined,
  { method, card, quote }: PaymentChoices,
): Payment | undefined {
  if (preview?.price.due_cents === 0) return { method: 'trade' };
  if (method === 'card') return card && { method, card };
  return quote && { method, quote };
}

export function findQuoteProblem(quote: ComparedQuote, dueCents: number) {
  if (quote.amount_financed_cents !== dueCents) return 'amountChanged';
  return quote.is_selectable ? null : 'unavailable';
}
