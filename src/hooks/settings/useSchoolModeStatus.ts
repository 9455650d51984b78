import { MINUTE_MS } from '@pipit/domain/limits';
import { useMemo } from 'react';
import { formatSchoolModeStatus } from '../../format/schoolMode';
import { useCurrentTime } from '../useCurrentTime';
import { useWatch } from '../useWatch';

/** Returns "School mode until 3:00 PM" while school mode is active, else null. */
export function useSchoolModeStatus(watchId: string): string | null {
  const { schoolMode, timeZone } = useWatch(watchId);
  const minuteStartTime = Math.floor(useCurrentTime() / MINUTE_MS) * MINUTE_MS;
  // Memoized because Intl.DateTimeFormat is slow to construct on Android.
  return useMemo(
    () => formatSchoolModeStatus(schoolMode, timeZone, minuteStartTime),
    [minuteStartTime, schoolMode, timeZone],
  );
}
