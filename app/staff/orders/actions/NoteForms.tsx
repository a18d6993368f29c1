import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type StaffOrderDetail,
  useCancelOrderAsStaffMutation,
  useFailTradeInspectionMutation,
  useRecordTitleSentMutation,
  useRejectOrderRefundMutation,
} from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { TextField } from '@/components/form/TextField';
import { sumRefundCents } from '@/components/order/orderText';
import { ReceiptRow } from '@/components/ReceiptRow';
import { createTextSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';

import { OrderActionForm } from './OrderActionForm';

const reasonSchema = z.object({ note: createTextSchema(limits.OrderReasonRequest.note) });
const trackingSchema = z.object({ note: createTextSchema(limits.OrderNoteRequest.note) });

type ReasonFormProps = { order: StaffOrderDetail; action: 'cancel' | 'fail_trade_inspection' | 'reject_refund' };

export function ReasonForm({ order, action }: ReasonFormProps) {
  const { t } = useTranslation();
  const [cancelOrder] = useCancelOrderAsStaffMutation();
  const [failInspection] = useFailTradeInspectionMutation();
  const [rejectRefund] = useRejectOrderRefundMutation();
  const form = useForm({ resolver: zodResolver(reasonSchema), defaultValues: { note: '' } });
  const sendAction = { cancel: cancelOrder, fail_trade_inspection: failInspection, reject_refund: rejectRefund }[
    action
  ];
  const refundCents = sumRefundCents(order);
  const cancelTitle = t('orders.staff.confirm.cancel', {
    context: refundCents > 0 ? 'refund' : undefined,
    amount: formatCents(refundCents),
  });

  return (
    <OrderActionForm
      order={order}
      action={action}
      form={form}
      buildQuestion={() => ({
        title: action === 'reject_refund' ? t('orders.staff.confirm.rejectRefund') : cancelTitle,
      })}
      sendRequest={({ note }) =>
        sendAction({ orderId: order.id, orderReasonRequest: { note, expected_version: order.version } }).unwrap()
      }
    >
      <TextField control={form.control} name="note" label={t('orders.staff.form.reason')} multiline />
      {action !== 'reject_refund' && refundCents > 0 && (
        <ReceiptRow label={t('orders.staff.form.refundTotal')} value={formatCents(refundCents)} isTotal />
      )}
    </OrderActionForm>
  );
}

export function TitleSentForm({ order }: { order: StaffOrderDetail }) {
  const { t } = useTranslation();
  const [recordTitleSent] = useRecordTitleSentMutation();
  const form = useForm({ resolver: zodResolver(trackingSchema), defaultValues: { note: '' } });

  return (
    <OrderActionForm
      order={order}
      action="record_title_sent"
      form={form}
      sendRequest={({ note }) =>
        recordTitleSent({ orderId: order.id, orderNoteRequest: { note, expected_version: order.version } }).unwrap()
      }
    >
      <TextField control={form.control} name="note" label={t('orders.staff.form.tracking')} autoCorrect={false} />
    </OrderActionForm>
  );
}
