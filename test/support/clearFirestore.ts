import { waitUntil } from './fixtures/waitUntil';

/** Deletes every document of projectId. The emulator refuses while a listener is closing, so the request is repeated. */
export async function clearFirestore(projectId: string) {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
  await waitUntil(async () => (await fetch(url, { method: 'DELETE' })).ok);
}
