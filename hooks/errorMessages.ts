import { exists, t } from 'i18next';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getFieldErrors, isApiError } from '@/api/errors';

function translateErrorCode(code: string, fallback: string, details: object = {}): string {
  const key = `errors.${code}`;
  return exists(key) ? t(key, fallback, { replace: details }) : fallback;
}

/** Returns the user's words for a failure. An API error's `details` fill the message's placeholders. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) return t('errors.unexpected');
  const [fieldError] = getFieldErrors(error);
  return fieldError
    ? translateErrorCode(fieldError.code, t('errors.invalid_input'))
    : translateErrorCode(error.code, t('errors.unexpected'), error.details);
}

/** Shows each field error of the server beside its field, and any other failure as the form's `root` error. */
export function showSubmitError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = getFieldErrors(error).filter(
    ({ field }) => field && form.getValues(field as FieldPath<Values>) !== undefined,
  );
  for (const { field, code } of fieldErrors) {
    const message = translateErrorCode(code, t('validation.invalid'));
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
  }
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
}
