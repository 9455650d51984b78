import type { GeofenceSettings } from './types/geofence';

/** After a move, a resize or a re-enable, the stored insideState would raise a false alert. */
export function invalidatesInsideState(
  previous: GeofenceSettings,
  changes: Partial<GeofenceSettings>,
): boolean {
  const next = { ...previous, ...changes };
  return (
    next.centerLat !== previous.centerLat ||
    next.centerLng !== previous.centerLng ||
    next.radiusM !== previous.radiusM ||
    (next.enabled && !previous.enabled)
  );
}
