import { findContainingGeofence } from '@pipit/domain/geofence';
import { MINUTE_MS } from '@pipit/domain/limits';
import type {
  Alert,
  AlertType,
  WatchOffReason,
} from '@pipit/domain/types/alert';
import type { EpochMs } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { StoredGeofence } from '../geofences/readGeofences';
import { enqueueNotification } from '../notifications/outbox';
import { getWatchCollection, type WatchRef } from '../runtime/references';
import type { NotificationKey } from '../runtime/serverDocuments';

/** A connected watch reports at least this often, so anything older was buffered. */
export const DELAY_THRESHOLD_MS = 5 * MINUTE_MS;

export interface NewAlert {
  /** Random when omitted. */
  id?: string;
  type: AlertType;
  occurredAt: EpochMs;
  fix: LocationFix<Timestamp> | null;
  geofence?: StoredGeofence;
  reason?: WatchOffReason;
  expectedAt?: Timestamp;
}

interface AlertContext {
  transaction: Transaction;
  watchRef: WatchRef;
  /** Names the position of an alert that has no geofence of its own. */
  geofences: StoredGeofence[];
  batteryPct: number | null;
  currentTime: EpochMs;
}

function buildAlert(
  { geofences, batteryPct, currentTime }: AlertContext,
  { type, occurredAt, fix, geofence, reason, expectedAt }: NewAlert,
): Alert<Timestamp> {
  const namedGeofence =
    geofence ?? (fix && findContainingGeofence(geofences, fix));
  return {
    type,
    // The watch's clock can be ahead.
    occurredAt: Timestamp.fromMillis(Math.min(occurredAt, currentTime)),
    createdAt: Timestamp.fromMillis(currentTime),
    isDelayed: currentTime - occurredAt > DELAY_THRESHOLD_MS,
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    source: fix?.source ?? null,
    positionRecordedAt: fix?.recordedAt ?? null,
    batteryPct,
    geofenceId: namedGeofence?.id ?? null,
    geofenceName: namedGeofence?.name ?? null,
    reason: reason ?? null,
    expectedAt: expectedAt ?? null,
    receivedByUserIds: [],
    smsDeliveries: {},
    smsSent: false,
    acknowledgedBy: null,
    acknowledgedByLabel: null,
    acknowledgedAt: null,
  };
}

/** Stores every alert, and enqueues a notification for each except those that a newer alert of the same geofence supersedes. */
export function storeAlerts(
  context: AlertContext,
  newAlerts: NewAlert[],
): NotificationKey[] {
  const { transaction, watchRef, currentTime } = context;
  const alerts = getWatchCollection(watchRef, 'alerts');
  const sortedAlerts = newAlerts.toSorted(
    (first, second) => first.occurredAt - second.occurredAt,
  );
  const newestByGeofenceId = new Map(
    sortedAlerts.map(alert => [alert.geofence?.id, alert]),
  );

  const notifications: NotificationKey[] = [];
  for (const alert of sortedAlerts) {
    const alertRef = alert.id ? alerts.doc(alert.id) : alerts.doc();
    transaction.create(alertRef, buildAlert(context, alert));
    if (
      !alert.geofence ||
      newestByGeofenceId.get(alert.geofence.id) === alert
    ) {
      const kind = alert.type === 'sos' ? 'sos' : 'alert';
      notifications.push(
        enqueueNotification(
          transaction,
          watchRef,
          { kind, subjectId: alertRef.id },
          currentTime,
        ),
      );
    }
  }
  return notifications;
}
