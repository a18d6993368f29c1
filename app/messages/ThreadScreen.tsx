import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ThreadDetail, useGetThreadQuery, useMarkThreadReadMutation } from '@/api/generated/endpoints';
import { useMessagePagesInfiniteQuery } from '@/api/messages';
import { flattenPages } from '@/api/pagination';
import { Notice } from '@/components/Notice';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/utils/routes';

import { Composer } from './Composer';
import { MessageBubble, OutgoingBubble } from './MessageBubble';
import { MessageList, MessagesSkeleton } from './MessageList';
import { getPartyName } from './partyNames';
import { ResolveButton } from './ResolveButton';
import { SubjectRow } from './SubjectRow';
import { useOutgoingMessages } from './useOutgoingMessages';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const query = useGetThreadQuery({ threadRef: route.params.threadRef });
  return (
    <QueryScreen query={query} title={t('messages.title')} skeleton={<MessagesSkeleton />}>
      {(thread) => <Conversation key={thread.id} thread={thread} />}
    </QueryScreen>
  );
}

function Conversation({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  const query = useMessagePagesInfiniteQuery(thread.id);
  const [draft, setDraft] = useState('');
  const isStaffView = thread.viewer_party === 'staff';

  const sentMessages = flattenPages(query.currentData);
  const outgoing = useOutgoingMessages(thread, sentMessages);

  useDiscardGuard(draft.trim() !== '');
  useReadReceipt(thread, sentMessages[0]?.id);

  function sendDraft() {
    void outgoing.sendMessage(draft.trim());
    setDraft('');
  }

  return (
    <Screen
      title={getPartyName(thread, isStaffView ? 'customer' : 'staff')}
      isScrollable={false}
      headerContent={<SubjectRow thread={thread} />}
      footer={
        thread.customer_label === null ? (
          <Notice tone="neutral" message={t('messages.closed')} />
        ) : (
          <>
            {isStaffView && thread.awaiting_reply_since !== null && <ResolveButton threadRef={thread.id} />}
            <Composer value={draft} onChange={setDraft} onSend={sendDraft} />
          </>
        )
      }
    >
      <MessageList
        query={query}
        messages={[...outgoing.messages, ...sentMessages]}
        viewerParty={thread.viewer_party}
        renderMessage={(message) => {
          const unsentMessage = outgoing.messages.find(({ id }) => id === message.id);
          return unsentMessage ? (
            <OutgoingBubble
              message={unsentMessage}
              onRetry={() => outgoing.retryMessage(unsentMessage)}
              onDiscard={() => outgoing.discardMessage(message.id)}
            />
          ) : (
            <MessageBubble message={message} thread={thread} />
          );
        }}
      />
    </Screen>
  );
}

/** Marks the thread as read each time that it shows a new message. */
function useReadReceipt({ id: threadRef, unread_count }: ThreadDetail, newestMessageId: string | undefined) {
  const [markThreadRead] = useMarkThreadReadMutation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && unread_count > 0 && newestMessageId !== undefined) void markThreadRead({ threadRef });
  }, [markThreadRead, isFocused, threadRef, unread_count, newestMessageId]);
}
