import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, spacing } from '@/constants/theme';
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
  const isNarrow = useIsNarrowWindow();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md" style={isNarrow && styles.topAligned}>
        <MediaImage
          mediaKey={photoKey}
          isPrivate={isPhotoPrivate}
          fallbackIcon={fallbackIcon}
          style={[styles.thumbnail, isNarrow && styles.smallThumbnail]}
        />
        <View style={styles.text}>
          <Text variant="cardTitle">{title}</Text>
          {description ? (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          ) : null}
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
  thumbnail: { width: 84, height: 64, borderRadius: radii.tile },
  smallThumbnail: { width: 60, height: 48 },
  topAligned: { alignItems: 'flex-start' },
  text: { flex: 1 },
  status: { marginTop: spacing.xs },
});
