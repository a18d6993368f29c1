import { type AxiosInstance, create, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';

const REQUEST_TIMEOUT_MS = 15_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    wasSentOffline?: boolean;
  }
}

type Options = {
  apiUrl: string;
  getToken: () => string | null;
  isOffline: () => boolean;
  onUnauthorized: () => void;
  /** Called when a request succeeds although the device reported no connection. */
  onReconnected: () => void;
};

export function buildAuthorizationHeader(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createHttpClient({
  apiUrl,
  getToken,
  isOffline,
  onUnauthorized,
  onReconnected,
}: Options): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // FastAPI reads a list as `type=atv&type=utv`, without brackets.
    paramsSerializer: { indexes: null },
  });

  client.interceptors.request.use((request) => {
    request.headers.set(buildAuthorizationHeader(getToken()));
    request.wasSentOffline = isOffline();
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      // The reply to an earlier request can be handled after the connection has dropped.
      if (response.config.wasSentOffline) onReconnected();
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.response?.status === 401) {
        // A late reply to an earlier session must not end the current one.
        const isCurrentSession = error.config?.headers.Authorization === `Bearer ${getToken()}`;
        if (isCurrentSession) onUnauthorized();
      }
      throw error;
    },
  );

  // Only a request that sets its own retry count is retried.
  axiosRetry(client, { retries: 0 });
  return client;
}
