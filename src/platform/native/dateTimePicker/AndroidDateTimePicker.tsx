import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../adapters';

/**
 * Uses the imperative API, because the library's component resets the user's
 * selection whenever its parent renders with new callbacks.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
  const isFocused = useIsFocused();

  useEffect(() => {
    // The dialog would otherwise cover an SOS that is presented over its screen.
    if (!isFocused) {
      return;
    }
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [isFocused, mode]);

  return null;
}
