import type { SettingsCommandType } from '@pipit/domain/types/command';
import type { LocationIntervalMin } from '@pipit/domain/types/watch';
import {
  setLocationInterval,
  updateAllowedCallers,
  updateSchoolMode,
} from '../../services/settingsService';
import { useAction } from '../useAction';
import { useOptimisticValue } from '../useOptimisticValue';
import { useSession } from '../useSession';
import { useWatch } from '../useWatch';

/** `pending`: the server has stored the value, and the watch has not received it. */
export type SettingStatus = 'saving' | 'pending' | 'synced';

/** The state of a control that saves each change at once. */
export interface WatchSetting<Value> {
  value: Value;
  status: SettingStatus;
  changeValue: (value: Value) => void;
}

function useWatchSetting<Value>(
  watchId: string,
  type: SettingsCommandType,
  storedValue: Value,
  saveValue: (value: Value) => Promise<void>,
): WatchSetting<Value> {
  const isPending = useWatch(watchId).pendingSettings.includes(type);
  const saving = useAction(saveValue);
  const [value, setValue] = useOptimisticValue(storedValue, saving.run);
  const storedStatus = isPending ? 'pending' : 'synced';
  return {
    value,
    status: saving.isPending ? 'saving' : storedStatus,
    changeValue(newValue) {
      if (newValue !== value) {
        setValue(newValue);
      }
    },
  };
}

export function useLocationInterval(
  watchId: string,
): WatchSetting<LocationIntervalMin> {
  const session = useSession();
  const { locationIntervalMin } = useWatch(watchId);
  return useWatchSetting(watchId, 'set_interval', locationIntervalMin, value =>
    setLocationInterval(session, watchId, value),
  );
}

export function useSchoolModeToggle(watchId: string): WatchSetting<boolean> {
  const session = useSession();
  const { schoolMode } = useWatch(watchId);
  return useWatchSetting(
    watchId,
    'set_school_mode',
    schoolMode.enabled,
    enabled =>
      updateSchoolMode(session, watchId, ({ ranges }) => ({ enabled, ranges })),
  );
}

export function useAllowedCallersToggle(
  watchId: string,
): WatchSetting<boolean> {
  const session = useSession();
  const { allowedCallers } = useWatch(watchId);
  return useWatchSetting(
    watchId,
    'set_allowed_callers',
    allowedCallers.enabled,
    enabled =>
      updateAllowedCallers(session, watchId, ({ callers }) => ({
        enabled,
        callers,
      })),
  );
}
