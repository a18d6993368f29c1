import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type OrderDetail,
  type OrderGuarantee,
  useGetOrderQuery,
  useRequestRefundMutation,
} from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { FormSkeleton } from '@/components/form/FormSkeleton';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { OrderRow } from '@/components/order/OrderRow';
import { formatReading, sumRefundCents } from '@/components/order/orderText';
import { RefundLines } from '@/components/order/RefundLines';
import { QueryScreen } from '@/components/QueryScreen';
import { createTextSchema, createWholeNumberSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';
import { parseWholeNumber } from '@/utils/numbers';
import type { ScreenProps } from '@/utils/routes';

import { UnavailableScreen } from './UnavailableScreen';

export function RefundScreen({ route }: ScreenProps<'OrderRefund'>) {
  const { t } = useTranslation();
  const query = useGetOrderQuery({ orderId: route.params.orderId });

  return (
    <QueryScreen query={query} title={t('orders.refund.title')} skeleton={<FormSkeleton fieldCount={3} />}>
      {(order) =>
        order.guarantee && order.allowed_actions.includes('request_refund') ? (
          <RefundForm order={order} guarantee={order.guarantee} />
        ) : (
          <UnavailableScreen orderId={order.id} form="refund" />
        )
      }
    </QueryScreen>
  );
}

function RefundForm({ order, guarantee }: { order: OrderDetail; guarantee: OrderGuarantee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const [requestRefund] = useRequestRefundMutation();
  const { delivery_reading: deliveryReading, max_reading: maxReading } = guarantee;
  const readings = { delivery: formatReading(order, deliveryReading), maximum: formatReading(order, maxReading) };
  const schema = z.object({
    reading: createWholeNumberSchema(limits.RefundRequest.reading)
      .refine((reading) => reading >= deliveryReading, t('orders.refund.readingTooLow', readings))
      .refine((reading) => reading <= maxReading, t('orders.refund.readingTooHigh', readings)),
    note: createTextSchema(limits.RefundRequest.note),
  });
  const form = useForm({ resolver: zodResolver(schema), mode: 'onTouched', defaultValues: { reading: '', note: '' } });
  const { isValid } = form.formState;
  const reading = parseWholeNumber(useWatch({ control: form.control, name: 'reading' }));

  const question = {
    title: t('orders.refund.confirmTitle'),
    message: t('orders.refund.confirmMessage', {
      context: order.refund.shortfall_cents > 0 ? 'shortfall' : undefined,
      amount: formatCents(sumRefundCents(order)),
      shortfall: formatCents(order.refund.shortfall_cents),
    }),
    confirmLabel: t('orders.refund.confirm'),
  };

  return (
    <FormScreen
      title={t('orders.refund.title')}
      background="background"
      form={form}
      submitLabel={t('orders.action.requestRefund')}
      buildQuestion={() => question}
      sendRequest={(refundRequest) => requestRefund({ orderId: order.id, refundRequest }).unwrap()}
      successMessage={t('orders.refund.requested')}
      onSaved={() => navigation.dispatch(StackActions.popTo('Order', { orderId: order.id }))}
    >
      <OrderRow order={order} description={order.number} />
      <Card>
        <TextField
          control={form.control}
          name="reading"
          label={t(`orders.reading.${order.reading_unit}.label`)}
          hint={t('orders.refund.readingHint', readings)}
          inputMode="numeric"
        />
        {isValid && reading !== null && (
          <Notice
            tone="success"
            message={t('orders.refund.readingCovered', { distance: formatReading(order, maxReading - reading) })}
          />
        )}
        <TextField control={form.control} name="note" label={t('orders.refund.note')} multiline />
      </Card>
      <Card title={t('orders.refund.figures')}>
        <RefundLines order={order} />
      </Card>
    </FormScreen>
  );
}
