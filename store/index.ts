import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { FLUSH, PERSIST, persistReducer } from 'redux-persist';

import { api } from '@/api/generated/endpoints';
import { createHttpClient } from '@/api/httpClient';
import type { DeviceAdapters } from '@/device';

import { apiUrlConfigured, connectionSlice, selectIsOffline } from './connectionSlice';
import { updateConnectivity } from './connectivity';
import { createDraftFilesTransform } from './draftFilesTransform';
import { migratePersistedState, PERSISTED_STATE_VERSION } from './migrations';
import { outboxSlice } from './outboxSlice';
import { preferencesSlice } from './preferencesSlice';
import { rideSlice } from './rideSlice';
import { sellDraftSlice } from './sellDraftSlice';
import { expireSession } from './session';
import { selectToken, sessionSlice } from './sessionSlice';
import { shopSlice } from './shopSlice';

const rootReducer = combineSlices(
  api,
  connectionSlice,
  outboxSlice,
  preferencesSlice,
  rideSlice,
  sellDraftSlice,
  sessionSlice,
  shopSlice,
);

// A change to the shape of a persisted slice needs a new version and a step in migrations.ts.
const persistConfig = {
  key: 'kickstand',
  version: PERSISTED_STATE_VERSION,
  migrate: migratePersistedState,
  storage: AsyncStorage,
  whitelist: [outboxSlice.name, preferencesSlice.name, rideSlice.name, sellDraftSlice.name],
  // The default timeout would replace a draft with the initial state when storage is slow.
  timeout: 0,
};

type ThunkExtra = { httpClient: AxiosInstance; device: DeviceAdapters };

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(apiUrl: string, device: DeviceAdapters) {
  const httpClient: AxiosInstance = createHttpClient({
    apiUrl,
    getToken: () => selectToken(store.getState()),
    isOffline: () => selectIsOffline(store.getState()),
    onUnauthorized: () => void store.dispatch(expireSession()),
    onReconnected: () => store.dispatch(updateConnectivity(false)),
  });

  const store = configureStore({
    reducer: persistReducer<RootState>(
      { ...persistConfig, transforms: [createDraftFilesTransform(device.files)] },
      rootReducer,
    ),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient, device } },
        // RTK Query's state is large, and immer already freezes all state.
        immutableCheck: false,
        serializableCheck: { ignoredActions: [FLUSH, PERSIST], ignoreState: true, warnAfter: Infinity },
      }).concat(api.middleware),
    // Actions carry request bodies, which can hold a card number or an SSN.
    devTools: false,
  });
  store.dispatch(apiUrlConfigured(apiUrl));
  return store;
}
