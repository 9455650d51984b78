import { getDistanceM } from '@pipit/domain/geo';
import type { Coordinate, EpochMs } from '@pipit/domain/types/common';
import type { ReportedFix } from '@pipit/domain/types/watchApi';
import { TOWN } from '../town/coordinates';

export const STEP_LENGTH_M = 0.55;
const BUILDINGS = [TOWN.home, TOWN.school, TOWN.library];
const BUILDING_RADIUS_M = 20;

/** Returns the fix that a watch measures: indoor inside a building, satellite elsewhere. */
export function measureFix(
  position: Coordinate,
  steps: number,
  time: EpochMs,
): ReportedFix {
  const isIndoors = BUILDINGS.some(
    building => getDistanceM(building, position) <= BUILDING_RADIUS_M,
  );
  return {
    lat: position.lat,
    lng: position.lng,
    recordedAt: new Date(time).toISOString(),
    source: isIndoors ? 'indoor' : 'gps',
    accuracyM: (isIndoors ? 35 : 12) + Math.round(4 * Math.sin(time)),
    steps: Math.round(steps),
  };
}
