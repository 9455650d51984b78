import { ALERT_PAGE_SIZE, type WatchAlert } from '@pipit/domain/alertFeed';
import type { Alert, AlertType } from '@pipit/domain/types/alert';
import type { EpochMs } from '@pipit/domain/types/common';
import {
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { commitWrites } from './commitWrites';
import {
  readSnapshot,
  subscribeToDocument,
  subscribeToQuery,
  type Observer,
} from './snapshots';
import { enforceTimeout } from './timeout';
import { getUserRef } from './userService';
import { getWatchCollection } from './watchService';

function getAlertCollection(
  session: Session,
  watchId: string,
): CollectionReference {
  return getWatchCollection(session, watchId, 'alerts');
}

function subscribeToAlerts(
  session: Session,
  watchId: string,
  constraints: QueryConstraint[],
  { onData, onError }: Observer<WatchAlert[]>,
): Unsubscribe {
  return subscribeToQuery<Alert>(
    query(getAlertCollection(session, watchId), ...constraints),
    {
      onData: alerts => onData(alerts.map(alert => ({ ...alert, watchId }))),
      onError,
    },
  );
}

/** Emits the first page of alerts, newest first. */
export function subscribeToRecentAlerts(
  session: Session,
  watchId: string,
  observer: Observer<WatchAlert[]>,
): Unsubscribe {
  const constraints = [orderBy('occurredAt', 'desc'), limit(ALERT_PAGE_SIZE)];
  return subscribeToAlerts(session, watchId, constraints, observer);
}

/** A query of its own, so that no number of newer alerts hides an unacknowledged SOS. */
export function subscribeToOpenSosAlerts(
  session: Session,
  watchId: string,
  observer: Observer<WatchAlert[]>,
): Unsubscribe {
  const constraints = [
    where('type', '==', 'sos'),
    where('acknowledgedBy', '==', null),
  ];
  return subscribeToAlerts(session, watchId, constraints, observer);
}

export function subscribeToAlert(
  session: Session,
  watchId: string,
  alertId: string,
  { onData, onError }: Observer<WatchAlert | null>,
): Unsubscribe {
  return subscribeToDocument<Alert>(
    doc(getAlertCollection(session, watchId), alertId),
    {
      onData: alert => onData(alert && { ...alert, watchId }),
      onError,
    },
  );
}

/** Reads the page after cursor from cursor's watch, restricted to types if given. */
export async function fetchAlertPage(
  session: Session,
  cursor: WatchAlert,
  types?: readonly AlertType[],
): Promise<WatchAlert[]> {
  const { watchId, occurredAt, id } = cursor;
  const pageQuery = query(
    getAlertCollection(session, watchId),
    ...(types ? [where('type', 'in', types)] : []),
    orderBy('occurredAt', 'desc'),
    orderBy(documentId(), 'desc'),
    startAfter(Timestamp.fromMillis(occurredAt), id),
    limit(ALERT_PAGE_SIZE),
  );
  const { docs } = await enforceTimeout(getDocsFromServer(pageQuery));
  return docs.map(snapshot => ({ ...readSnapshot<Alert>(snapshot), watchId }));
}

export function acknowledgeAlert(
  session: Session,
  { watchId, id: alertId }: WatchAlert,
): Promise<void> {
  return callFunction(session, 'acknowledgeAlert', { watchId, alertId });
}

/** Marks every alert with createdAt <= readAt as read. */
export function markAlertsRead(
  session: Session,
  readAt: EpochMs,
): Promise<void> {
  return commitWrites(session, transaction =>
    transaction.update(getUserRef(session), {
      alertsReadAt: Timestamp.fromMillis(readAt),
    }),
  );
}
