/** `npm test`: runs the server's tests, the app's tests and the browser journeys, and stops at the first that fails. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `commands` in parallel, then exits if one of them has failed. */
async function runCommands(...commands: string[]): Promise<void> {
  const children = commands.map((command) => spawn(command, { shell: true, stdio: 'inherit' }));
  await Promise.all(children.map((child) => once(child, 'exit')));
  if (children.some((child) => child.exitCode !== 0)) process.exit(1);
}

// Container images often set this. The tests start a dozen Python processes, and each would compile every module again.
delete process.env.PYTHONDONTWRITEBYTECODE;

// Alone, each leaves a core idle: pytest waits for PostgreSQL, and Metro starts one worker on two cores.
await runCommands('npm run test:server', 'npm run --silent build:preview');
await runCommands('npm run test:app');
await runCommands('REUSE_PREVIEW=1 npm run test:browser');
