import type { SchoolModeRange } from '@pipit/domain/types/watch';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/fields/Field';
import { TimeField } from '../../components/fields/TimeField';
import { WeekdayField } from '../../components/fields/WeekdayField';
import { FormSheet } from '../../components/FormSheet';
import { formatRangeHours } from '../../format/schoolMode';
import { formatWeekdays } from '../../format/weekdays';
import type { ListItemFormProps } from '../../hooks/settings/useListItemForm';
import { useSchoolHoursForm } from '../../hooks/settings/useSchoolHoursForm';
import { spacing } from '../../theme/tokens';

export function SchoolHoursSheet(
  props: ListItemFormProps<SchoolModeRange>,
): ReactNode {
  const { item: savedRange, onClose } = props;
  const form = useSchoolHoursForm(props);
  const { range, updateRange } = form;
  return (
    <FormSheet
      title={savedRange ? 'Edit school hours' : 'Add school hours'}
      form={form}
      removal={
        savedRange && {
          title: 'Remove these hours?',
          message: `${formatWeekdays(savedRange.weekdays)}, ${formatRangeHours(savedRange)}`,
          onConfirm: form.removeItem,
        }
      }
      onSave={form.saveItem}
      onClose={onClose}
    >
      <WeekdayField
        label="Days"
        value={range.weekdays}
        errorMessage={form.weekdaysErrorMessage}
        onChange={weekdays => updateRange({ weekdays })}
      />
      <Field errorMessage={form.hoursErrorMessage}>
        <View style={styles.row}>
          <View style={styles.column}>
            <TimeField
              label="Starts"
              value={range.startMinute}
              onChange={startMinute => updateRange({ startMinute })}
            />
          </View>
          <View style={styles.column}>
            <TimeField
              label="Ends"
              value={range.endMinute}
              onChange={endMinute => updateRange({ endMinute })}
            />
          </View>
        </View>
      </Field>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
