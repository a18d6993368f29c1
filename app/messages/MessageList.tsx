import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { ActivityIndicator } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MessageDetail, Party } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import type { PagedQuery } from '@/components/PagedList';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/constants/theme';
import { formatDate } from '@/utils/dates';

type Props = {
  query: PagedQuery<MessageDetail>;
  /** Newest first. */
  messages: MessageDetail[];
  viewerParty: Party;
  renderMessage: (message: MessageDetail) => ReactElement;
};

/** Shows the newest message at the bottom, and loads earlier ones as the user scrolls up. */
export function MessageList({ query, messages, viewerParty, renderMessage }: Props) {
  const { t } = useTranslation();

  if (!query.currentData) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {query.error && !query.isFetching ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <MessagesSkeleton />
        )}
      </ScrollView>
    );
  }
  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <EmptyState
          icon="message-text-outline"
          title={t(`messages.emptyThread.${viewerParty}.title`)}
          message={t(`messages.emptyThread.${viewerParty}.message`)}
        />
      </ScrollView>
    );
  }

  return (
    <FlashList
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item: message, index }) => (
        <Stack style={styles.row}>
          <DayHeading message={message} previousMessage={messages[index + 1]} />
          {renderMessage(message)}
        </Stack>
      )}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <ActivityIndicator aria-label={t('common.loading')} />}
          {query.isFetchNextPageError && (
            <Button variant="text" label={t('messages.loadEarlier')} onPress={query.fetchNextPage} requiresNetwork />
          )}
        </View>
      }
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      // A new message, or the error under a failed one, should come into view above the composer.
      maintainVisibleContentPosition={{ disabled: true }}
      renderScrollComponent={ChatScrollView}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function MessagesSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={64} radius={radii.card} />
      <View style={styles.ownSkeleton}>
        <SkeletonBlock width="55%" height={42} radius={radii.card} />
      </View>
      <SkeletonBlock width="45%" height={42} radius={radii.card} />
    </Skeleton>
  );
}

/** Lifts the messages with the composer when the keyboard opens. */
function ChatScrollView(props: ScrollViewProps) {
  return <KeyboardChatScrollView {...props} inverted offset={useSafeAreaInsets().bottom} />;
}

function DayHeading({ message, previousMessage }: { message: MessageDetail; previousMessage?: MessageDetail }) {
  const { t } = useTranslation();
  if (previousMessage && isSameDay(message.created_at, previousMessage.created_at)) return null;
  return (
    <Text variant="captionStrong" color="textSecondary" align="center">
      {isToday(message.created_at) ? t('messages.today') : formatDate(message.created_at)}
    </Text>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, padding: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  footer: { padding: spacing.sm },
  ownSkeleton: { alignItems: 'flex-end' },
});
