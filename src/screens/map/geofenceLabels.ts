import { normalizeLongitude, offsetNorth } from '@pipit/domain/geo';
import { getGeofenceCenter } from '@pipit/domain/geofence';
import type { Coordinate } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';

/** A label's center keeps this distance, in points, from another label's center or from the marker's. */
const LABEL_CLEARANCE = { x: 110, y: 30 };
const MARKER_CLEARANCE = { x: 85, y: 47 };
const MARKER_CENTER = { x: 0, y: 33 };

type Point = typeof MARKER_CENTER;

function isWithinClearance(
  first: Point,
  second: Point,
  clearance: Point,
): boolean {
  return (
    Math.abs(first.x - second.x) < clearance.x &&
    Math.abs(first.y - second.y) < clearance.y
  );
}

/** Returns the geofences whose label, at the top of the circle, is clear of the child's marker and of earlier labels. */
export function selectLabelledGeofences(
  geofences: readonly Geofence[],
  marker: Coordinate,
  visibleLngDelta: number,
  mapWidth: number,
): Geofence[] {
  const pointsPerLngDegree = mapWidth / visibleLngDelta;
  const pointsPerLatDegree =
    pointsPerLngDegree / Math.cos((marker.lat * Math.PI) / 180);
  const labels: { geofence: Geofence; center: Point }[] = [];

  for (const geofence of geofences) {
    const { lat, lng } = offsetNorth(
      getGeofenceCenter(geofence),
      geofence.radiusM,
    );
    const center = {
      x: normalizeLongitude(lng - marker.lng) * pointsPerLngDegree,
      y: (lat - marker.lat) * pointsPerLatDegree,
    };
    const isCovered =
      isWithinClearance(center, MARKER_CENTER, MARKER_CLEARANCE) ||
      labels.some(label =>
        isWithinClearance(center, label.center, LABEL_CLEARANCE),
      );
    if (!isCovered) {
      labels.push({ geofence, center });
    }
  }
  return labels.map(({ geofence }) => geofence);
}
