import { t } from 'i18next';

import type { PayoutDetail, StaffOfferAction, StaffOfferDetail } from '@/api/generated/endpoints';

export function findRecordablePayout(offer: StaffOfferDetail): PayoutDetail | undefined {
  return offer.payouts.find(({ id }) => offer.recordable_payout_ids.includes(id));
}

/** The label of `record_payout` names the kind of the payout that it records. */
export function formatActionLabel(offer: StaffOfferDetail, action: StaffOfferAction | 'record_payout'): string {
  return action === 'record_payout'
    ? t('sell.staff.action.record_payout', { context: findRecordablePayout(offer)?.kind })
    : t(`sell.staff.action.${action}`);
}
