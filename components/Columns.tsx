import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Stack } from './Stack';

type Props = { children: ReactNode; weights?: number[]; gap?: keyof typeof spacing };

/** Places its children side by side, with widths in proportion to `weights`. Enlarged text stacks them instead. */
export function Columns({ children, weights = [], gap = 'sm' }: Props) {
  const isStacked = useHasLargeText();
  return (
    <Stack gap={gap} style={!isStacked && styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={!isStacked && { flex: weights[index] ?? 1 }}>
            {child}
          </View>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
