import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii } from '@/constants/theme';

const BAR_HEIGHT = 6;

/** `progress` runs from 0 to 1. */
export function LabeledProgress({ label, progress }: { label: string; progress: number }) {
  return (
    <Stack gap="sm">
      <Text variant="secondaryStrong" color="textSecondary" aria-live="polite">
        {label}
      </Text>
      <View aria-hidden style={styles.bar}>
        <ProgressBar progress={progress} color={colors.primary} style={styles.bar} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: radii.pill },
});
