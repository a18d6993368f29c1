import { type FieldValues, useController } from 'react-hook-form';

import { useDevice } from '@/device';
import type { DatePickerProps } from '@/device/datePicker';

import { type ControlledFieldProps, Field } from './Field';

type Props<Values extends FieldValues, Output> = ControlledFieldProps<Values, Output> &
  Partial<Pick<DatePickerProps, 'mode' | 'minimumDate'>>;

/** Edits the day or the time of a `Date` value with the system picker. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  minimumDate,
}: Props<Values, Output>) {
  const { DatePicker } = useDevice().datePicker;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <DatePicker label={label} mode={mode} minimumDate={minimumDate} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
