import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Text } from './Text';

type Props = {
  overline: string;
  title: string;
  titleVariant?: 'display' | 'screenTitle' | 'price';
  message?: string;
  children?: ReactNode;
};

/** The navy panel that leads a screen with its one key fact, such as the next step or an offer. */
export function HighlightPanel({ overline, title, titleVariant = 'screenTitle', message, children }: Props) {
  return (
    <View style={styles.panel}>
      <Text variant="overline" color="primary">
        {overline}
      </Text>
      <Text variant={titleVariant} color="textInverse" role="heading">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="secondary" color="textInverseSecondary">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.text },
});
