import { interpolateTrack } from '@pipit/domain/track/playback';
import {
  splitIntoSections,
  type TrackSection,
} from '@pipit/domain/track/sections';
import type { TrackPoint } from '@pipit/domain/track/stops';
import { memo, useMemo, type ReactNode } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import {
  useObservedValue,
  type ObservableValue,
} from '../../hooks/useObservableValue';

/** Bounds the number of coordinates that one frame sends to the map. */
const MAX_PLAYED_SECTION_POINTS = 100;
const LINE_WIDTH = 5;
const GAP_LINE_WIDTH = 3;

interface TrackLineProps {
  points: readonly TrackPoint[];
  position: ObservableValue<number>;
}

/** The whole line, with the played part drawn over it. A frame redraws only the section that holds position. */
export const TrackLine = memo(function TrackLineContent({
  points,
  position,
}: TrackLineProps): ReactNode {
  return (
    <>
      <FullLine points={points} position={position} />
      {splitIntoSections(points, MAX_PLAYED_SECTION_POINTS).map(section => (
        <PlayedSection
          key={section.startIndex}
          section={section}
          position={position}
        />
      ))}
    </>
  );
});

/** Has the stronger color until playback leaves the first point. */
function FullLine({ points, position }: TrackLineProps): ReactNode {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const sections = useMemo(() => splitIntoSections(points), [points]);
  const hasStarted = useObservedValue(position, value => value > 0);
  return sections.map(section => (
    <map.Polyline
      key={section.startIndex}
      coordinates={section.points}
      isDashed={section.isGap}
      strokeWidth={section.isGap ? GAP_LINE_WIDTH : LINE_WIDTH}
      strokeColor={hasStarted ? colors.trackAhead : colors.trackPlayed}
      zIndex={1}
    />
  ));
}

function PlayedSection({
  section: { startIndex, points, isGap },
  position,
}: {
  section: TrackSection;
  position: ObservableValue<number>;
}): ReactNode {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const sectionPosition = useObservedValue(position, value =>
    Math.max(0, Math.min(value - startIndex, points.length - 1)),
  );
  if (sectionPosition === 0) {
    return null;
  }
  return (
    <map.Polyline
      coordinates={[
        ...points.slice(0, Math.ceil(sectionPosition)),
        interpolateTrack(points, sectionPosition).coordinate,
      ]}
      isDashed={isGap}
      strokeWidth={isGap ? GAP_LINE_WIDTH : LINE_WIDTH}
      strokeColor={colors.trackPlayed}
      zIndex={2}
    />
  );
}
