import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NotificationDetail, TargetType } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { IconName } from '@/constants/icons';
import { colors, radii, spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDateTime } from '@/utils/dates';

const MESSAGE_PREVIEW_LINE_COUNT = 2;

const TARGET_ICONS: Record<TargetType, IconName> = {
  order: 'package-variant-closed',
  offer: 'tag-outline',
  thread: 'message-outline',
  vehicle: 'motorbike',
  saved_search: 'magnify',
  saved_vehicles: 'heart-outline',
};

type Props = { notification: NotificationDetail; onPress: () => void };

export function NotificationRow({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { title, body, target_type, created_at, read_at } = notification;
  const isUnread = read_at === null;

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md" style={styles.row}>
        {!hasLargeText && (
          <IconCircle
            icon={target_type ? TARGET_ICONS[target_type] : 'bell-outline'}
            tone={isUnread ? 'primary' : 'neutral'}
          />
        )}
        <Stack gap="xs" isFlexible>
          <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={target_type === 'thread' ? MESSAGE_PREVIEW_LINE_COUNT : undefined}
          >
            {body}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDateTime(created_at)}
          </Text>
        </Stack>
        {isUnread && <View accessible role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { alignItems: 'flex-start' },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill, backgroundColor: colors.primaryText },
});
