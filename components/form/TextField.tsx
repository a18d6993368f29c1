import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, sizes, spacing, typography } from '@/constants/theme';

import { type ControlledFieldProps, Field } from './Field';

type Props<Values extends FieldValues, Output> = ControlledFieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'onFocus' | 'onBlur'> & { labelAccessory?: string };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  labelAccessory,
  hint,
  onChangeText,
  style,
  ...inputProps
}: Props<Values, Output>) {
  const {
    field: { ref, value, disabled, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} labelAccessory={labelAccessory} hint={hint} errorMessage={error?.message}>
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primaryText}
        readOnly={disabled}
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
          disabled && styles.disabled,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: 18,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    padding: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    color: colors.text,
  },
  multiline: { ...typography.body, minHeight: 96, paddingVertical: spacing.sm, textAlignVertical: 'top' },
  focused: { borderBottomWidth: 2, borderBottomColor: colors.primary },
  invalid: { borderBottomWidth: 2, borderBottomColor: colors.error },
  disabled: { borderBottomColor: colors.divider, color: colors.textSecondary },
});
