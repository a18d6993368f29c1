import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';

import { type ControlledFieldProps, Field } from './Field';

type Props = { label: string; isChecked: boolean; onToggle: () => void };

export function Checkbox({ label, isChecked, onToggle }: Props) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} aria-label={label} onPress={onToggle} style={styles.row}>
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isChecked ? 'primaryText' : 'textSecondary'}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field hint={hint} errorMessage={fieldState.error?.message}>
      <Checkbox label={label} isChecked={field.value} onToggle={() => field.onChange(!field.value)} />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  label: { flex: 1 },
});
