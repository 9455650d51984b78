import { useState } from 'react';
import { usePhoneNumberField, type FormField } from '../useField';
import { useWatch } from '../useWatch';

/** A phone number field that also rejects the watch's own number and the other numbers of its list. */
export function useListedNumberField(
  watchId: string,
  listedPhonesE164: string[],
  initialPhoneE164?: string,
): FormField<string> {
  const { simE164 } = useWatch(watchId);
  const field = usePhoneNumberField(initialPhoneE164);
  // Fixed at mount: a saved number joins listedPhonesE164 before its form closes.
  const [otherPhonesE164] = useState(() =>
    listedPhonesE164.filter(phoneE164 => phoneE164 !== initialPhoneE164),
  );

  function rejectInput(errorMessage: string): FormField<string> {
    return {
      hasChanged: field.hasChanged,
      validateInput: () => undefined,
      inputProps: { ...field.inputProps, errorMessage },
    };
  }

  if (field.parsedValue === simE164) {
    return rejectInput('That’s the watch’s own number.');
  }
  if (field.parsedValue && otherPhonesE164.includes(field.parsedValue)) {
    return rejectInput('That number is already on the list.');
  }
  return field;
}
