import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import axios from 'axios';

import { createHttpClient } from './httpClient';
import { postFormData } from './uploads';

/** Uploads to a server that answers each request with the next of `statuses`. */
async function uploadWithStatuses(statuses: number[], onProgress?: (fraction: number) => void) {
  const server = createServer((request, response) => {
    request
      .resume()
      .on('end', () => response.writeHead(statuses.shift()!, { connection: 'close' }).end('{"key":"abc"}'));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  axios.defaults.adapter = 'http';
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const httpClient = createHttpClient({
    apiUrl,
    getToken: () => null,
    isOffline: () => false,
    onUnauthorized() {},
    onReconnected() {},
  });
  const formData = new FormData();
  formData.append('purpose', 'document');

  return postFormData(httpClient, '/media', formData, { onProgress }).finally(() => server.close());
}

test('retries an upload after a server failure', async () => {
  await expect(uploadWithStatuses([503, 201])).resolves.toEqual({ key: 'abc' });
});

test('does not retry an upload that the server refused', async () => {
  await expect(uploadWithStatuses([413, 201])).rejects.toMatchObject({ status: 413 });
});

test('reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await uploadWithStatuses([201], onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(1);
});
