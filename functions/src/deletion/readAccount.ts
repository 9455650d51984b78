import type { AccessRequest, Guardianship } from '@pipit/domain/types/family';
import type { User } from '@pipit/domain/types/user';
import type {
  Firestore,
  QueryDocumentSnapshot,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { requireUser } from '../account/requireUser';
import {
  readGeofenceTransfer,
  type GeofenceTransfer,
} from '../family/geofenceTransfer';
import { readWatch } from '../family/readWatch';
import {
  getCollection,
  getWatchRef,
  type WatchRef,
} from '../runtime/references';
import { readBinding, type Binding } from './unbindWatch';

interface SharedWatch {
  watchRef: WatchRef;
  guardianship: Guardianship<Timestamp>;
  geofenceTransfer: GeofenceTransfer;
}

export interface Account {
  user: User<Timestamp>;
  /** The watches of which the user is the primary guardian or the claimant. */
  bindings: Binding[];
  /** The watches of which the user is an active co-guardian. */
  sharedWatches: SharedWatch[];
  /** The user's rows with role co, in any state. */
  coGuardianships: QueryDocumentSnapshot<Guardianship<Timestamp>>[];
  /** Other users' rows that name the user as their inviter. */
  sentInvitations: QueryDocumentSnapshot<Guardianship<Timestamp>>[];
  accessRequests: QueryDocumentSnapshot<AccessRequest<Timestamp>>[];
}

/** Reads everything that deleteAccount changes: a transaction must finish its reads before it writes. */
export async function readAccount(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<Account> {
  const guardianships = getCollection(firestore, 'guardianships');
  const accessRequests = getCollection(firestore, 'accessRequests');
  const watches = getCollection(firestore, 'watches');
  const user = await requireUser(transaction, firestore, userId);
  const [ownRows, sentInvitations, ownRequests, claims] = await Promise.all([
    transaction.get(guardianships.where('userId', '==', userId)),
    transaction.get(guardianships.where('invitedBy', '==', userId)),
    transaction.get(accessRequests.where('requesterId', '==', userId)),
    transaction.get(watches.where('claimantId', '==', userId)),
  ]);

  const bindings: Binding[] = [];
  const sharedWatches: SharedWatch[] = [];
  for (const claim of claims.docs) {
    bindings.push(await readBinding(transaction, claim.ref, claim.data()));
  }
  for (const row of ownRows.docs) {
    const guardianship = row.data();
    const watchRef = getWatchRef(firestore, guardianship.watchId);
    if (guardianship.role === 'primary') {
      const watch = await readWatch(transaction, watchRef);
      bindings.push(await readBinding(transaction, watchRef, watch));
    } else if (guardianship.state === 'active') {
      const geofenceTransfer = await readGeofenceTransfer(
        transaction,
        watchRef,
        userId,
      );
      sharedWatches.push({ watchRef, guardianship, geofenceTransfer });
    }
  }

  return {
    user,
    bindings,
    sharedWatches,
    coGuardianships: ownRows.docs.filter(row => row.data().role === 'co'),
    sentInvitations: sentInvitations.docs,
    accessRequests: ownRequests.docs,
  };
}
