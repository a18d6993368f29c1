import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

type Props = { icon: IconName; title: string; children: ReactNode };

/** A short window omits the icon, which leaves room for the field above the keyboard. */
export function StepIntroduction({ icon, title, children }: Props) {
  const isShortWindow = useIsShortWindow();
  return (
    <Stack style={styles.introduction}>
      {!isShortWindow && <IconCircle icon={icon} size={88} />}
      <Text variant="screenTitle" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {children}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingVertical: spacing.lg },
  // A long email breaks at the screen's width instead of widening the text.
  message: { alignSelf: 'stretch' },
});
