import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type StaffOrderDetail,
  useCompleteOrderRefundMutation,
  useRecordOrderDeliveryMutation,
} from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Button } from '@/components/Button';
import { CheckboxField } from '@/components/form/Checkbox';
import { TextField } from '@/components/form/TextField';
import { formatReading, sumRefundCents } from '@/components/order/orderText';
import { RefundLines } from '@/components/order/RefundLines';
import { createWholeNumberSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';
import { formatVehicleTitle, formatVehicleUsage } from '@/utils/vehicles';

import { OrderActionForm } from './OrderActionForm';

const readingSchema = z.object({ reading: createWholeNumberSchema(limits.OrderReadingRequest.reading) });

export function DeliveryForm({ order }: { order: StaffOrderDetail }) {
  const { t } = useTranslation();
  const [recordDelivery] = useRecordOrderDeliveryMutation();
  const navigation = useNavigation();
  const { trade } = order;
  const openFailedInspection = () =>
    navigation.dispatch(
      StackActions.replace('StaffOrderAction', { orderId: order.id, action: 'fail_trade_inspection' }),
    );
  const schema = readingSchema.extend({
    is_trade_collected: z
      .boolean()
      .refine((isCollected) => isCollected || !trade, t('orders.errors.trade_not_collected')),
  });
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { reading: '', is_trade_collected: false } });
  const listedReading = formatVehicleUsage(order.vehicle);
  const releasedMoney = [
    { key: 'lienRelease', cents: trade?.lien_payoff_cents ?? 0 } as const,
    { key: 'excessRelease', cents: order.excess_payout_cents } as const,
  ]
    .filter(({ cents }) => cents > 0)
    .map(({ key, cents }) => t(`orders.staff.confirm.${key}`, { amount: formatCents(cents) }));

  return (
    <OrderActionForm
      order={order}
      action="record_delivery"
      form={form}
      buildQuestion={({ reading }) => ({
        title: t('orders.staff.confirm.delivery', { reading: formatReading(order, reading) }),
        message: releasedMoney.join(' ') || undefined,
      })}
      sendRequest={(values) =>
        recordDelivery({
          orderId: order.id,
          orderDeliveryRequest: { ...values, expected_version: order.version },
        }).unwrap()
      }
    >
      <TextField
        control={form.control}
        name="reading"
        label={t(`orders.reading.${order.reading_unit}.label`)}
        hint={listedReading ? t('orders.staff.form.listedReading', { reading: listedReading }) : undefined}
        inputMode="numeric"
      />
      {trade && (
        <>
          <CheckboxField
            control={form.control}
            name="is_trade_collected"
            label={t('orders.staff.form.tradeCollected', { vehicle: formatVehicleTitle(trade) })}
          />
          <Button
            variant="dangerText"
            label={t('orders.staff.action.fail_trade_inspection.label')}
            onPress={openFailedInspection}
          />
        </>
      )}
    </OrderActionForm>
  );
}

export function CompleteRefundForm({ order }: { order: StaffOrderDetail }) {
  const { t } = useTranslation();
  const [completeRefund] = useCompleteOrderRefundMutation();
  const form = useForm({ resolver: zodResolver(readingSchema), defaultValues: { reading: '' } });
  const { guarantee, refund_reading: reportedReading } = order;
  const hint =
    guarantee && reportedReading !== null
      ? t('orders.staff.form.reportedReading', {
          delivered: formatReading(order, guarantee.delivery_reading),
          reading: formatReading(order, reportedReading),
          maximum: formatReading(order, guarantee.max_reading),
        })
      : undefined;

  return (
    <OrderActionForm
      order={order}
      action="complete_refund"
      form={form}
      buildQuestion={() => ({
        title: t('orders.staff.confirm.refund', { amount: formatCents(sumRefundCents(order)) }),
      })}
      sendRequest={(values) =>
        completeRefund({
          orderId: order.id,
          orderReadingRequest: { ...values, expected_version: order.version },
        }).unwrap()
      }
    >
      <TextField
        control={form.control}
        name="reading"
        label={t(`orders.reading.${order.reading_unit}.label`)}
        hint={hint}
        inputMode="numeric"
      />
      <RefundLines order={order} />
    </OrderActionForm>
  );
}
