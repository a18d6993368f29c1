import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { spacing, type Tone } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons under the message. */
  children?: ReactNode;
};

/** The icon shrinks, or is omitted, where it would push the buttons out of view. */
export function EmptyState({ icon, title, message, tone, children }: Props) {
  const isShortWindow = useIsShortWindow();
  const hasLargeText = useHasLargeText();
  return (
    <Stack style={[styles.container, !isShortWindow && styles.tallContainer, hasLargeText && styles.wideContainer]}>
      {!hasLargeText && <IconCircle icon={icon} size={isShortWindow ? 72 : 120} tone={tone} />}
      <Text variant="sectionTitle" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Stack style={[styles.actions, hasLargeText && styles.wideActions]}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  tallContainer: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  wideContainer: { paddingHorizontal: 0 },
  actions: { minWidth: 232, marginTop: spacing.xs },
  wideActions: { alignSelf: 'stretch' },
});
