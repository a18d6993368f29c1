import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { type AxiosInstance, create, isAxiosError } from 'axios';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export const TEST_PHOTO_PATH = path.resolve(__dirname, '../../assets/sell-banner.jpg');

/** A signed-in client of the API, for arranging data. Requests resolve to the response body. */
export type TestUser = { id: string; email: string; token: string; client: AxiosInstance };

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

function createClient(baseURL: string, token?: string) {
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

/** Starts the real API, with the fake providers, on an empty database of its own. */
export async function startTestApi() {
  const server = spawn('poetry', ['run', 'python', '-m', 'dev', 'run-ephemeral-api'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const [url] = await Promise.race([once(createInterface(server.stdout), 'line'), exit]);
  if (typeof url !== 'string') throw new Error(`The test API exited with code ${url}`);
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
    /** Lists the first vehicles of the demo catalog, with their drawn photos. */
    listDemoVehicles: (vehicleCount: number) =>
      client.post('/dev/demo-vehicles', null, { params: { vehicle_count: vehicleCount } }),
    deleteAllRows: () => client.delete('/dev/rows'),
    async stop() {
      server.stdin.end();
      await exit;
    },
  };
}

export async function uploadTestPhoto(user: TestUser, purpose: string): Promise<string> {
  const formData = new FormData();
  formData.append('file', new File([readFileSync(TEST_PHOTO_PATH)], 'photo.jpg', { type: 'image/jpeg' }));
  formData.append('purpose', purpose);
  return (await user.client.post('/media', formData)).key;
}
