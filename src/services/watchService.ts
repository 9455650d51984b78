import type { WithId } from '@pipit/domain/types/common';
import type { Media } from '@pipit/domain/types/message';
import type {
  EmergencyContact,
  Watch,
  WatchProfile,
} from '@pipit/domain/types/watch';
import {
  collection,
  doc,
  serverTimestamp,
  type CollectionReference,
  type DocumentReference,
  type Unsubscribe,
} from 'firebase/firestore';
import type { PickedPhoto } from '../platform/adapters';
import type { Backend, Session } from './backend';
import { callFunction } from './callFunction';
import { commitWrites } from './commitWrites';
import {
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
} from './snapshots';

export function getWatchRef(
  { firestore }: Backend,
  watchId: string,
): DocumentReference {
  return doc(firestore, 'watches', watchId);
}

export function getWatchCollection(
  backend: Backend,
  watchId: string,
  name: string,
): CollectionReference {
  return collection(getWatchRef(backend, watchId), name);
}

export function subscribeToWatch(
  session: Session,
  watchId: string,
  observer: Observer<WithId<Watch> | null>,
): Unsubscribe {
  return subscribeToDocument(getWatchRef(session, watchId), observer);
}

/** Emits the contacts in their order, which is their document id. */
export function subscribeToEmergencyContacts(
  session: Session,
  watchId: string,
  observer: Observer<WithId<EmergencyContact>[]>,
): Unsubscribe {
  return subscribeToQuery(
    getWatchCollection(session, watchId, 'emergencyContacts'),
    observer,
  );
}

export function subscribeToPhoto(
  session: Session,
  watchId: string,
  photoUri: string,
  observer: Observer<Media | null>,
): Unsubscribe {
  return subscribeToDocument<Media>(
    doc(getWatchRef(session, watchId), photoUri),
    observer,
  );
}

export interface WatchProfileUpdate extends Partial<
  Omit<WatchProfile, 'photoUri'>
> {
  /** Undefined keeps the current photo; null removes it. */
  photo?: PickedPhoto | null;
}

export function updateWatchProfile(
  session: Session,
  watchId: string,
  { photo, ...fields }: WatchProfileUpdate,
): Promise<void> {
  const watchRef = getWatchRef(session, watchId);
  return commitWrites(session, async transaction => {
    if (photo === undefined) {
      transaction.update(watchRef, fields);
      return;
    }
    const previousPhotoUri: string | null = (
      await transaction.get(watchRef)
    ).get('photoUri');
    if (previousPhotoUri) {
      transaction.delete(doc(watchRef, previousPhotoUri));
    }
    const photoRef = doc(getWatchCollection(session, watchId, 'media'));
    if (photo) {
      transaction.set(photoRef, {
        ...photo,
        ownerId: session.userId,
        kind: 'photo',
        createdAt: serverTimestamp(),
      });
    }
    transaction.update(watchRef, {
      ...fields,
      photoUri: photo && `media/${photoRef.id}`,
    });
  });
}

export function unpairWatch(session: Session, watchId: string): Promise<void> {
  return callFunction(session, 'unpairWatch', { watchId });
}
