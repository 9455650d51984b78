import { useUnreadAlerts } from './useUnreadAlerts';

/** Counts within the first page of each watch. */
export function useUnreadAlertCount(): number {
  return useUnreadAlerts().length;
}
