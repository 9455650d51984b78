import { useState } from 'react';

/**
 * Returns the value that a toggle or segmented control shows, and its change
 * handler. A new value shows at once, until storedValue changes or the save fails.
 */
export function useOptimisticValue<Value>(
  storedValue: Value,
  saveValue: (value: Value) => Promise<boolean>,
): [Value, (value: Value) => void] {
  const [override, setOverride] = useState<{
    value: Value;
    replacedValue: Value;
  } | null>(null);
  if (override && override.replacedValue !== storedValue) {
    setOverride(null);
  }

  async function changeValue(value: Value): Promise<void> {
    setOverride({ value, replacedValue: storedValue });
    if (!(await saveValue(value))) {
      setOverride(null);
    }
  }

  return [override ? override.value : storedValue, changeValue];
}
