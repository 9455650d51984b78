import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from '../../dev/backend/startEmulators';
import { startHeartbeat } from '../../dev/backend/startHeartbeat';
import type { Environment } from '../../dev/environments';
import { startMailServer } from '../../dev/mail/startMailServer';
import { runScript } from '../../scripts/runScript';
import { checkIndexes } from './checkIndexes';
import { WORKER_ENVIRONMENTS } from './environments';

async function startServers(environment: Environment) {
  const servers = await Promise.all([
    startMailServer(environment),
    startEmulators(environment),
  ]);
  return [...servers, startHeartbeat(environment)];
}

async function runJestWithServers(
  jestArguments: string[],
  signal: AbortSignal,
) {
  // In a run of minutes, Java's optimizing compiler and concurrent collector cost more CPU time than they save.
  process.env.JAVA_TOOL_OPTIONS = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';
  const servers = (
    await Promise.all(WORKER_ENVIRONMENTS.map(startServers))
  ).flat();
  try {
    const jest = spawn('jest', jestArguments, {
      stdio: 'inherit',
      signal,
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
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
  // An interrupt ends Jest only, so that the servers are still closed in order.
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => interruption.abort());
  }
  await runScript(() => runJestWithServers(jestArguments, interruption.signal));
  // If one server failed to start, the others are still listening.
  process.exit();
}
