import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type StaffOfferDetail, useRecordOfferShortfallMutation } from '@/api/generated/endpoints';
import { limits } from '@/api/generated/limits';
import { MoneyField } from '@/components/form/MoneyField';
import { InfoRow } from '@/components/InfoRow';
import { createCentsSchema } from '@/utils/fieldSchemas';
import { formatCents } from '@/utils/money';

import { OfferActionForm } from './OfferActionForm';

const shortfallSchema = z.object({ amount_cents: createCentsSchema(limits.ShortfallInput.amount_cents) });

export function ShortfallForm({ offer }: { offer: StaffOfferDetail }) {
  const { t } = useTranslation();
  const [recordShortfall] = useRecordOfferShortfallMutation();
  const [idempotencyKey] = useState(() => randomUUID());
  const amountDue = formatCents(offer.shortfall_due_cents);
  const form = useForm({
    resolver: zodResolver(shortfallSchema),
    mode: 'onTouched',
    defaultValues: { amount_cents: amountDue },
  });

  return (
    <OfferActionForm
      offer={offer}
      title={t('sell.staff.action.record_shortfall')}
      form={form}
      submitLabel={t('sell.staff.shortfall.submit')}
      buildQuestion={({ amount_cents }) => ({
        title: t('sell.staff.shortfall.confirmTitle', { amount: formatCents(amount_cents) }),
        message: t('sell.staff.ledgerIsFinal'),
        confirmLabel: t('sell.staff.record'),
      })}
      sendRequest={(shortfallInput) =>
        recordShortfall({ offerId: offer.id, 'Idempotency-Key': idempotencyKey, shortfallInput }).unwrap()
      }
      successMessage={t('sell.staff.shortfall.done')}
    >
      <InfoRow
        icon="bank-outline"
        title={t('sell.staff.shortfall.title', { amount: amountDue })}
        description={t('sell.staff.shortfall.instructions')}
      />
      <MoneyField control={form.control} name="amount_cents" label={t('sell.staff.shortfall.amount')} />
    </OfferActionForm>
  );
}
