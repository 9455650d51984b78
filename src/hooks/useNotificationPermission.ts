import { usePermission } from './usePermission';

interface NotificationPermission {
  isUndetermined: boolean;
  isDenied: boolean;
  enableNotifications: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { status, requestPermission, openSettings } =
    usePermission('notifications');
  return {
    isUndetermined: status === 'undetermined',
    isDenied: status === 'denied',
    async enableNotifications() {
      await (status === 'denied' ? openSettings() : requestPermission());
    },
  };
}
