import { HISTORY_RETENTION_DAYS, MINUTE_MS } from '@pipit/domain/limits';
import { getDayRange } from '@pipit/domain/track/dayRange';
import type { EpochMs } from '@pipit/domain/types/common';
import { useState } from 'react';
import { useCurrentTime } from '../useCurrentTime';

/** Each day is given by its local start time. */
export interface DaySelection {
  selectedDay: EpochMs;
  firstDay: EpochMs;
  today: EpochMs;
  /** Selects the day that lies dayOffset days after the one that contains time. */
  selectDay: (time: EpochMs, dayOffset?: number) => void;
}

/** Selects one of the last HISTORY_RETENTION_DAYS local days, initially today. */
export function useDaySelection(): DaySelection {
  const today = getDayRange(useCurrentTime(MINUTE_MS)).startTime;
  const [selectedDay, setSelectedDay] = useState(today);
  return {
    selectedDay,
    firstDay: getDayRange(today, 1 - HISTORY_RETENTION_DAYS).startTime,
    today,
    selectDay: (time, dayOffset) =>
      setSelectedDay(getDayRange(time, dayOffset).startTime),
  };
}
