import type { EpochMs } from '@pipit/domain/types/common';
import { startOfDay } from 'date-fns/startOfDay';

export interface DayGroup<Item> {
  dayStartTime: EpochMs;
  items: Item[];
}

/** Groups consecutive items by the phone's calendar day, and keeps their order. */
export function groupByDay<Item>(
  items: readonly Item[],
  getTime: (item: Item) => EpochMs,
): DayGroup<Item>[] {
  const groups: DayGroup<Item>[] = [];
  for (const item of items) {
    const dayStartTime = startOfDay(getTime(item)).getTime();
    const lastGroup = groups.at(-1);
    if (lastGroup?.dayStartTime === dayStartTime) {
      lastGroup.items.push(item);
    } else {
      groups.push({ dayStartTime, items: [item] });
    }
  }
  return groups;
}
