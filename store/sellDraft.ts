import type { AppThunk, RootState } from '.';
import { draftCleared, draftOwnerChanged, selectHasSellDraft, selectSellDraft } from './sellDraftSlice';
import { selectIsSignedIn } from './sessionSlice';

/** Whether the draft belongs to a user whose session has ended. Screens must not show a locked draft. */
export function selectIsDraftLocked(state: RootState): boolean {
  return selectSellDraft(state).ownerId !== null && !selectIsSignedIn(state);
}

export function deleteDraft(): AppThunk {
  return (dispatch, getState, { device }) => {
    dispatch(draftCleared());
    if (selectIsDraftLocked(getState())) dispatch(draftOwnerChanged(null));
    device.files.deleteDraftFiles();
  };
}

/** Gives a guest's draft to `userId`, and deletes the draft of any other user. */
export function claimDraft(userId: string): AppThunk {
  return (dispatch, getState) => {
    const { ownerId } = selectSellDraft(getState());
    if (ownerId !== null && ownerId !== userId) dispatch(deleteDraft());
    dispatch(draftOwnerChanged(userId));
  };
}

/** Removes the lock from a draft that holds nothing, so that a guest can start one. */
export function unlockEmptyDraft(): AppThunk {
  return (dispatch, getState) => {
    if (selectIsDraftLocked(getState()) && !selectHasSellDraft(getState())) dispatch(deleteDraft());
  };
}
