import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfferRow } from '@/components/offer/OfferRow';
import { OrderRow, OrderStatusChips } from '@/components/order/OrderRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { formatCents } from '@/utils/money';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

import { type OrderOrOffer, useOrdersAndOffers } from './useOrdersAndOffers';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const query = useOrdersAndOffers();

  function renderRow(item: OrderOrOffer) {
    return 'number' in item ? (
      <OrderRow
        order={item}
        description={joinDetails(item.number, formatCents(item.due_cents))}
        status={<OrderStatusChips order={item} />}
        onPress={() => navigation.navigate('Order', { orderId: item.id })}
      />
    ) : (
      <OfferRow offer={item} onPress={() => navigation.navigate('Offer', { offerId: item.id })} />
    );
  }

  return (
    <Screen title={t('orders.list.title')} isScrollable={false}>
      <PagedList
        query={query}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t('orders.list.empty.title')}
            message={t('orders.list.empty.message')}
          >
            <Button label={t('shop.browse')} onPress={() => navigation.popTo('Home', { screen: 'Shop' })} />
            <Button
              variant="outline"
              label={t('orders.list.empty.getOffer')}
              onPress={() => navigation.popTo('Home', { screen: 'Sell' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
