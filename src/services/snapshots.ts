import type { WithId } from '@pipit/domain/types/common';
import {
  onSnapshot,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';

export interface Observer<Data> {
  onData: (data: Data) => void;
  /** The subscription has ended when this is called. */
  onError: (error: unknown) => void;
}

export type Subscribe<Data> = (observer: Observer<Data>) => Unsubscribe;

function convertTimestamps(value: unknown): unknown {
  if (value instanceof Timestamp) {
    return value.toMillis();
  }
  if (Array.isArray(value)) {
    return value.map(convertTimestamps);
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, field]) => [
        key,
        convertTimestamps(field),
      ]),
    );
  }
  return value;
}

/** Returns the document's data and id, with each Timestamp as EpochMs. */
export function readSnapshot<Data>(snapshot: DocumentSnapshot): WithId<Data> {
  const data = convertTimestamps(
    snapshot.data({ serverTimestamps: 'estimate' }),
  ) as Data;
  return { ...data, id: snapshot.id };
}

// Firestore's memory cache is empty at launch, so a snapshot that precedes the
// first server response would overwrite the offline copy. Both functions skip it.

/** Emits null when the document does not exist. */
export function subscribeToDocument<Data>(
  reference: DocumentReference,
  observer: Observer<WithId<Data> | null>,
): Unsubscribe {
  let hasServerData = false;
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    snapshot => {
      hasServerData ||= !snapshot.metadata.fromCache;
      if (hasServerData) {
        observer.onData(
          snapshot.exists() ? readSnapshot<Data>(snapshot) : null,
        );
      }
    },
    observer.onError,
  );
}

export function subscribeToQuery<Data>(
  query: Query,
  observer: Observer<WithId<Data>[]>,
): Unsubscribe {
  let hasServerData = false;
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    snapshot => {
      const hasNewData = hasServerData
        ? snapshot.docChanges().length > 0
        : !snapshot.metadata.fromCache;
      if (hasNewData) {
        hasServerData = true;
        observer.onData(snapshot.docs.map(readSnapshot<Data>));
      }
    },
    observer.onError,
  );
}
