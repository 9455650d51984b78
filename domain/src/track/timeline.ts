import { findContainingGeofence } from '../geofence';
import type { Coordinate } from '../types/common';
import type { GeofenceSettings } from '../types/geofence';
import { isGap } from './buildTrack';
import type { TimeRange } from './dayRange';
import type { TrackPoint } from './stops';

export interface TimelineEntry extends TimeRange {
  /** Stable when later fixes extend the track. */
  id: string;
  kind: 'stop' | 'gap';
  /** The index of the stop, or of the point before the gap. */
  pointIndex: number;
  coordinate: Coordinate;
  /** The smallest geofence that contains the stop. */
  geofence?: GeofenceSettings;
}

/** Returns the stops and gaps in time order. */
export function buildTimeline(
  points: readonly TrackPoint[],
  geofences: readonly GeofenceSettings[],
): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  points.forEach((point, pointIndex) => {
    const coordinate = { lat: point.lat, lng: point.lng };
    const nextPoint = points.at(pointIndex + 1);
    if (point.isStop) {
      entries.push({
        id: `stop-${point.startTime}`,
        kind: 'stop',
        pointIndex,
        coordinate,
        startTime: point.startTime,
        endTime: point.endTime,
        geofence: findContainingGeofence(geofences, point),
      });
    }
    if (nextPoint && isGap(point, nextPoint)) {
      entries.push({
        id: `gap-${point.endTime}`,
        kind: 'gap',
        pointIndex,
        coordinate,
        startTime: point.endTime,
        endTime: nextPoint.startTime,
      });
    }
  });
  return entries;
}
