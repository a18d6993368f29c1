import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; tone: Tone; icon?: IconName };

export function StatusChip({ label, tone, icon }: Props) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
