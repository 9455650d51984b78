import { MAX_GEOFENCES } from '@pipit/domain/limits';
import { MIN_STOP_DURATION_MS } from '@pipit/domain/track/stops';
import type { TimelineEntry } from '@pipit/domain/track/timeline';
import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { RowDivider } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format/time';
import { formatOutlierNote } from '../../format/track';
import type { TrackReplay } from '../../hooks/track/useTrackReplay';
import { useSyncStatus } from '../../hooks/useConnection';
import { useGeofences } from '../../hooks/useWatch';
import { spacing } from '../../theme/tokens';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  watchId: string;
  replay: TrackReplay;
  /** Scrolls with the rows. */
  header: ReactNode;
}

/** The day's stops and gaps. It scrolls to the selected one. */
export function Timeline({
  watchId,
  replay: { track, timeline, selectedEntry, selectEntry },
  header,
}: TimelineProps): ReactNode {
  const navigation = useNavigation();
  const { hasSyncFailed } = useSyncStatus();
  const hasGeofenceCapacity = useGeofences(watchId).length < MAX_GEOFENCES;
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedRowRef = useRef<View>(null);

  useEffect(() => {
    if (contentRef.current) {
      selectedRowRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y, animated }),
      );
    }
  }, [animated, selectedEntry?.id]);

  function renderEntry(entry: TimelineEntry, index: number): ReactNode {
    const isSelected = entry === selectedEntry;
    const canAddGeofence =
      isSelected &&
      entry.kind === 'stop' &&
      !entry.geofence &&
      hasGeofenceCapacity;
    return (
      <View
        key={entry.id}
        ref={isSelected ? selectedRowRef : null}
        collapsable={false}
      >
        {index > 0 && <RowDivider />}
        <TimelineRow
          entry={entry}
          isSelected={isSelected}
          onSelect={() => selectEntry(entry)}
          onAddGeofence={
            canAddGeofence
              ? () =>
                  navigation.navigate('GeofenceEditor', {
                    watchId,
                    center: entry.coordinate,
                  })
              : undefined
          }
        />
      </View>
    );
  }

  return (
    <ScrollView ref={scrollViewRef}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {header}
        {hasSyncFailed && (
          <View style={styles.banner}>
            <ConnectionBanner message="This track may be out of date." />
          </View>
        )}
        {timeline.map(renderEntry)}
        {timeline.length === 0 && track.points.length > 1 && (
          <View style={styles.row}>
            <ListRow
              icon={Footprints}
              tone="info"
              title="On the move"
              subtitle={`No stops of ${formatDuration(MIN_STOP_DURATION_MS)} or more`}
            />
          </View>
        )}
        {track.outlierCount > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {formatOutlierNote(track.outlierCount)}
          </Text>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  banner: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.xs },
  note: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
