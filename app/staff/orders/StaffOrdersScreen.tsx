import { isPast } from 'date-fns/isPast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@/api/generated/endpoints';
import { useStaffOrderPagesInfiniteQuery } from '@/api/orders';
import { EmptyState } from '@/components/EmptyState';
import { ORDER_STATUSES, OrderRow, OrderStatusChips } from '@/components/order/OrderRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StatusChip } from '@/components/StatusChip';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

import { FilterChips } from '../FilterChips';
import { useSearchQuery } from '../useSearchQuery';

/** Reads "KS-10482", "#10482" or "10482". Other text gives 0, which no order has. */
function parseOrderNumber(text: string): number {
  return Number(/^\D*(\d{1,9})$/.exec(text)?.[1] ?? 0);
}

export function StaffOrdersScreen({ navigation }: ScreenProps<'StaffOrders'>) {
  const { t } = useTranslation();
  const { typedQuery, setTypedQuery, searchQuery } = useSearchQuery();
  const [status, setStatus] = useState<OrderStatus>();
  const query = useStaffOrderPagesInfiniteQuery(searchQuery ? { number: parseOrderNumber(searchQuery) } : { status });
  const emptyKey = searchQuery || status ? 'noMatch' : 'empty';

  function selectStatus(nextStatus?: OrderStatus) {
    setTypedQuery('');
    setStatus(nextStatus);
  }

  return (
    <Screen
      title={t('staff.sections.StaffOrders.title')}
      isScrollable={false}
      headerContent={
        <>
          <SearchField label={t('orders.staff.search')} value={typedQuery} onChange={setTypedQuery} />
          <FilterChips
            values={[undefined, ...ORDER_STATUSES]}
            selectedValue={searchQuery ? null : status}
            getLabel={(value) => t(value ? `orders.status.${value}` : 'orders.staff.open')}
            onSelect={selectStatus}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={(order) => (
          <OrderRow
            order={order}
            description={joinDetails(order.number, order.buyer_name)}
            status={
              <>
                <OrderStatusChips order={order} />
                {order.balance_due_at !== null && isPast(order.balance_due_at) && (
                  <StatusChip label={t('orders.staff.overdue')} tone="error" />
                )}
              </>
            }
            onPress={() => navigation.navigate('StaffOrder', { orderId: order.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t(`orders.staff.${emptyKey}.title`)}
            message={t(`orders.staff.${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
