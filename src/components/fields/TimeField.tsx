import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../contexts/DependenciesContext';
import { createTimeOfDay, formatMinuteOfDay } from '../../format/time';
import { PickerField } from './PickerField';

interface TimeFieldProps {
  label: string;
  /** Minutes from midnight. */
  value: number;
  hint?: string;
  onChange: (minuteOfDay: number) => void;
}

export function TimeField({
  label,
  value,
  hint,
  onChange,
}: TimeFieldProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        icon={Clock}
        value={formatMinuteOfDay(value)}
        hint={hint}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={createTimeOfDay(value)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={time => {
            setIsPickerOpen(false);
            onChange(time.getHours() * 60 + time.getMinutes());
          }}
        />
      )}
    </>
  );
}
