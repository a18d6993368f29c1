import { api, type ProfileDetail, type Topic } from '@/api/generated/endpoints';

import type { AppThunk } from '.';
import { guestPreferencesMerged, guestTopicsChanged, selectGuestPreferences } from './preferencesSlice';
import { selectIsSignedIn } from './sessionSlice';

/** Saves to the profile, or to the device for a guest. Rejects with an `ApiError`. */
export function saveTopics(topics: Topic[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      dispatch(guestTopicsChanged(topics));
      return;
    }
    const request = dispatch(api.endpoints.updateProfile.initiate({ profileChanges: { topics } }, { track: false }));
    dispatch(cacheProfile(await request.unwrap()));
    // Topics left by a failed merge would bring back one that the user has just removed.
    dispatch(guestTopicsChanged([]));
  };
}

/** Moves a guest's choices into the profile. After a failure they stay on the device for the next attempt. */
export function mergeGuestPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { topics, homeZip } = selectGuestPreferences(getState());
    const guestPreferences = { topics, home_zip: homeZip };
    const { data: profile } = await dispatch(
      api.endpoints.mergeGuestPreferences.initiate({ guestPreferences }, { track: false }),
    );
    if (!profile) return;
    dispatch(cacheProfile(profile));
    dispatch(guestPreferencesMerged());
  };
}

function cacheProfile(profile: ProfileDetail) {
  return api.util.updateQueryData('getProfile', undefined, () => profile);
}
