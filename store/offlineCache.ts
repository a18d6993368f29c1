import AsyncStorage from '@react-native-async-storage/async-storage';
import { type InfiniteData, QueryStatus } from '@reduxjs/toolkit/query';

import { type CachedQueries, offlineCacheRestored } from '@/api/baseApi';
import { OFFLINE_ENDPOINTS, PUBLIC_OFFLINE_ENDPOINTS } from '@/constants/offlineEndpoints';

import type { AppStore, AppThunk } from '.';
import { selectIsSignedIn } from './sessionSlice';

const STORAGE_KEY = 'offline-cache';
// A release that changes the shape of a cached reply increments this, which discards the stored cache.
const CACHE_VERSION = 2;
// Android's async storage cannot read a value above 2 MB.
export const MAX_CACHE_CHARACTERS = 1_000_000;
// One long scroll must not use the whole limit.
export const MAX_PAGE_COUNT = 5;
// RTK Query takes 0 to mean that the entry was never fetched.
const STALE_TIMESTAMP = 1;
const SAVE_DELAY_MS = 1_000;

type StoredCache = { version: number; queries: CachedQueries };

function isPagedData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Returns the most recently fetched entries that may be stored and that fit the size limit. */
export function pickOfflineQueries(queries: CachedQueries): CachedQueries {
  const entries = Object.entries(queries)
    .filter(([, query]) => query?.data !== undefined && OFFLINE_ENDPOINTS.includes(query.endpointName ?? ''))
    .sort(([, first], [, second]) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0));

  const pickedEntries = [];
  let characterCount = 0;
  for (const [cacheKey, query] of entries) {
    // RTK Query restores only settled entries, and refetches one with an old timestamp when it is next shown.
    const settledFields = { status: QueryStatus.fulfilled, error: undefined, fulfilledTimeStamp: STALE_TIMESTAMP };
    const entry = [cacheKey, { ...query, ...settledFields, data: limitPages(query?.data) }];
    const entryLength = JSON.stringify(entry).length;
    if (characterCount + entryLength > MAX_CACHE_CHARACTERS) continue;
    characterCount += entryLength;
    pickedEntries.push(entry);
  }
  return Object.fromEntries(pickedEntries);
}

/** Runs after `restoreSession`. If the token has been lost, its user's replies are left out. */
export function restoreOfflineCache(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cache: StoredCache | null = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
    if (cache?.version !== CACHE_VERSION) return;
    const endpoints = selectIsSignedIn(getState()) ? OFFLINE_ENDPOINTS : PUBLIC_OFFLINE_ENDPOINTS;
    const entries = Object.entries(cache.queries).filter(([, query]) => endpoints.includes(query?.endpointName ?? ''));
    dispatch(offlineCacheRestored(Object.fromEntries(entries)));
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
    // On a full disk the app carries on without a newer cache.
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(cache)).catch(() => undefined);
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
