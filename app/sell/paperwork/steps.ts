import type { OfferDetail, SellerOfferAction } from '@/api/generated/endpoints';

export const PAPERWORK_STEPS = ['bank_account', 'pickup_address', 'documents'] as const;

export type PaperworkStep = (typeof PAPERWORK_STEPS)[number];

export type PaperworkFormProps = { offer: OfferDetail; onSaved: (updatedOffer: OfferDetail) => void };

export function findMissingStep(offer: OfferDetail): PaperworkStep | undefined {
  return PAPERWORK_STEPS.find((step) => offer.missing_requirements.includes(step));
}

export function isStepEditable(offer: OfferDetail, step: PaperworkStep): boolean {
  const action: SellerOfferAction = `set_${step}`;
  return offer.allowed_actions.includes(action);
}
