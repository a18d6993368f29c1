import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import type { OfferSummary } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { SubmitError } from '@/components/form/SubmitError';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { OfferRow } from './OfferRow';

type Props<Values extends FieldValues, Output, Result> = {
  title: string;
  offer: OfferSummary;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Resolves to whether to go on, for an action that asks first. */
  confirm?: (values: Output) => Promise<boolean>;
  save: (values: Output) => Promise<Result>;
  /** Replaces the default of going back. */
  onSaved?: (result: Result) => void;
  children: ReactNode;
};

/** The frame of a form about one offer: its summary, the fields, and a submit that keeps the input when it fails. */
export function OfferFormScreen<Values extends FieldValues, Output, Result>({
  title,
  offer,
  form,
  submitLabel,
  confirm,
  save,
  onSaved,
  children,
}: Props<Values, Output, Result>) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);

  const submit = form.handleSubmit(async (values) => {
    if (confirm && !(await confirm(values))) return;
    try {
      const result = await save(values);
      allowLeaving();
      if (onSaved) onSaved(result);
      else navigation.goBack();
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  return (
    <Screen
      title={title}
      background="surface"
      footer={
        <>
          <SubmitError control={form.control} />
          <Button label={submitLabel} onPress={submit} isLoading={isSubmitting} requiresNetwork />
        </>
      }
    >
      <Stack gap="lg">
        <OfferRow offer={offer} />
        <FormProvider {...form}>{children}</FormProvider>
      </Stack>
    </Screen>
  );
}
