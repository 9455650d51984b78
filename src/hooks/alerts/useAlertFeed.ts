import {
  ALERT_PAGE_SIZE,
  appendAlertPage,
  joinAlertFeed,
  mergeAlertFeeds,
  type AlertFeed,
  type WatchAlert,
} from '@pipit/domain/alertFeed';
import type { AlertType } from '@pipit/domain/types/alert';
import { useEffect, useEffectEvent, useState } from 'react';
import { fetchAlertPage } from '../../services/alertService';
import { useAction } from '../useAction';
import { useIsConnected, useSyncStatus } from '../useConnection';
import { useSession } from '../useSession';
import { useIsWatchListLoaded, useWatchIds } from '../useWatch';
import { useAlertEntries, useStoredAlerts } from './useStoredAlerts';

/** An undefined field matches every alert. */
export interface AlertFilter {
  types?: readonly AlertType[];
  watchId?: string;
}

export interface AlertFeedResult {
  /** Newest first, without the open SOS alerts. */
  alerts: WatchAlert[];
  /** The state of the alerts that follow `alerts`. */
  status: 'loading' | 'error' | 'idle' | 'complete';
  loadMore: () => void;
  retryLoad: () => void;
}

export function matchesAlertFilter(
  alert: WatchAlert,
  { types, watchId }: AlertFilter,
): boolean {
  return (
    (!types || types.includes(alert.type)) &&
    (!watchId || watchId === alert.watchId)
  );
}

/**
 * Merges the watches' stored first pages, and reads older pages on demand, one
 * watch at a time. Those pages depend on filter: remount the caller when it changes.
 */
export function useAlertFeed(filter: AlertFilter): AlertFeedResult {
  const session = useSession();
  const isConnected = useIsConnected();
  const isWatchListLoaded = useIsWatchListLoaded();
  const { hasSyncFailed, retrySync } = useSyncStatus();
  const watchIds = useWatchIds().filter(
    watchId => !filter.watchId || watchId === filter.watchId,
  );
  const openSosIds = useStoredAlerts('openSosAlerts').map(({ id }) => id);
  const [pagedFeeds, setPagedFeeds] = useState<Record<string, AlertFeed>>({});
  const [requestedCount, setRequestedCount] = useState(ALERT_PAGE_SIZE);

  const feeds: Record<string, AlertFeed> = {};
  for (const { watchId, recentAlerts } of useAlertEntries()) {
    if (recentAlerts && watchIds.includes(watchId)) {
      feeds[watchId] = joinAlertFeed(recentAlerts, pagedFeeds[watchId]);
    }
  }
  const hasFirstPages =
    isWatchListLoaded && watchIds.every(watchId => watchId in feeds);
  const { alerts: mergedAlerts, cursor } = mergeAlertFeeds(
    Object.values(feeds),
  );
  const alerts = mergedAlerts.filter(
    alert =>
      matchesAlertFilter(alert, filter) && !openSosIds.includes(alert.id),
  );

  const paging = useAction(
    async (pageCursor: WatchAlert) => {
      const { watchId } = pageCursor;
      const page = await fetchAlertPage(session, pageCursor, filter.types);
      setPagedFeeds({
        ...pagedFeeds,
        [watchId]: appendAlertPage(feeds[watchId].alerts, page),
      });
    },
    { isErrorInline: true },
  );
  const needsPage =
    hasFirstPages && cursor !== undefined && alerts.length < requestedCount;
  const canFetchPage = isConnected && paging.errorMessage === undefined;
  const fetchPage = useEffectEvent(paging.run);

  useEffect(() => {
    if (needsPage && canFetchPage && !paging.isPending) {
      fetchPage(cursor);
    }
  }, [canFetchPage, cursor, needsPage, paging.isPending]);

  function getStatus(): AlertFeedResult['status'] {
    if (!hasFirstPages) {
      return hasSyncFailed ? 'error' : 'loading';
    }
    if (needsPage) {
      return canFetchPage ? 'loading' : 'error';
    }
    return cursor || alerts.length > requestedCount ? 'idle' : 'complete';
  }

  const visibleAlerts = alerts.slice(0, requestedCount);
  return {
    alerts: visibleAlerts,
    status: getStatus(),
    loadMore: () => setRequestedCount(visibleAlerts.length + ALERT_PAGE_SIZE),
    retryLoad: hasFirstPages ? paging.clearError : retrySync,
  };
}
