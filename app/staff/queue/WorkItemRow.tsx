import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { WorkItem } from '@/api/generated/endpoints';
import { MediaImage } from '@/components/MediaImage';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatCents } from '@/utils/money';

import { DeadlineChip } from './DeadlineChip';
import { useOpenWorkItem } from './useOpenWorkItem';

// The deadline chip wraps under the text when it would leave the text less than this.
const MIN_TEXT_WIDTH = 140;

export function WorkItemRow({ item }: { item: WorkItem }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const openWorkItem = useOpenWorkItem();

  return (
    <Touchable onPress={() => openWorkItem(item)}>
      <Row gap="md">
        {!hasLargeText && (
          <MediaImage
            mediaKey={item.photo_key}
            isPrivate={item.is_photo_private}
            fallbackIcon="motorbike"
            style={styles.thumbnail}
          />
        )}
        <Row gap="xs" isFlexible isWrapping>
          <Stack gap="none" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="bodyStrong">
              {t(`staff.queue.kind.${item.kind}`, { amount: formatCents(item.amount_cents ?? 0) })}
            </Text>
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {item.vehicle_title}
            </Text>
          </Stack>
          <DeadlineChip dueAt={item.due_at} />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 52, borderRadius: radii.tile },
  text: { flexGrow: 1, flexShrink: 1 },
});
