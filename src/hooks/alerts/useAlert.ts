import type { WatchAlert } from '@pipit/domain/alertFeed';
import { useCallback } from 'react';
import { subscribeToAlert } from '../../services/alertService';
import { useSession } from '../useSession';
import { useSubscription, type SubscriptionResult } from '../useSubscription';
import { useStoredAlerts } from './useStoredAlerts';

/** `data` is the offline copy's alert until the server answers, and null when the alert does not exist. */
export function useAlert(
  watchId: string,
  alertId: string,
): SubscriptionResult<WatchAlert | null> {
  const session = useSession();
  const storedAlert = [
    ...useStoredAlerts('openSosAlerts'),
    ...useStoredAlerts('recentAlerts'),
  ].find(alert => alert.watchId === watchId && alert.id === alertId);
  const subscription = useSubscription<WatchAlert | null>(
    useCallback(
      observer => subscribeToAlert(session, watchId, alertId, observer),
      [alertId, session, watchId],
    ),
  );
  return subscription.status === 'ready'
    ? subscription
    : { ...subscription, data: storedAlert ?? subscription.data };
}
