import { describeWatchStatus, type WatchStatus } from '../format/watchStatus';
import { useSyncStatus } from './useConnection';
import { useCurrentTime } from './useCurrentTime';
import { useGeofences, useWatch } from './useWatch';

export function useWatchStatus(
  watchId: string,
  hasRefreshFailed: boolean = false,
): WatchStatus {
  const isReachable = !useSyncStatus().hasSyncFailed && !hasRefreshFailed;
  return describeWatchStatus(
    useWatch(watchId),
    useGeofences(watchId),
    useCurrentTime(),
    isReachable,
  );
}
