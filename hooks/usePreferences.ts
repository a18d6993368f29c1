import { useMemo } from 'react';

import { useGetProfileQuery } from '@/api/generated/endpoints';
import { TOPICS } from '@/constants/topics';
import { useAppSelector } from '@/store/hooks';
import { type Preferences, selectGuestPreferences } from '@/store/preferencesSlice';

import { useIsSignedIn } from './useSession';

/** Returns the followed topics and the home ZIP of a guest or a signed-in user. `isLoading` lasts until they are known. */
export function usePreferences(): Preferences & { isLoading: boolean } {
  const guest = useAppSelector(selectGuestPreferences);
  const isSignedIn = useIsSignedIn();
  const { currentData: profile, error } = useGetProfileQuery(undefined, { skip: !isSignedIn });
  const topics = useMemo(
    () => TOPICS.filter((topic) => profile?.topics.includes(topic) || guest.topics.includes(topic)),
    [profile?.topics, guest.topics],
  );
  return { topics, homeZip: profile?.home_zip ?? guest.homeZip, isLoading: isSignedIn && !profile && !error };
}
