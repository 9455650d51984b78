import { TZDate } from '@date-fns/tz';
import type { EpochMs, IsoDate, Weekday } from '@pipit/domain/types/common';
import type { ExpectedArrival } from '@pipit/domain/types/geofence';

export interface ArrivalOccurrence {
  localDate: IsoDate;
  expectedTime: EpochMs;
}

/**
 * Returns the expected arrivals on the local day that contains time and on the
 * days before and after it, in time order. A clock time that a clock change
 * skips moves forward by the length of the change; a repeated one occurs once.
 */
export function listArrivalOccurrences(
  { minuteOfDay, weekdays, pausedUntil }: ExpectedArrival,
  timeZone: string,
  time: EpochMs,
): ArrivalOccurrence[] {
  const today = new TZDate(time, timeZone);
  return [-1, 0, 1].flatMap(dayOffset => {
    const expected = new TZDate(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() + dayOffset,
      Math.floor(minuteOfDay / 60),
      minuteOfDay % 60,
      timeZone,
    );
    const localDate = expected.toISOString().slice(0, 'yyyy-MM-dd'.length);
    const isPaused = pausedUntil !== null && localDate <= pausedUntil;
    return weekdays.includes(expected.getDay() as Weekday) && !isPaused
      ? { localDate, expectedTime: expected.getTime() }
      : [];
  });
}
