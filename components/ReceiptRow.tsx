import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Row } from './Stack';
import { Text } from './Text';

const IDENTIFIER_TEXT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.6 };

type Props = {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
  /** A value without a word boundary, such as a VIN, moves under the label, then shrinks, to stay on one line. */
  isIdentifier?: boolean;
};

export function ReceiptRow({ label, value, valueColor, isTotal, isIdentifier }: Props) {
  const isWrapping = useHasLargeText() || isIdentifier;
  const hasUniformFontSize = !isTotal && !isIdentifier;

  return (
    <Row
      gap="md"
      isWrapping={isWrapping}
      accessible
      aria-label={`${label}: ${value}`}
      role="group"
      style={[styles.row, hasUniformFontSize && styles.topAligned]}
    >
      <Text variant={isTotal ? 'cardTitle' : 'body'} color={isTotal ? 'text' : 'textSecondary'} style={styles.text}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'screenTitle' : 'bodyStrong'}
        color={valueColor}
        align="right"
        selectable
        {...(isIdentifier && IDENTIFIER_TEXT_PROPS)}
        style={isWrapping ? styles.wrappingValue : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0 },
  topAligned: { alignItems: 'flex-start' },
  text: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '70%' },
  wrappingValue: { flexGrow: 1, flexShrink: 1 },
});
