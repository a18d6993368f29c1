import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Stack } from './Stack';
import { Text } from './Text';

/** The question that opens a step of a wizard. */
export function StepHeading({ title, message }: { title: string; message?: string }) {
  return (
    <Stack gap="xs" style={styles.heading}>
      <Text variant="screenTitle" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xs },
});
