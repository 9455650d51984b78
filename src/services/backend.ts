import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the HTTPS functions, without a trailing slash. */
  functionsUrl: string;
}

/** A Backend together with the signed-in user. */
export interface Session extends Backend {
  userId: string;
}

export function createBackend(
  app: FirebaseApp,
  persistence: Persistence,
): Backend {
  const functions = getFunctions(app);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions,
    functionsUrl: `https://${functions.region}-${app.options.projectId}.cloudfunctions.net`,
  };
}
