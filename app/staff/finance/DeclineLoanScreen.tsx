import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeclineLoanMutation } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ChipsField } from '@/components/form/ChipsField';
import { SubmitError } from '@/components/form/SubmitError';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { StepHeading } from '@/components/StepHeading';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import type { ScreenProps } from '@/utils/routes';

import { COMMON_REASONS, declineSchema } from './declineSchema';

export function DeclineLoanScreen({ route, navigation }: ScreenProps<'StaffDeclineLoan'>) {
  const { t } = useTranslation();
  const { confirm, showToast } = useFeedback();
  const [declineLoan, { isLoading }] = useDeclineLoanMutation();
  const form = useForm({ resolver: zodResolver(declineSchema), defaultValues: { reasons: [], otherReason: '' } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitDecline = form.handleSubmit(async (reasons) => {
    const isConfirmed = await confirm({
      title: t('financing.staff.decline.dialogTitle'),
      message: t('financing.staff.decline.dialogMessage'),
      confirmLabel: t('financing.staff.decline.dialogConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await declineLoan({ quoteId: route.params.quoteId, loanDecline: { reasons } });
    if (error) return showSubmitError(form, error);
    showToast(t('financing.staff.decline.done'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title={t('financing.staff.decline.action')}
      background="surface"
      footer={
        <>
          <SubmitError control={form.control} />
          <Button
            variant="danger"
            label={t('financing.staff.decline.submit')}
            isLoading={isLoading}
            requiresNetwork
            onPress={submitDecline}
          />
        </>
      }
    >
      <StepHeading title={t('financing.staff.decline.heading')} message={t('financing.staff.decline.message')} />
      <ChipsField
        control={form.control}
        name="reasons"
        label={t('financing.staff.decline.reasons')}
        options={COMMON_REASONS.map((name) => {
          const label = t(`financing.staff.decline.commonReasons.${name}`);
          return { value: label, label };
        })}
      />
      <TextField control={form.control} name="otherReason" label={t('financing.staff.decline.otherReason')} />
    </Screen>
  );
}
