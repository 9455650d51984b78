import { interpolateTrack } from '@pipit/domain/track/playback';
import type { TrackPoint } from '@pipit/domain/track/stops';
import type { ReactNode } from 'react';
import { ChildMarker } from '../../components/map/ChildMarker';
import {
  useObservedValue,
  type ObservableValue,
} from '../../hooks/useObservableValue';

interface PlaybackMarkerProps {
  watchId: string;
  points: readonly TrackPoint[];
  position: ObservableValue<number>;
}

export function PlaybackMarker({
  watchId,
  points,
  position,
}: PlaybackMarkerProps): ReactNode {
  const currentPosition = useObservedValue(position, value => value);
  const { coordinate } = interpolateTrack(points, currentPosition);
  return <ChildMarker watchId={watchId} coordinate={coordinate} isSmall />;
}
