import type { EpochMs, IsoDate } from '@pipit/domain/types/common';
import {
  GEOFENCE_ICON_IDS,
  type ExpectedArrival,
  type GeofenceIconId,
  type GeofenceSettings,
  type GeofenceTrigger,
} from '@pipit/domain/types/geofence';
import { splitSearchWords } from '../platform/searchText';
import { formatNumber } from './numbers';
import {
  formatIsoDate,
  formatMinuteOfDay,
  formatShortDate,
  parseIsoDate,
} from './time';
import { formatWeekdays } from './weekdays';

const TRIGGER_LABELS: Record<GeofenceTrigger, string> = {
  enter: 'enter',
  leave: 'leave',
  both: 'enter and leave',
};

export const GEOFENCE_ICON_LABELS: Record<GeofenceIconId, string> = {
  home: 'Home',
  school: 'School',
  park: 'Park',
  sports: 'Sports',
  library: 'Library',
  family: 'Family',
  pin: 'Other',
};

/** Returns the icon whose id is the last matching word of name: "Park Lane School" is a school. */
export function suggestGeofenceIconId(name: string): GeofenceIconId {
  return (
    splitSearchWords(name)
      .map(word => GEOFENCE_ICON_IDS.find(iconId => iconId === word))
      .reverse()
      .find(Boolean) ?? 'pin'
  );
}

/** "1,050 m". formatDistance would round it to 1.1 km. */
export function formatRadius(radiusM: number): string {
  return `${formatNumber(radiusM)} m`;
}

/** "200 m · enter and leave" */
export function formatGeofenceSummary({
  radiusM,
  trigger,
}: GeofenceSettings): string {
  return `${formatRadius(radiusM)} · ${TRIGGER_LABELS[trigger]}`;
}

/** Returns pausedUntil, or null once that date has passed. */
export function getActivePauseDate(
  { pausedUntil }: ExpectedArrival,
  currentTime: EpochMs,
): IsoDate | null {
  const today = formatIsoDate(new Date(currentTime));
  return pausedUntil !== null && pausedUntil >= today ? pausedUntil : null;
}

/** "by 8:30 AM · Mon–Fri" or, while paused, "by 8:30 AM · after Jan 15" */
export function formatExpectedArrival(
  arrival: ExpectedArrival,
  currentTime: EpochMs,
): string {
  const pauseDate = getActivePauseDate(arrival, currentTime);
  const days = pauseDate
    ? `after ${formatShortDate(parseIsoDate(pauseDate))}`
    : formatWeekdays(arrival.weekdays);
  return `by ${formatMinuteOfDay(arrival.minuteOfDay)} · ${days}`;
}
