import type { Weekday } from '@pipit/domain/types/common';
import { createDateFormatter } from './time';

export const SCHOOL_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];
/** In display order. */
export const WEEKDAYS: Weekday[] = [...SCHOOL_WEEKDAYS, 6, 0];

const WEEKDAY_FORMATTERS = {
  long: createDateFormatter({ weekday: 'long' }),
  short: createDateFormatter({ weekday: 'short' }),
  narrow: createDateFormatter({ weekday: 'narrow' }),
};

export function formatWeekday(
  weekday: Weekday,
  width: keyof typeof WEEKDAY_FORMATTERS,
): string {
  // 2026-02-01 is a Sunday.
  return WEEKDAY_FORMATTERS[width](new Date(2026, 1, 1 + weekday, 12));
}

/** "Every day", "Mon–Fri" or "Mon, Wed" */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  const orderedWeekdays = WEEKDAYS.filter(weekday =>
    weekdays.includes(weekday),
  );
  if (orderedWeekdays.length === WEEKDAYS.length) {
    return 'Every day';
  }
  const names = orderedWeekdays.map(weekday => formatWeekday(weekday, 'short'));
  const isConsecutive = WEEKDAYS.join().includes(orderedWeekdays.join());
  return isConsecutive && names.length > 2
    ? `${names[0]}–${names.at(-1)}`
    : names.join(', ');
}
