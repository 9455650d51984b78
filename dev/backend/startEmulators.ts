import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { buildFunctions } from '../../scripts/buildFunctions';
import type { Environment } from '../environments';

const READY_MESSAGE = 'All emulators ready';

export interface RunningServer {
  close(): Promise<void>;
}

/** Builds the functions and starts the Auth, Firestore and Functions emulators. */
export async function startEmulators(
  { name, projectId, ports }: Environment,
  functionsEntryPath: string = 'dev/backend/functionsEntry.ts',
): Promise<RunningServer> {
  await buildFunctions(functionsEntryPath, `build/functions-${name}`);
  const emulators = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--config=firebase.${name}.json`,
      `--project=${projectId}`,
    ],
    {
      // Its own process group keeps Ctrl-C from reaching the CLI twice, which would orphan the emulators.
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
      env: {
        ...process.env,
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        PIPIT_SMTP_PORT: String(ports.smtp),
      },
    },
  );
  const logPath = `build/emulators-${name}.log`;
  const logStream = createWriteStream(logPath);
  emulators.stdout.pipe(logStream, { end: false });
  emulators.stderr.pipe(logStream, { end: false });
  process.once('exit', () => emulators.kill('SIGINT'));

  const exit = once(emulators, 'exit');
  await new Promise<void>((resolve, reject) => {
    createInterface(emulators.stdout).on('line', line => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      }
    });
    exit.then(
      ([exitCode]) =>
        reject(
          new Error(
            `The emulators exited with code ${exitCode}; see ${logPath}`,
          ),
        ),
      reject,
    );
  });

  return {
    async close() {
      emulators.kill('SIGINT');
      await exit;
    },
  };
}
