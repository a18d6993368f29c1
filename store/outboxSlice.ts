import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageDetail } from '@/api/generated/endpoints';

import { signedOut } from './sessionSlice';

export type OutboxMessage = MessageDetail & { threadRef: string; body: string };

const initialState: { messages: OutboxMessage[] } = { messages: [] };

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
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectOutboxMessages: (state) => state.messages,
  },
});

export const { outboxMessageAdded, outboxMessageRemoved } = outboxSlice.actions;
export const { selectOutboxMessages } = outboxSlice.selectors;
