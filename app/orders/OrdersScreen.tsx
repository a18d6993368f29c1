import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOfferPagesInfiniteQuery } from '@/api/offers';
import { useOrderPagesInfiniteQuery } from '@/api/orders';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { OfferRow } from '@/components/offer/OfferRow';
import { OrderRow, OrderStatusChips } from '@/components/order/OrderRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { formatCents } from '@/utils/money';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

const LISTS = ['orders', 'offers'] as const;

export function OrdersScreen({ navigation, route }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const selectedList = route.params?.list === 'offers' ? 'offers' : 'orders';

  return (
    <Screen
      title={t('orders.list.title')}
      isScrollable={false}
      headerContent={
        <ChipRow>
          {LISTS.map((list) => (
            <Chip
              key={list}
              label={t(`orders.list.${list}`)}
              isSelected={list === selectedList}
              onPress={() => navigation.setParams({ list })}
            />
          ))}
        </ChipRow>
      }
    >
      {selectedList === 'orders' ? <OrderList /> : <OfferList />}
    </Screen>
  );
}

function OrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PagedList
      query={useOrderPagesInfiniteQuery()}
      renderItem={(order) => (
        <OrderRow
          order={order}
          description={joinDetails(order.number, formatCents(order.due_cents))}
          status={<OrderStatusChips order={order} />}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="package-variant-closed"
          title={t('orders.list.noOrders.title')}
          message={t('orders.list.noOrders.message')}
        >
          <Button
            label={t('orders.list.noOrders.action')}
            onPress={() => navigation.navigate('Home', { screen: 'Shop' }, { pop: true })}
          />
        </EmptyState>
      }
    />
  );
}

function OfferList() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PagedList
      query={useOfferPagesInfiniteQuery()}
      renderItem={(offer) => (
        <OfferRow offer={offer} onPress={() => navigation.navigate('Offer', { offerId: offer.id })} />
      )}
      emptyState={
        <EmptyState
          icon="tag-outline"
          title={t('orders.list.noOffers.title')}
          message={t('orders.list.noOffers.message')}
        >
          <Button
            label={t('orders.list.noOffers.action')}
            onPress={() => navigation.navigate('Home', { screen: 'Sell' }, { pop: true })}
          />
        </EmptyState>
      }
    />
  );
}
