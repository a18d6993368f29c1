import { useNavigation } from '@react-navigation/native';
import { differenceInHours } from 'date-fns/differenceInHours';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';

import type { ContentSummary } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { formatContentLabel } from '@/components/content/contentFormats';
import { PlayBadge } from '@/components/content/PlayBadge';
import { MediaImage } from '@/components/MediaImage';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

const SKELETON_ROW_COUNT = 2;

function formatAge(publishedAt: string): string {
  const isNew = differenceInHours(Date.now(), publishedAt) < 1;
  return isNew ? t('learn.feed.justPublished') : formatDistanceToNowStrict(publishedAt, { addSuffix: true });
}

/** A row of the feed. The featured card has its cover on top, at full width. */
export function ContentCard({ item, isFeatured }: { item: ContentSummary; isFeatured: boolean }) {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const openItem = () => navigation.navigate('ContentItem', { contentId: item.id });
  const label = (
    <Text variant="overline" color="primaryText">
      {formatContentLabel(item)}
    </Text>
  );
  const cover = (
    <View>
      <MediaImage mediaKey={item.cover_key} style={isFeatured ? styles.featuredCover : styles.thumbnail} />
      {item.format === 'video' && <PlayBadge size={isFeatured ? 60 : 32} />}
    </View>
  );

  if (isFeatured) {
    return (
      <Card onPress={openItem} style={styles.featuredCard}>
        {cover}
        <Stack gap="xs" style={styles.featuredText}>
          {label}
          <Text variant="sectionTitle">{item.title}</Text>
        </Stack>
      </Card>
    );
  }
  return (
    <Card onPress={openItem} style={styles.card}>
      <Row gap="md">
        <Stack gap="xs" isFlexible>
          {label}
          <Text variant="cardTitle">{item.title}</Text>
          <Text variant="caption" color="textSecondary">
            {item.published_at && formatAge(item.published_at)}
          </Text>
        </Stack>
        {!hasLargeText && cover}
      </Row>
    </Card>
  );
}

export function ContentCardsSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.featuredCard}>
        <View style={[styles.featuredCover, styles.placeholder]} />
        <Stack gap="sm" style={styles.featuredText}>
          <SkeletonBlock width="35%" height={12} />
          <SkeletonBlock width="85%" height={20} />
        </Stack>
      </Card>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Row gap="md">
            <Stack gap="sm" isFlexible>
              <SkeletonBlock width="45%" height={12} />
              <SkeletonBlock width="90%" />
            </Stack>
            <View style={[styles.thumbnail, styles.placeholder]} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingLeft: spacing.lg },
  thumbnail: { width: 96, height: 80, borderRadius: radii.tile },
  featuredCard: { padding: 0 },
  featuredCover: { aspectRatio: 16 / 10, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  featuredText: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  placeholder: { backgroundColor: colors.divider },
});
