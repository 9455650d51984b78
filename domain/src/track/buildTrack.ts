import { getDistanceM } from '../geo';
import {
  LOCATION_INTERVALS_MIN,
  MAX_TRACK_ACCURACY_M,
  MINUTE_MS,
} from '../limits';
import type { LocationFix } from '../types/fix';
import { MAX_CONTINUOUS_DISTANCE_M, removeOutliers } from './outliers';
import { collapseStops, type TrackPoint } from './stops';

/** The longest location interval, plus 5 minutes for a late fix. */
const MAX_FIX_INTERVAL_MS =
  (Math.max(...LOCATION_INTERVALS_MIN) + 5) * MINUTE_MS;

export interface Track {
  /** In time order. A stop is one point. */
  points: TrackPoint[];
  /** The length of the line through points, gaps included. */
  distanceM: number;
  /** The number of fixes that removeOutliers dropped. */
  outlierCount: number;
}

/** Among fixes with equal recordedAt, the most accurate sorts first. lat and lng make the order total. */
function compareFixes(first: LocationFix, second: LocationFix): number {
  return (
    first.recordedAt - second.recordedAt ||
    first.accuracyM - second.accuracyM ||
    first.lat - second.lat ||
    first.lng - second.lng
  );
}

function measureLengthM(points: readonly TrackPoint[]): number {
  let lengthM = 0;
  for (let index = 1; index < points.length; index += 1) {
    lengthM += getDistanceM(points[index - 1], points[index]);
  }
  return lengthM;
}

/** Accepts fixes in any order and with duplicates. Every step after the sort is linear. */
export function buildTrack(fixes: readonly LocationFix[]): Track {
  const uniqueFixes = fixes
    .filter(fix => fix.accuracyM <= MAX_TRACK_ACCURACY_M)
    .sort(compareFixes)
    .filter(
      (fix, index, sortedFixes) =>
        index === 0 || fix.recordedAt !== sortedFixes[index - 1].recordedAt,
    );
  const plausibleFixes = removeOutliers(uniqueFixes);
  const points = collapseStops(plausibleFixes);
  return {
    points,
    distanceM: measureLengthM(points),
    outlierCount: uniqueFixes.length - plausibleFixes.length,
  };
}

/** Returns true when fixes are missing between two consecutive points, so the route between them is unknown. */
export function isGap(from: TrackPoint, to: TrackPoint): boolean {
  return (
    to.startTime - from.endTime > MAX_FIX_INTERVAL_MS ||
    getDistanceM(from, to) > MAX_CONTINUOUS_DISTANCE_M
  );
}
