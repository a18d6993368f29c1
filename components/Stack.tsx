import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = ViewProps & { gap?: keyof typeof spacing; isFlexible?: boolean };

/** Lays out its children in a column. */
export function Stack({ gap = 'md', isFlexible, style, ...props }: Props) {
  return (
    <View
      {...props}
      style={[{ rowGap: spacing[gap], columnGap: spacing[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

/** Lays out its children in a row, centred vertically. */
export function Row({ gap = 'sm', isWrapping, style, ...props }: Props & { isWrapping?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
