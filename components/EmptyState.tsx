import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Tone } from '@/constants/theme';

import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { Text } from './Text';

// Below this window height, divided by the font scale, the full-size icon would push the buttons out of view.
const MIN_TALL_WINDOW_HEIGHT = 700;

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons under the message. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, tone, children }: Props) {
  const { height, fontScale } = useWindowDimensions();
  const isTallWindow = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  return (
    <Stack style={[styles.container, isTallWindow && styles.tallContainer]}>
      <IconCircle icon={icon} size={isTallWindow ? 120 : 72} tone={tone} />
      <Text variant="sectionTitle" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Stack style={styles.actions}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  tallContainer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  actions: { minWidth: 232, marginTop: spacing.xs },
});
