import { HISTORY_RETENTION_DAYS } from '@pipit/domain/limits';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/Skeleton';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { AlertFeedResult } from '../../hooks/alerts/useAlertFeed';
import { useStoredAlerts } from '../../hooks/alerts/useStoredAlerts';

interface AlertListFooterProps {
  feed: AlertFeedResult;
  /** Set while a filter is active. */
  onClearFilter?: () => void;
}

function EmptyAlertList({
  feed,
  onClearFilter,
}: AlertListFooterProps): ReactNode {
  if (feed.status === 'error') {
    return (
      <ErrorState title="Couldn’t load the alerts" onRetry={feed.retryLoad} />
    );
  }
  if (feed.status !== 'complete') {
    return <SkeletonList rowCount={6} />;
  }
  const image = <Illustration name="alerts" />;
  return onClearFilter ? (
    <EmptyState
      image={image}
      title="No matching alerts"
      message={`There were none in the last ${HISTORY_RETENTION_DAYS} days.`}
    >
      <Button
        label="Show all alerts"
        variant="surface"
        onPress={onClearFilter}
      />
    </EmptyState>
  ) : (
    <EmptyState
      image={image}
      title="No alerts yet"
      message="When your child arrives, leaves, runs low on battery or needs you, you’ll see it here."
    />
  );
}

/** The state of the feed, after its rows or in their place. */
export function AlertListFooter(props: AlertListFooterProps): ReactNode {
  const { alerts, status, retryLoad } = props.feed;
  // "No alerts yet" would contradict the card of an open SOS above it.
  const hasOpenSos = useStoredAlerts('openSosAlerts').length > 0;
  if (alerts.length === 0 && !hasOpenSos) {
    return <EmptyAlertList {...props} />;
  }
  if (status === 'error') {
    return (
      <Banner
        icon={CloudOff}
        title="Couldn’t load more alerts"
        action={{ label: 'Retry', onPress: retryLoad }}
      />
    );
  }
  return status === 'complete' ? (
    <Text variant="secondary" color="textSecondary" isCentered>
      {alerts.length === 0 && 'No other alerts to show. '}
      Alerts are kept for {HISTORY_RETENTION_DAYS} days.
    </Text>
  ) : (
    <Spinner />
  );
}
