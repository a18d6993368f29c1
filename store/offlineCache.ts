import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { type CachedQueries, offlineCacheRestored } from '@/api/baseApi';
import { OFFLINE_ENDPOINTS } from '@/constants/offlineEndpoints';

import type { AppStore, AppThunk } from '.';

const STORAGE_KEY = 'offline-cache';
// A release that changes the shape of a cached reply increments this, which discards the stored cache.
const CACHE_VERSION = 1;
// Android's async storage cannot read a value above 2 MB.
const MAX_CACHE_CHARACTERS = 1_000_000;
const SAVE_DELAY_MS = 1_000;

type StoredCache = { version: number; queries: CachedQueries };

/** Returns the most recently fetched entries that may be stored and that fit the size limit. */
export function pickOfflineQueries(queries: CachedQueries): CachedQueries {
  const entries = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined && OFFLINE_ENDPOINTS.includes(query.endpointName ?? ''))
    .sort(([, first], [, second]) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0));

  const pickedEntries = [];
  let characterCount = 0;
  for (const [cacheKey, query] of entries) {
    characterCount += JSON.stringify(query).length;
    if (characterCount > MAX_CACHE_CHARACTERS) break;
    // RTK Query restores only settled entries, and refetches one with an old timestamp when it is next shown.
    pickedEntries.push([
      cacheKey,
      { ...query, status: QueryStatus.fulfilled, error: undefined, fulfilledTimeStamp: 0 },
    ]);
  }
  return Object.fromEntries(pickedEntries);
}

export function restoreOfflineCache(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const cache: StoredCache | null = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
    if (cache?.version === CACHE_VERSION) dispatch(offlineCacheRestored(cache.queries));
  };
}

export function deleteOfflineCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Saves the cache shortly after each change, and returns a function that stops saving. */
export function subscribeOfflineCache(store: AppStore): () => void {
  let latestQueries = store.getState().api.queries;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveCache() {
    const cache: StoredCache = { version: CACHE_VERSION, queries: pickOfflineQueries(latestQueries) };
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(cache));
  }

  const unsubscribe = store.subscribe(() => {
    if (store.getState().api.queries === latestQueries) return;
    latestQueries = store.getState().api.queries;
    clearTimeout(timer);
    timer = setTimeout(saveCache, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
