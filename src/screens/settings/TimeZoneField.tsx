import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { PickerField } from '../../components/fields/PickerField';
import { formatTimeZoneCity } from '../../format/timeZone';
import { TimeZonePicker } from './TimeZonePicker';

interface TimeZoneFieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField({
  value,
  onChange,
}: TimeZoneFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Time zone"
        icon={Globe}
        value={formatTimeZoneCity(value)}
        hint="School mode, expected arrivals and the time in SOS texts follow it."
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimeZonePicker
          value={value}
          onSelect={timeZone => {
            setIsPickerOpen(false);
            onChange(timeZone);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
