import { editSchoolMode, getRangeKey } from '@pipit/domain/settingsEdits';
import type { SchoolModeRange } from '@pipit/domain/types/watch';
import { useState } from 'react';
import { SCHOOL_WEEKDAYS } from '../../format/weekdays';
import { updateSchoolMode } from '../../services/settingsService';
import { useSession } from '../useSession';
import {
  useListItemForm,
  type ListItemForm,
  type ListItemFormProps,
} from './useListItemForm';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_RANGE: SchoolModeRange = {
  weekdays: SCHOOL_WEEKDAYS,
  startMinute: 8 * 60,
  endMinute: 15 * 60,
};

interface SchoolHoursForm extends ListItemForm {
  range: SchoolModeRange;
  weekdaysErrorMessage?: string;
  hoursErrorMessage?: string;
  updateRange: (changes: Partial<SchoolModeRange>) => void;
}

export function useSchoolHoursForm(
  props: ListItemFormProps<SchoolModeRange>,
): SchoolHoursForm {
  const { watchId, item: initialRange = DEFAULT_RANGE } = props;
  const session = useSession();
  const [range, setRange] = useState(initialRange);
  const hasWeekday = range.weekdays.length > 0;
  const isOrdered = range.startMinute < range.endMinute;
  const form = useListItemForm(props, {
    itemName: 'School hours',
    hasChanges: getRangeKey(range) !== getRangeKey(initialRange),
    validateItem: () => (hasWeekday && isOrdered ? range : undefined),
    saveEdit: edit =>
      updateSchoolMode(session, watchId, schoolMode =>
        editSchoolMode(schoolMode, edit),
      ),
  });

  function updateRange(changes: Partial<SchoolModeRange>): void {
    const { weekdays, startMinute, endMinute } = { ...range, ...changes };
    // As an end time, midnight is the end of the day.
    setRange({
      weekdays,
      startMinute,
      endMinute: endMinute || MINUTES_PER_DAY,
    });
  }

  return {
    ...form,
    range,
    weekdaysErrorMessage: hasWeekday ? undefined : 'Choose at least one day.',
    hoursErrorMessage: isOrdered
      ? undefined
      : 'The end must be after the start, on the same day.',
    updateRange,
  };
}
