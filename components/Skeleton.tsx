import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Row, Stack } from './Stack';

const DETAIL_ROW_COUNT = 5;

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

type BlockProps = { width?: DimensionValue; height?: number; radius?: number };

export function SkeletonBlock({ width = '100%', height = 16, radius = spacing.sm }: BlockProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Pulses its blocks and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of a list of thumbnail rows. */
export function RowsSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <ThumbnailRowPlaceholder key={index} />
      ))}
    </Skeleton>
  );
}

/** The loading state of a screen about one record: its status panel, its vehicle and a card of details. */
export function RecordSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={112} radius={radii.card} />
      <ThumbnailRowPlaceholder />
      <Card>
        <SkeletonBlock width="40%" height={20} />
        {Array.from({ length: DETAIL_ROW_COUNT }, (_, index) => (
          <Row key={index} style={styles.detailRow}>
            <SkeletonBlock width="50%" />
            <SkeletonBlock width="20%" />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

function ThumbnailRowPlaceholder() {
  return (
    <Card>
      <Row gap="md">
        <SkeletonBlock width={72} height={56} radius={radii.tile} />
        <Stack gap="sm" isFlexible>
          <SkeletonBlock width="80%" />
          <SkeletonBlock width="45%" height={12} />
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  block: { backgroundColor: colors.divider },
  detailRow: { justifyContent: 'space-between', paddingTop: spacing.sm },
});
