import { getCircleRegion, type Region } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import { useMemo } from 'react';

/** Keeps the region's identity while the circle is unchanged, because the map refits on each new one. */
export function useCircleRegion(
  { lat, lng }: Coordinate,
  radiusM: number,
): Region {
  return useMemo(
    () => getCircleRegion({ lat, lng }, radiusM),
    [lat, lng, radiusM],
  );
}
