import { getCircleRegion, type Region } from '@pipit/domain/geo';
import { fitViewport, type Viewport } from '@pipit/domain/track/viewport';
import type { Coordinate } from '@pipit/domain/types/common';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { useMapPadding } from '../../components/map/MapScreen';
import { useWatch } from '../../hooks/useWatch';
import { radii } from '../../theme/tokens';

const MIN_PANEL_HEIGHT = 244;
const PANEL_HEIGHT_FRACTION = 0.41;
const MAX_PANEL_HEIGHT_FRACTION = 0.58;
/** Leaves room for the child's marker above a point and for a label below it. */
const TRACK_MARGIN = { x: 24, y: 56 };
const INITIAL_RADIUS_M = 800;
const WORLD_REGION: Region = { lat: 20, lng: 0, latDelta: 100, lngDelta: 160 };

interface TrackLayout {
  panelHeight: number;
  /** Undefined while there are no points. */
  viewport?: Viewport;
  region: Region;
}

/** Divides the screen between map and panel, and fits points into the visible part of the map. */
export function useTrackLayout(
  watchId: string,
  points: readonly Coordinate[],
): TrackLayout {
  const { latestFix } = useWatch(watchId);
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const panelHeight = Math.min(
    Math.max(MIN_PANEL_HEIGHT * fontScale, PANEL_HEIGHT_FRACTION * height),
    MAX_PANEL_HEIGHT_FRACTION * height,
  );
  const padding = useMapPadding();
  const mapWidth = width - padding.left - padding.right;
  // The map extends under the panel's rounded corners.
  const mapHeight =
    height - panelHeight + radii.sheet - padding.top - padding.bottom;
  const viewport = useMemo(
    () =>
      points.length > 0
        ? fitViewport(
            points,
            { width: mapWidth, height: mapHeight },
            TRACK_MARGIN,
          )
        : undefined,
    [mapHeight, mapWidth, points],
  );

  // The map refits on each new region object. It must stay still while a day
  // loads, and when a new fix lies inside the track's bounds.
  const [region, setRegion] = useState(
    latestFix ? getCircleRegion(latestFix, INITIAL_RADIUS_M) : WORLD_REGION,
  );
  if (viewport && !shallowEqual(viewport.region, region)) {
    setRegion(viewport.region);
  }

  return { panelHeight, viewport, region };
}
