import { useNavigation } from '@react-navigation/native';
import { isPast } from 'date-fns/isPast';
import { useTranslation } from 'react-i18next';

import {
  type OrderDetail,
  type OrderStepKind,
  useCancelOrderMutation,
  useConfirmTitleMutation,
  useWithdrawRefundMutation,
} from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ConfirmedButton } from '@/components/ConfirmedButton';
import { sumRefundCents } from '@/components/order/orderText';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

type Props = { order: OrderDetail };

const STEPS_WITH_ACTION: OrderStepKind[] = ['pay_deposit', 'send_trade_paperwork', 'confirm_title'];

export function hasNextStepAction({ next_step: step }: OrderDetail): boolean {
  return step !== null && STEPS_WITH_ACTION.includes(step.kind);
}

/** The buttons that take the order's next step, when the buyer can take it in the app. */
export function NextStepActions({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [confirmTitle] = useConfirmTitleMutation();
  const { id: orderId, trade } = order;

  if (order.allowed_actions.includes('pay_deposit')) {
    return (
      <>
        <Button
          label={t('orders.action.payDeposit')}
          onPress={() => navigation.navigate('OrderDeposit', { orderId })}
        />
        <Button
          variant="text"
          label={t('orders.action.selectFinancing')}
          onPress={() => navigation.navigate('Financing', { orderId })}
        />
      </>
    );
  }
  if (order.allowed_actions.includes('confirm_title')) {
    return (
      <ConfirmedButton
        label={t('orders.action.confirmTitle')}
        question={{
          title: t('orders.titleDialog.title'),
          message: t('orders.titleDialog.message'),
          confirmLabel: t('orders.titleDialog.confirm'),
        }}
        sendRequest={() => confirmTitle({ orderId }).unwrap()}
        successMessage={t('orders.titleDialog.done')}
      />
    );
  }
  return (
    trade && (
      <Button
        label={t('orders.action.tradePaperwork')}
        onPress={() => navigation.navigate('Offer', { offerId: trade.id })}
      />
    )
  );
}

/** The buttons that back out of the order, or out of its refund request. */
export function ExitActions({ order }: Props) {
  const { t } = useTranslation();
  const [cancelOrder] = useCancelOrderMutation();
  const [withdrawRefund] = useWithdrawRefundMutation();
  const { id: orderId, guarantee } = order;
  const refundCents = sumRefundCents(order);

  return (
    <>
      {order.allowed_actions.includes('cancel') && (
        <ConfirmedButton
          variant="dangerText"
          label={t('orders.action.cancel')}
          question={{
            title: t('orders.cancelDialog.title'),
            message: t('orders.cancelDialog.message', {
              context: refundCents > 0 ? 'refund' : undefined,
              amount: formatCents(refundCents),
            }),
            confirmLabel: t('orders.cancelDialog.confirm'),
            cancelLabel: t('orders.cancelDialog.keep'),
            isDestructive: true,
          }}
          sendRequest={() => cancelOrder({ orderId }).unwrap()}
          successMessage={t('orders.cancelDialog.done')}
        />
      )}
      {order.allowed_actions.includes('withdraw_refund') && guarantee && (
        <ConfirmedButton
          variant="text"
          label={t('orders.action.withdraw')}
          question={{
            title: t('orders.withdrawDialog.title'),
            message: t('orders.withdrawDialog.message', {
              context: isPast(guarantee.ends_at) ? 'ended' : undefined,
              time: formatDateTime(guarantee.ends_at),
            }),
            confirmLabel: t('orders.withdrawDialog.confirm'),
          }}
          sendRequest={() => withdrawRefund({ orderId }).unwrap()}
          successMessage={t('orders.withdrawDialog.done')}
        />
      )}
    </>
  );
}
