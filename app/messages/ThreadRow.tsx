import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ThreadSummary } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { Row, Stack } from '@/components/Stack';
import { StatusChip } from '@/components/StatusChip';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { getPartyName } from './partyNames';
import { SubjectPhoto } from './SubjectPhoto';

export function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { last_message, unread_count, viewer_party, awaiting_reply_since } = thread;
  const isStaffView = viewer_party === 'staff';
  const body = last_message.body ?? t('messages.removed');
  const isOwnMessage = last_message.sender_party === viewer_party;

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadRef: thread.id })} style={styles.card}>
      <Row gap="md" style={styles.row}>
        <SubjectPhoto thread={thread} size={56} />
        <Stack gap="xs" isFlexible>
          <Text variant="cardTitle" numberOfLines={2}>
            {isStaffView ? getPartyName(thread, 'customer') : thread.subject_title}
          </Text>
          <Text
            variant={unread_count > 0 ? 'secondaryStrong' : 'secondary'}
            color={unread_count > 0 ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {isOwnMessage ? t(`messages.ownPreview.${viewer_party}`, { body }) : body}
          </Text>
          <Row>
            <Stack gap="xs" isFlexible>
              <Text variant="caption" color="textSecondary">
                {joinDetails(
                  t(`messages.subject.${thread.subject_type}`),
                  isStaffView ? thread.subject_title : formatDateTime(last_message.created_at),
                )}
              </Text>
              {isStaffView && (
                <Text
                  variant={awaiting_reply_since ? 'captionStrong' : 'caption'}
                  color={awaiting_reply_since ? 'primaryText' : 'textSecondary'}
                >
                  {awaiting_reply_since
                    ? t('messages.waiting', { time: formatDateTime(awaiting_reply_since) })
                    : formatDateTime(last_message.created_at)}
                </Text>
              )}
            </Stack>
            {unread_count > 0 && <StatusChip tone="primary" label={t('messages.unread', { count: unread_count })} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { alignItems: 'flex-start' },
});
