import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { cardShadow, colors, radii, spacing } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = Pick<ViewProps, 'style'> & {
  children: ReactNode;
  title?: string;
  onPress?: () => void;
};

export function Card({ children, title, onPress, style }: Props) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.card, style]}>
      {title !== undefined && (
        <Text variant="sectionTitle" role="heading">
          {title}
        </Text>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
});
