import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs, IsoDate } from '@pipit/domain/types/common';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

type DateFormatter = (time: EpochMs | Date) => string;

/**
 * Creates a formatter in the phone's locale and time zone. Intl.DateTimeFormat
 * is slow to construct on Android and keeps the zone that it was constructed
 * in, so it is cached until the phone's UTC offset changes.
 */
export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): DateFormatter {
  let cache: { utcOffsetMin: number; format: Intl.DateTimeFormat } | undefined;
  return time => {
    const utcOffsetMin = new Date().getTimezoneOffset();
    if (cache?.utcOffsetMin !== utcOffsetMin) {
      cache = {
        utcOffsetMin,
        format: new Intl.DateTimeFormat(undefined, options),
      };
    }
    return cache.format.format(time);
  };
}

/** "3:42 PM" */
export const formatTime = createDateFormatter({
  hour: 'numeric',
  minute: '2-digit',
});
/** "Jan 8" */
export const formatShortDate = createDateFormatter({
  month: 'short',
  day: 'numeric',
});
/** "March 14, 2019" */
export const formatLongDate = createDateFormatter({
  year: 'numeric',
  month: 'long',
  day: 'numeric',
});
/** "Friday, January 8" */
export const formatFullDay = createDateFormatter({
  weekday: 'long',
  month: 'long',
  day: 'numeric',
});
const formatShortDay = createDateFormatter({
  weekday: 'short',
  month: 'long',
  day: 'numeric',
});

/** "Today", "Yesterday" or "Sun, January 3" */
export function formatDay(time: EpochMs, currentTime: EpochMs): string {
  const dayCount = differenceInCalendarDays(currentTime, time);
  return ['Today', 'Yesterday'][dayCount] ?? formatShortDay(time);
}

/** "3:42 PM", "yesterday, 3:42 PM" or "Jan 3, 3:42 PM" */
export function formatTimeWithDay(time: EpochMs, currentTime: EpochMs): string {
  const dayCount = differenceInCalendarDays(currentTime, time);
  if (dayCount === 0) {
    return formatTime(time);
  }
  return `${dayCount === 1 ? 'yesterday' : formatShortDate(time)}, ${formatTime(time)}`;
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago" */
export function formatAge(time: EpochMs, currentTime: EpochMs): string {
  const ageMs = currentTime - time;
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  return ageMs < 2 * DAY_MS
    ? `${Math.floor(ageMs / HOUR_MS)} h ago`
    : `${Math.floor(ageMs / DAY_MS)} days ago`;
}

/** "25 min", "2 h" or "6 h 53 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "9:41". A negative duration is "0:00". */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}

/** Returns a local Date with that time, on a day that has no clock change. */
export function createTimeOfDay(minuteOfDay: number): Date {
  return new Date(2026, 0, 15, 0, minuteOfDay);
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return formatTime(createTimeOfDay(minuteOfDay));
}

/** Returns the local calendar date. */
export function formatIsoDate(date: Date): IsoDate {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(padToTwoDigits)
    .join('-');
}

/** Returns local noon of isoDate. */
export function parseIsoDate(isoDate: IsoDate): Date {
  return new Date(`${isoDate}T12:00:00`);
}
