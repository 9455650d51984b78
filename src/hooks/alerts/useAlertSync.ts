import {
  subscribeToOpenSosAlerts,
  subscribeToRecentAlerts,
} from '../../services/alertService';
import { updateAlertEntry } from '../../store/slices/alertsSlice';
import { useWatchStoreSubscription } from '../sync/useStoreSubscription';

/** Keeps one watch's open SOS alerts and first page of alerts in the store. */
export function useAlertSync(watchId: string): void {
  useWatchStoreSubscription(watchId, subscribeToOpenSosAlerts, openSosAlerts =>
    updateAlertEntry({ watchId, openSosAlerts }),
  );
  useWatchStoreSubscription(watchId, subscribeToRecentAlerts, recentAlerts =>
    updateAlertEntry({ watchId, recentAlerts }),
  );
}
