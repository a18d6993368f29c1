import type { OfferDetail } from '@/api/generated/endpoints';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';

const PAPERWORK_STEPS = ['bank_account', 'pickup_address', 'documents'] as const;

export type PaperworkStep = (typeof PAPERWORK_STEPS)[number];

export type PaperworkFormProps = Pick<ScreenHeaderProps, 'progress'> & {
  offer: OfferDetail;
  onSaved: (updatedOffer: OfferDetail) => void;
};

export function findMissingStep(offer: OfferDetail): PaperworkStep | undefined {
  return PAPERWORK_STEPS.find((step) => offer.missing_requirements.includes(step));
}

export function listEditableSteps(offer: OfferDetail): PaperworkStep[] {
  return PAPERWORK_STEPS.filter((step) => offer.allowed_actions.includes(`set_${step}`));
}

/** Returns undefined unless `step` is missing and is one of several. */
export function getPaperworkProgress(offer: OfferDetail, step: PaperworkStep): ScreenHeaderProps['progress'] {
  const steps = listEditableSteps(offer);
  if (steps.length < 2 || !offer.missing_requirements.includes(step)) return undefined;
  return { step: steps.indexOf(step) + 1, stepCount: steps.length };
}
