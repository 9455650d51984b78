import type { Geofence } from '@pipit/domain/types/geofence';
import { useUserId } from '../useSession';
import { useGuardianships } from '../useWatch';

interface GeofenceOwner {
  isOwn: boolean;
  /** "Dad" */
  ownerLabel: string;
}

export function useGeofenceOwner(
  watchId: string,
  { ownerId }: Geofence,
): GeofenceOwner {
  const owner = useGuardianships(watchId).find(
    ({ userId }) => userId === ownerId,
  );
  return {
    isOwn: ownerId === useUserId(),
    ownerLabel: owner?.relationship ?? 'another guardian',
  };
}
