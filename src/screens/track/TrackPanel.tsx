import type { TrackPoint } from '@pipit/domain/track/stops';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton, SkeletonRow } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatTime } from '../../format/time';
import type { TrackReplay } from '../../hooks/track/useTrackReplay';
import { radii, sizes, spacing } from '../../theme/tokens';
import { PlaybackControls } from './PlaybackControls';
import { Timeline } from './Timeline';

/** At a font scale of 1. */
const MIN_FIXED_HEADER_PANEL_HEIGHT = 230;

interface TrackPanelProps {
  watchId: string;
  replay: TrackReplay;
  height: number;
}

/** Unlike MapPanel, it keeps its height from day to day, and its controls scroll only if they would fill it. */
export function TrackPanel({
  watchId,
  replay,
  height,
}: TrackPanelProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  const { fontScale } = useWindowDimensions();
  const { status, track, playback } = replay;
  if (status === 'loading') {
    return (
      <View style={[styles.panel, { height }]}>
        <TrackSkeleton />
      </View>
    );
  }
  const hasRoute = track.points.length > 1;
  const isHeaderFixed = height / fontScale >= MIN_FIXED_HEADER_PANEL_HEIGHT;
  const header = hasRoute ? (
    <View style={styles.controls}>
      {' '}
      <PlaybackControls track={track} playback={playback} />{' '}
    </View>
  ) : (
    <SinglePointSummary point={track.points[0]} />
  );
  return (
    <View
      style={[
        styles.panel,
        { paddingBottom },
        hasRoute ? { height } : { maxHeight: height },
      ]}
    >
      {isHeaderFixed && header}
      <Timeline
        watchId={watchId}
        replay={replay}
        header={!isHeaderFixed && header}
      />
    </View>
  );
}

function SinglePointSummary({ point }: { point: TrackPoint }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={styles.summary}>
      <Text variant="title">
        {point.isStop
          ? 'Stayed in one place'
          : `Seen here at ${formatTime(point.startTime)}`}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {point.isStop
          ? 'There’s no route to replay for this day.'
          : 'That’s the only position for this day, so there’s no route to replay.'}
      </Text>
    </View>
  );
}

function TrackSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.skeleton}
    >
      <View style={styles.skeletonControls}>
        <View style={styles.skeletonButtons}>
          <Skeleton
            width={sizes.field}
            height={sizes.field}
            borderRadius={radii.pill}
          />
          <Skeleton width="30%" height={22} />
        </View>
        <Skeleton height={6} />
      </View>
      <SkeletonRow />
      <SkeletonRow />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  panel: {
    paddingTop: spacing.screen,
    backgroundColor: colors.surface,
    boxShadow: shadows.panel,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  controls: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  summary: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    gap: 2,
  },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.xs },
  skeletonControls: {
    paddingHorizontal: spacing.lg,
    paddingBottom: sizes.touchTarget,
    gap: spacing.screen,
  },
  skeletonButtons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
