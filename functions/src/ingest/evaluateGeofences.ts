import { getInsideState } from '@pipit/domain/geofence';
import type { StoredGeofence } from '../geofences/readGeofences';
import { getWatchCollection } from '../runtime/references';
import type { IngestContext } from './ingestContext';

function evaluateGeofence(
  { transaction, watchRef, newFixes, newAlerts }: IngestContext,
  geofence: StoredGeofence,
): void {
  let update: Pick<StoredGeofence, 'insideState' | 'crossedAt'> | undefined;
  let previousState = geofence.insideState;
  for (const fix of newFixes) {
    const insideState = getInsideState(geofence, fix);
    if (insideState === 'unknown' || insideState === previousState) {
      continue;
    }
    const isCrossing = previousState !== 'unknown';
    const direction = insideState === 'inside' ? 'enter' : 'leave';
    if (isCrossing && [direction, 'both'].includes(geofence.trigger)) {
      newAlerts.push({
        type: `fence_${direction}`,
        occurredAt: fix.recordedAt.toMillis(),
        fix,
        geofence,
      });
    }
    update = { insideState, crossedAt: isCrossing ? fix.recordedAt : null };
    previousState = insideState;
  }
  if (update) {
    transaction.update(
      getWatchCollection(watchRef, 'geofences').doc(geofence.id),
      update,
    );
  }
}

/** Raises an alert for each change of insideState. The first accurate fix only initializes the state. */
export function evaluateGeofences(context: IngestContext): void {
  for (const geofence of context.geofences) {
    evaluateGeofence(context, geofence);
  }
}
