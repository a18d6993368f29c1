import type { OfferSummary } from '@/api/generated/endpoints';
import type { Tone } from '@/constants/theme';

/** A status as people see it: the kind, a revision, collection and the cancellation reason each tell stages apart. */
export const STAGE_TONES = {
  submitted: 'info',
  offered: 'primary',
  revised: 'primary',
  accepted: 'success',
  credit: 'success',
  applied: 'info',
  traded: 'success',
  inspecting: 'info',
  reinspecting: 'info',
  collected: 'info',
  paid: 'success',
  declined: 'neutral',
  expired: 'neutral',
  no_offer: 'neutral',
  withdrawn: 'neutral',
  rejected: 'error',
} as const satisfies Record<string, Tone>;

type OfferStage = keyof typeof STAGE_TONES;

export function getOfferStage({
  status,
  kind,
  is_revised,
  collected_at,
  cancellation_reason,
}: OfferSummary): OfferStage {
  const isTrade = kind === 'trade';
  if (collected_at && status !== 'paid') return isTrade ? 'traded' : 'collected';
  switch (status) {
    case 'offered':
      return is_revised ? 'revised' : 'offered';
    case 'accepted':
      return isTrade ? 'credit' : 'accepted';
    case 'inspecting':
      return isTrade ? 'reinspecting' : 'inspecting';
    case 'cancelled':
      return cancellation_reason ?? 'withdrawn';
    default:
      return status;
  }
}

export function isOfferClosed({ status }: OfferSummary): boolean {
  return status === 'declined' || status === 'expired' || status === 'cancelled';
}
