import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getEmulatorVariables } from '../../dev/backend/emulatorVariables';
import { startEmulators } from '../../dev/backend/startEmulators';
import { startHeartbeat } from '../../dev/backend/startHeartbeat';
import { TEST_ENVIRONMENT } from '../../dev/environments';
import { startMailServer } from '../../dev/mail/startMailServer';
import { runScript } from '../../scripts/runScript';
import { checkIndexes } from './checkIndexes';
import { resetProjectIds } from './projectRegistry';

async function runJestWithServers(jestArguments: string[]) {
  const servers = await Promise.all([
    startMailServer(TEST_ENVIRONMENT),
    startEmulators(TEST_ENVIRONMENT),
  ]);
  servers.push(startHeartbeat(TEST_ENVIRONMENT));
  try {
    resetProjectIds();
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
    process.exitCode = exitCode ?? 1;
    await checkIndexes();
  } finally {
    await Promise.all(servers.map(server => server.close()));
  }
}

/** Runs Jest against the test environment's servers. The exit code is nonzero if a test fails or a query lacks its index. */
export async function runJest(jestArguments: string[]) {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(1));
  }
  await runScript(() => runJestWithServers(jestArguments));
  // If one server failed to start, the other is still listening.
  process.exit();
}
