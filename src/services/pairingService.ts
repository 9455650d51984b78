import type { PairWatchRequest } from '@pipit/domain/types/callables';
import type { WithId } from '@pipit/domain/types/common';
import type { Watch } from '@pipit/domain/types/watch';
import { collection, query, where, type Unsubscribe } from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { subscribeToQuery, type Observer } from './snapshots';

/** Creates a pending claim and resolves to its watchId. */
export async function pairWatch(
  session: Session,
  request: PairWatchRequest,
): Promise<string> {
  return (await callFunction(session, 'pairWatch', request)).watchId;
}

/** Emits the user's pending and failed claims. */
export function subscribeToClaims(
  { firestore, userId }: Session,
  observer: Observer<WithId<Watch>[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(collection(firestore, 'watches'), where('claimantId', '==', userId)),
    observer,
  );
}
