import { useTranslation } from 'react-i18next';

import type { OfferQueueItem } from '@/api/generated/endpoints';
import { OfferRow } from '@/components/offer/OfferRow';
import { StatusChip } from '@/components/StatusChip';

import { DeadlineChip } from '../queue/DeadlineChip';

export function StaffOfferRow({ offer, onPress }: { offer: OfferQueueItem; onPress?: () => void }) {
  const { t } = useTranslation();
  const pricingChips = (
    <>
      <DeadlineChip dueAt={offer.response_due_at} />
      {offer.vin_format === 'off_road_or_imported' && (
        <StatusChip tone="info" icon="flag-outline" label={t('sell.staff.unverifiedVin')} />
      )}
    </>
  );
  return <OfferRow offer={offer} status={offer.status === 'submitted' ? pricingChips : undefined} onPress={onPress} />;
}
