import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getEmulatorVariables } from '../../dev/backend/emulatorVariables';
import { startEmulators } from '../../dev/backend/startEmulators';
import { TEST_ENVIRONMENT } from '../../dev/environments';
import { startMailServer } from '../../dev/mail/startMailServer';

/** Runs Jest against the test environment's servers, and exits with Jest's exit code. */
export async function runJest(jestArguments: string[]) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(1));
  }
  const servers = await Promise.all([
    startMailServer(TEST_ENVIRONMENT),
    startEmulators(TEST_ENVIRONMENT),
  ]);
  const jest = spawn('jest', jestArguments, {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...getEmulatorVariables(TEST_ENVIRONMENT),
      TZ: 'America/Los_Angeles',
      LC_ALL: 'en_US.UTF-8',
    },
  });
  const [exitCode] = await once(jest, 'exit');
  await Promise.all(servers.map(server => server.close()));
  process.exit(exitCode ?? 1);
}
