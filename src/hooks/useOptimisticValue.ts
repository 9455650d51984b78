import { useRef, useState } from 'react';

/**
 * Returns the value that a toggle or segmented control shows, and its change
 * handler. A new value shows at once, until storedValue changes or the save fails.
 * A change during a save is ignored, so the control keeps the value that is being saved.
 */
export function useOptimisticValue<Value>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<boolean>,
): [Value, (value: Value) => void] {
  const isSavingRef = useRef(false);
  const [override, setOverride] = useState<{
    value: Value;
    replacedValue: Value;
  } | null>(null);
  if (override && override.replacedValue !== storedValue) {
    setOverride(null);
  }

  async function changeValue(value: Value): Promise<void> {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setOverride({ value, replacedValue: storedValue });
    const isSaved = await saveValue(value);
    isSavingRef.current = false;
    if (!isSaved) {
      setOverride(null);
    }
  }

  return [override ? override.value : storedValue, changeValue];
}
