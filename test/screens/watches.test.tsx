import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { TOWN } from '../../dev/town/coordinates';
import { createFakeAdapters } from '../support/fakeAdapters';
import { addVoiceMessage } from '../support/fixtures/messages';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { sendReport } from '../support/fixtures/watchApi';
import { listWatchDocuments } from '../support/fixtures/watchDocuments';
import { firestore } from '../support/fixtures/admin';
import {
  buildFix,
  createBoundWatch,
  provisionWatch,
  updateWatch,
} from '../support/fixtures/watches';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openMapHome() {
  const user = await createUser();
  const watch = await createBoundWatch(user, { simE164: '+15415550142' });
  const { adapters } = await renderApp({ user });
  await pressButton(/^Mia,/);
  return { watch, adapters };
}

async function scanCode(value: string) {
  await renderApp({ user: await createUser() });
  await screen.findByText('No watch yet');
  await pressButton('Pair a watch');
  fireEvent(await screen.findByTestId('qr-scanner'), 'scan', value);
}

describe('Watch list', () => {
  it('counts the unread messages on the card', async () => {
    const watch = await createBoundWatch(await createUser());
    await addVoiceMessage(watch, 1);

    await renderApp({ user: watch.primary });

    expect(
      await screen.findByRole('button', { name: /^Mia, .*1 new message,/ }),
    ).toBeOnTheScreen();
  });

  it('shows a banner while notifications are denied', async () => {
    await renderApp({
      user: await createUser(),
      permissions: { notifications: 'denied' },
    });

    expect(
      await screen.findByText('SOS alerts arrive only by SMS.'),
    ).toBeOnTheScreen();
  });

  it('asks for a number while an SOS would reach none', async () => {
    const user = await createUser({ phoneE164: null });
    await createBoundWatch(user);

    await renderApp({ user });

    expect(
      await screen.findByText('No number for SOS texts'),
    ).toBeOnTheScreen();
  });

  it('re-renders only the card of the watch with a new fix, out of 10', async () => {
    const user = await createUser();
    const [movedWatch] = await Promise.all(
      Array.from({ length: 10 }, () => createBoundWatch(user)),
    );
    const MapView = jest.fn(() => <View testID="map" />);
    await renderApp({
      user,
      adapters: { map: { ...createFakeAdapters({}, true).map, View: MapView } },
    });
    await waitUntil(
      () =>
        MapView.mock.calls.length >= 10 &&
        screen.getAllByText('Mia').length === 10,
    );
    await updateWatch(movedWatch, { batteryPct: 71 });
    await screen.findByText('71%');
    MapView.mockClear();

    await updateWatch(movedWatch, {
      batteryPct: 70,
      latestFix: buildFix(TOWN.park),
    });
    await screen.findByText('70%');

    expect(MapView.mock.calls.map(([{ region }]) => region.lat)).toEqual([
      TOWN.park.lat,
    ]);
  });
});

describe('Pair watch', () => {
  it('rejects a QR code that is not a pairing link', async () => {
    await scanCode('https://example.com/menu');

    expect(
      await screen.findByText('That isn’t a Pipit code'),
    ).toBeOnTheScreen();
  });

  it('opens manual entry when the camera is denied', async () => {
    await renderApp({
      user: await createUser(),
      permissions: { camera: 'denied' },
    });
    await screen.findByText('No watch yet');

    await pressButton('Pair a watch');

    expect(await screen.findByLabelText('IMEI')).toBeOnTheScreen();
  });

  it('uploads the chosen photo once the watch is bound', async () => {
    const device = await provisionWatch();
    await scanCode(device.pairingUri);
    await pressButton('Choose a photo');
    await fillField('Nickname', '小明');
    await fillField('Watch SIM number', '(541) 555-0142');
    await pressControl('radio', 'Mom');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Waiting for the watch' });

    await sendReport(device, {});

    await waitFor(async () => {
      const { docs } = await firestore
        .collection('watches')
        .where('imei', '==', device.imei)
        .get();
      expect(docs[0].get('photoUri')).toMatch(/^media\//);
    });
  });
});

describe('Map home', () => {
  it('dials the SIM number', async () => {
    const { adapters } = await openMapHome();

    await pressButton('Call');

    expect(adapters.dialer.dialNumber).toHaveBeenCalledWith('+15415550142');
  });

  it('names the number when the device cannot dial', async () => {
    const { adapters } = await openMapHome();
    adapters.dialer.dialNumber.mockRejectedValue(new Error('No dialer'));

    await pressButton('Call');

    expect(
      await screen.findByText(
        'This device can’t make calls. Dial +1 541 555 0142 from a phone.',
      ),
    ).toBeOnTheScreen();
  });

  it('shares the link, time and accuracy of the last position', async () => {
    const { adapters } = await openMapHome();

    await pressButton('Share position');

    expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Mia’s position on .+ \(±25 m\): https:\/\/maps\.google\.com\/\?q=44\.05413,-123\.08781$/,
      ),
    );
  });

  it.each([[['Refresh location']], [['Listen', 'Call my phone']]])(
    'refuses %j while offline and queues no command',
    async buttonNames => {
      const { watch, adapters } = await openMapHome();
      adapters.connectivity.setConnected(false);
      await screen.findByText('Showing the last saved position.');

      for (const name of buttonNames) {
        await pressButton(name);
      }

      expect(
        await screen.findByText('You’re offline. Connect and try again.'),
      ).toBeOnTheScreen();
      expect(await listWatchDocuments(watch, 'commands')).toEqual([]);
    },
  );
});
