import type { AxiosAdapter } from 'axios';

import { createHttpClient } from './httpClient';

/** Sends a request that succeeds, and returns whether the client reported a reconnection. */
async function sendRequest({ isOfflineAtRequest }: { isOfflineAtRequest: boolean }) {
  let isOffline = isOfflineAtRequest;
  const onReconnected = jest.fn();
  const client = createHttpClient({
    apiUrl: 'http://localhost',
    getToken: () => null,
    isOffline: () => isOffline,
    onUnauthorized() {},
    onReconnected,
  });
  const adapter: AxiosAdapter = async (config) => {
    isOffline = true;
    return { config, data: {}, headers: {}, status: 200, statusText: 'OK' };
  };

  await client.get('/vehicles', { adapter });

  return onReconnected.mock.calls.length > 0;
}

test('the reply to a request sent while offline is a reconnection', async () => {
  expect(await sendRequest({ isOfflineAtRequest: true })).toBe(true);
});

test('the reply to a request sent before going offline is not a reconnection', async () => {
  expect(await sendRequest({ isOfflineAtRequest: false })).toBe(false);
});
