import { useEffect } from 'react';
import { useAdapters, useBackend } from '../../contexts/DependenciesContext';
import { subscribeToUserId } from '../../services/authService';
import { reconnectFirestore } from '../../services/connectionService';
import { setUserId } from '../../store/slices/accountSlice';
import {
  markAuthResolved,
  setIsConnected,
} from '../../store/slices/deviceSlice';
import { useAppDispatch } from '../useStore';

/** Mirrors the Auth state and the phone's connectivity into the store. */
export function useDeviceSync(): void {
  const backend = useBackend();
  const { connectivity } = useAdapters();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      subscribeToUserId(backend, userId => {
        dispatch(setUserId(userId));
        dispatch(markAuthResolved());
      }),
    [backend, dispatch],
  );

  useEffect(() => {
    let wasConnected = true;
    return connectivity.onChange(isConnected => {
      if (isConnected && !wasConnected) {
        reconnectFirestore(backend);
      }
      wasConnected = isConnected;
      dispatch(setIsConnected(isConnected));
    });
  }, [backend, connectivity, dispatch]);
}
