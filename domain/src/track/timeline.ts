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
  /** The index of the stop, or of the point after the gap. */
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
    if (pointIndex > 0 && isGap(points[pointIndex - 1], point)) {
      entries.push({
        id: `gap-${point.startTime}`,
        kind: 'gap',
        pointIndex,
        coordinate,
        startTime: points[pointIndex - 1].endTime,
        endTime: point.startTime,
      });
    }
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
  });
  return entries;
}
