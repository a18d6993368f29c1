import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  /** Also points to invalid fields after a submit, for a form that is longer than the screen. */
  mentionsFieldErrors?: boolean;
};

/** Shows the `root` error that `showSubmitError` sets. It goes above the submit button. */
export function SubmitError<Values extends FieldValues, Output>({
  control,
  mentionsFieldErrors,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState({ control });
  if (errors.root?.message) return <Notice tone="error" message={errors.root.message} />;
  const hasFieldErrors = isSubmitted && Object.keys(errors).length > 0;
  return mentionsFieldErrors && hasFieldErrors ? <Notice tone="error" message={t('validation.checkFields')} /> : null;
}
