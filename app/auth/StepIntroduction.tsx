import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { spacing } from '@/constants/theme';

type Props = { icon: IconName; title: string; children: ReactNode };

export function StepIntroduction({ icon, title, children }: Props) {
  return (
    <Stack style={styles.introduction}>
      <IconCircle icon={icon} size={88} />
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
