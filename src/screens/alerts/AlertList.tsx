import type { WatchAlert } from '@pipit/domain/alertFeed';
import type { EpochMs } from '@pipit/domain/types/common';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { formatDay } from '../../format/time';
import {
  matchesAlertFilter,
  useAlertFeed,
  type AlertFilter,
} from '../../hooks/alerts/useAlertFeed';
import { useMarkAlertsRead } from '../../hooks/alerts/useUnreadAlerts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme/tokens';
import { AlertListFooter } from './AlertListFooter';
import { AlertListItem } from './AlertListItem';
import { OpenSosCards } from './OpenSosCards';

interface AlertListProps {
  filter: AlertFilter;
  readAt: EpochMs;
  onClearFilter: () => void;
}

function occurredOnSameDay(alert: WatchAlert, neighbor?: WatchAlert): boolean {
  return (
    neighbor !== undefined && isSameDay(alert.occurredAt, neighbor.occurredAt)
  );
}

export function AlertList({
  filter,
  readAt,
  onClearFilter,
}: AlertListProps): ReactNode {
  const currentTime = useCurrentTime();
  const feed = useAlertFeed(filter);
  const { alerts } = feed;
  const showsErrorState = alerts.length === 0 && feed.status === 'error';
  const isFiltered = Boolean(filter.types ?? filter.watchId);
  useMarkAlertsRead(alert => matchesAlertFilter(alert, filter));

  return (
    <FlatList
      data={alerts}
      keyExtractor={({ watchId, id }) => `${watchId}/${id}`}
      initialNumToRender={12}
      windowSize={5}
      onEndReachedThreshold={1}
      onEndReached={feed.loadMore}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <OpenSosCards />
          {!showsErrorState && <ConnectionBanner />}
          {/* Adds a gap only when something precedes it. */}
          <View />
        </View>
      }
      ListFooterComponent={
        <AlertListFooter
          feed={feed}
          onClearFilter={isFiltered ? onClearFilter : undefined}
        />
      }
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item, index }) => (
        <AlertListItem
          alert={item}
          dayTitle={
            occurredOnSameDay(item, alerts[index - 1])
              ? undefined
              : formatDay(item.occurredAt, currentTime)
          }
          isLastOfDay={!occurredOnSameDay(item, alerts[index + 1])}
          isUnread={item.createdAt > readAt}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    gap: spacing.lg,
  },
  footer: {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
});
