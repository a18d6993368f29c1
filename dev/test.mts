/** `npm test`: runs the server's tests, then the app's tests and the browser journeys. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/** Exits if either command fails. The output of `backgroundCommand` is printed last. */
async function runCommandsInParallel(foregroundCommand: string, backgroundCommand: string): Promise<void> {
  const foreground = spawn(foregroundCommand, { shell: true, stdio: 'inherit' });
  const background = spawn(`${backgroundCommand} 2>&1`, { shell: true, stdio: ['ignore', 'pipe', 'inherit'] });
  const [output] = await Promise.all([text(background.stdout), once(background, 'exit'), once(foreground, 'exit')]);
  process.stdout.write(output);

  if (foreground.exitCode === 0 && background.exitCode === 0) return;
  console.error(`Command failed: ${foreground.exitCode === 0 ? backgroundCommand : foregroundCommand}`);
  process.exit(1);
}

// Container images often set this, and each of the tests' Python processes would then compile every module again.
delete process.env.PYTHONDONTWRITEBYTECODE;

// Tests often wait for a server or a timer. The background commands use that idle time.
await runCommandsInParallel('npm run test:server', 'npm run --silent build:preview');
await runCommandsInParallel('npm run test:app', 'REUSE_PREVIEW=1 npm run test:browser -- --workers=1');
