import { useTranslation } from 'react-i18next';

import { type OfferDetail, useGetStorePolicyQuery } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { isOfferClosed } from '@/components/offer/offerStage';
import { formatDate, formatTime } from '@/utils/dates';

/** What the operator promises for an offer that has not been collected yet. */
export function NextStepsCard({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  const policy = useGetStorePolicyQuery().currentData;
  if (!policy || offer.collected_at || isOfferClosed(offer)) return null;
  const cutoff = formatTime(`${offer.next_payout_date}T${policy.payout_cutoff}`);
  const isPickupNear = offer.status === 'accepted' || offer.status === 'inspecting';

  return (
    <Card>
      {offer.kind === 'trade' && offer.status !== 'applied' && (
        <InfoRow
          icon="swap-horizontal"
          title={t('sell.offer.promise.credit')}
          description={t('sell.offer.promise.creditDetail', { count: policy.trade_credit_validity_days })}
        />
      )}
      {offer.kind === 'sell' && !offer.proceeds?.shortfall_cents && (
        <InfoRow
          icon="cash-fast"
          title={t('sell.offer.promise.deposit')}
          description={t(isPickupNear ? 'sell.offer.promise.depositDate' : 'sell.offer.promise.depositDetail', {
            cutoff,
            zone: policy.time_zone_abbreviation,
            date: formatDate(offer.next_payout_date),
          })}
        />
      )}
      <InfoRow
        icon="file-sign"
        title={t('sell.offer.promise.paperwork')}
        description={t(offer.has_lien ? 'sell.offer.promise.paperworkWithLien' : 'sell.offer.promise.paperworkDetail')}
      />
      <InfoRow
        icon="shield-check-outline"
        title={t('sell.offer.promise.guarantee')}
        description={t('sell.offer.promise.guaranteeDetail')}
      />
    </Card>
  );
}
