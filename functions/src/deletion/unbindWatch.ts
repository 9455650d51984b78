import type { AccessRequest, Guardianship } from '@pipit/domain/types/family';
import type { Watch } from '@pipit/domain/types/watch';
import type {
  QueryDocumentSnapshot,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { buildUnpairingEmail } from '../family/emails';
import { getDisplayName } from '../family/guardianship';
import { getCollection, type WatchRef } from '../runtime/references';
import type { Task } from '../tasks/task';

/** A watch and the root documents that refer to it. */
export interface Binding {
  watchRef: WatchRef;
  watch: Watch<Timestamp>;
  guardianships: QueryDocumentSnapshot<Guardianship<Timestamp>>[];
  accessRequests: QueryDocumentSnapshot<AccessRequest<Timestamp>>[];
}

export async function readBinding(
  transaction: Transaction,
  watchRef: WatchRef,
  watch: Watch<Timestamp>,
): Promise<Binding> {
  const { firestore, id } = watchRef;
  const [guardianships, accessRequests] = await Promise.all([
    transaction.get(
      getCollection(firestore, 'guardianships').where('watchId', '==', id),
    ),
    transaction.get(
      getCollection(firestore, 'accessRequests').where('watchId', '==', id),
    ),
  ]);
  return {
    watchRef,
    watch,
    guardianships: guardianships.docs,
    accessRequests: accessRequests.docs,
  };
}

/** Ends all access to a watch or claim and frees its device. The returned tasks delete its data and notify the co-guardians. */
export function unbindWatch(
  transaction: Transaction,
  { watchRef, watch, guardianships, accessRequests }: Binding,
  actor: Pick<Guardianship, 'displayName' | 'email'>,
): Task[] {
  const { firestore, id: watchId } = watchRef;
  // The device of a failed claim may already belong to another family.
  if (watch.bindingState !== 'unbound') {
    const deviceRef = getCollection(firestore, 'devices').doc(watch.imei);
    transaction.update(deviceRef, { watchId: null });
  }
  transaction.delete(watchRef);
  for (const { ref } of [...guardianships, ...accessRequests]) {
    transaction.delete(ref);
  }

  const tasks: Task[] = [{ type: 'delete_watch', watchId }];
  for (const guardianship of guardianships) {
    const { userId, email, role, state } = guardianship.data();
    tasks.push({ type: 'delete_watch_references', watchId, userId });
    if (state === 'active' && role === 'co') {
      tasks.push(
        buildUnpairingEmail(email, getDisplayName(actor), watch.nickname),
      );
    }
  }
  return tasks;
}
