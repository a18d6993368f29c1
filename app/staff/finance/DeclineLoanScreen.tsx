import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeclineLoanMutation } from '@/api/generated/endpoints';
import { Checkbox } from '@/components/form/Checkbox';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { StepHeading } from '@/components/StepHeading';
import type { ScreenProps } from '@/utils/routes';

import { COMMON_REASONS, declineSchema } from './declineSchema';

export function DeclineLoanScreen({ route }: ScreenProps<'StaffDeclineLoan'>) {
  const { t } = useTranslation();
  const [declineLoan] = useDeclineLoanMutation();
  const form = useForm({ resolver: zodResolver(declineSchema), defaultValues: { reasons: [], otherReason: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'reasons' });

  function toggleReason(reason: string) {
    const otherReasons = field.value.filter((selectedReason) => selectedReason !== reason);
    field.onChange(field.value.includes(reason) ? otherReasons : [...otherReasons, reason]);
  }

  return (
    <FormScreen
      title={t('financing.staff.decline.action')}
      form={form}
      submitLabel={t('financing.staff.decline.submit')}
      isDestructive
      buildQuestion={() => ({
        title: t('financing.staff.decline.dialogTitle'),
        message: t('financing.staff.decline.dialogMessage'),
        confirmLabel: t('financing.staff.decline.dialogConfirm'),
      })}
      sendRequest={(reasons) => declineLoan({ quoteId: route.params.quoteId, loanDecline: { reasons } }).unwrap()}
      successMessage={t('financing.staff.decline.done')}
    >
      <StepHeading title={t('financing.staff.decline.heading')} message={t('financing.staff.decline.message')} />
      <Field label={t('financing.staff.decline.reasons')} errorMessage={fieldState.error?.message}>
        {COMMON_REASONS.map((name) => {
          const reason = t(`financing.staff.decline.commonReasons.${name}`);
          return (
            <Checkbox
              key={name}
              label={reason}
              isChecked={field.value.includes(reason)}
              onToggle={() => toggleReason(reason)}
            />
          );
        })}
      </Field>
      <TextField control={form.control} name="otherReason" label={t('financing.staff.decline.otherReason')} />
    </FormScreen>
  );
}
