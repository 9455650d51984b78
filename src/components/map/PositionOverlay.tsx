import type { MeasuredPosition } from '@pipit/domain/geofence';
import type { ReactNode } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAnimatedCoordinate } from '../../hooks/useAnimatedCoordinate';
import type { ColorName } from '../../theme/themes';
import { ChildMarker } from './ChildMarker';

const CIRCLE_COLORS = {
  current: { stroke: 'accuracy', fill: 'accuracyFill' },
  stale: { stroke: 'offline', fill: 'inactiveFill' },
  sos: { stroke: 'sos', fill: 'sosFill' },
} satisfies Record<string, { stroke: ColorName; fill: ColorName }>;

interface PositionOverlayProps {
  watchId: string;
  position: MeasuredPosition;
  variant?: keyof typeof CIRCLE_COLORS;
}

/** The child's marker and accuracy circle, animated to each new position. */
export function PositionOverlay({
  watchId,
  position,
  variant = 'current',
}: PositionOverlayProps): ReactNode {
  const { map } = useAdapters();
  const { colors } = useTheme();
  const coordinate = useAnimatedCoordinate(position);
  const { stroke, fill } = CIRCLE_COLORS[variant];
  return (
    <>
      <map.Circle
        center={coordinate}
        radiusM={position.accuracyM}
        strokeColor={colors[stroke]}
        strokeWidth={1.5}
        fillColor={colors[fill]}
        zIndex={2}
      />
      <ChildMarker watchId={watchId} coordinate={coordinate} />
    </>
  );
}
