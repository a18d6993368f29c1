import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MessageDetail, type ThreadDetail, useSendMessageMutation } from '@/api/generated/endpoints';
import { messagesApi } from '@/api/messages';
import { useFeedback } from '@/hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  type OutboxMessage,
  outboxMessageAdded,
  outboxMessageRemoved,
  selectOutboxMessages,
} from '@/store/outboxSlice';

/** The latest attempt to send a message. There is none for a message left from an earlier visit or launch. */
type Attempt = { isSending: boolean; error?: unknown };

export type OutgoingMessage = OutboxMessage & Partial<Attempt>;

/** Returns the unconfirmed messages of a thread, newest first. A retry reuses the id, so the server posts it once. */
export function useOutgoingMessages(thread: ThreadDetail, sentMessages: MessageDetail[]) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const [postMessage] = useSendMessageMutation();
  const [attemptsById, setAttemptsById] = useState<Record<string, Attempt>>({});
  const outboxMessages = useAppSelector(selectOutboxMessages).filter(({ threadRef }) => threadRef === thread.id);
  const isSent = ({ id }: OutboxMessage) => sentMessages.some((message) => message.id === id);

  // A request can time out, or the app can be killed, after the server has stored the message.
  const confirmedId = outboxMessages.find(isSent)?.id;
  useEffect(() => {
    if (confirmedId) dispatch(outboxMessageRemoved(confirmedId));
  }, [dispatch, confirmedId]);

  function discardMessage(id: string) {
    dispatch(outboxMessageRemoved(id));
  }

  async function deliverMessage({ id, body }: OutboxMessage) {
    setAttemptsById((attempts) => ({ ...attempts, [id]: { isSending: true } }));
    const { data: sentMessage, error } = await postMessage({ threadRef: thread.id, messageInput: { id, body } });
    if (!sentMessage) {
      setAttemptsById((attempts) => ({ ...attempts, [id]: { isSending: false, error } }));
      if (!navigation.isFocused()) showToast(t('messages.notSentToast'));
      return;
    }
    // Adding it to the cache keeps the message on screen while the thread refetches.
    dispatch(
      messagesApi.util.updateQueryData('messagePages', thread.id, ({ pages: [newestPage] }) => {
        if (newestPage?.items.every((message) => message.id !== id)) newestPage.items.unshift(sentMessage);
      }),
    );
    discardMessage(id);
  }

  function sendMessage(body: string) {
    const message = {
      id: randomUUID(),
      threadRef: thread.id,
      body,
      sender_party: thread.viewer_party,
      created_at: new Date().toISOString(),
    };
    dispatch(outboxMessageAdded(message));
    return deliverMessage(message);
  }

  const messages: OutgoingMessage[] = outboxMessages
    .filter((message) => !isSent(message))
    .map((message) => ({ ...message, ...attemptsById[message.id] }));

  return { messages, sendMessage, retryMessage: deliverMessage, discardMessage };
}
