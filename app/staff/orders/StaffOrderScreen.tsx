import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import {
  type OrderStepKind,
  type StaffOrderAction,
  type StaffOrderDetail,
  useGetStaffOrderQuery,
} from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HighlightPanel } from '@/components/HighlightPanel';
import { MessageButton } from '@/components/MessageButton';
import { OrderMoneyCards } from '@/components/order/OrderMoneyCards';
import { OrderRow, OrderStatusChips } from '@/components/order/OrderRow';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import type { ScreenProps } from '@/utils/routes';

import { OrderActionButton } from './actions/OrderActionButton';
import { DESTRUCTIVE_ACTIONS } from './actions/orderActions';
import { BuyerCard, DocumentsCard, HistoryCard, RefundCard } from './StaffOrderCards';

/** The action that completes each step, if staff have one. */
const ACTION_BY_STEP: Partial<Record<OrderStepKind, StaffOrderAction>> = {
  send_balance: 'record_transfer',
  fund_loan: 'record_funding',
  start_paperwork: 'start_paperwork',
  schedule_delivery: 'schedule_delivery',
  deliver: 'record_delivery',
  send_title: 'record_title_sent',
  confirm_title: 'record_title_received',
  pay_shortfall: 'record_shortfall',
  review_refund: 'complete_refund',
  send_refund: 'record_refund',
};

export function StaffOrderScreen({ route }: ScreenProps<'StaffOrder'>) {
  const { t } = useTranslation();
  const query = useGetStaffOrderQuery({ orderId: route.params.orderId });

  return (
    <QueryScreen query={query} title={t('orders.title')} notFoundMessage={t('staff.recordNotFound')}>
      {(order) => <LoadedOrder order={order} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function LoadedOrder({ order, onRefresh }: { order: StaffOrderDetail; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepAction = order.next_step && ACTION_BY_STEP[order.next_step.kind];
  const primaryAction = order.staff_actions.find((action) => action === stepAction);
  const otherActions = order.staff_actions.filter(
    (action) => action !== primaryAction && action !== 'edit_documents' && !DESTRUCTIVE_ACTIONS.includes(action),
  );
  const cancelActions = order.staff_actions.filter(
    (action) => action === 'cancel' || action === 'fail_trade_inspection',
  );

  function renderFooter() {
    const { next_step: step, finance_quote: quote } = order;
    if (primaryAction) return <OrderActionButton key={primaryAction} order={order} action={primaryAction} isPrimary />;
    if (step?.kind === 'decide_loan' && quote) {
      const openLoan = () => navigation.navigate('StaffLoan', { quoteId: quote.id });
      return <Button label={t('staff.queue.kind.record_loan_decision')} onPress={openLoan} />;
    }
    return null;
  }

  return (
    <Screen
      title={t('orders.numberedTitle', { number: order.number })}
      onRefresh={onRefresh}
      headerAction={<MessageButton threadRef={order.id} recipient="customer" isCompact />}
      footer={renderFooter()}
    >
      <NextStepPanel order={order} />
      <OrderRow
        order={order}
        description={t('orders.staff.vin', { vin: order.vehicle.vin })}
        status={<OrderStatusChips order={order} />}
      />
      {order.status === 'refund_requested' && <RefundCard order={order} />}
      <BuyerCard order={order} />
      {otherActions.length > 0 && (
        <Card title={t('orders.staff.actions')}>
          {otherActions.map((action) => (
            <OrderActionButton key={action} order={order} action={action} />
          ))}
        </Card>
      )}
      <OrderMoneyCards order={order} />
      <DocumentsCard order={order} />
      <HistoryCard order={order} />
      {cancelActions.map((action) => (
        <OrderActionButton key={action} order={order} action={action} />
      ))}
    </Screen>
  );
}

function NextStepPanel({ order }: { order: StaffOrderDetail }) {
  const { t } = useTranslation();
  const { next_step: step, status } = order;
  if (!step) {
    return (
      <HighlightPanel overline={t('orders.staff.closed')} title={t(`orders.status.${status}`)} titleVariant="price" />
    );
  }

  const dueAt = step.due_at;
  return (
    <HighlightPanel
      overline={t(`orders.staff.waitingOn.${step.actor}`)}
      title={t(`orders.staff.step.${step.kind}`, { balance: formatCents(order.balance_cents) })}
      titleVariant="price"
      message={
        dueAt ? t(isPast(dueAt) ? 'orders.staff.late' : 'orders.staff.due', { time: formatDateTime(dueAt) }) : undefined
      }
    />
  );
}
