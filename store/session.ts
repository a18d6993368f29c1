import { api, type SignInResult } from '@/api/generated/endpoints';

import type { AppThunk } from '.';
import { deleteOfflineCache } from './offlineCache';
import { outboxOwnerChanged } from './outboxSlice';
import { claimDraft, deleteDraft, selectIsDraftLocked, unlockEmptyDraft } from './sellDraft';
import { sessionRestored, signedIn, signedOut } from './sessionSlice';

const REVOCATION_TIMEOUT_MS = 3_000;

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(sessionRestored(await device.tokenStorage.read()));
  };
}

export function startSession({ token, profile }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.tokenStorage.write(token);
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getProfile', arg: undefined, value: profile }]));
    dispatch(claimDraft(profile.id));
    dispatch(outboxOwnerChanged(profile.id));
    dispatch(signedIn(token));
  };
}

function deleteTokenAndCache(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(signedOut());
    dispatch(api.util.resetApiState());
    await Promise.all([device.tokenStorage.clear(), deleteOfflineCache()]);
  };
}

/** Removes the token and everything that the device holds about its user. */
export function clearSession(): AppThunk<Promise<void>> {
  return (dispatch) => {
    const deletion = dispatch(deleteTokenAndCache());
    dispatch(deleteDraft());
    dispatch(outboxOwnerChanged(null));
    return deletion;
  };
}

/** Ends a session that the server has refused. The sell draft and unsent messages wait for their owner's sign-in. */
export function expireSession(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const deletion = dispatch(deleteTokenAndCache());
    // A draft from version 1 of the persisted state has no `ownerId`, so it cannot be locked.
    dispatch(selectIsDraftLocked(getState()) ? unlockEmptyDraft() : deleteDraft());
    return deletion;
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    // Signing out must work offline, so a failed revocation is ignored; that session ends when it expires.
    await httpClient.delete('/auth/session', { timeout: REVOCATION_TIMEOUT_MS }).catch(() => undefined);
    await dispatch(clearSession());
  };
}
