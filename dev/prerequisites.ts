import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST } from './environments';

const INSTALL_INSTRUCTIONS = {
  java: 'The Firestore emulator needs Java 17 or later.',
  firebase: 'Install it with `npm install -g firebase-tools@14`.',
};

export function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(existsSync);
}

export function assertEmulatorsInstalled(): void {
  for (const [name, instruction] of Object.entries(INSTALL_INSTRUCTIONS)) {
    if (!findExecutable(name)) {
      throw new Error(`${name} is not on PATH. ${instruction}`);
    }
  }
}

export async function assertPortsFree(
  portsByServerName: Record<string, number>,
): Promise<void> {
  for (const [serverName, port] of Object.entries(portsByServerName)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${port}, which ${serverName} needs, is in use. Stop the process that listens on it.`,
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}
