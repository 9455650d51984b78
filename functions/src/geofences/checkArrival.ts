import { HOUR_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import { storeAlerts } from '../alerts/storeAlerts';
import { dispatchNotifications } from '../notifications/dispatchNotifications';
import type { Dependencies } from '../runtime/dependencies';
import { deriveDocumentId } from '../runtime/deriveDocumentId';
import {
  getParentWatchRef,
  getWatchCollection,
  type WatchRef,
} from '../runtime/references';
import type { NotificationKey, StoredWatch } from '../runtime/serverDocuments';
import { resolveTimeZone } from '../runtime/timeZone';
import {
  listArrivalOccurrences,
  type ArrivalOccurrence,
} from './arrivalSchedule';
import { getArrivalStatus } from './arrivalStatus';
import type { StoredGeofence } from './readGeofences';

/**
 * The primary guardian changes Watch.timeZone without a function call, so
 * arrivalCheckAt is recomputed at least this often, and each check looks back this far.
 */
const MAX_CHECK_INTERVAL_MS = HOUR_MS;

interface ArrivalContext {
  transaction: Transaction;
  watchRef: WatchRef;
  watch: StoredWatch;
  geofence: StoredGeofence;
  currentTime: EpochMs;
}

async function evaluateOccurrence(
  context: ArrivalContext,
  { localDate, expectedTime }: ArrivalOccurrence,
  minuteOfDay: number,
): Promise<NotificationKey[]> {
  const { transaction, watchRef, watch, geofence, currentTime } = context;
  const status = getArrivalStatus(watch, geofence, expectedTime, currentTime);
  if (status === 'arrived') {
    return [];
  }
  // A change of timeZone can make the same local time occur twice.
  const id = deriveDocumentId(geofence.id, localDate, minuteOfDay);
  const alert = await transaction.get(
    getWatchCollection(watchRef, 'alerts').doc(id),
  );
  if (alert.exists) {
    return [];
  }
  const expectedAt = Timestamp.fromMillis(expectedTime);
  transaction.update(watchRef, {
    awaitedArrivals: FieldValue.arrayUnion({
      geofenceId: geofence.id,
      expectedAt,
    }),
  });
  return storeAlerts(
    { ...context, geofences: [], batteryPct: watch.batteryPct },
    [
      {
        id,
        type: `arrival_${status}`,
        occurredAt: expectedTime,
        fix: watch.latestFix,
        geofence,
        expectedAt,
      },
    ],
  );
}

/** Checks the expected arrival that has become due, if any, and advances arrivalCheckAt. */
export async function checkArrival(
  dependencies: Dependencies,
  geofenceRef: DocumentReference<Geofence<Timestamp>>,
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const watchRef = getParentWatchRef(geofenceRef);
  const notifications = await firestore.runTransaction(async transaction => {
    const geofence = (await transaction.get(geofenceRef)).data();
    const watch = (await transaction.get(watchRef)).data();
    const currentTime = getCurrentTime();
    if (
      !geofence?.arrivalCheckAt ||
      currentTime < geofence.arrivalCheckAt.toMillis()
    ) {
      return [];
    }
    const { expectedArrival, enabled, arrivalCheckAt, updatedAt } = geofence;
    if (!expectedArrival || watch?.bindingState !== 'bound') {
      transaction.update(geofenceRef, { arrivalCheckAt: null });
      return [];
    }

    const occurrences = listArrivalOccurrences(
      expectedArrival,
      resolveTimeZone(watch.timeZone),
      currentTime,
    );
    const uncheckedSince = Math.max(
      updatedAt.toMillis(),
      arrivalCheckAt.toMillis() - MAX_CHECK_INTERVAL_MS,
    );
    const dueOccurrence = occurrences.findLast(
      ({ expectedTime }) =>
        uncheckedSince < expectedTime && expectedTime <= currentTime,
    );
    const context = {
      transaction,
      watchRef,
      watch,
      geofence: { ...geofence, id: geofenceRef.id },
      currentTime,
    };
    const enqueued =
      enabled && dueOccurrence
        ? await evaluateOccurrence(
            context,
            dueOccurrence,
            expectedArrival.minuteOfDay,
          )
        : [];

    const nextCheckTime = Math.min(
      currentTime + MAX_CHECK_INTERVAL_MS,
      ...occurrences
        .map(({ expectedTime }) => expectedTime)
        .filter(time => time > currentTime),
    );
    transaction.update(geofenceRef, {
      arrivalCheckAt: Timestamp.fromMillis(nextCheckTime),
    });
    return enqueued;
  });
  await dispatchNotifications(dependencies, watchRef, notifications);
}
