import type { Track } from '@pipit/domain/track/buildTrack';
import { MINUTE_MS } from '@pipit/domain/limits';
import {
  interpolateTrack,
  PLAYBACK_SPEEDS,
} from '@pipit/domain/track/playback';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Slider } from '../../components/fields/Slider';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatTime } from '../../format/time';
import { formatTrackSummary } from '../../format/track';
import type { Playback } from '../../hooks/track/usePlayback';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useObservedValue } from '../../hooks/useObservableValue';
import { MAX_FONT_SCALE, sizes, spacing } from '../../theme/tokens';

/** The width of the segment "×16" at a font scale of 1. */
const SPEED_LABEL_WIDTH = 32;
/** The speed control wraps below the clock when less than this width would remain. */
const MIN_CLOCK_WIDTH = 80;
const SPEED_OPTIONS = PLAYBACK_SPEEDS.map(value => ({
  value,
  label: `×${value}`,
}));

interface PlaybackControlsProps {
  /** Has at least two points. */
  track: Track;
  playback: Playback;
}

export function PlaybackControls({
  track,
  playback,
}: PlaybackControlsProps): ReactNode {
  const { points } = track;
  const isNarrow = useIsNarrowWindow();
  const segmentWidth = Math.max(
    sizes.touchTarget,
    SPEED_LABEL_WIDTH *
      Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE),
  );
  return (
    <View style={styles.controls}>
      <View style={[styles.row, isNarrow && styles.narrowRow]}>
        <IconButton
          icon={playback.isPlaying ? Pause : Play}
          label={playback.isPlaying ? 'Pause' : 'Play'}
          variant="primary"
          size={isNarrow ? sizes.touchTarget : sizes.field}
          isIconFilled
          onPress={playback.togglePlayback}
        />
        <PlaybackClock track={track} playback={playback} />
        {/* SegmentedControl fills its parent, which therefore needs a definite width. */}
        <View style={{ width: SPEED_OPTIONS.length * segmentWidth }}>
          <SegmentedControl
            label="Playback speed"
            options={SPEED_OPTIONS}
            value={playback.speed}
            onChange={playback.setSpeed}
          />
        </View>
      </View>
      <Scrubber track={track} playback={playback} />
      <View style={styles.scale}>
        <Text variant="caption" color="textSecondary">
          {formatTime(points[0].startTime)}
        </Text>
        <Text variant="badge" isCentered style={styles.fill}>
          {formatTrackSummary(track)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTime(points[points.length - 1].startTime)}
        </Text>
      </View>
    </View>
  );
}

/** Formats the time once per track minute rather than once per frame. */
function useClockText({ track, playback }: PlaybackControlsProps): string {
  const epochMinute = useObservedValue(playback.position, position =>
    Math.floor(interpolateTrack(track.points, position).time / MINUTE_MS),
  );
  return useMemo(() => formatTime(epochMinute * MINUTE_MS), [epochMinute]);
}

function PlaybackClock(props: PlaybackControlsProps): ReactNode {
  const isNarrow = useIsNarrowWindow();
  const clockText = useClockText(props);
  return (
    <Text
      role="timer"
      variant={isNarrow ? 'heading' : 'title'}
      style={styles.clock}
    >
      {clockText}
    </Text>
  );
}

function Scrubber({ track, playback }: PlaybackControlsProps): ReactNode {
  const clockText = useClockText({ track, playback });
  const lastIndex = track.points.length - 1;
  const position = useObservedValue(playback.position, value =>
    Math.min(value, lastIndex),
  );
  return (
    <Slider
      label="Time of day"
      value={position}
      minimumValue={0}
      maximumValue={lastIndex}
      valueText={clockText}
      onValueChange={playback.position.setValue}
      onSlidingStart={() => playback.setIsScrubbing(true)}
      onSlidingComplete={() => playback.setIsScrubbing(false)}
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  narrowRow: { gap: spacing.sm },
  clock: { flexGrow: 1, flexBasis: MIN_CLOCK_WIDTH },
  fill: { flex: 1 },
  scale: {
    marginTop: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
