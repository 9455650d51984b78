import { SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from './useStore';

/** Returns the server's time, updated every intervalMs while the screen is focused. */
export function useCurrentTime(intervalMs: number = 15 * SECOND_MS): EpochMs {
  const clockOffsetMs = useAppSelector(state => state.device.clockOffsetMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setPhoneTime(Date.now());
      updateTime();
      const timer = setInterval(updateTime, intervalMs);
      const appStateSubscription = AppState.addEventListener(
        'change',
        updateTime,
      );
      return () => {
        clearInterval(timer);
        appStateSubscription.remove();
      };
    }, [intervalMs]),
  );

  return phoneTime + clockOffsetMs;
}
