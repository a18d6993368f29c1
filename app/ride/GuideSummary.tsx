import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { MediaImage } from '@/components/MediaImage';
import { GUIDE_ICONS } from '@/components/ride/guideKinds';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { NearbyGuide } from './nearbyGuides';

export function GuideSummary({ guide, hasChevron }: { guide: NearbyGuide; hasChevron?: boolean }) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      {!hasLargeText && (
        <MediaImage mediaKey={guide.photo_key} fallbackIcon={GUIDE_ICONS[guide.guideKind]} style={styles.photo} />
      )}
      <Stack gap="xs" isFlexible>
        <Text variant="overline" color="primaryText">
          {guide.overline}
        </Text>
        <Text variant="cardTitle" numberOfLines={2}>
          {guide.title}
        </Text>
        {guide.details !== '' && (
          <Text variant="secondary" color="textSecondary" numberOfLines={2}>
            {guide.details}
          </Text>
        )}
      </Stack>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: '29%', aspectRatio: 6 / 5, borderRadius: radii.tile },
});
