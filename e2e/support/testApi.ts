import { readFileSync } from 'node:fs';
import { Agent } from 'node:http';
import path from 'node:path';

import axios, { type AxiosRequestConfig, create, isAxiosError } from 'axios';

// The server closes a connection after five idle seconds. A process that is busy loading or rendering a screen misses
// the close, and its next request on that connection fails with ECONNRESET.
axios.defaults.httpAgent = new Agent({ keepAlive: false });

// The server encodes each upload, and Jest draws no image, so it sends a thumbnail.
export const TEST_PHOTO_PATH = path.resolve(
  __dirname,
  process.env.JEST_WORKER_ID ? 'thumbnail.jpg' : '../../assets/sell-banner.jpg',
);
export const PORTRAIT_PHOTO_PATH = path.resolve(__dirname, 'portrait.jpg');

/** An axios instance whose requests resolve to the response body. */
type TestClient = Record<'get' | 'delete', (url: string, config?: AxiosRequestConfig) => Promise<any>> &
  Record<'post' | 'put' | 'patch', (url: string, body?: unknown, config?: AxiosRequestConfig) => Promise<any>>;

/** A signed-in client of the API, for arranging data. */
export type TestUser = { id: string; email: string; token: string; client: TestClient };

export type TestApi = ReturnType<typeof connectToTestApi>;

function createClient(baseURL: string, token?: string): TestClient {
  const client = create({ baseURL, adapter: 'http', headers: token ? { Authorization: `Bearer ${token}` } : {} });
  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      if (!isAxiosError(error) || !error.response) throw error;
      throw new Error(
        `${error.config?.url} failed with ${error.response.status}: ${JSON.stringify(error.response.data)}`,
      );
    },
  );
  return client;
}

export function connectToTestApi(url: string) {
  const client = createClient(url);

  return {
    url,
    client,
    async signIn(email = 'rider@example.com', role = 'user'): Promise<TestUser> {
      const { token, profile } = await client.post('/dev/logins', { email, role });
      return { id: profile.id, email, token, client: createClient(url, token) };
    },
    signInAsStaff() {
      return this.signIn('staff@example.com', 'staff');
    },
    async readSignInCode(email: string): Promise<string> {
      return (await client.get('/dev/sign-in-code', { params: { email } })).code;
    },
    runJob: (jobName: string) => client.post(`/dev/jobs/${jobName}`),
    /** Moves every timestamp of one row into the past. */
    backdateRow: (table: string, id: string, seconds: number) => client.post('/dev/backdate', { table, id, seconds }),
    /** Lists the first vehicles of the demo catalog, with one drawn photo for each of `views` (default: four). */
    listDemoVehicles: (vehicleCount: number, views?: string[]) =>
      client.post('/dev/demo-vehicles', views, { params: { vehicle_count: vehicleCount } }),
    /** Empties the database and returns the fake providers to normal. */
    async reset() {
      await client.delete('/dev/rows');
      await client.put('/dev/payment-behavior', { behavior: 'normal' });
      await client.put('/dev/lender-provider', { mode: 'normal' });
    },
  };
}

export async function uploadTestPhoto(user: TestUser, purpose: string, photoPath = TEST_PHOTO_PATH): Promise<string> {
  const formData = new FormData();
  formData.append('file', new File([readFileSync(photoPath)], 'photo.jpg', { type: 'image/jpeg' }));
  formData.append('purpose', purpose);
  return (await user.client.post('/media', formData)).key;
}
