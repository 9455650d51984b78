import { nativeNotifee } from './support/nativeModules';
import notifee, { EventType, type Notification } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createPresenter, displayMessage } from './support/notifications';

const SOS_TARGET = { kind: 'sos', watchId: 'watch-1', alertId: 'alert-1' };
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
let listener: jest.Mock;

beforeEach(() => {
  listener = jest.fn();
});

function emitForegroundEvent(type: EventType, notification: Notification) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification },
  });
}

function flushMicrotasks() {
  return new Promise(setImmediate);
}

it('reports a press in the foreground', async () => {
  createPresenter().onOpen(listener);

  emitForegroundEvent(EventType.PRESS, await displayMessage());

  expect(listener.mock.calls).toEqual([[SOS_TARGET]]);
});

it('reports a press in the background', async () => {
  const notification = await displayMessage({ kind: 'message', alertId: null });
  createPresenter().onOpen(listener);
  const [handleBackgroundEvent] = onBackgroundEvent.mock.lastCall!;

  await handleBackgroundEvent({
    type: EventType.PRESS,
    detail: { notification },
  });

  expect(listener.mock.calls).toEqual([
    [{ kind: 'message', watchId: 'watch-1', alertId: null }],
  ]);
});

it('reports the notification that launched the app', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValueOnce({
    notification: await displayMessage(),
  });

  createPresenter().onOpen(listener);
  await flushMicrotasks();

  expect(listener.mock.calls).toEqual([[SOS_TARGET]]);
});

it('reports a launch once when it also arrives as an event', async () => {
  const notification = await displayMessage();
  nativeNotifee.getInitialNotification.mockResolvedValueOnce({ notification });

  createPresenter().onOpen(listener);
  emitForegroundEvent(EventType.PRESS, notification);
  await flushMicrotasks();

  expect(listener).toHaveBeenCalledTimes(1);
});

it('holds a press until a listener subscribes', async () => {
  const presenter = createPresenter();
  emitForegroundEvent(EventType.PRESS, await displayMessage());

  presenter.onOpen(listener);

  expect(listener.mock.calls).toEqual([[SOS_TARGET]]);
});

it('ignores a dismissal', async () => {
  createPresenter().onOpen(listener);

  emitForegroundEvent(EventType.DISMISSED, await displayMessage());

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a press on a notification without a target', () => {
  createPresenter().onOpen(listener);

  emitForegroundEvent(EventType.PRESS, { id: 'connection', data: {} });

  expect(listener).not.toHaveBeenCalled();
});

it('reports nothing after unsubscribing', async () => {
  const unsubscribe = createPresenter().onOpen(listener);

  unsubscribe();
  emitForegroundEvent(EventType.PRESS, await displayMessage());

  expect(listener).not.toHaveBeenCalled();
});
