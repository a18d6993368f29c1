import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { showSubmitError } from '@/hooks/errorMessages';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type Feedback, useFeedback } from '@/hooks/useFeedback';

import type { ScreenHeaderProps } from '../ScreenHeader';
import { SubmitError } from './SubmitError';

type Question = Parameters<Feedback['confirm']>[0];

type Props<Values extends FieldValues, Output, Result> = Pick<ScreenHeaderProps, 'title' | 'progress'> & {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** `background` when the fields sit in cards. */
  background?: 'background' | 'surface';
  isDestructive?: boolean;
  /** Given for an action that moves money or cannot be undone. */
  buildQuestion?: (values: Output) => Question | Promise<Question>;
  sendRequest: (values: Output) => Promise<Result>;
  successMessage?: string;
  /** Replaces the default of going back. */
  onSaved?: (result: Result) => void;
  /** The fields, which are given a `FormProvider`. */
  children: ReactNode;
};

/** A screen whose form sends one request. It guards unsaved input, and keeps the input when the request fails. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  progress,
  form,
  submitLabel,
  background = 'surface',
  isDestructive,
  buildQuestion,
  sendRequest,
  successMessage,
  onSaved,
  children,
}: Props<Values, Output, Result>) {
  const navigation = useNavigation();
  const { confirm, showToast } = useFeedback();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const allowLeaving = useDiscardGuard(isDirty);

  const submit = form.handleSubmit(async (values) => {
    if (buildQuestion && !(await confirm({ isDestructive, ...(await buildQuestion(values)) }))) return;
    try {
      const result = await sendRequest(values);
      if (successMessage) showToast(successMessage);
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
      progress={progress}
      background={background}
      footer={
        <>
          <SubmitError control={form.control} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            onPress={submit}
            isLoading={isSubmitting}
            requiresNetwork
          />
        </>
      }
    >
      <Stack gap="lg">
        <FormProvider {...form}>{children}</FormProvider>
      </Stack>
    </Screen>
  );
}
