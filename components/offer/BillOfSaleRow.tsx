import { useTranslation } from 'react-i18next';

import type { OfferSummary } from '@/api/generated/endpoints';
import { InfoRow } from '@/components/InfoRow';
import { useSharing } from '@/hooks/useSharing';
import { formatVehicleTitle } from '@/utils/vehicles';

export function BillOfSaleRow({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  const { shareFile } = useSharing();
  const title = t('sell.billOfSale.title');
  return (
    <InfoRow
      icon="file-document-outline"
      title={title}
      description={t('sell.billOfSale.description')}
      onPress={() =>
        shareFile(`/offers/${offer.id}/bill-of-sale`, `${title} ${formatVehicleTitle(offer)}.pdf`, 'application/pdf')
      }
    />
  );
}
