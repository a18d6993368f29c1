import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

import { type ControlledFieldProps, Field } from './Field';

// In a narrower window, or with larger text, a tile would break a word such as "Snowmobiles".
const MIN_WIDTH_FOR_TILES = 320;
const TILE_WIDTHS = { 2: '50%', 3: '33.3%' } as const;

type Props<Values extends FieldValues, Output> = ControlledFieldProps<Values, Output> & {
  options: { value: unknown; label: string; icon?: IconName }[];
  /** Lays the options out as equal tiles. Without it, chips wrap at their own widths. */
  columnCount?: 2 | 3;
  onChange?: () => void;
};

/** Selects one option, or several when the field's value is an array. */
export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  columnCount,
  onChange,
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = columnCount && width / fontScale >= MIN_WIDTH_FOR_TILES ? TILE_WIDTHS[columnCount] : undefined;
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
      <Row
        isWrapping
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={tileWidth ? styles.tiles : styles.chips}
      >
        {options.map(({ value, ...option }) => (
          <View key={option.label} style={tileWidth ? [styles.tileCell, { width: tileWidth }] : styles.chipCell}>
            <Chip
              isTile={tileWidth !== undefined}
              {...option}
              kind={isMultiple ? 'checkbox' : 'radio'}
              isSelected={selectedValues.includes(value)}
              isDisabled={field.disabled}
              onPress={() => selectValue(value)}
            />
          </View>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
  chipCell: { maxWidth: '100%' },
  tiles: { rowGap: 0, columnGap: 0, marginHorizontal: -spacing.xs },
  tileCell: { paddingHorizontal: spacing.xs },
});
