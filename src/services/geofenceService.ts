import { invalidatesInsideState } from '@pipit/domain/geofenceEdit';
import type { WithId } from '@pipit/domain/types/common';
import type { Geofence, GeofenceSettings } from '@pipit/domain/types/geofence';
import {
  doc,
  serverTimestamp,
  type CollectionReference,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { commitWrites } from './commitWrites';
import { subscribeToQuery, type Observer } from './snapshots';
import { getWatchCollection } from './watchService';

function getGeofenceCollection(
  session: Session,
  watchId: string,
): CollectionReference {
  return getWatchCollection(session, watchId, 'geofences');
}

export function subscribeToGeofences(
  session: Session,
  watchId: string,
  observer: Observer<WithId<Geofence>[]>,
): Unsubscribe {
  return subscribeToQuery(getGeofenceCollection(session, watchId), observer);
}

/** The caller chooses geofenceId, so that a retry after a timeout creates no duplicate. */
export function createGeofence(
  session: Session,
  watchId: string,
  geofenceId: string,
  settings: Omit<GeofenceSettings, 'enabled'>,
): Promise<void> {
  return commitWrites(session, transaction =>
    transaction.set(
      doc(getGeofenceCollection(session, watchId), geofenceId),
      {
        ...settings,
        enabled: true,
        ownerId: session.userId,
        insideState: 'unknown',
        ...(settings.expectedArrival && { arrivalCheckAt: serverTimestamp() }),
        updatedAt: serverTimestamp(),
      },
      { merge: true },
    ),
  );
}

export function updateGeofence(
  session: Session,
  watchId: string,
  geofence: WithId<Geofence>,
  changes: Partial<GeofenceSettings>,
): Promise<void> {
  const { expectedArrival } = { ...geofence, ...changes };
  return commitWrites(session, transaction =>
    transaction.update(
      doc(getGeofenceCollection(session, watchId), geofence.id),
      {
        ...changes,
        ...(invalidatesInsideState(geofence, changes) && {
          insideState: 'unknown',
        }),
        ...(expectedArrival && { arrivalCheckAt: serverTimestamp() }),
        updatedAt: serverTimestamp(),
      },
    ),
  );
}

export function deleteGeofence(
  session: Session,
  watchId: string,
  geofenceId: string,
): Promise<void> {
  return callFunction(session, 'deleteGeofence', { watchId, geofenceId });
}
