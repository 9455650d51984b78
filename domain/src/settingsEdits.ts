import type {
  AllowedCaller,
  AllowedCallers,
  SchoolMode,
  SchoolModeRange,
} from './types/watch';

/** Adds newItem, removes oldItem, or replaces oldItem with newItem. */
export interface ListEdit<Item> {
  oldItem?: Item;
  newItem?: Item;
}

/** The result has one item per key. newItem is appended when items does not contain oldItem. */
function applyListEdit<Item>(
  items: readonly Item[],
  { oldItem, newItem }: ListEdit<Item>,
  getKey: (item: Item) => string,
): Item[] {
  const newItems = newItem ? [newItem] : [];
  const isOldItem = (item: Item): boolean =>
    oldItem !== undefined && getKey(item) === getKey(oldItem);
  const editedItems = items.some(isOldItem)
    ? items.flatMap(item => (isOldItem(item) ? newItems : [item]))
    : [...items, ...newItems];
  return [...new Map(editedItems.map(item => [getKey(item), item])).values()];
}

export function editEmergencyPhones(
  phonesE164: readonly string[],
  edit: ListEdit<string>,
): string[] {
  return applyListEdit(phonesE164, edit, phoneE164 => phoneE164);
}

export function editAllowedCallers(
  { enabled, callers }: AllowedCallers,
  edit: ListEdit<AllowedCaller>,
): AllowedCallers {
  return {
    enabled,
    callers: applyListEdit(callers, edit, caller => caller.phoneE164),
  };
}

export function getRangeKey({
  weekdays,
  startMinute,
  endMinute,
}: SchoolModeRange): string {
  return `${weekdays.join()}/${startMinute}/${endMinute}`;
}

/** Adding the first range enables school mode, and removing the last one disables it. */
export function editSchoolMode(
  schoolMode: SchoolMode,
  edit: ListEdit<SchoolModeRange>,
): SchoolMode {
  const ranges = applyListEdit(schoolMode.ranges, edit, getRangeKey);
  const wasEmpty = schoolMode.ranges.length === 0;
  return {
    enabled: ranges.length > 0 && (schoolMode.enabled || wasEmpty),
    ranges,
  };
}
