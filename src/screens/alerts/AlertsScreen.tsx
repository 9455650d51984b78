import { useState, type ReactNode } from 'react';
import { LargeHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { AlertFilter } from '../../hooks/alerts/useAlertFeed';
import { useAlertEntries } from '../../hooks/alerts/useStoredAlerts';
import { useAlertsReadAtBeforeVisit } from '../../hooks/alerts/useUnreadAlerts';
import { AlertList } from './AlertList';
import { AlertTypeFilter } from './AlertTypeFilter';
import { ChildFilter } from './ChildFilter';

export function AlertsScreen(): ReactNode {
  const readAt = useAlertsReadAtBeforeVisit();
  const watchIds = useAlertEntries().map(({ watchId }) => watchId);
  const [filter, setFilter] = useState<AlertFilter>({});
  const hasChildFilter = watchIds.length > 1;
  // The selection lapses when the user loses access to that watch.
  const selectedWatchId = watchIds.find(
    watchId => hasChildFilter && watchId === filter.watchId,
  );

  const childFilter = hasChildFilter && (
    <ChildFilter
      watchIds={watchIds}
      value={selectedWatchId}
      onChange={watchId => setFilter({ ...filter, watchId })}
    />
  );
  return (
    <Screen
      header={<LargeHeader title="Alerts" action={childFilter} />}
      isScrollable={false}
    >
      <AlertTypeFilter
        value={filter.types}
        onChange={types => setFilter({ ...filter, types })}
      />
      <AlertList
        key={`${selectedWatchId} ${filter.types}`}
        filter={{ ...filter, watchId: selectedWatchId }}
        readAt={readAt}
        onClearFilter={() => setFilter({})}
      />
    </Screen>
  );
}
