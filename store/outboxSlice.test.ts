import type { SignInResult } from '@/api/generated/endpoints';
import { createTestDevice } from '@/e2e/support/testDevice';

import { createAppStore } from '.';
import { type OutboxMessage, outboxMessageAdded, selectOutboxMessages } from './outboxSlice';
import { clearSession, expireSession, startSession } from './session';

const MESSAGE = { id: '1', body: 'Is it still available?' } as OutboxMessage;

let store: ReturnType<typeof createAppStore>;

beforeEach(async () => {
  // RTK Query starts a timer for each cached reply.
  jest.useFakeTimers();
  store = createAppStore('http://localhost', createTestDevice());
  await signIn('sender');
  store.dispatch(outboxMessageAdded(MESSAGE));
});

function signIn(userId: string) {
  return store.dispatch(startSession({ token: 'token', profile: { id: userId } } as SignInResult));
}

test('an unsent message outlasts an expired session', async () => {
  await store.dispatch(expireSession());

  await signIn('sender');

  expect(selectOutboxMessages(store.getState())).toEqual([MESSAGE]);
});

test('the sign-in of another user deletes unsent messages', async () => {
  await signIn('another user');

  expect(selectOutboxMessages(store.getState())).toEqual([]);
});

test('signing out deletes unsent messages', async () => {
  await store.dispatch(clearSession());

  expect(selectOutboxMessages(store.getState())).toEqual([]);
});
