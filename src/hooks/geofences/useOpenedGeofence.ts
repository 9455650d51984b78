import type { WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import { useEffect, useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useGoBackWhen } from '../useGoBackWhen';
import { useGeofences } from '../useWatch';

interface OpenedGeofence {
  /** Undefined for a new geofence. A deleted one keeps its initial value while the screen closes. */
  geofence?: WithId<Geofence>;
  isDeleted: boolean;
}

/** Returns the geofence that a screen shows, and closes the screen when any guardian deletes it. */
export function useOpenedGeofence(
  watchId: string,
  geofenceId?: string,
): OpenedGeofence {
  const showToast = useToast();
  const storedGeofence = useGeofences(watchId).find(
    ({ id }) => id === geofenceId,
  );
  const [initialGeofence] = useState(storedGeofence);
  const isDeleted = initialGeofence !== undefined && !storedGeofence;

  useGoBackWhen(isDeleted);
  useEffect(() => {
    if (isDeleted) {
      showToast('Fence deleted');
    }
  }, [isDeleted, showToast]);

  return { geofence: storedGeofence ?? initialGeofence, isDeleted };
}
