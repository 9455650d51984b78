import { readFileSync } from 'node:fs';
import { buildFunctions } from '../../scripts/buildFunctions';
import type { Environment } from '../environments';
import { assertEmulatorsInstalled, assertPortsFree } from '../prerequisites';
import { startProcess, type RunningServer } from '../startProcess';

function readEmulatorPorts(configPath: string): Record<string, number> {
  const { emulators } = JSON.parse(readFileSync(configPath, 'utf8'));
  return Object.fromEntries(
    Object.entries<{ port?: number }>(emulators).flatMap(([name, { port }]) =>
      port ? [[`the ${name} emulator`, port]] : [],
    ),
  );
}

/** Builds the functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(
  { name, projectId, ports }: Environment,
  functionsEntryPath: string = 'dev/backend/functionsEntry.ts',
): Promise<RunningServer> {
  const configPath = `firebase.${name}.json`;
  assertEmulatorsInstalled();
  await assertPortsFree(readEmulatorPorts(configPath));
  await buildFunctions(functionsEntryPath, `build/functions-${name}`);
  return startProcess({
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--config=${configPath}`,
      `--project=${projectId}`,
    ],
    variables: {
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      PIPIT_SMTP_PORT: String(ports.smtp),
    },
    logPath: `build/emulators-${name}.log`,
    readyMessage: 'All emulators ready',
  });
}
