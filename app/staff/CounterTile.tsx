import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { type ColorName, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatNumber } from '@/utils/numbers';

type Props = { count: number; label: string; color?: ColorName; onPress?: () => void };

export function CounterTile({ count, label, color, onPress }: Props) {
  const hasLargeText = useHasLargeText();
  return (
    <Card onPress={onPress} style={[styles.tile, hasLargeText && styles.row]}>
      <Text variant="price" color={color}>
        {formatNumber(count)}
      </Text>
      <Text variant={hasLargeText ? 'secondary' : 'caption'} color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.none, padding: spacing.md },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingRight: spacing.lg,
  },
  label: { flexShrink: 1 },
});
