import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../contexts/DependenciesContext';
import type { PermissionName, PermissionStatus } from '../platform/adapters';
import { setPermissionStatus } from '../store/slices/deviceSlice';
import { useAppDispatch, useAppSelector } from './useStore';

interface Permission {
  /** Undefined until the first check completes. */
  status?: PermissionStatus;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

/** Checks the permission on mount and on each return to the foreground, such as from Settings. */
export function usePermission(name: PermissionName): Permission {
  const { permissions } = useAdapters();
  const dispatch = useAppDispatch();

  useEffect(() => {
    async function refreshStatus(): Promise<void> {
      dispatch(
        setPermissionStatus({
          name,
          status: await permissions.getStatus(name),
        }),
      );
    }
    refreshStatus();
    const subscription = AppState.addEventListener('change', refreshStatus);
    return () => subscription.remove();
  }, [dispatch, name, permissions]);

  const requestPermission = useCallback(async () => {
    const status = await permissions.requestPermission(name);
    dispatch(setPermissionStatus({ name, status }));
    return status;
  }, [dispatch, name, permissions]);

  return {
    status: useAppSelector(state => state.device.permissions[name]),
    requestPermission,
    openSettings: () => permissions.openSettings(),
  };
}
