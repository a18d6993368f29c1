import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BankAccountInput, OfferDetail } from '@/api/generated/endpoints';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { useProfile } from '@/hooks/useSession';
import { useAppDispatch } from '@/store/hooks';
import { sendSensitiveRequest } from '@/store/sensitiveRequests';

import { bankAccountSchema } from './bankAccountSchema';
import { PaperworkHeading } from './PaperworkHeading';
import type { PaperworkFormProps } from './steps';

const NUMBER_INPUT_PROPS = { inputMode: 'numeric', autoComplete: 'off', autoCorrect: false } as const;

export function BankAccountForm({ offer, progress, onSaved }: PaperworkFormProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(bankAccountSchema),
    mode: 'onTouched',
    defaultValues: {
      account_holder: profile?.name ?? '',
      routing_number: '',
      account_number: '',
      repeated_account_number: '',
    },
  });
  const { control } = form;

  function saveBankAccount(body: BankAccountInput) {
    const request = { url: `/offers/${offer.id}/bank-account`, method: 'PUT', body };
    return dispatch(sendSensitiveRequest<OfferDetail>(request, ['offers', 'orders']));
  }

  return (
    <FormScreen
      title={t('sell.paperwork.bank_account.title')}
      progress={progress}
      form={form}
      submitLabel={t('sell.paperwork.bank_account.save')}
      sendRequest={saveBankAccount}
      onSaved={onSaved}
    >
      <PaperworkHeading offer={offer} step="bank_account" />
      <TextField
        control={control}
        name="account_holder"
        label={t('sell.paperwork.bank_account.holder')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="routing_number"
        label={t('sell.paperwork.bank_account.routing')}
        hint={t('sell.paperwork.bank_account.routingHint')}
        {...NUMBER_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="account_number"
        label={t('sell.paperwork.bank_account.account')}
        {...NUMBER_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="repeated_account_number"
        label={t('sell.paperwork.bank_account.repeatedAccount')}
        {...NUMBER_INPUT_PROPS}
      />
      <Notice icon="lock-outline" message={t('sell.paperwork.bank_account.privacy')} />
    </FormScreen>
  );
}
