import type { CallableRequest } from '@pipit/domain/types/callables';
import type { WithId } from '@pipit/domain/types/common';
import type { AccessRequest } from '@pipit/domain/types/family';
import { collection, query, where, type Unsubscribe } from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { subscribeToQuery, type Observer } from './snapshots';

type AccessRequestObserver = Observer<WithId<AccessRequest>[]>;

export function subscribeToOwnAccessRequests(
  { firestore, userId }: Session,
  observer: AccessRequestObserver,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'accessRequests'),
      where('requesterId', '==', userId),
    ),
    observer,
  );
}

/** Only the primary guardian may subscribe. */
export function subscribeToPendingAccessRequests(
  { firestore }: Session,
  watchId: string,
  observer: AccessRequestObserver,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'accessRequests'),
      where('watchId', '==', watchId),
      where('state', '==', 'pending'),
    ),
    observer,
  );
}

export function requestAccess(
  session: Session,
  request: CallableRequest<'requestAccess'>,
): Promise<void> {
  return callFunction(session, 'requestAccess', request);
}

export function respondToAccessRequest(
  session: Session,
  request: CallableRequest<'respondToAccessRequest'>,
): Promise<void> {
  return callFunction(session, 'respondToAccessRequest', request);
}

export function cancelAccessRequest(
  session: Session,
  requestId: string,
): Promise<void> {
  return callFunction(session, 'cancelAccessRequest', { requestId });
}
