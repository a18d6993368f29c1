import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { type ControlledFieldProps, Field } from './Field';

type RadioCardProps = {
  label: string;
  description?: string;
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
  trailing?: ReactNode;
  children?: ReactNode;
};

export function RadioCard({
  label,
  description,
  isSelected,
  onSelect,
  isDisabled,
  trailing,
  children,
}: RadioCardProps) {
  const hasLargeText = useHasLargeText();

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
      </Row>
      {hasLargeText && trailing && <Row>{trailing}</Row>}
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
