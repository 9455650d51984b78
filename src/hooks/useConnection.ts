import { useBackend } from '../contexts/DependenciesContext';
import { reconnectFirestore } from '../services/connectionService';
import { restartSync } from '../store/slices/deviceSlice';
import { useAppDispatch, useAppSelector } from './useStore';

export function useIsConnected(): boolean {
  return useAppSelector(state => state.device.isConnected);
}

interface SyncStatus {
  /** True while the phone is offline or a subscription that feeds the store has failed. */
  hasSyncFailed: boolean;
  retrySync: () => void;
}

export function useSyncStatus(): SyncStatus {
  const backend = useBackend();
  const dispatch = useAppDispatch();
  const hasSyncFailed = useAppSelector(
    ({ device }) =>
      !device.isConnected ||
      Object.keys(device.failedSubscriptionIds).length > 0,
  );
  return {
    hasSyncFailed,
    retrySync() {
      reconnectFirestore(backend);
      dispatch(restartSync());
    },
  };
}
