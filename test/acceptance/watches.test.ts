import { COMMAND_TIMEOUT_MS, MINUTE_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { expectHidden, expectVisible } from '../support/browser/assertions';
import {
  fillChildDetails,
  getButton,
  getTextbox,
  openPairing,
} from '../support/browser/controls';
import { waitForOfflineCopy } from '../support/browser/offlineCopy';
import { openApp, restartApp } from '../support/browser/openApp';
import {
  scanQrCode,
  setAirplaneMode,
  updatePhoneSettings,
} from '../support/browser/phone';
import { processDeadlinesAfter } from '../support/fixtures/deadlines';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { startWatch } from '../support/fixtures/watchApi';
import {
  addGeofence,
  listWatchDocuments,
} from '../support/fixtures/watchDocuments';
import {
  buildFix,
  createBoundWatch,
  provisionWatch,
} from '../support/fixtures/watches';

it('1. Pairing: a scanned online watch appears in Watch list with its battery', async () => {
  const device = await provisionWatch();
  startWatch(device, { batteryPct: 83 });
  const page = await openApp({ user: await createUser() });
  await openPairing(page);

  await scanQrCode(page, device.pairingUri);
  await fillChildDetails(page);
  await getButton(page, 'Save').click();
  await expectVisible(getButton(page, 'Refresh location'));
  await getButton(page, 'Back').click();

  await expectVisible(getButton(page, /^Mia, Online .*Battery 83%$/));
});

it('2. Invalid IMEI: 14 digits disable Save and show an inline error', async () => {
  const page = await openApp({ user: await createUser() });
  await openPairing(page);
  await getButton(page, 'Type the IMEI instead').click();
  await fillChildDetails(page);

  await getTextbox(page, 'IMEI').fill('35209900176148');

  await expectVisible(
    page.getByText('An IMEI has 15 digits. You’ve entered 14.'),
  );
  expect(await getButton(page, 'Save').isDisabled()).toBe(true);
});

it('3. Refresh location: an online watch answers with a new marker and time', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user, {
    latestFix: buildFix({ recordedAt: Date.now() - 4 * MINUTE_MS }),
  });
  await addGeofence(watch, { name: 'Park', center: TOWN.park });
  const page = await openApp({ user });
  await getButton(page, /^Mia,/).click();
  await expectVisible(page.getByText('Updated 4 min ago'));

  await getButton(page, 'Refresh location').click();
  startWatch(watch, { position: TOWN.park });

  await expectVisible(page.getByText('Location updated'));
  await expectVisible(page.getByRole('img', { name: /^Map\. Mia is at Park/ }));
  await expectVisible(page.getByText('Updated just now'));
});

it('4. Offline refresh: after 60 s the cached position stays, with its "as of" time', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  await addGeofence(watch);
  const page = await openApp({ user });
  await getButton(page, /^Mia,/).click();

  await getButton(page, 'Refresh location').click();
  await waitUntil(
    async () => (await listWatchDocuments(watch, 'commands')).length,
  );
  await processDeadlinesAfter(watch, COMMAND_TIMEOUT_MS);

  await expectVisible(page.getByText('Watch did not respond'));
  await expectVisible(
    page.getByRole('img', { name: /^Map\. Mia was at School/ }),
  );
  await expectVisible(page.getByText(/^As of .*\d:\d\d/));
});

it('10. Listen without phone: the app asks for a number and sends no command', async () => {
  const user = await createUser({ phoneE164: null });
  const watch = await createBoundWatch(user);
  const page = await openApp({ user });
  await getButton(page, /^Mia,/).click();

  await getButton(page, 'Listen').click();

  await expectVisible(page.getByText('Add your phone number'));
  expect(await listWatchDocuments(watch, 'commands')).toEqual([]);
});

it('Listen makes the watch call the verified number', async () => {
  const user = await createUser();
  const simulatedWatch = startWatch(await createBoundWatch(user));
  const page = await openApp({ user });
  await getButton(page, /^Mia,/).click();

  await getButton(page, 'Listen').click();
  await getButton(page, 'Call my phone').click();

  await expectVisible(page.getByText('Mia’s watch is calling you'));
  expect(simulatedWatch.getState().calls).toMatchObject([
    { kind: 'listen', phonesE164: [user.phoneE164] },
  ]);
});

it('the notification banner goes away once the permission is granted in Settings', async () => {
  const page = await openApp({
    user: await createUser(),
    permissions: { notifications: 'denied' },
  });
  await getButton(page, 'Turn on').click();

  await updatePhoneSettings(page, { notifications: 'granted' });

  await expectHidden(page.getByText('Notifications are off'));
});

it('the session and the watch list survive a restart in airplane mode', async () => {
  const user = await createUser();
  await createBoundWatch(user);
  const page = await openApp({ user });
  await waitForOfflineCopy(page, 'latestFix');
  await setAirplaneMode(page, true);

  await restartApp(page);

  await expectVisible(getButton(page, /^Mia, As of /));
});
