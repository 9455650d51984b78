import type { CallableRequest } from '@pipit/domain/types/callables';
import type { WithId } from '@pipit/domain/types/common';
import type { Guardianship } from '@pipit/domain/types/family';
import { collection, query, where, type Unsubscribe } from 'firebase/firestore';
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

export function subscribeToWatchGuardianships(
  { firestore }: Session,
  watchId: string,
  observer: GuardianshipObserver,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'guardianships'),
      where('watchId', '==', watchId),
    ),
    observer,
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
