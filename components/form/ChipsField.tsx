import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';
import type { IconName } from '@/constants/icons';

import { type ControlledFieldProps, Field } from './Field';

type Props<Values extends FieldValues, Output> = ControlledFieldProps<Values, Output> & {
  options: { value: unknown; label: string; icon?: IconName }[];
  onChange?: () => void;
};

/** Selects one option, or several when the field's value is an array. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  onChange,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: unknown[] = isMultiple ? field.value : [field.value];

  function selectValue(value: unknown) {
    const toggledValues = selectedValues.includes(value)
      ? selectedValues.filter((each) => each !== value)
      : [...selectedValues, value];
    field.onChange(isMultiple ? toggledValues : value);
    onChange?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row isWrapping role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map(({ value, ...option }) => (
          <Chip
            key={option.label}
            {...option}
            kind={isMultiple ? 'checkbox' : 'radio'}
            isSelected={selectedValues.includes(value)}
            isDisabled={field.disabled}
            onPress={() => selectValue(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
