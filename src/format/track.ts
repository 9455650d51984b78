import type { Track } from '@pipit/domain/track/buildTrack';
import { getDayRange, type TimeRange } from '@pipit/domain/track/dayRange';
import type { TimelineEntry } from '@pipit/domain/track/timeline';
import type { EpochMs } from '@pipit/domain/types/common';
import { formatDistance } from './numbers';
import { createDateFormatter, formatDay, formatTime } from './time';

const formatCompactDay = createDateFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});

/** "Today", "Yesterday" or "Sun, Jan 3" */
export function formatTrackDay(time: EpochMs, currentTime: EpochMs): string {
  const yesterday = getDayRange(currentTime, -1);
  return time < yesterday.startTime
    ? formatCompactDay(time)
    : formatDay(time, currentTime);
}

/** "3.4 km · 4 stops" */
export function formatTrackSummary({ points, distanceM }: Track): string {
  const stopCount = points.filter(point => point.isStop).length;
  const stops = ['no stops', '1 stop'][stopCount] ?? `${stopCount} stops`;
  return `${formatDistance(distanceM)} · ${stops}`;
}

/** "8:12 AM – 3:05 PM" */
export function formatTimeRange({ startTime, endTime }: TimeRange): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

export function formatEntryTitle({ kind, geofence }: TimelineEntry): string {
  return kind === 'gap' ? 'Route unknown' : (geofence?.name ?? 'Stop');
}

export function formatOutlierNote(outlierCount: number): string {
  const subject =
    outlierCount === 1
      ? '1 position that was'
      : `${outlierCount} positions that were`;
  return `We left out ${subject} too far away to be real.`;
}
