import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type ColorName, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/numbers';

export function CounterTiles({ children }: { children: ReactNode }) {
  return <Row style={styles.row}>{children}</Row>;
}

type Props = { count: number; label: string; color?: ColorName; onPress?: () => void };

export function CounterTile({ count, label, color, onPress }: Props) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="price" color={color}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: spacing.none, padding: spacing.md, paddingRight: spacing.xs },
});
