import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { OrderDetail } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { formatAddress } from '@/components/form/addressSchema';
import { InfoRow } from '@/components/InfoRow';
import { countDocuments } from '@/components/order/DocumentRows';
import { LoanRow } from '@/components/order/LoanRow';
import { formatVehicleTitle } from '@/utils/vehicles';

export function OrderDetailsCard({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { address, trade, finance_quote: quote } = order;
  const documentCount = countDocuments(order);
  const isCancelled = order.status === 'cancelled';
  if (isCancelled && documentCount === 0 && !trade && !quote) return null;

  return (
    <Card>
      {(documentCount > 0 || !isCancelled) && (
        <InfoRow
          icon="file-document-outline"
          title={t('orders.documents.title')}
          description={
            documentCount > 0
              ? t('orders.documents.readyCount', { count: documentCount })
              : t('orders.documents.noneReady')
          }
          onPress={() => navigation.navigate('OrderDocuments', { orderId: order.id })}
        />
      )}
      {trade && (
        <InfoRow
          icon="swap-horizontal"
          title={t('orders.details.trade')}
          description={formatVehicleTitle(trade)}
          onPress={() => navigation.navigate('Offer', { offerId: trade.id })}
        />
      )}
      {quote && <LoanRow quote={quote} />}
      {address && !isCancelled && (
        <InfoRow icon="map-marker-outline" title={t('orders.details.deliverTo')} description={formatAddress(address)} />
      )}
    </Card>
  );
}
