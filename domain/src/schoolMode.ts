import { DAY_MS, MINUTE_MS } from './limits';
import type { EpochMs, Weekday } from './types/common';
import type { SchoolModeRange } from './types/watch';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Every time zone changes its clocks at a multiple of 15 minutes. */
const CLOCK_CHANGE_STEP_MIN = 15;
/** Ends the search when the ranges cover the whole week. */
const MAX_DURATION_MS = 7 * DAY_MS;

function getLocalClock(
  formatter: Intl.DateTimeFormat,
  time: EpochMs,
): { weekday: Weekday; minuteOfDay: number } {
  const text = formatter.format(time);
  const [hour, minute] = (text.match(/\d+/g) ?? []).map(Number);
  return {
    weekday: WEEKDAY_NAMES.findIndex(name => text.includes(name)) as Weekday,
    // With hour12: false, some engines format midnight as hour 24.
    minuteOfDay: (hour % 24) * 60 + minute,
  };
}

/**
 * Returns the first time at which the clock in timeZone is outside all ranges,
 * or null when it is outside them at currentTime.
 */
export function getSchoolModeEndTime(
  ranges: readonly SchoolModeRange[],
  timeZone: string,
  currentTime: EpochMs,
): EpochMs | null {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  let endTime = currentTime - (currentTime % MINUTE_MS);
  while (endTime - currentTime < MAX_DURATION_MS) {
    const { weekday, minuteOfDay } = getLocalClock(formatter, endTime);
    const activeRange = ranges.find(
      range =>
        range.weekdays.includes(weekday) &&
        range.startMinute <= minuteOfDay &&
        minuteOfDay < range.endMinute,
    );
    if (!activeRange) {
      break;
    }
    const stepMin = Math.min(
      activeRange.endMinute - minuteOfDay,
      CLOCK_CHANGE_STEP_MIN - (minuteOfDay % CLOCK_CHANGE_STEP_MIN),
    );
    endTime += stepMin * MINUTE_MS;
  }
  return endTime > currentTime ? endTime : null;
}
