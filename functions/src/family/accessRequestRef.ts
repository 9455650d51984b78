import type { AccessRequest } from '@pipit/domain/types/family';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { getCollection, type WatchRef } from '../runtime/references';

/** The id limits a user to one request per watch. */
export function getAccessRequestRef(
  watchRef: WatchRef,
  requesterId: string,
): DocumentReference<AccessRequest<Timestamp>> {
  return getCollection(watchRef.firestore, 'accessRequests').doc(
    `${watchRef.id}_${requesterId}`,
  );
}
