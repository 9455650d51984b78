import { getDistanceM } from '../geo';
import { STOP_RADIUS_M } from './stops';
import type { TimelineEntry } from './timeline';

/** The stops at one location, which share a pin. */
export interface StopGroup extends Pick<
  TimelineEntry,
  'coordinate' | 'geofence'
> {
  /** In time order. */
  stops: TimelineEntry[];
  totalDurationMs: number;
}

/** Groups the stops that share a geofence, or have none, and whose circles overlap. The longest group is first. */
export function groupStops(timeline: readonly TimelineEntry[]): StopGroup[] {
  const groups: StopGroup[] = [];
  for (const stop of timeline.filter(({ kind }) => kind === 'stop')) {
    const { coordinate, geofence } = stop;
    let group = groups.find(
      candidate =>
        candidate.geofence === geofence &&
        getDistanceM(candidate.coordinate, coordinate) <= 2 * STOP_RADIUS_M,
    );
    if (!group) {
      group = { coordinate, geofence, stops: [], totalDurationMs: 0 };
      groups.push(group);
    }
    group.stops.push(stop);
    group.totalDurationMs += stop.endTime - stop.startTime;
  }
  return groups.sort(
    (first, second) => second.totalDurationMs - first.totalDurationMs,
  );
}
