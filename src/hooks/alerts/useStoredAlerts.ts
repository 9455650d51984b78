import { compareAlerts, type WatchAlert } from '@pipit/domain/alertFeed';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { AlertEntry } from '../../store/slices/alertsSlice';
import { useAppSelector } from '../useStore';

/** Omits a watch that is not loaded yet, because an alert is shown with the watch's nickname. */
export function useAlertEntries(): AlertEntry[] {
  return useAppSelector(
    ({ alerts, watches }) =>
      alerts.entries.filter(({ watchId }) => watches.entries[watchId]?.watch),
    shallowEqual,
  );
}

/** Returns the list of that name across all watches, newest first. */
export function useStoredAlerts(
  listName: 'recentAlerts' | 'openSosAlerts',
): WatchAlert[] {
  const entries = useAlertEntries();
  return useMemo(
    () => entries.flatMap(entry => entry[listName] ?? []).sort(compareAlerts),
    [entries, listName],
  );
}
