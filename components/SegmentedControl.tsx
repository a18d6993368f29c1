import { StyleSheet, View } from 'react-native';

import { cardShadow, colors, radii, sizes, spacing } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** A `tab` switches the content beneath it; a `radio` sets a value. */
  kind?: 'radio' | 'tab';
};

/** Selects one of up to five short options, which share one row at every width. */
export function SegmentedControl<Value>({ label, options, selectedValue, onSelect, kind = 'radio' }: Props<Value>) {
  return (
    <View role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role={kind}
            aria-selected={kind === 'tab' ? isSelected : undefined}
            aria-checked={kind === 'radio' ? isSelected : undefined}
            onPress={() => onSelect(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && (kind === 'tab' ? styles.selectedTab : styles.selectedRadio)]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.5}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.background },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.surface, boxShadow: cardShadow },
  selectedRadio: { borderWidth: 1.5, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
});
