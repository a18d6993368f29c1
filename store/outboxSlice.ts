import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageDetail } from '@/api/generated/endpoints';

export type OutboxMessage = MessageDetail & { threadRef: string; body: string };

const initialState: { ownerId: string | null; messages: OutboxMessage[] } = { ownerId: null, messages: [] };

/** The messages that the server has not confirmed, newest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxMessageAdded(state, { payload: message }: PayloadAction<OutboxMessage>) {
      state.messages.unshift(message);
    },
    outboxMessageRemoved(state, { payload: id }: PayloadAction<string>) {
      state.messages = state.messages.filter((message) => message.id !== id);
    },
    /** Deletes the messages of any other owner. */
    outboxOwnerChanged: (state, { payload: ownerId }: PayloadAction<string | null>) =>
      ownerId !== null && ownerId === state.ownerId ? state : { ownerId, messages: [] },
  },
  selectors: {
    selectOutboxMessages: (state) => state.messages,
  },
});

export const { outboxMessageAdded, outboxMessageRemoved, outboxOwnerChanged } = outboxSlice.actions;
export const { selectOutboxMessages } = outboxSlice.selectors;
