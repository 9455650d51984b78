import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { getWatchCollection, type WatchRef } from '../runtime/references';
import { readPrimaryGuardian } from './readPrimaryGuardian';

/** The geofences that pass from a departing guardian to the primary, so that their alerts continue. */
export interface GeofenceTransfer {
  geofenceRefs: DocumentReference[];
  primaryId: string;
}

export async function readGeofenceTransfer(
  transaction: Transaction,
  watchRef: WatchRef,
  ownerId: string,
): Promise<GeofenceTransfer> {
  const [geofences, primary] = await Promise.all([
    transaction.get(
      getWatchCollection(watchRef, 'geofences').where('ownerId', '==', ownerId),
    ),
    readPrimaryGuardian(transaction, watchRef),
  ]);
  return {
    geofenceRefs: geofences.docs.map(({ ref }) => ref),
    primaryId: primary.userId,
  };
}

export function transferGeofences(
  transaction: Transaction,
  { geofenceRefs, primaryId }: GeofenceTransfer,
): void {
  for (const geofenceRef of geofenceRefs) {
    transaction.update(geofenceRef, { ownerId: primaryId });
  }
}
