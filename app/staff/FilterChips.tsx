import { type ComponentRef, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { spacing } from '@/constants/theme';

type Props<Value> = {
  values: readonly Value[];
  /** No chip is selected when it is null. */
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
};

/** The row of chips in a list's header that selects one filter. */
export function FilterChips<Value extends string | undefined>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Props<Value>) {
  const rowRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // A screen can open with any of its filters selected.
  function scrollToChip({ nativeEvent }: LayoutChangeEvent) {
    rowRef.current?.scrollTo({ x: Math.max(nativeEvent.layout.x - spacing.xxl, 0), animated: false });
  }

  return (
    <ChipRow ref={rowRef}>
      {values.map((value) => (
        <View key={String(value)} onLayout={value === selectedValue ? scrollToChip : undefined}>
          <Chip label={getLabel(value)} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
        </View>
      ))}
    </ChipRow>
  );
}
