import { nativeNotifee } from './nativeModules';
import type { WithId } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import { AppState, type AppStateStatus } from 'react-native';
import { createNotificationPresenter } from '../../../src/platform/native/notifications/notificationPresenter';

export const SOS_MESSAGE: WithId<PushMessage> = {
  id: 'push-1',
  kind: 'sos',
  watchId: 'watch-1',
  alertId: 'alert-1',
  title: 'SOS from Mia',
  body: 'Mia pressed the SOS key.',
  createdAt: 1_800_000_000_000,
  confirmedAt: null,
};

export function createPresenter(appState: AppStateStatus = 'background') {
  AppState.currentState = appState;
  return createNotificationPresenter();
}

export function getDisplayedNotifications() {
  return nativeNotifee.displayNotification.mock.calls.map(
    ([notification]) => notification,
  );
}

/** Returns the notification that the native module receives for a message. */
export async function displayMessage(
  overrides: Partial<WithId<PushMessage>> = {},
  presenter = createPresenter(),
) {
  await presenter.displayNotification({ ...SOS_MESSAGE, ...overrides });
  return getDisplayedNotifications().at(-1);
}
