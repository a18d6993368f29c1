import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export type ConnectivityAdapter = {
  /** Calls `listener` when connectivity changes, and returns a function that unsubscribes. */
  subscribe: (listener: (isOffline: boolean) => void) => () => void;
};

// The default reachability check requests a third-party URL, and only `isConnected` is used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: ConnectivityAdapter = {
  subscribe(listener) {
    // `isConnected` is null at launch, and can be stale after the app returns from the background.
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected === false));
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
