import type { Firestore } from 'firebase-admin/firestore';
import { getWatchRef } from '../runtime/references';

/** Exceeds the 720 fix buckets of a full history, which the default of 500 would throttle. */
const DELETES_PER_SECOND = 1000;

/** Deletes every document under the watch. */
export async function deleteWatchData(
  firestore: Firestore,
  watchId: string,
): Promise<void> {
  const writer = firestore.bulkWriter({
    throttling: { initialOpsPerSecond: DELETES_PER_SECOND },
  });
  try {
    await firestore.recursiveDelete(getWatchRef(firestore, watchId), writer);
  } finally {
    await writer.close();
  }
}
