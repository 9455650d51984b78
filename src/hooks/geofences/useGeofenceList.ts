import { getInsideState } from '@pipit/domain/geofence';
import { MAX_GEOFENCES } from '@pipit/domain/limits';
import type { WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import { isFixCoarse } from '@pipit/domain/watchStatus';
import { useMemo } from 'react';
import { useAppSelector } from '../useStore';
import { useGeofences, useWatch } from '../useWatch';
import { useWatchStatus } from '../useWatchStatus';

interface GeofenceList {
  isLoaded: boolean;
  isFull: boolean;
  /** Sorted by name. */
  geofences: WithId<Geofence>[];
  containsChild: (geofence: Geofence) => boolean;
}

export function useGeofenceList(watchId: string): GeofenceList {
  const geofences = useGeofences(watchId);
  const { latestFix } = useWatch(watchId);
  const { isPositionCurrent } = useWatchStatus(watchId);
  return {
    isLoaded: useAppSelector(
      state => state.watches.entries[watchId]?.geofences !== undefined,
    ),
    isFull: geofences.length >= MAX_GEOFENCES,
    geofences: useMemo(
      () =>
        [...geofences].sort((first, second) =>
          first.name.localeCompare(second.name),
        ),
      [geofences],
    ),
    containsChild: geofence =>
      isPositionCurrent &&
      latestFix !== null &&
      !isFixCoarse(latestFix) &&
      getInsideState(geofence, latestFix) === 'inside',
  };
}
