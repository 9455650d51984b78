import type { WithId } from '@pipit/domain/types/common';
import type { AuditEvent } from '@pipit/domain/types/family';
import { limit, orderBy, query, type Unsubscribe } from 'firebase/firestore';
import type { Session } from './backend';
import { subscribeToQuery, type Observer } from './snapshots';
import { getWatchCollection } from './watchService';

/** Emits at most maxCount events, newest first. */
export function subscribeToAuditEvents(
  session: Session,
  watchId: string,
  maxCount: number,
  observer: Observer<WithId<AuditEvent>[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      getWatchCollection(session, watchId, 'auditEvents'),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}
