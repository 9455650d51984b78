import type { Alert } from './types/alert';
import type { WithId } from './types/common';

export const ALERT_PAGE_SIZE = 20;

export type WatchAlert = WithId<Alert> & { watchId: string };

/** One watch's alerts, newest first. The last one is the cursor of the next page. */
export interface AlertFeed {
  alerts: WatchAlert[];
  hasMore: boolean;
}

export interface MergedAlertFeed {
  alerts: WatchAlert[];
  /** The alert after which its watch's next page must be read to extend `alerts`; undefined at the end. */
  cursor?: WatchAlert;
}

/** Orders alerts as Firestore does: by occurredAt and then by id, both descending. */
export function compareAlerts(first: WatchAlert, second: WatchAlert): number {
  return (
    second.occurredAt - first.occurredAt || (first.id < second.id ? 1 : -1)
  );
}

export function appendAlertPage(
  alerts: WatchAlert[],
  page: WatchAlert[],
): AlertFeed {
  return {
    alerts: [...alerts, ...page],
    hasMore: page.length === ALERT_PAGE_SIZE,
  };
}

/**
 * Continues the live first page with a feed that was paged earlier. When they
 * no longer overlap, alerts may be missing between them, so pagedFeed is discarded.
 */
export function joinAlertFeed(
  firstPage: WatchAlert[],
  pagedFeed?: AlertFeed,
): AlertFeed {
  const liveFeed = appendAlertPage([], firstPage);
  if (!pagedFeed || !liveFeed.hasMore) {
    return liveFeed;
  }
  const overlapIndex = pagedFeed.alerts.findIndex(
    ({ id }) => id === firstPage.at(-1)?.id,
  );
  return overlapIndex === -1
    ? liveFeed
    : {
        ...pagedFeed,
        alerts: [...firstPage, ...pagedFeed.alerts.slice(overlapIndex + 1)],
      };
}

/** Merges the feeds down to the newest of their cursors. Below it, that watch's alerts are unknown. */
export function mergeAlertFeeds(feeds: AlertFeed[]): MergedAlertFeed {
  const alerts = feeds.flatMap(feed => feed.alerts).sort(compareAlerts);
  const cursor = feeds
    .flatMap(feed => (feed.hasMore ? feed.alerts.slice(-1) : []))
    .sort(compareAlerts)
    .at(0);
  return {
    alerts: cursor ? alerts.slice(0, alerts.indexOf(cursor) + 1) : alerts,
    cursor,
  };
}
