import {
  disableNetwork,
  enableNetwork,
  onSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Backend, Session } from './backend';
import type { Observer } from './snapshots';
import { getUserRef } from './userService';

/** Restarts the listeners at once. After an outage the SDK's own backoff reaches 60 s. */
export async function reconnectFirestore({
  firestore,
}: Backend): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** Emits whether the listeners receive updates from the server. It shares the profile's listener, so it adds no read. */
export function subscribeToConnection(
  session: Session,
  { onData, onError }: Observer<boolean>,
): Unsubscribe {
  return onSnapshot(
    getUserRef(session),
    { includeMetadataChanges: true },
    snapshot => onData(!snapshot.metadata.fromCache),
    onError,
  );
}
