import { useNavigation } from '@react-navigation/native';

import { type ProfileDetail, useGetProfileQuery } from '@/api/generated/endpoints';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectIsSignedIn } from '@/store/sessionSlice';

export function useIsSignedIn(): boolean {
  return useAppSelector(selectIsSignedIn);
}

/** Returns undefined for a guest, and while the profile loads. */
export function useProfile(): ProfileDetail | undefined {
  return useGetProfileQuery(undefined, { skip: !useIsSignedIn() }).currentData;
}

/** Returns a function that runs `action` now, or after a guest has signed in and come back to this screen. */
export function useRequireSignIn(): (action: () => unknown) => unknown {
  const navigation = useNavigation();
  const store = useAppStore();

  return (action) => {
    if (selectIsSignedIn(store.getState())) return action();
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      if (selectIsSignedIn(store.getState())) action();
    });
    navigation.navigate('SignIn');
  };
}
