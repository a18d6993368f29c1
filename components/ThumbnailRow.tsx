import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Card } from './Card';
import { Icon } from './Icon';
import { MediaImage } from './MediaImage';
import { Row } from './Stack';
import { Text } from './Text';

type Props = {
  photoKey: string | null | undefined;
  isPhotoPrivate?: boolean;
  fallbackIcon?: IconName;
  title: string;
  description?: string | null;
  /** Status chips, shown under the description. */
  status?: ReactNode;
  onPress?: () => void;
};

/** A card with a thumbnail: the row of most lists, and the summary of a vehicle on an order or offer. */
export function ThumbnailRow({
  photoKey,
  isPhotoPrivate,
  fallbackIcon = 'motorbike',
  title,
  description,
  status,
  onPress,
}: Props) {
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const thumbnail = (
    <MediaImage
      mediaKey={photoKey}
      isPrivate={isPhotoPrivate}
      fallbackIcon={fallbackIcon}
      style={[styles.thumbnail, isNarrow && styles.smallThumbnail]}
    />
  );
  const text = (
    <View>
      <Text variant="cardTitle">{title}</Text>
      {description ? (
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </View>
  );

  if (hasLargeText) {
    return (
      <Card onPress={onPress} style={[styles.card, styles.stackedCard]}>
        {text}
        <Row gap="md">
          {thumbnail}
          <Row gap="xs" isWrapping isFlexible>
            {status}
          </Row>
        </Row>
      </Card>
    );
  }
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md" style={isNarrow && styles.topAligned}>
        {thumbnail}
        <View style={styles.text}>
          {text}
          {status && (
            <Row gap="xs" isWrapping style={styles.status}>
              {status}
            </Row>
          )}
        </View>
        {onPress && !isNarrow && <Icon name="chevron-right" color="textSecondary" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  // The thumbnail and status are drawn first, but a screen reader starts with the title.
  stackedCard: { flexDirection: 'column-reverse', gap: spacing.xs },
  thumbnail: { width: 84, height: 64, borderRadius: radii.tile },
  smallThumbnail: { width: 60, height: 48 },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  status: { marginTop: spacing.xs },
});
