import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import type { NotificationPresenter } from '../../push';
import {
  buildNotification,
  getNotificationId,
  SERVICE_NOTIFICATION,
} from './buildNotification';
import { CHANNELS } from './channels';
import { registerOpenEvents } from './openEvents';

/** Call it once, while the entry module loads: Notifee's handlers must exist outside React. */
export function createNotificationPresenter(): NotificationPresenter {
  let previousOperation: Promise<unknown> = notifee.createChannels(CHANNELS);
  let isServiceEnabled = false;
  let finishServiceTask: (() => void) | undefined;

  // Notifee runs calls on a thread pool, which could reorder an SOS and its acknowledgement.
  async function enqueueOperation(
    operation: () => Promise<unknown>,
  ): Promise<void> {
    previousOperation = previousOperation.then(operation, operation);
    await previousOperation;
  }

  // Android 12 forbids starting a foreground service from the background.
  function startServiceIfAllowed(): Promise<void> {
    return enqueueOperation(async () => {
      if (isServiceEnabled && AppState.currentState === 'active') {
        await notifee.displayNotification(SERVICE_NOTIFICATION);
      }
    });
  }

  AppState.addEventListener('change', startServiceIfAllowed);
  // React Native runs timers in the background only while a headless task is
  // pending, and Firestore's listener needs timers to reconnect.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  return {
    displayNotification: message =>
      enqueueOperation(async () => {
        // An update would neither stop a looping sound nor launch the full-screen intent again.
        await notifee.cancelDisplayedNotification(getNotificationId(message));
        await notifee.displayNotification(
          buildNotification(message, AppState.currentState === 'active'),
        );
      }),
    onOpen: registerOpenEvents(),
    startBackgroundService() {
      isServiceEnabled = Platform.OS === 'android';
      return startServiceIfAllowed();
    },
    stopBackgroundService() {
      isServiceEnabled = false;
      return enqueueOperation(async () => {
        finishServiceTask?.();
        await notifee.stopForegroundService();
        await notifee.cancelDisplayedNotifications();
      });
    },
  };
}
