import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

export type ScreenHeaderProps = {
  title: string;
  /** Replaces the default of leaving the screen, for a step that goes back within it. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /** `step` counts from 1. */
  progress?: { step: number; stepCount: number };
  /** Content under the title, such as a search field or chips. */
  headerContent?: ReactNode;
};

export function ScreenHeader({ title, onBack, headerAction, progress, headerContent }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.titleRow}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          color="primaryText"
          fill="transparent"
          onPress={onBack ?? navigation.goBack}
        />
        <Text
          variant="cardTitle"
          align="center"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.action}>{headerAction}</View>
      </Row>
      {progress && (
        <Row gap="xs" accessible role="progressbar" aria-label={t('common.step', progress)} style={styles.progress}>
          {Array.from({ length: progress.stepCount }, (_, index) => (
            <View key={index} style={[styles.segment, index < progress.step && styles.completedSegment]} />
          ))}
        </Row>
      )}
      {headerContent && <View style={styles.content}>{headerContent}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
  titleRow: { minHeight: 56, paddingLeft: spacing.xs, paddingRight: spacing.md },
  title: { flex: 1, marginLeft: spacing.sm },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.divider },
  completedSegment: { backgroundColor: colors.primary },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
