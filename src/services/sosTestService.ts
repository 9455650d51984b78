import type { SosTest } from '@pipit/domain/types/alert';
import { limit, orderBy, query, type Unsubscribe } from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { subscribeToQuery, type Observer } from './snapshots';
import { getWatchCollection } from './watchService';

export async function sendSosTest(
  session: Session,
  watchId: string,
): Promise<void> {
  await callFunction(session, 'sendSosTest', { watchId });
}

/** Emits null when the watch has no test. */
export function subscribeToLatestSosTest(
  session: Session,
  watchId: string,
  { onData, onError }: Observer<SosTest | null>,
): Unsubscribe {
  return subscribeToQuery<SosTest>(
    query(
      getWatchCollection(session, watchId, 'sosTests'),
      orderBy('createdAt', 'desc'),
      limit(1),
    ),
    { onData: sosTests => onData(sosTests.at(0) ?? null), onError },
  );
}
