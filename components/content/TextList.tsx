import { StyleSheet } from 'react-native';

import { Row, Stack } from '@/components/Stack';
import { fontFamilies } from '@/constants/fonts';
import { colors, spacing } from '@/constants/theme';

import { Prose } from './Prose';

export function TextList({ items, isNumbered }: { items: string[]; isNumbered?: boolean }) {
  return (
    <Stack gap="sm" role="list">
      {items.map((item, index) => (
        <Row key={index} role="listitem" style={styles.item}>
          <Prose aria-hidden={!isNumbered} style={styles.marker}>
            {isNumbered ? `${index + 1}.` : '•'}
          </Prose>
          <Prose selectable style={styles.text}>
            {item}
          </Prose>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  marker: { minWidth: spacing.lg, fontFamily: fontFamilies.bold, color: colors.primaryText },
  text: { flex: 1 },
});
