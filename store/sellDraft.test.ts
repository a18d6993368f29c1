import type { SignInResult } from '@/api/generated/endpoints';
import { createTestDevice, TEST_PHOTO } from '@/e2e/support/testDevice';

import { createAppStore } from '.';
import { deleteDraft, selectIsDraftLocked } from './sellDraft';
import { draftPhotosAdded, selectHasSellDraft } from './sellDraftSlice';
import { clearSession, expireSession, startSession } from './session';
import { signedIn } from './sessionSlice';

const PHOTO = { id: '1', slotIndex: 0, file: TEST_PHOTO };

let device: ReturnType<typeof createTestDevice>;
let store: ReturnType<typeof createAppStore>;

beforeEach(() => {
  // RTK Query starts a timer for each cached reply.
  jest.useFakeTimers();
  device = createTestDevice();
  store = createAppStore('http://localhost', device);
});

function signIn(userId: string) {
  return store.dispatch(startSession({ token: 'token', profile: { id: userId } } as SignInResult));
}

function getDraftStatus() {
  return {
    hasDraft: selectHasSellDraft(store.getState()),
    isLocked: selectIsDraftLocked(store.getState()),
    areFilesDeleted: device.files.deleteDraftFiles.mock.calls.length > 0,
  };
}

describe('after the session expires', () => {
  beforeEach(async () => {
    await signIn('seller');
    store.dispatch(draftPhotosAdded([PHOTO]));
    await store.dispatch(expireSession());
  });

  test('the draft is kept and locked', () => {
    expect(getDraftStatus()).toEqual({ hasDraft: true, isLocked: true, areFilesDeleted: false });
  });

  test('its owner unlocks the draft by signing in', async () => {
    await signIn('seller');

    expect(getDraftStatus()).toEqual({ hasDraft: true, isLocked: false, areFilesDeleted: false });
  });

  test('the sign-in of another user deletes the draft', async () => {
    await signIn('another user');

    expect(getDraftStatus()).toEqual({ hasDraft: false, isLocked: false, areFilesDeleted: true });
  });

  test('a guest can delete the draft', () => {
    store.dispatch(deleteDraft());

    expect(getDraftStatus()).toEqual({ hasDraft: false, isLocked: false, areFilesDeleted: true });
  });
});

test('signing out deletes the draft', async () => {
  await signIn('seller');
  store.dispatch(draftPhotosAdded([PHOTO]));

  await store.dispatch(clearSession());

  expect(getDraftStatus()).toEqual({ hasDraft: false, isLocked: false, areFilesDeleted: true });
});

test('a guest’s draft survives signing in', async () => {
  store.dispatch(draftPhotosAdded([PHOTO]));

  await signIn('seller');

  expect(getDraftStatus()).toEqual({ hasDraft: true, isLocked: false, areFilesDeleted: false });
});

test('an expired session does not lock an empty draft', async () => {
  await signIn('seller');

  await store.dispatch(expireSession());

  expect(selectIsDraftLocked(store.getState())).toBe(false);
});

test('an expired session deletes a draft whose owner is unknown', async () => {
  store.dispatch(signedIn('token'));
  store.dispatch(draftPhotosAdded([PHOTO]));

  await store.dispatch(expireSession());

  expect(getDraftStatus()).toEqual({ hasDraft: false, isLocked: false, areFilesDeleted: true });
});
