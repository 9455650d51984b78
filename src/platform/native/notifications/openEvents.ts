import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { NotificationPresenter, PushTarget } from '../../push';
import type { NotificationData } from './buildNotification';

/**
 * Registers Notifee's event handlers and returns the onOpen function. A press
 * that precedes the first listener is delivered when that listener subscribes.
 */
export function registerOpenEvents(): NotificationPresenter['onOpen'] {
  const listeners = new Set<(target: PushTarget) => void>();
  // The press that launches the app arrives as an event and as the initial notification.
  const openedPushIds = new Set<string>();
  let pendingTarget: PushTarget | null = null;

  function flushPendingTarget(): void {
    const target = pendingTarget;
    if (target && listeners.size > 0) {
      pendingTarget = null;
      listeners.forEach(listener => listener(target));
    }
  }

  function openNotification(notification: Notification | undefined): void {
    const { pushId, target }: Partial<NotificationData> =
      notification?.data ?? {};
    if (pushId && target && !openedPushIds.has(pushId)) {
      openedPushIds.add(pushId);
      pendingTarget = JSON.parse(target);
      flushPendingTarget();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      openNotification(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    flushPendingTarget();
    notifee
      .getInitialNotification()
      .then(initial => openNotification(initial?.notification));
    return () => {
      listeners.delete(listener);
    };
  };
}
