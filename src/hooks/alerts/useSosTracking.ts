import type { WatchAlert } from '@pipit/domain/alertFeed';
import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import type { Coordinate } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import { isFixCoarse } from '@pipit/domain/watchStatus';
import { useCallback, useMemo } from 'react';
import {
  describeSosStatus,
  getLivePeriodEndTime,
  type SosStatus,
} from '../../format/sos';
import { subscribeToFixes } from '../../services/fixService';
import { useCurrentTime } from '../useCurrentTime';
import { useSession } from '../useSession';
import { useSubscription } from '../useSubscription';
import { useGeofences, useWatch } from '../useWatch';

/** Includes the fix that the watch recorded just before the key press. */
const TRAIL_LEAD_TIME_MS = MINUTE_MS;

export interface SosTracking extends SosStatus {
  trail: Coordinate[];
}

export function useSosTracking(alert: WatchAlert): SosTracking {
  const { watchId } = alert;
  const session = useSession();
  const startTime = alert.occurredAt - TRAIL_LEAD_TIME_MS;
  const endTime = getLivePeriodEndTime(alert);
  const { data: fixes } = useSubscription<LocationFix[]>(
    useCallback(
      observer =>
        subscribeToFixes(session, watchId, { startTime, endTime }, observer),
      [endTime, session, startTime, watchId],
    ),
  );
  const status = describeSosStatus({
    alert,
    watch: useWatch(watchId),
    geofences: useGeofences(watchId),
    trailFixes: fixes ?? [],
    currentTime: useCurrentTime(SECOND_MS),
  });
  return {
    ...status,
    trail: useMemo(
      () => fixes?.filter(fix => !isFixCoarse(fix)) ?? [],
      [fixes],
    ),
  };
}
