import { getInsideState } from '@pipit/domain/geofence';
import { HOUR_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { getWatchCollection } from '../runtime/references';
import type { AwaitedArrival } from '../runtime/serverDocuments';
import type { IngestContext } from './ingestContext';

/** A visit later than this is not the arrival that was expected. */
const LATE_ARRIVAL_WINDOW_MS = 12 * HOUR_MS;

/** Follows up a missed or unconfirmed arrival at the first later fix inside its geofence. */
export function detectLateArrivals({
  watch,
  geofences,
  newFixes,
  currentTime,
  watchUpdate,
  newAlerts,
}: IngestContext): void {
  const remainingArrivals: AwaitedArrival[] = [];
  for (const { geofenceId, expectedAt } of watch.awaitedArrivals ?? []) {
    const geofence = geofences.find(({ id }) => id === geofenceId);
    if (
      !geofence ||
      currentTime - expectedAt.toMillis() > LATE_ARRIVAL_WINDOW_MS
    ) {
      continue;
    }
    const fix = newFixes.find(
      newFix =>
        newFix.recordedAt >= expectedAt &&
        getInsideState(geofence, newFix) === 'inside',
    );
    if (fix) {
      newAlerts.push({
        type: 'arrival_late',
        occurredAt: fix.recordedAt.toMillis(),
        fix,
        geofence,
        expectedAt,
      });
    } else {
      remainingArrivals.push({ geofenceId, expectedAt });
    }
  }
  watchUpdate.awaitedArrivals = remainingArrivals;
}

/** After a change of timeZone, makes the arrival checks due so that processDeadlines recomputes them. */
export function rescheduleArrivalChecks({
  transaction,
  watchRef,
  watch,
  geofences,
  currentTime,
  watchUpdate,
}: IngestContext): void {
  if (watch.lastReportTimeZone === watch.timeZone) {
    return;
  }
  watchUpdate.lastReportTimeZone = watch.timeZone;
  for (const { id, arrivalCheckAt } of geofences) {
    if (arrivalCheckAt && arrivalCheckAt.toMillis() > currentTime) {
      transaction.update(getWatchCollection(watchRef, 'geofences').doc(id), {
        arrivalCheckAt: Timestamp.fromMillis(currentTime),
      });
    }
  }
}
