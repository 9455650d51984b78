import { nativeNotifee } from './support/nativeModules';
import { Platform } from 'react-native';
import {
  createPresenter,
  displayMessage,
  getDisplayedNotifications,
  SOS_MESSAGE,
} from './support/notifications';
import { describeOn } from './support/platform';

const cancelNotification =
  Platform.OS === 'ios'
    ? nativeNotifee.cancelDisplayedNotification
    : nativeNotifee.cancelAllNotificationsWithIds;

it('displays the title and body', async () => {
  expect(await displayMessage()).toMatchObject({
    title: 'SOS from Mia',
    body: 'Mia pressed the SOS key.',
  });
});

it('cancels an SOS when its acknowledgement arrives', async () => {
  const sos = await displayMessage();
  cancelNotification.mockClear();

  await displayMessage({ id: 'push-2', kind: 'sos_acknowledged' });

  expect(cancelNotification.mock.calls.flat(2)).toContain(sos.id);
});

it('keeps separate notifications for separate alerts', async () => {
  const firstSos = await displayMessage();
  const secondSos = await displayMessage({ id: 'push-2', alertId: 'alert-2' });

  expect(secondSos.id).not.toBe(firstSos.id);
});

it('displays messages in order when the first native call is slow', async () => {
  const presenter = createPresenter();
  cancelNotification.mockImplementationOnce(() => new Promise(setImmediate));

  await Promise.all([
    displayMessage({ title: 'SOS' }, presenter),
    displayMessage({ title: 'Acknowledged' }, presenter),
  ]);

  expect(getDisplayedNotifications().map(({ title }) => title)).toEqual([
    'SOS',
    'Acknowledged',
  ]);
});

it('displays the next message after one fails', async () => {
  const presenter = createPresenter();
  cancelNotification.mockRejectedValueOnce(new Error('Native failure'));
  await expect(presenter.displayNotification(SOS_MESSAGE)).rejects.toThrow(
    'Native failure',
  );

  expect(await displayMessage({ title: 'Next' }, presenter)).toMatchObject({
    title: 'Next',
  });
});

describeOn('android', () => {
  it('loops the sound of a background SOS and opens SosActivity full screen', async () => {
    expect((await displayMessage()).android).toMatchObject({
      loopSound: true,
      ongoing: true,
      category: 'alarm',
      fullScreenAction: { launchActivity: 'app.pipit.SosActivity' },
    });
  });

  it('does not loop an SOS while the app is active', async () => {
    const { android } = await displayMessage({}, createPresenter('active'));

    expect(android.loopSound).toBe(false);
  });

  it.each(['sos_acknowledged', 'sos_test', 'alert', 'message'] as const)(
    'does not loop the kind %s',
    async kind => {
      expect((await displayMessage({ kind })).android.loopSound).toBe(false);
    },
  );

  it.each([
    ['sos', 'sos'],
    ['sos_test', 'sos'],
    ['sos_acknowledged', 'alerts'],
    ['alert', 'alerts'],
    ['message', 'messages'],
  ] as const)(
    'posts the kind %s to the created channel %s',
    async (kind, channelId) => {
      const { android } = await displayMessage({ kind });

      expect(android.channelId).toBe(channelId);
      expect(nativeNotifee.createChannels.mock.calls[0][0]).toContainEqual(
        expect.objectContaining({ id: channelId }),
      );
    },
  );

  it('escapes markup in the text', async () => {
    expect(
      await displayMessage({ title: '<b>Mia', body: 'I <3 R&B' }),
    ).toMatchObject({
      title: '&lt;b>Mia',
      body: 'I &lt;3 R&amp;B',
    });
  });
});

describeOn('ios', () => {
  it('makes an SOS time sensitive, with its own sound', async () => {
    expect((await displayMessage()).ios).toMatchObject({
      interruptionLevel: 'timeSensitive',
      sound: 'sos.wav',
    });
  });

  it('lets a Focus silence a message', async () => {
    expect(
      (await displayMessage({ kind: 'message' })).ios.interruptionLevel,
    ).toBeUndefined();
  });

  it('leaves markup in the text unchanged', async () => {
    expect((await displayMessage({ body: 'I <3 R&B' })).body).toBe('I <3 R&B');
  });
});
