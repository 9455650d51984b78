import { DAY_MS } from '@pipit/domain/limits';
import { getSchoolModeEndTime } from '@pipit/domain/schoolMode';
import type { EpochMs } from '@pipit/domain/types/common';
import type { SchoolMode, SchoolModeRange } from '@pipit/domain/types/watch';
import { formatMinuteOfDay, formatTimeWithDay } from './time';
import { findSupportedTimeZone } from './timeZone';
import { formatWeekdays } from './weekdays';

/**
 * Returns "School mode until 3:00 PM", in the phone's time. Returns null
 * outside the ranges and for a timeZone that the phone does not know.
 */
export function formatSchoolModeStatus(
  { enabled, ranges }: SchoolMode,
  timeZone: string,
  currentTime: EpochMs,
): string | null {
  const supportedTimeZone = enabled && findSupportedTimeZone(timeZone);
  if (!supportedTimeZone) {
    return null;
  }
  const endTime = getSchoolModeEndTime(ranges, supportedTimeZone, currentTime);
  if (endTime === null) {
    return null;
  }
  // Ranges that join across midnight may never end.
  return endTime - currentTime > DAY_MS
    ? 'School mode is on'
    : `School mode until ${formatTimeWithDay(endTime, currentTime)}`;
}

/** "8:00 AM – 3:00 PM" */
export function formatRangeHours({
  startMinute,
  endMinute,
}: SchoolModeRange): string {
  return `${formatMinuteOfDay(startMinute)} – ${formatMinuteOfDay(endMinute)}`;
}

/** "Off" or "On · Mon–Fri" */
export function formatSchoolModeSummary({
  enabled,
  ranges,
}: SchoolMode): string {
  return enabled && ranges.length > 0
    ? `On · ${formatWeekdays(ranges.flatMap(range => range.weekdays))}`
    : 'Off';
}
