import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Dependencies } from '../../functions/src/runtime/dependencies';
import {
  DEV_ENVIRONMENT,
  LOOPBACK_HOST,
  type Environment,
} from '../environments';
import { getEmulatorVariables } from './emulatorVariables';
import { createLocalDependencies } from './localDependencies';

/** Returns the dependencies with which this process calls handlers against environment's servers. */
export function connectAdmin(environment: Environment): Dependencies {
  const { projectId, ports } = environment;
  Object.assign(process.env, getEmulatorVariables(environment));
  const app = initializeApp({ projectId }, projectId);
  return createLocalDependencies(getFirestore(app), getAuth(app), ports.smtp);
}

/** Checks first that `npm run dev` is running, because firebase-admin retries a refused connection for minutes. */
export async function connectAdminToRunningDev(): Promise<Dependencies> {
  const address = `${LOOPBACK_HOST}:${DEV_ENVIRONMENT.ports.firestore}`;
  await fetch(`http://${address}`).catch(() => {
    throw new Error(
      `No Firestore emulator listens on ${address}. Start \`npm run dev\` first.`,
    );
  });
  return connectAdmin(DEV_ENVIRONMENT);
}
