import type { EpochMs } from '../types/common';

/** startTime is inclusive and endTime is exclusive. */
export interface TimeRange {
  startTime: EpochMs;
  endTime: EpochMs;
}

/** Returns the local calendar day that lies dayOffset days after the one that contains time. */
export function getDayRange(time: EpochMs, dayOffset: number = 0): TimeRange {
  const date = new Date(time);
  const getStartTime = (offset: number): EpochMs =>
    new Date(
      date.getFullYear(),
      date.getMonth(),
      date.getDate() + offset,
    ).getTime();
  return {
    startTime: getStartTime(dayOffset),
    endTime: getStartTime(dayOffset + 1),
  };
}
