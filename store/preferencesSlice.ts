import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Topic } from '@/api/generated/endpoints';

export type Preferences = { topics: Topic[]; homeZip: string | null };

type PreferencesState = { hasCompletedOnboarding: boolean; guest: Preferences };

const initialState: PreferencesState = { hasCompletedOnboarding: false, guest: { topics: [], homeZip: null } };

/** `guest` holds the choices that have not been merged into a profile yet. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    onboardingCompleted: (_state, { payload: guest }: PayloadAction<Preferences>) => ({
      hasCompletedOnboarding: true,
      guest,
    }),
    guestTopicsChanged(state, { payload: topics }: PayloadAction<Topic[]>) {
      state.guest.topics = topics;
    },
    guestPreferencesMerged(state) {
      state.guest = initialState.guest;
    },
  },
  selectors: {
    selectHasCompletedOnboarding: (state) => state.hasCompletedOnboarding,
    selectGuestPreferences: (state) => state.guest,
    selectHasGuestPreferences: ({ guest }) => guest.topics.length > 0 || guest.homeZip !== null,
  },
});

export const { onboardingCompleted, guestTopicsChanged, guestPreferencesMerged } = preferencesSlice.actions;
export const { selectHasCompletedOnboarding, selectGuestPreferences, selectHasGuestPreferences } =
  preferencesSlice.selectors;
