import type { CallableRequest } from '@pipit/domain/types/callables';
import type { WithId } from '@pipit/domain/types/common';
import type { Guardianship } from '@pipit/domain/types/family';
import {
  collection,
  getDocsFromServer,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { subscribeToQuery, type Observer } from './snapshots';

type GuardianshipObserver = Observer<WithId<Guardianship>[]>;

export function subscribeToOwnGuardianships(
  { firestore, userId }: Session,
  observer: GuardianshipObserver,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'guardianships'),
      where('userId', '==', userId),
    ),
    observer,
  );
}

/** Reads the user's guardianship into the SDK's cache, so that subscribeToOwnGuardianships emits any change. */
async function refreshOwnGuardianship(
  { firestore, userId }: Session,
  watchId: string,
): Promise<void> {
  await getDocsFromServer(
    query(
      collection(firestore, 'guardianships'),
      where('userId', '==', userId),
      where('watchId', '==', watchId),
    ),
  );
}

export function subscribeToWatchGuardianships(
  session: Session,
  watchId: string,
  { onData, onError }: GuardianshipObserver,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(session.firestore, 'guardianships'),
      where('watchId', '==', watchId),
    ),
    {
      onData,
      onError(error) {
        // When access ends, this denial can arrive without the snapshot that reports
        // the removal. A failed refresh is repeated with the caller's next retry.
        refreshOwnGuardianship(session, watchId).catch(() => {});
        onError(error);
      },
    },
  );
}

export function respondToInvitation(
  session: Session,
  request: CallableRequest<'respondToInvitation'>,
): Promise<void> {
  return callFunction(session, 'respondToInvitation', request);
}

export function inviteGuardian(
  session: Session,
  request: CallableRequest<'inviteGuardian'>,
): Promise<void> {
  return callFunction(session, 'inviteGuardian', request);
}

export function removeGuardian(
  session: Session,
  request: CallableRequest<'removeGuardian'>,
): Promise<void> {
  return callFunction(session, 'removeGuardian', request);
}

export function transferPrimaryRole(
  session: Session,
  request: CallableRequest<'transferPrimaryRole'>,
): Promise<void> {
  return callFunction(session, 'transferPrimaryRole', request);
}
