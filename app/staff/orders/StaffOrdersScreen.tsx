import { isPast } from 'date-fns/isPast';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import type { OrderStatus } from '@/api/generated/endpoints';
import { useStaffOrderPagesInfiniteQuery } from '@/api/orders';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { ORDER_STATUSES, OrderRow, OrderStatusChips } from '@/components/order/OrderRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SEARCH_DEBOUNCE_MS, SearchField } from '@/components/SearchField';
import { StatusChip } from '@/components/StatusChip';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

/** Reads "KS-10482", "#10482" or "10482". Other text gives 0, which no order has. */
function parseOrderNumber(text: string): number {
  return Number(/^\D*(\d{1,9})$/.exec(text)?.[1] ?? 0);
}

export function StaffOrdersScreen({ navigation }: ScreenProps<'StaffOrders'>) {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const [status, setStatus] = useState<OrderStatus>();
  const [searchQuery] = useDebounce(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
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
          <ChipRow>
            {[undefined, ...ORDER_STATUSES].map((each) => (
              <Chip
                key={each ?? 'open'}
                label={t(each ? `orders.status.${each}` : 'orders.staff.open')}
                isSelected={!searchQuery && each === status}
                onPress={() => selectStatus(each)}
              />
            ))}
          </ChipRow>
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
