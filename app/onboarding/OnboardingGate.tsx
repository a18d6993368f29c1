import { type ReactNode, useEffect } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsSignedIn } from '@/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { mergeGuestPreferences } from '@/store/preferences';
import { selectHasCompletedOnboarding, selectHasGuestPreferences } from '@/store/preferencesSlice';

import { OnboardingScreen } from './OnboardingScreen';

/** Shows onboarding once in place of `children`, and moves a guest's choices to their profile when they sign in. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const hasCompletedOnboarding = useAppSelector(selectHasCompletedOnboarding);
  const hasGuestPreferences = useAppSelector(selectHasGuestPreferences);
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const shouldMerge = hasCompletedOnboarding && hasGuestPreferences && isSignedIn && !isOffline;

  useEffect(() => {
    if (shouldMerge) void dispatch(mergeGuestPreferences());
  }, [dispatch, shouldMerge]);

  return hasCompletedOnboarding ? children : <OnboardingScreen />;
}
