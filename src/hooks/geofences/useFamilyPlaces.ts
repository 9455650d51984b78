import { getGeofenceCenter } from '@pipit/domain/geofence';
import type { GeofenceIconId } from '@pipit/domain/types/geofence';
import { useMemo } from 'react';
import type { Place } from '../../platform/adapters';
import type { WatchEntry } from '../../store/slices/watchesSlice';
import { useAppSelector } from '../useStore';

export interface FamilyPlace extends Place {
  id: string;
  iconId?: GeofenceIconId;
}

function listPlaces({ watch, geofences = [] }: WatchEntry = {}): FamilyPlace[] {
  if (!watch) {
    return [];
  }
  return geofences.map(geofence => ({
    ...getGeofenceCenter(geofence),
    id: `${watch.id}/${geofence.id}`,
    name: geofence.name,
    description: `${watch.nickname}’s fence`,
    iconId: geofence.iconId,
  }));
}

/** Returns the geofences of all of the user's watches as places, sorted by name. */
export function useFamilyPlaces(): FamilyPlace[] {
  const entries = useAppSelector(state => state.watches.entries);
  return useMemo(
    () =>
      Object.values(entries)
        .flatMap(entry => listPlaces(entry))
        .sort((first, second) => first.name.localeCompare(second.name)),
    [entries],
  );
}
