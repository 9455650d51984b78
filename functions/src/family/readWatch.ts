import type { Watch } from '@pipit/domain/types/watch';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { WatchRef } from '../runtime/references';

/** Returns the Watch document, or throws not-found. */
export async function readWatch(
  transaction: Transaction,
  watchRef: WatchRef,
): Promise<Watch<Timestamp>> {
  const watch = (await transaction.get(watchRef)).data();
  if (!watch) {
    throw new HttpsError('not-found', `Watch ${watchRef.id} does not exist`);
  }
  return watch;
}
