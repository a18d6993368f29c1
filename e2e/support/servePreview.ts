import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Playwright's global setup: builds the browser preview and serves it. `REUSE_PREVIEW=1` skips the build. */
export default async function servePreview() {
  if (!process.env.REUSE_PREVIEW) execSync('npm run build:preview');
  const server = createServer(sirv('dev/dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
