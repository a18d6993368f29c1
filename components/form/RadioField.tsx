import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { type ControlledFieldProps, Field } from './Field';

type RadioCardProps = {
  label: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
  /** A decorative icon or thumbnail, which large text omits. */
  trailing?: ReactNode;
  /** Status chips, which move under the label in a narrow window. */
  status?: ReactNode;
  children?: ReactNode;
};

export function RadioCard({
  label,
  description,
  isSelected,
  onSelect,
  isDisabled,
  trailing,
  status,
  children,
}: RadioCardProps) {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="md">
        <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'text' : 'textSecondary'} />
        <View style={styles.text}>
          <Text variant="cardTitle">{label}</Text>
          {description !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {!hasLargeText && trailing}
        {!isNarrow && status && <Stack gap="xs">{status}</Stack>}
      </Row>
      {isNarrow && status && <Row isWrapping>{status}</Row>}
      {children}
    </Touchable>
  );
}

type Props<Values extends FieldValues, Output> = ControlledFieldProps<Values, Output> & {
  options: { value: unknown; label: string; description?: string }[];
};

export function RadioField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Stack gap="sm" role="radiogroup" aria-label={label}>
        {options.map(({ value, ...option }) => (
          <RadioCard
            key={option.label}
            {...option}
            isSelected={field.value === value}
            isDisabled={field.disabled}
            onSelect={() => field.onChange(value)}
          />
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
});
