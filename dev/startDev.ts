import { emulators } from '../firebase.dev.json';
import { connectAdmin } from './backend/connectAdmin';
import { startEmulators } from './backend/startEmulators';
import { startHeartbeat } from './backend/startHeartbeat';
import { startScheduler } from './backend/startScheduler';
import { warmFunctions } from './backend/warmFunctions';
import {
  DEV_ENVIRONMENT,
  getFunctionsUrl,
  LOOPBACK_HOST,
  METRO_PORT,
  PREVIEW_PORT,
} from './environments';
import { startMailServer } from './mail/startMailServer';
import { assertPortsFree } from './prerequisites';
import { startPreviewServer } from './preview/server/startPreviewServer';
import { GUARDIANS } from './seed/guardians';
import { seedFamily, UNPAIRED_IMEI, type SeededWatch } from './seed/seedFamily';
import {
  startSimulatedWatch,
  type SimulatedWatch,
} from './simulator/simulatedWatch';
import { createWatchApiClient } from './simulator/watchApiClient';
import { startProcess, type RunningServer } from './startProcess';

const runningServers: RunningServer[] = [];

function registerServer(server: RunningServer): void {
  runningServers.push(server);
}

async function stopDev(exitCode: number): Promise<void> {
  await Promise.allSettled(runningServers.map(server => server.close()));
  process.exit(exitCode);
}

function startMetro(): Promise<RunningServer> {
  // A debug build reaches Metro and the emulators at the same address.
  const { host } = emulators.functions;
  return startProcess({
    command: 'react-native',
    args: ['start', `--host=${host}`, `--port=${METRO_PORT}`],
    logPath: 'build/metro.log',
    readyMessage: 'Dev server ready',
  });
}

function startWatch({
  credentials,
  hardware,
  destinationId,
}: SeededWatch): SimulatedWatch {
  const client = createWatchApiClient(DEV_ENVIRONMENT, credentials);
  const watch = startSimulatedWatch(client, hardware);
  registerServer(watch);
  if (destinationId) {
    watch.walkToLandmark(destinationId);
  }
  return watch;
}

function printAddresses(): void {
  const logins = GUARDIANS.map(
    ({ email, description }) => `${email} (${description})`,
  );
  console.log(`Pipit is running. Press Ctrl-C to stop.

  Preview         http://${LOOPBACK_HOST}:${PREVIEW_PORT}
  Second phone    http://localhost:${PREVIEW_PORT}
  Test logins     ${logins.join(', ')}
  Unpaired watch  IMEI ${UNPAIRED_IMEI}
  Mail and SMS    http://${LOOPBACK_HOST}:${DEV_ENVIRONMENT.ports.inbox}/messages
  Functions       ${getFunctionsUrl(DEV_ENVIRONMENT)}
  Metro           http://${LOOPBACK_HOST}:${METRO_PORT}
  Logs            build/emulators-dev.log, build/metro.log
`);
}

async function startDev(): Promise<void> {
  await assertPortsFree({ 'the preview': PREVIEW_PORT, Metro: METRO_PORT });
  const environment = DEV_ENVIRONMENT;
  const dependencies = connectAdmin(environment);
  const { auth } = dependencies;
  // Filled after seeding: the preview server starts first, to compile while the emulators start.
  const watches: Record<string, SimulatedWatch> = {};

  await Promise.all(
    [
      startEmulators(environment),
      startMailServer(environment),
      startMetro(),
      startPreviewServer({ environment, auth, logins: GUARDIANS, watches }),
    ].map(startup => startup.then(registerServer)),
  );
  const [seededWatches] = await Promise.all([
    seedFamily(dependencies),
    warmFunctions(environment),
  ]);
  for (const seededWatch of seededWatches) {
    watches[seededWatch.name] = startWatch(seededWatch);
  }
  registerServer(startScheduler(dependencies));
  registerServer(startHeartbeat(environment));
  printAddresses();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopDev(0));
}
startDev().catch((error: Error) => {
  console.error(error.message);
  return stopDev(1);
});
