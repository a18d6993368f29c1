import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type OutstandingRefund,
  type StaffOrderAction,
  type StaffOrderDetail,
  useRecordOrderRefundMutation,
  useRecordTitleReceivedMutation,
  useStartOrderPaperworkMutation,
} from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ConfirmedButton } from '@/components/ConfirmedButton';
import { formatCents } from '@/utils/money';

import { DESTRUCTIVE_ACTIONS, formatActionLabel } from './orderActions';

type Props = { order: StaffOrderDetail; action: StaffOrderAction; isPrimary?: boolean };

/** Opens the action's form, or asks once and sends it if it needs none. */
export function OrderActionButton({ order, action, isPrimary }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [startPaperwork] = useStartOrderPaperworkMutation();
  const [recordTitleReceived] = useRecordTitleReceivedMutation();
  const [recordRefund] = useRecordOrderRefundMutation();
  const { id: orderId, version } = order;
  const label = formatActionLabel(order, action);
  const variant = isPrimary ? 'primary' : 'outline';
  const successMessage = t(`orders.staff.action.${action}.done`);
  const question = {
    message: t(`orders.staff.explanation.${action}`),
    confirmLabel: t('orders.staff.confirm.label'),
    cancelLabel: t('orders.staff.confirm.back'),
  };

  function renderRefundButton({ kind, amount_cents }: OutstandingRefund) {
    const values = { amount: formatCents(amount_cents), kind: t(`orders.payments.kind.${kind}`).toLowerCase() };
    const request = {
      orderId,
      // Every refund changes the version, so only a retry repeats this key.
      'Idempotency-Key': `version-${version}`,
      orderRefundRecordRequest: { kind, expected_version: version },
    };
    return (
      <ConfirmedButton
        key={kind}
        variant={variant}
        label={t('orders.staff.recordRefund', values)}
        question={{ ...question, title: t('orders.staff.confirm.refundSent', values) }}
        sendRequest={() => recordRefund(request).unwrap()}
        successMessage={successMessage}
      />
    );
  }

  if (action === 'record_refund') {
    return order.outstanding_refunds.filter((refund) => refund.is_sent_by_staff).map(renderRefundButton);
  }
  if (action === 'start_paperwork' || action === 'record_title_received') {
    const sendAction = action === 'start_paperwork' ? startPaperwork : recordTitleReceived;
    return (
      <ConfirmedButton
        variant={variant}
        label={label}
        question={{ ...question, title: t('orders.staff.confirm.action', { action: label }) }}
        sendRequest={() => sendAction({ orderId, staffOrderRequest: { expected_version: version } }).unwrap()}
        successMessage={successMessage}
      />
    );
  }
  return (
    <Button
      variant={DESTRUCTIVE_ACTIONS.includes(action) ? 'dangerText' : variant}
      label={label}
      onPress={() => navigation.navigate('StaffOrderAction', { orderId, action })}
    />
  );
}
