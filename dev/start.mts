/** `npm run dev`: prepares the database, then runs the API, the worker, Metro and the browser preview. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

const PORTS = { api: 8000, mailSink: 8025, metro: 8081, preview: 8082 };
const SERVER_COMMAND = 'poetry -C server run python -m dev';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function requireCommand(command: string, failureMessage: string): void {
  if (spawnSync(command, { shell: true }).status !== 0) exitWithMessage(failureMessage);
}

async function requireFreePort(name: string, port: number): Promise<void> {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} (${name}) is in use. Stop its process first.`),
  );
  server.close();
}

/** Prefers a home or office subnet to the addresses of container bridges and VPNs. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .flatMap((info) => (info?.family === 'IPv4' && !info.internal ? info.address : []));
  const findByPrefix = (prefix: string) => addresses.find((address) => address.startsWith(prefix));
  return findByPrefix('192.168.') ?? findByPrefix('10.') ?? addresses[0] ?? 'localhost';
}

requireCommand('poetry --version', 'Poetry is required: https://python-poetry.org/docs/#installation');
requireCommand(
  'poetry -C server run python -c "import aiosmtpd, fastapi"',
  "The server's packages are missing. Run: poetry -C server install",
);
for (const [name, port] of Object.entries(PORTS)) await requireFreePort(name, port);
if (spawnSync(`${SERVER_COMMAND} prepare-database`, { shell: true, stdio: 'inherit' }).status !== 0) process.exit(1);

const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
const apiUrl = `http://${lanAddress}:${PORTS.api}`;

console.log(`
Kickstand
  Browser preview   http://localhost:${PORTS.preview}
  Phone (Metro)     http://${lanAddress}:${PORTS.metro}
  API               ${apiUrl} (reference at /docs)
  Test logins       staff@example.com, rider@example.com. Sign-in codes appear below.
  Demo data         npm run seed
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${SERVER_COMMAND} run-api --host 0.0.0.0 --port ${PORTS.api} --reload`,
      env: { PUBLIC_URL: apiUrl },
    },
    { name: 'worker', command: `${SERVER_COMMAND} run-worker`, env: { PUBLIC_URL: apiUrl } },
    { name: 'preview', command: `expo start --port ${PORTS.preview}`, cwd: 'dev' },
    {
      name: 'phone',
      command: `expo start --port ${PORTS.metro}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
      // Metro keeps the terminal, for its QR code and key commands.
      raw: true,
    },
  ],
  { prefix: 'name', killOthersOn: ['failure', 'success'], successCondition: 'first' },
);
await result.catch(() => (process.exitCode = 1));
