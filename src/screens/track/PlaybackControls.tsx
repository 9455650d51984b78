import type { Track } from '@pipit/domain/track/buildTrack';
import { MINUTE_MS } from '@pipit/domain/limits';
import {
  interpolateTrack,
  PLAYBACK_SPEEDS,
} from '@pipit/domain/track/playback';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { Slider } from '../../components/fields/Slider';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { formatTime } from '../../format/time';
import { formatTrackSummary } from '../../format/track';
import type { Playback } from '../../hooks/track/usePlayback';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useObservedValue } from '../../hooks/useObservableValue';
import { sizes, spacing } from '../../theme/tokens';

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
  const isNarrow = useIsNarrowScreen();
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
        <View style={styles.speeds}>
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
  const isNarrow = useIsNarrowScreen();
  const clockText = useClockText(props);
  return (
    <Text
      role="timer"
      variant={isNarrow ? 'heading' : 'title'}
      style={styles.fill}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowRow: { gap: spacing.sm },
  fill: { flex: 1 },
  speeds: { minWidth: SPEED_OPTIONS.length * sizes.touchTarget },
  scale: {
    marginTop: -spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
