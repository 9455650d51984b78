import type { WatchAlert } from '@pipit/domain/alertFeed';
import type { EpochMs } from '@pipit/domain/types/common';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { markAlertsRead } from '../../services/alertService';
import { requestWithRetry } from '../../services/retry';
import { useIsConnected } from '../useConnection';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useSession } from '../useSession';
import { useAppSelector } from '../useStore';
import { useStoredAlerts } from './useStoredAlerts';

/** An alert is unread when its createdAt is later, so a delayed alert is unread however old its event is. */
export function useAlertsReadAt(): EpochMs {
  return useAppSelector(state => state.account.profile?.alertsReadAt ?? 0);
}

/** Returns alertsReadAt as it was when the caller's tab was selected, so that unread marks last for the visit. */
export function useAlertsReadAtBeforeVisit(): EpochMs {
  const readAt = useAlertsReadAt();
  const { key } = useRoute();
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index].key === key,
  );
  const [readAtBeforeVisit, setReadAtBeforeVisit] = useState(readAt);
  if (!isTabSelected && readAtBeforeVisit !== readAt) {
    setReadAtBeforeVisit(readAt);
  }
  return readAtBeforeVisit;
}

export function useUnreadAlerts(): WatchAlert[] {
  const readAt = useAlertsReadAt();
  return useStoredAlerts('recentAlerts').filter(
    ({ createdAt }) => createdAt > readAt,
  );
}

/** Advances alertsReadAt while the focused screen displays every unread alert. */
export function useMarkAlertsRead(
  isDisplayed: (alert: WatchAlert) => boolean,
): void {
  const session = useSession();
  const isScreenVisible = useIsScreenVisible();
  const isConnected = useIsConnected();
  const unreadAlerts = useUnreadAlerts();
  const newestCreatedAt = Math.max(
    ...unreadAlerts.map(({ createdAt }) => createdAt),
  );
  const shouldMark =
    isScreenVisible &&
    isConnected &&
    unreadAlerts.length > 0 &&
    unreadAlerts.every(isDisplayed);

  useEffect(() => {
    if (shouldMark) {
      return requestWithRetry(() => markAlertsRead(session, newestCreatedAt));
    }
  }, [newestCreatedAt, session, shouldMark]);
}
