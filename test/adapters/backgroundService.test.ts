import { nativeNotifee } from './support/nativeModules';
import notifee from '@notifee/react-native';
import { AppState } from 'react-native';
import {
  createPresenter,
  getDisplayedNotifications,
} from './support/notifications';
import { describeOn } from './support/platform';

const registerForegroundService = jest.spyOn(
  notifee,
  'registerForegroundService',
);

async function activateApp() {
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock
    .lastCall!;
  AppState.currentState = 'active';
  await handleChange('active');
}

it('removes every notification when the service stops', async () => {
  await createPresenter().stopBackgroundService();

  expect(nativeNotifee.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

describeOn('android', () => {
  it('starts a foreground service', async () => {
    await createPresenter('active').startBackgroundService();

    expect(getDisplayedNotifications()).toMatchObject([
      { android: { asForegroundService: true, channelId: 'connection' } },
    ]);
  });

  it('does not start the service in the background', async () => {
    await createPresenter('background').startBackgroundService();

    expect(getDisplayedNotifications()).toHaveLength(0);
  });

  it('starts a deferred service when the app becomes active', async () => {
    await createPresenter('background').startBackgroundService();

    await activateApp();

    expect(getDisplayedNotifications()).toHaveLength(1);
  });

  it('does not restart a stopped service when the app becomes active', async () => {
    const presenter = createPresenter('background');
    await presenter.startBackgroundService();
    await presenter.stopBackgroundService();

    await activateApp();

    expect(getDisplayedNotifications()).toHaveLength(0);
  });

  it('keeps the headless task pending until the service stops', async () => {
    const presenter = createPresenter('active');
    const [runTask] = registerForegroundService.mock.lastCall!;
    const onTaskFinished = jest.fn();
    runTask({}).then(onTaskFinished);
    await presenter.startBackgroundService();
    expect(onTaskFinished).not.toHaveBeenCalled();

    await presenter.stopBackgroundService();

    expect(onTaskFinished).toHaveBeenCalled();
  });
});

describeOn('ios', () => {
  it('displays no service notification', async () => {
    await createPresenter('active').startBackgroundService();

    expect(getDisplayedNotifications()).toHaveLength(0);
  });
});
