import { PERSISTED_STATE_VERSION } from '@/store/migrations';
import { preferencesSlice } from '@/store/preferencesSlice';

/** Returns the storage key and value of a device whose user has finished onboarding. */
export function buildOnboardedStorage(): [string, string] {
  const preferences = { ...preferencesSlice.getInitialState(), hasCompletedOnboarding: true };
  const persistedSlices = {
    preferences: JSON.stringify(preferences),
    _persist: JSON.stringify({ version: PERSISTED_STATE_VERSION }),
  };
  return ['persist:kickstand', JSON.stringify(persistedSlices)];
}
