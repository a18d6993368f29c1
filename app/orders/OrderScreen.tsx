import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type OrderDetail, useGetOrderQuery } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { MessageButton } from '@/components/MessageButton';
import { OrderMoneyCards } from '@/components/order/OrderMoneyCards';
import { OrderRow } from '@/components/order/OrderRow';
import { formatPaymentState } from '@/components/order/orderText';
import { RefundLines } from '@/components/order/RefundLines';
import { TransferCard } from '@/components/payment/TransferCard';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { Timeline } from '@/components/Timeline';
import { formatCents } from '@/utils/money';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

import { GuaranteeCard } from './GuaranteeCard';
import { NextStepPanel } from './NextStepPanel';
import { ExitActions, hasNextStepAction, NextStepActions } from './OrderActions';
import { OrderDetailsCard } from './OrderDetailsCard';
import { OrderNotice } from './OrderNotice';
import { buildTimelineSteps } from './timelineSteps';

export function OrderScreen({ route }: ScreenProps<'Order'>) {
  const { t } = useTranslation();
  const query = useGetOrderQuery({ orderId: route.params.orderId });

  return (
    <QueryScreen query={query} title={t('orders.title')}>
      {(order) => <LoadedOrder order={order} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function LoadedOrder({ order, onRefresh }: { order: OrderDetail; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBuyersTurn = hasNextStepAction(order);
  const openListing = () => navigation.navigate('Vehicle', { vehicleId: order.vehicle_id });

  return (
    <Screen
      title={t('orders.numberedTitle', { number: order.number })}
      onRefresh={onRefresh}
      headerAction={isBuyersTurn && <MessageButton threadRef={order.id} isCompact />}
      footer={isBuyersTurn ? <NextStepActions order={order} /> : <MessageButton threadRef={order.id} />}
    >
      <NextStepPanel order={order} onReservationEnd={onRefresh} />
      <OrderNotice order={order} />
      {order.transfer_instructions !== null && (
        <TransferCard
          instructions={order.transfer_instructions}
          amountCents={order.next_step?.kind === 'pay_shortfall' ? order.refund.shortfall_cents : order.balance_cents}
          reference={order.number}
        />
      )}
      <OrderRow
        order={order}
        description={joinDetails(formatCents(order.due_cents), formatPaymentState(order))}
        onPress={order.status === 'cancelled' ? openListing : undefined}
      />
      <GuaranteeCard order={order} />
      {order.status === 'refund_requested' && (
        <Card title={t('orders.refund.figures')}>
          <RefundLines order={order} />
        </Card>
      )}
      <Card>
        <Timeline steps={buildTimelineSteps(order)} />
      </Card>
      <OrderDetailsCard order={order} />
      <OrderMoneyCards order={order} />
      <ExitActions order={order} />
    </Screen>
  );
}
