import type { WithId } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import type {
  NotificationPresenter,
  PushTarget,
} from '../../../src/platform/push';
import { getPhoneState, updatePhoneState } from '../phone/phoneStore';

function removeNotifications(
  isRemoved: (message: WithId<PushMessage>) => boolean,
): void {
  const { notifications } = getPhoneState();
  updatePhoneState({
    notifications: notifications.filter(message => !isRemoved(message)),
  });
}

export function createNotificationPresenter(): NotificationPresenter {
  const openListeners = new Set<(target: PushTarget) => void>();

  function openNotification({
    id,
    kind,
    watchId,
    alertId,
  }: WithId<PushMessage>): void {
    removeNotifications(message => message.id === id);
    openListeners.forEach(listener => listener({ kind, watchId, alertId }));
  }

  return {
    async displayNotification(message) {
      if (getPhoneState().settings.notifications !== 'granted') {
        return;
      }
      if (message.kind === 'sos_acknowledged') {
        removeNotifications(({ alertId }) => alertId === message.alertId);
      }
      const notification = {
        ...message,
        onOpen: () => openNotification(message),
      };
      updatePhoneState({
        notifications: [...getPhoneState().notifications, notification],
        banner: notification,
      });
    },
    onOpen(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    // A browser tab keeps running in the background without a service.
    async startBackgroundService() {},
    async stopBackgroundService() {
      updatePhoneState({ notifications: [], banner: null });
    },
  };
}
