import type { Config } from 'jest';

import { startApiProcess } from './apiProcess';

declare global {
  var stopTestApis: () => Promise<unknown>;
}

/** Jest's global setup: starts one API for each worker. */
export default async function serveJestApis({ maxWorkers }: Config) {
  const apiProcesses = await Promise.all(Array.from({ length: Number(maxWorkers) }, startApiProcess));
  process.env.TEST_API_URLS = apiProcesses.map(({ url }) => url).join();
  globalThis.stopTestApis = () => Promise.all(apiProcesses.map(({ stop }) => stop()));
}
