import { buildTrack, type Track } from '@pipit/domain/track/buildTrack';
import { getDayRange } from '@pipit/domain/track/dayRange';
import {
  buildTimeline,
  type TimelineEntry,
} from '@pipit/domain/track/timeline';
import type { EpochMs } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import { useCallback, useMemo } from 'react';
import { subscribeToFixes } from '../../services/fixService';
import { useSession } from '../useSession';
import { useSubscription, type SubscriptionResult } from '../useSubscription';
import { useGeofences } from '../useWatch';

export interface DayTrack extends Omit<SubscriptionResult<unknown>, 'data'> {
  /** Has no points unless status is ready. */
  track: Track;
  timeline: TimelineEntry[];
}

/** Returns the live track of the local day that contains time. */
export function useDayTrack(watchId: string, time: EpochMs): DayTrack {
  const session = useSession();
  const geofences = useGeofences(watchId);
  const { status, data, retrySubscription } = useSubscription<LocationFix[]>(
    useCallback(
      observer =>
        subscribeToFixes(session, watchId, getDayRange(time), observer),
      [session, time, watchId],
    ),
  );
  const fixes = status === 'ready' ? data : undefined;
  const track = useMemo(() => buildTrack(fixes ?? []), [fixes]);
  const timeline = useMemo(
    () => buildTimeline(track.points, geofences),
    [geofences, track],
  );
  return { status, track, timeline, retrySubscription };
}
