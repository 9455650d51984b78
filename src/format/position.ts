import { formatMapLink } from '@pipit/domain/geo';
import type { FixSource, LocationFix } from '@pipit/domain/types/fix';
import { formatDistance } from './numbers';
import { formatShortDate, formatTime } from './time';

const SOURCE_LABELS: Record<FixSource, string> = {
  gps: 'Satellite',
  indoor: 'Indoor',
  cell: 'Cell',
};

export type SharedPosition = Pick<
  LocationFix,
  'lat' | 'lng' | 'accuracyM' | 'recordedAt'
>;

/** "Satellite · ±12 m" */
export function formatFixQuality({
  source,
  accuracyM,
}: Pick<LocationFix, 'source' | 'accuracyM'>): string {
  return `${SOURCE_LABELS[source]} · ±${formatDistance(accuracyM)}`;
}

export function formatSharedPosition(
  nickname: string,
  position: SharedPosition,
): string {
  const time = `${formatShortDate(position.recordedAt)}, ${formatTime(position.recordedAt)}`;
  return `${nickname}’s position on ${time} (±${formatDistance(position.accuracyM)}): ${formatMapLink(position)}`;
}
