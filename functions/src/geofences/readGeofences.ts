import type { WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { listDocuments } from '../runtime/readDocuments';
import { getWatchCollection, type WatchRef } from '../runtime/references';

export type StoredGeofence = WithId<Geofence<Timestamp>>;

/**
 * The query has no limit. Only the app can enforce MAX_GEOFENCES, and two
 * guardians who save at once can exceed it; every saved geofence must alert.
 */
export async function readEnabledGeofences(
  transaction: Transaction,
  watchRef: WatchRef,
): Promise<StoredGeofence[]> {
  return listDocuments(
    await transaction.get(
      getWatchCollection(watchRef, 'geofences').where('enabled', '==', true),
    ),
  );
}
