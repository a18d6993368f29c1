import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { persistStore } from 'redux-persist';

import { baseApi } from '@/api/baseApi';
import type { DeviceAdapters } from '@/device';
import type { AppStore } from '@/store';
import { updateConnectivity } from '@/store/connectivity';
import { restoreOfflineCache, subscribeOfflineCache } from '@/store/offlineCache';
import { unlockEmptyDraft } from '@/store/sellDraft';
import { restoreSession } from '@/store/session';

/** Restores the stored state, then keeps the store informed of the device. Returns true once it is restored. */
export function useStoreLifecycle(store: AppStore, device: DeviceAdapters): boolean {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // Unreadable storage leaves the user signed out or uncached, and must not block the launch.
    void Promise.allSettled([
      new Promise<void>((resolve) => persistStore(store, null, resolve)),
      store.dispatch(restoreSession()).finally(() => store.dispatch(restoreOfflineCache())),
    ]).then(() => {
      // A phone that was restored from a backup has the draft's owner but no token.
      store.dispatch(unlockEmptyDraft());
      setIsRestored(true);
    });
  }, [store]);

  useEffect(() => (isRestored ? subscribeOfflineCache(store) : undefined), [store, isRestored]);

  useEffect(
    () => device.connectivity.subscribe((isOffline) => store.dispatch(updateConnectivity(isOffline))),
    [store, device],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      const { onFocus, onFocusLost } = baseApi.internalActions;
      store.dispatch(status === 'active' ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [store]);

  // Android can unmount the app while its process lives; the reset stops this store's polling and cache timers.
  useEffect(() => () => void store.dispatch(baseApi.util.resetApiState()), [store]);

  return isRestored;
}
