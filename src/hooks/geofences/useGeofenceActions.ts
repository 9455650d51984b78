import type { WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import { deleteGeofence, updateGeofence } from '../../services/geofenceService';
import { useAction, type Action } from '../useAction';
import { useOptimisticValue } from '../useOptimisticValue';
import { useSession } from '../useSession';

/** Returns the geofence's `enabled` value and its change handler. */
export function useGeofenceToggle(
  watchId: string,
  geofence: WithId<Geofence>,
): [boolean, (enabled: boolean) => void] {
  const session = useSession();
  const update = useAction((enabled: boolean) =>
    updateGeofence(session, watchId, geofence, { enabled }),
  );
  return useOptimisticValue(geofence.enabled, update.run);
}

export function useGeofenceDeletion(
  watchId: string,
  geofenceId: string,
): Action {
  const session = useSession();
  return useAction(() => deleteGeofence(session, watchId, geofenceId));
}
