import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { OfferDetail, OfferSummary } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { ReceiptRow } from '@/components/ReceiptRow';
import { formatCents } from '@/utils/money';

type Props = { offer: OfferSummary & Pick<OfferDetail, 'shortfall_due_cents'>; audience: 'seller' | 'staff' };

/** How the offer splits between the lienholder and the seller. */
export function ProceedsCard({ offer: { proceeds, kind, status, shortfall_due_cents }, audience }: Props) {
  const { t } = useTranslation();
  if (!proceeds) return null;
  const hasShortfall = proceeds.shortfall_cents > 0;
  const isShortfallPaid = hasShortfall && kind === 'sell' && status !== 'offered' && shortfall_due_cents <= 0;
  return (
    <Card>
      <ReceiptRow label={t('sell.proceeds.offer')} value={formatCents(proceeds.offer_cents)} />
      {proceeds.lien_payoff_cents > 0 && (
        <ReceiptRow
          label={t(`sell.proceeds.${audience}.lienPayoff`)}
          value={formatCents(-proceeds.lien_payoff_cents)}
        />
      )}
      <Divider />
      {isShortfallPaid ? (
        <ReceiptRow
          isTotal
          label={t(`sell.proceeds.${audience}.shortfallPaid`)}
          value={formatCents(proceeds.shortfall_cents)}
        />
      ) : (
        <ReceiptRow
          isTotal
          label={t(`sell.proceeds.${audience}.${kind}.${hasShortfall ? 'shortfall' : 'payout'}`)}
          value={formatCents(hasShortfall ? proceeds.shortfall_cents : proceeds.seller_payout_cents)}
          valueColor={hasShortfall ? 'error' : 'success'}
        />
      )}
    </Card>
  );
}
