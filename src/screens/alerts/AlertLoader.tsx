import type { WatchAlert } from '@pipit/domain/alertFeed';
import { HISTORY_RETENTION_DAYS } from '@pipit/domain/limits';
import type { ReactNode } from 'react';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonList } from '../../components/Skeleton';
import { useAlert } from '../../hooks/alerts/useAlert';
import { useMarkAlertsRead } from '../../hooks/alerts/useUnreadAlerts';
import { radii } from '../../theme/tokens';

interface AlertLoaderProps {
  watchId: string;
  alertId: string;
  renderAlert: (alert: WatchAlert) => ReactNode;
}

/** The loading, error and deleted states that alert detail and SOS detail share. */
export function AlertLoader({
  watchId,
  alertId,
  renderAlert,
}: AlertLoaderProps): ReactNode {
  const { data: alert, status, retrySubscription } = useAlert(watchId, alertId);
  // Until the server has answered, the store may lack other unread alerts.
  useMarkAlertsRead(({ id }) => status === 'ready' && id === alertId);
  if (alert) {
    return renderAlert(alert);
  }
  return (
    <Screen header={<Header title="Alert" />}>
      {status === 'loading' && (
        <>
          <Skeleton height={280} borderRadius={radii.card} />
          <SkeletonList rowCount={2} />
        </>
      )}
      {status === 'error' && (
        <ErrorState
          title="Couldn’t load this alert"
          onRetry={retrySubscription}
        />
      )}
      {status === 'ready' && (
        <EmptyState
          image={<Illustration name="alerts" />}
          title="This alert is gone"
          message={`Alerts are deleted after ${HISTORY_RETENTION_DAYS} days.`}
        />
      )}
    </Screen>
  );
}
