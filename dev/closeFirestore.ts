import { doc, getDocFromServer, terminate } from 'firebase/firestore';
import type { Backend } from '../src/services/backend';
import { enforceTimeout } from '../src/services/timeout';

const FLUSH_TIMEOUT_MS = 2000;

/**
 * Terminates a client whose listeners were just unsubscribed. The emulator keeps
 * the listeners of a closed stream and runs their queries again at later commits,
 * so the removals must reach it first. A read on the same stream waits for them.
 */
export async function closeFirestore({ firestore }: Backend): Promise<void> {
  const read = getDocFromServer(doc(firestore, 'emulator/flush'));
  // The rules deny the read, and an offline client gets no response.
  await enforceTimeout(read, FLUSH_TIMEOUT_MS).catch(() => {});
  await terminate(firestore);
}
