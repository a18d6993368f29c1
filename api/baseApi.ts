import { createAction } from '@reduxjs/toolkit';
import { type BaseQueryFn, type CombinedState, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';

import { type ApiError, convertToApiError } from './errors';

const REVALIDATE_AFTER_SECONDS = 15;
// A reply that leaves the store also leaves the offline cache, so it has to outlast the days between two uses.
const KEEP_UNUSED_DATA_SECONDS = 7 * 24 * 60 * 60;

export type ApiRequest = {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
  headers?: Record<string, string>;
};

export type AxiosBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;
export type CachedQueries = CombinedState<Record<never, never>, never, 'api'>['queries'];

export const offlineCacheRestored = createAction<CachedQueries>('api/offlineCacheRestored');

const sendRequest: AxiosBaseQuery = async ({ body, ...request }, { extra, signal }) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  try {
    const response = await httpClient.request({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnMountOrArgChange: REVALIDATE_AFTER_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  keepUnusedDataFor: KEEP_UNUSED_DATA_SECONDS,
  extractRehydrationInfo: (action) =>
    offlineCacheRestored.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as CombinedState<
          never,
          never,
          'api'
        >)
      : undefined,
});
