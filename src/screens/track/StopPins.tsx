import { layOutLabels, type Rectangle } from '@pipit/domain/track/labelLayout';
import { interpolateTrack } from '@pipit/domain/track/playback';
import { groupStops, type StopGroup } from '@pipit/domain/track/stopGroups';
import type { TrackPoint } from '@pipit/domain/track/stops';
import type { Projection, ScreenPoint } from '@pipit/domain/track/viewport';
import type { Coordinate } from '@pipit/domain/types/common';
import type { ReactNode } from 'react';
import type { TrackReplay } from '../../hooks/track/useTrackReplay';
import { estimateLabelSize } from './StopLabel';
import { DOT_RADIUS, StopPin } from './StopPin';

const ROUTE_SAMPLE_COUNT = 200;

// Both frames are relative to the point that they mark.
const DOT_FRAME: Rectangle = {
  x: -DOT_RADIUS,
  y: -DOT_RADIUS,
  width: 2 * DOT_RADIUS,
  height: 2 * DOT_RADIUS,
};
const CHILD_MARKER_FRAME: Rectangle = { x: -23, y: -55, width: 46, height: 55 };

function translateFrame(frame: Rectangle, offset: ScreenPoint): Rectangle {
  return {
    ...frame,
    x: Math.round(frame.x + offset.x),
    y: Math.round(frame.y + offset.y),
  };
}

function sampleRoute(points: readonly TrackPoint[]): Coordinate[] {
  const step = (points.length - 1) / ROUTE_SAMPLE_COUNT;
  return Array.from(
    { length: ROUTE_SAMPLE_COUNT },
    (_, index) => interpolateTrack(points, index * step).coordinate,
  );
}

interface StopPinsProps {
  replay: TrackReplay;
  projection: Projection;
}

/** One pin per stop location. If not all labels fit, the selected and the longest stops keep theirs. */
export function StopPins({
  replay: { track, timeline, selectedEntry, selectEntry },
  projection: { size, projectCoordinate },
}: StopPinsProps): ReactNode {
  const groups = groupStops(timeline);
  const isSelected = ({ stops }: StopGroup): boolean =>
    stops.some(stop => stop === selectedEntry);
  const labels = [
    ...groups.filter(isSelected),
    ...groups.filter(group => !isSelected(group)),
  ].map(group => ({
    group,
    pin: projectCoordinate(group.coordinate),
    size: estimateLabelSize(group),
  }));
  const obstacles = [
    translateFrame(
      CHILD_MARKER_FRAME,
      projectCoordinate(selectedEntry?.coordinate ?? track.points[0]),
    ),
    ...labels.map(({ pin }) => translateFrame(DOT_FRAME, pin)),
  ];
  const frames = layOutLabels(labels, {
    bounds: size,
    obstacles,
    routePoints: sampleRoute(track.points).map(projectCoordinate),
  });

  return labels.map(({ group, pin }, index) => {
    const { stops } = group;
    const frame = frames[index];
    const selectedIndex = stops.findIndex(stop => stop === selectedEntry);
    return (
      <StopPin
        key={stops[0].id}
        group={group}
        labelFrame={frame && translateFrame(frame, { x: -pin.x, y: -pin.y })}
        isSelected={isSelected(group)}
        // Each press selects the group's next stop.
        onPress={() => selectEntry(stops[(selectedIndex + 1) % stops.length])}
      />
    );
  });
}
