import axios, { type AxiosAdapter, AxiosError } from 'axios';

import type { TestDevice } from './testDevice';

const sentRequests: Promise<unknown>[] = [];
let activeAdapter: AxiosAdapter | null = null;

/** Sends the requests of the next app that is launched over HTTP. They fail while `device` is offline. */
export function connectApp(device: TestDevice) {
  const adapter: AxiosAdapter = async (request) => {
    const isDisconnected = () => device.isOffline() || activeAdapter !== adapter;
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    if (isDisconnected()) throw networkError;
    // The server also finishes an aborted request, so `disconnectApp` needs its reply. Axios still rejects it.
    const response = axios.getAdapter('http')({ ...request, signal: undefined });
    sentRequests.push(response);
    await Promise.allSettled([response]);
    // Disconnecting also loses the replies that are in flight.
    if (isDisconnected()) throw networkError;
    return response;
  };
  axios.defaults.adapter = activeAdapter = adapter;
}

/**
 * Waits until the server has answered the app's last request. An unmounted app would otherwise write to the database
 * during its reset, or receive a 401 and overwrite the storage of the next launch.
 */
export async function disconnectApp() {
  activeAdapter = null;
  await Promise.allSettled(sentRequests.splice(0));
}
