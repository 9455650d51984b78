import type { WithId } from '@pipit/domain/types/common';
import type {
  CollectionReference,
  DocumentData,
  Firestore,
  QuerySnapshot,
} from 'firebase-admin/firestore';

export function listDocuments<Data>(
  snapshot: QuerySnapshot<Data>,
): WithId<Data>[] {
  return snapshot.docs.map(document => ({
    ...document.data(),
    id: document.id,
  }));
}

/** Returns those of the documents that exist, in the order of ids. reader is Firestore or a Transaction. */
export async function readDocuments<Data extends DocumentData>(
  reader: Pick<Firestore, 'getAll'>,
  collection: CollectionReference<Data>,
  ids: string[],
): Promise<WithId<Data>[]> {
  if (ids.length === 0) {
    return [];
  }
  const snapshots = await reader.getAll(
    ...[...new Set(ids)].map(id => collection.doc(id)),
  );
  return snapshots
    .filter(snapshot => snapshot.exists)
    .map(snapshot => ({ ...(snapshot.data() as Data), id: snapshot.id }));
}
