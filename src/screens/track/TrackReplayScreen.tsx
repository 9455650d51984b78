import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { BackButton, HeaderRow } from '../../components/Header';
import { MapPanel, MapScreen } from '../../components/map/MapScreen';
import { formatFullDay } from '../../format/time';
import { formatTrackSummary } from '../../format/track';
import { useTrackLayout } from '../../hooks/track/useTrackLayout';
import { useTrackReplay } from '../../hooks/track/useTrackReplay';
import { useNickname } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { DayPicker } from './DayPicker';
import { PlaybackMarker } from './PlaybackMarker';
import { StopPins } from './StopPins';
import { TrackLine } from './TrackLine';
import { TrackPanel } from './TrackPanel';

const MAX_STATE_PANEL_HEIGHT = '72%';

export function TrackReplayScreen({
  route,
}: ScreenProps<'TrackReplay'>): ReactNode {
  const { watchId } = route.params;
  const nickname = useNickname(watchId);
  const replay = useTrackReplay(watchId);
  const { status, track, playback, daySelection } = replay;
  const { selectedDay, today, selectDay } = daySelection;
  const { panelHeight, region, projection, setVisibleSpan } = useTrackLayout(
    watchId,
    track.points,
  );

  function renderPanel(): ReactNode {
    if (status === 'loading' || track.points.length > 0) {
      return (
        <TrackPanel watchId={watchId} replay={replay} height={panelHeight} />
      );
    }
    return (
      <MapPanel maxHeight={MAX_STATE_PANEL_HEIGHT}>
        {status === 'error' ? (
          <ErrorState
            title="Couldn’t load the track"
            onRetry={replay.retrySubscription}
          />
        ) : (
          <EmptyState
            image={<Illustration name="track" />}
            title="No track for this day"
            message="The watch may have been switched off or without signal."
          >
            {selectedDay !== today && (
              <Button
                label="Go to today"
                variant="tinted"
                onPress={() => selectDay(today)}
              />
            )}
          </EmptyState>
        )}
      </MapPanel>
    );
  }

  return (
    <MapScreen
      region={region}
      onVisibleSpanChange={setVisibleSpan}
      description={
        projection
          ? `Map of ${nickname}’s track on ${formatFullDay(selectedDay)}: ${formatTrackSummary(track)}`
          : 'Map without a track'
      }
      header={
        <HeaderRow>
          <BackButton />
          <DayPicker {...daySelection} />
        </HeaderRow>
      }
      panel={renderPanel()}
    >
      {projection && (
        <>
          <TrackLine points={track.points} position={playback.position} />
          <StopPins replay={replay} projection={projection} />
          <PlaybackMarker
            watchId={watchId}
            points={track.points}
            position={playback.position}
          />
        </>
      )}
    </MapScreen>
  );
}
