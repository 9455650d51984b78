import { layOutLabels, type Rectangle } from '@pipit/domain/track/labelLayout';
import { groupStops } from '@pipit/domain/track/stopGroups';
import type { ScreenPoint, Viewport } from '@pipit/domain/track/viewport';
import type { ReactNode } from 'react';
import type { TrackReplay } from '../../hooks/track/useTrackReplay';
import { estimateLabelSize } from './StopLabel';
import { DOT_RADIUS, StopPin } from './StopPin';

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

interface StopPinsProps {
  replay: TrackReplay;
  viewport: Viewport;
}

/** One pin per stop location. Where labels would overlap, the longer stop keeps its label. */
export function StopPins({
  replay: { track, timeline, selectedEntry, selectEntry },
  viewport: { size, projectCoordinate },
}: StopPinsProps): ReactNode {
  const labels = groupStops(timeline).map(group => ({
    group,
    pin: projectCoordinate(group.coordinate),
    size: estimateLabelSize(group),
  }));
  const frames = layOutLabels(labels, size, [
    translateFrame(
      CHILD_MARKER_FRAME,
      projectCoordinate(selectedEntry?.coordinate ?? track.points[0]),
    ),
    ...labels.map(({ pin }) => translateFrame(DOT_FRAME, pin)),
  ]);

  return labels.map(({ group, pin }, index) => {
    const { stops } = group;
    const frame = frames[index];
    const selectedIndex = stops.findIndex(stop => stop === selectedEntry);
    return (
      <StopPin
        key={stops[0].id}
        group={group}
        labelFrame={frame && translateFrame(frame, { x: -pin.x, y: -pin.y })}
        isSelected={selectedIndex >= 0}
        // Each press selects the group's next stop.
        onPress={() => selectEntry(stops[(selectedIndex + 1) % stops.length])}
      />
    );
  });
}
