import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type StaffOrderDetail,
  useExtendOrderBalanceMutation,
  useScheduleOrderDeliveryMutation,
} from '@/api/generated/endpoints';
import { DateField } from '@/components/form/DateField';
import { formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { OrderActionForm } from './OrderActionForm';

const SUGGESTED_DAY_COUNT = 3;

type Props = { order: StaffOrderDetail; action: 'schedule_delivery' | 'extend_balance' };

function suggestDate({ delivery_date: deliveryDate, balance_due_at: balanceDueAt }: StaffOrderDetail, today: Date) {
  return deliveryDate ? parseISO(deliveryDate) : addDays(max([today, balanceDueAt ?? today]), SUGGESTED_DAY_COUNT);
}

export function DateForm({ order, action }: Props) {
  const { t } = useTranslation();
  const [scheduleDelivery] = useScheduleOrderDeliveryMutation();
  const [extendBalance] = useExtendOrderBalanceMutation();
  const [today] = useState(() => new Date());
  const form = useForm({ defaultValues: { date: suggestDate(order, today) } });
  const isDelivery = action === 'schedule_delivery';
  const hint =
    !isDelivery && order.balance_due_at
      ? t('orders.staff.form.currentDeadline', {
          amount: formatCents(order.balance_cents),
          time: formatDateTime(order.balance_due_at),
        })
      : undefined;

  function sendDate({ date }: { date: Date }) {
    const orderDateRequest = { date: format(date, 'yyyy-MM-dd'), expected_version: order.version };
    return (isDelivery ? scheduleDelivery : extendBalance)({ orderId: order.id, orderDateRequest }).unwrap();
  }

  return (
    <OrderActionForm order={order} action={action} form={form} sendRequest={sendDate}>
      <DateField
        control={form.control}
        name="date"
        label={t(isDelivery ? 'orders.staff.form.deliveryDate' : 'orders.staff.form.deadline')}
        hint={hint}
        minimumDate={today}
      />
    </OrderActionForm>
  );
}
