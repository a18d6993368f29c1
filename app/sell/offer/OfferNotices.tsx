import { useTranslation } from 'react-i18next';

import type { OfferDetail } from '@/api/generated/endpoints';
import { Notice } from '@/components/Notice';
import { TransferCard } from '@/components/payment/TransferCard';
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
      {offer.transfer_instructions !== null && (
        <>
          <Notice
            tone="primary"
            icon="bank-transfer"
            message={t('sell.offer.shortfallDue', { amount: formatCents(offer.shortfall_due_cents) })}
          />
          <TransferCard
            instructions={offer.transfer_instructions}
            amountCents={offer.shortfall_due_cents}
            reference={offer.vin}
          />
        </>
      )}
    </>
  );
}
