import type { IsoDate } from '@pipit/domain/types/common';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../contexts/DependenciesContext';
import { formatIsoDate, formatLongDate, parseIsoDate } from '../../format/time';
import { sizes } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { PickerField } from './PickerField';

interface DateFieldProps {
  label: string;
  value: IsoDate | null;
  placeholder?: string;
  /** The date that the picker starts at while value is null. */
  initialDate: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: IsoDate | null) => void;
}

/** An optional calendar date. */
export function DateField({
  label,
  value,
  placeholder = 'Choose a date',
  initialDate,
  minimumDate,
  maximumDate,
  onChange,
}: DateFieldProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = value === null ? undefined : parseIsoDate(value);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <PickerField
          label={label}
          icon={Calendar}
          value={date && formatLongDate(date)}
          placeholder={placeholder}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {date && (
        <IconButton
          icon={X}
          label="Clear the date"
          variant="plain"
          size={sizes.field}
          onPress={() => onChange(null)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={date ?? initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={pickedDate => {
            setIsPickerOpen(false);
            onChange(formatIsoDate(pickedDate));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  field: { flex: 1 },
});
