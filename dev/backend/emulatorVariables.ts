import { LOOPBACK_HOST, type Environment } from '../environments';

/** Returns the environment variables that point firebase-admin at the emulators. */
export function getEmulatorVariables({
  projectId,
  ports,
}: Environment): Record<string, string> {
  return {
    // Without this, Google's auth library probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}
