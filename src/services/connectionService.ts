import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Backend } from './backend';

/** Restarts the listeners at once. After an outage the SDK's own backoff reaches 60 s. */
export async function reconnectFirestore({
  firestore,
}: Backend): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
