import { useTranslation } from 'react-i18next';

import type { OfferDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatCents } from '@/utils/money';

export function OfferNotices({ offer }: { offer: OfferDetail }) {
  const { t } = useTranslation();
  const shortfallCents = offer.proceeds?.shortfall_cents ?? 0;
  return (
    <>
      {offer.cancellation_note !== '' && <Notice icon="message-text-outline" message={offer.cancellation_note} />}
      {offer.payouts.some(({ status }) => status === 'failed') && (
        <Notice tone="error" message={t('sell.offer.depositFailed')} />
      )}
      {offer.status === 'offered' && shortfallCents > 0 && (
        <Notice
          tone="primary"
          message={t(`sell.offer.shortfallWarning.${offer.kind}`, { amount: formatCents(shortfallCents) })}
        />
      )}
      {offer.shortfall_due_cents > 0 && (
        <Card>
          <InfoRow
            icon="bank-transfer"
            title={t('sell.offer.shortfallDue', { amount: formatCents(offer.shortfall_due_cents) })}
            description={t('sell.offer.shortfallDueDetail')}
          />
          <Text selectable>{offer.transfer_instructions}</Text>
          <Notice message={t('sell.offer.shortfallReference', { vin: offer.vin })} />
        </Card>
      )}
    </>
  );
}
