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
  const subjectType = t(`messages.subject.${thread.subject_type}`);
  const lastMessageTime = formatDateTime(last_message.created_at);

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
          {isStaffView && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {joinDetails(subjectType, thread.subject_title)}
            </Text>
          )}
          <Row isWrapping style={styles.footer}>
            {isStaffView && awaiting_reply_since ? (
              <Text variant="captionStrong" color="primaryText">
                {t('messages.waiting', { time: formatDateTime(awaiting_reply_since) })}
              </Text>
            ) : (
              <Text variant="caption" color="textSecondary">
                {isStaffView ? lastMessageTime : joinDetails(subjectType, lastMessageTime)}
              </Text>
            )}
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
  footer: { justifyContent: 'space-between' },
});
