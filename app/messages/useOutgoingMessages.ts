import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { type MessageDetail, type ThreadDetail, useSendMessageMutation } from '@/api/generated/endpoints';
import { messagesApi } from '@/api/messages';
import { useAppDispatch } from '@/store/hooks';

/** A message that the server has not confirmed. It has an `error` after a failed attempt. */
export type OutgoingMessage = MessageDetail & { body: string; error?: unknown };

/** Holds the unconfirmed messages of a thread, newest first. A retry reuses the id, so the server posts it once. */
export function useOutgoingMessages(thread: ThreadDetail) {
  const dispatch = useAppDispatch();
  const [postMessage] = useSendMessageMutation();
  const [messages, setMessages] = useState<OutgoingMessage[]>([]);

  function discardMessage(id: string) {
    setMessages((current) => current.filter((message) => message.id !== id));
  }

  function setMessageError(id: string, error: unknown) {
    setMessages((current) => current.map((message) => (message.id === id ? { ...message, error } : message)));
  }

  async function deliverMessage({ id, body }: OutgoingMessage) {
    setMessageError(id, undefined);
    const { data: sentMessage, error } = await postMessage({ threadRef: thread.id, messageInput: { id, body } });
    if (!sentMessage) return setMessageError(id, error);
    // Adding it to the cache keeps the message on screen while the thread refetches.
    dispatch(
      messagesApi.util.updateQueryData('messagePages', thread.id, ({ pages: [newestPage] }) => {
        if (newestPage?.items.every((message) => message.id !== id)) newestPage.items.unshift(sentMessage);
      }),
    );
    discardMessage(id);
  }

  function sendMessage(body: string) {
    const message = { id: randomUUID(), body, sender_party: thread.viewer_party, created_at: new Date().toISOString() };
    setMessages((current) => [message, ...current]);
    return deliverMessage(message);
  }

  return { messages, sendMessage, retryMessage: deliverMessage, discardMessage };
}
