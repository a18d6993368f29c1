import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type StaffOrderDetail, useRecordOrderPaymentMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { MoneyField } from '@/components/form/MoneyField';
import { Notice } from '@/components/Notice';
import { createCentsSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';

import { OrderActionForm } from './OrderActionForm';

const PAYMENT_KINDS = {
  record_transfer: 'bank_transfer',
  record_funding: 'lender_funding',
  record_shortfall: 'shortfall',
} as const;

const schema = z.object({ amount_cents: createCentsSchema(limits.OrderPaymentRequest.amount_cents) });

export function PaymentForm({ order, action }: { order: StaffOrderDetail; action: keyof typeof PAYMENT_KINDS }) {
  const { t } = useTranslation();
  const [recordPayment] = useRecordOrderPaymentMutation();
  const [idempotencyKey] = useState(randomUUID);
  const owedCents = action === 'record_shortfall' ? order.refund.shortfall_cents : order.balance_cents;
  const owedAmount = owedCents > 0 ? formatCents(owedCents) : '';
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { amount_cents: owedAmount } });

  return (
    <OrderActionForm
      order={order}
      action={action}
      form={form}
      buildQuestion={(values) => ({
        title: t('orders.staff.confirm.payment', { amount: formatCents(values.amount_cents) }),
      })}
      sendRequest={(values) =>
        recordPayment({
          orderId: order.id,
          'Idempotency-Key': idempotencyKey,
          orderPaymentRequest: { ...values, kind: PAYMENT_KINDS[action], expected_version: order.version },
        }).unwrap()
      }
    >
      {order.status === 'cancelled' && <Notice tone="primary" message={t('orders.staff.form.latePayment')} />}
      <MoneyField
        control={form.control}
        name="amount_cents"
        label={t('orders.staff.form.amount')}
        hint={owedAmount && t('orders.staff.form.amountHint', { amount: owedAmount })}
      />
    </OrderActionForm>
  );
}
