import { type FieldArrayPath, useFormState } from 'react-hook-form';

import { type ContentValues, useContentForm } from '../contentSchema';

/** Returns the error about a field array as a whole, which is under `root` once the array has registered rows. */
export function useListErrorMessage(name: FieldArrayPath<ContentValues>): string | undefined {
  const { control, getFieldState } = useContentForm();
  const { error } = getFieldState(name, useFormState({ control }));
  return error?.root?.message ?? error?.message;
}
