import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseOptions } from 'firebase/app';
import type { Backend } from '../src/services/backend';
import { getFunctionsUrl, type Environment } from './environments';

/** Returns the options for initializeApp. The emulators accept any apiKey. */
export function getFirebaseOptions({
  projectId,
}: Environment): FirebaseOptions {
  return { projectId, apiKey: 'demo-api-key' };
}

/** Points backend at the emulators on host. Call it before backend's first request. */
export function connectToEmulators(
  backend: Backend,
  environment: Environment,
  host: string,
): Backend {
  const { ports } = environment;
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return { ...backend, functionsUrl: getFunctionsUrl(environment, host) };
}
