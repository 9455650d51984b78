import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface RunningServer {
  close(): Promise<void>;
}

interface ProcessOptions {
  command: string;
  args: string[];
  variables?: Record<string, string>;
  logPath: string;
  readyMessage: string;
}

/** Starts a server process with its output in logPath, and resolves when it prints readyMessage. */
export async function startProcess({
  command,
  args,
  variables,
  logPath,
  readyMessage,
}: ProcessOptions): Promise<RunningServer> {
  const child = spawn(command, args, {
    // Its own process group keeps Ctrl-C from reaching it twice, which would orphan the Firebase emulators.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: { ...process.env, ...variables },
  });
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logStream = createWriteStream(logPath);
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  function interruptChild(): void {
    if (!child.killed) {
      child.kill('SIGINT');
    }
  }
  process.once('exit', interruptChild);

  const exit = once(child, 'exit');
  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes(readyMessage)) {
        resolve();
      }
    });
    exit.then(
      ([exitCode]) =>
        reject(
          new Error(`${command} exited with code ${exitCode}; see ${logPath}`),
        ),
      reject,
    );
  });

  return {
    async close() {
      interruptChild();
      await exit;
    },
  };
}
