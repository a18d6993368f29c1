import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordSearchResults } from '@/api/generated/endpoints';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { OfferRow } from '@/components/offer/OfferRow';
import { OrderRow, OrderStatusChips } from '@/components/order/OrderRow';
import { Text } from '@/components/Text';
import { joinDetails } from '@/utils/text';

import { InventoryRow } from '../inventory/InventoryRow';

function ResultGroup({ title, children }: { title: string; children: ReactNode[] }) {
  if (children.length === 0) return null;
  return (
    <>
      <Text variant="sectionTitle" role="heading">
        {title}
      </Text>
      {children}
    </>
  );
}

export function SearchResults({ results }: { results: RecordSearchResults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orders, offers, vehicles } = results;

  if (orders.length + offers.length + vehicles.length === 0) {
    return (
      <EmptyState
        icon="magnify-close"
        title={t('staff.search.noMatch.title')}
        message={t('staff.search.noMatch.message')}
      />
    );
  }
  return (
    <>
      {results.has_more && <Notice message={t('staff.search.hasMore')} />}
      <ResultGroup title={t('staff.sections.StaffOrders.title')}>
        {orders.map((order) => (
          <OrderRow
            key={order.id}
            order={order}
            description={joinDetails(order.number, order.buyer_name)}
            status={<OrderStatusChips order={order} />}
            onPress={() => navigation.navigate('StaffOrder', { orderId: order.id })}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('staff.sections.StaffOffers.title')}>
        {offers.map((offer) => (
          <OfferRow
            key={offer.id}
            offer={offer}
            onPress={() => navigation.navigate('StaffOffer', { offerId: offer.id })}
          />
        ))}
      </ResultGroup>
      <ResultGroup title={t('staff.sections.StaffInventory.title')}>
        {vehicles.map((vehicle) => (
          <InventoryRow key={vehicle.id} vehicle={vehicle} />
        ))}
      </ResultGroup>
    </>
  );
}
