import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; value: string; valueColor?: ColorName; isTotal?: boolean };

export function ReceiptRow({ label, value, valueColor, isTotal }: Props) {
  const hasLargeText = useHasLargeText();

  return (
    <Row
      gap="md"
      isWrapping={hasLargeText}
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      style={styles.row}
    >
      <Text variant={isTotal ? 'cardTitle' : 'body'} color={isTotal ? 'text' : 'textSecondary'} style={styles.text}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'screenTitle' : 'bodyStrong'}
        color={valueColor}
        align="right"
        selectable
        style={hasLargeText ? styles.wrappingValue : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
  text: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '70%' },
  wrappingValue: { flexGrow: 1, flexShrink: 1 },
});
