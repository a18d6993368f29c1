import { type AxiosInstance, create, isAxiosError } from 'axios';
import axiosRetry from 'axios-retry';

const REQUEST_TIMEOUT_MS = 15_000;

type Options = {
  apiUrl: string;
  getToken: () => string | null;
  onUnauthorized: () => void;
  onSuccess: () => void;
};

export function buildAuthorizationHeader(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export function createHttpClient({ apiUrl, getToken, onUnauthorized, onSuccess }: Options): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // FastAPI reads a list as `type=atv&type=utv`, without brackets.
    paramsSerializer: { indexes: null },
  });

  client.interceptors.request.use((request) => {
    request.headers.set(buildAuthorizationHeader(getToken()));
    return request;
  });

  client.interceptors.response.use(
    (response) => {
      onSuccess();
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
