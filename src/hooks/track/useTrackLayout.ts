import { getCircleRegion, type Region } from '@pipit/domain/geo';
import {
  fitViewport,
  scaleProjection,
  type Projection,
} from '@pipit/domain/track/viewport';
import type { Coordinate } from '@pipit/domain/types/common';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { radii } from '../../theme/tokens';
import { useMapPadding } from '../map/useMapPadding';
import { useWatch } from '../useWatch';

const MIN_PANEL_HEIGHT = 256;
const PANEL_HEIGHT_FRACTION = 0.41;
const MAX_PANEL_HEIGHT_FRACTION = 0.58;
/** Leaves room for the child's marker above a point and for a label below it. */
const TRACK_MARGIN = { x: 24, y: 56 };
/** A map that has just fitted the track reports a scale slightly under 1. */
const SCALE_TOLERANCE = 1.03;
const INITIAL_RADIUS_M = 800;
const WORLD_REGION: Region = { lat: 20, lng: 0, latDelta: 100, lngDelta: 160 };

interface TrackLayout {
  panelHeight: number;
  region: Region;
  /** Follows the user's zoom. Undefined while there are no points. */
  projection?: Projection;
  setVisibleSpan: (lngDelta: number) => void;
}

/** Rounds down to half a zoom level, so that labels keep their frames during a pan. */
function quantizeScale(scale: number): number {
  return 2 ** (Math.floor(2 * Math.log2(scale * SCALE_TOLERANCE)) / 2);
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
  const [visibleSpan, setVisibleSpan] = useState<number>();
  if (viewport && !shallowEqual(viewport.region, region)) {
    setRegion(viewport.region);
    setVisibleSpan(undefined);
  }

  const fittedSpan = (region.lngDelta * width) / mapWidth;
  const scale = quantizeScale(fittedSpan / (visibleSpan || fittedSpan));
  return {
    panelHeight,
    region,
    projection: viewport && scaleProjection(viewport, scale),
    setVisibleSpan,
  };
}
