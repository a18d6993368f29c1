import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Starts the real API, with the fake providers, on an empty database of its own. */
export async function startApiProcess() {
  const server = spawn('poetry', ['run', 'python', '-m', 'dev', 'run-ephemeral-api'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const [url] = await Promise.race([once(createInterface(server.stdout), 'line'), exit]);
  if (typeof url !== 'string') throw new Error(`The test API exited with code ${url}`);
  return {
    url,
    async stop() {
      server.stdin.end();
      await exit;
    },
  };
}
