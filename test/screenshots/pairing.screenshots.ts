import { PAIRING_TIMEOUT_MS } from '@pipit/domain/limits';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import {
  fillChildDetails,
  getButton,
  getTextbox,
  openPairing,
} from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import { scanQrCode, setAirplaneMode } from '../support/browser/phone';
import { pickDate } from '../support/browser/pickers';
import { processDeadlinesAfter } from '../support/fixtures/deadlines';
import { createUser } from '../support/fixtures/users';
import { sendReport } from '../support/fixtures/watchApi';
import { createBoundWatch, provisionWatch } from '../support/fixtures/watches';

it('pairing by QR code', async () => {
  const device = await provisionWatch();
  const page = await openApp({
    user: await createUser({ phoneE164: null }),
    permissions: { notifications: 'undetermined' },
  });
  await openPairing(page);
  await captureState(page, 'pairing/scanner');
  await scanQrCode(page, 'https://example.com/menu');
  await captureState(page, 'pairing/foreign-code');

  await scanQrCode(page, device.pairingUri);
  await getButton(page, 'Save').click();
  await captureState(page, 'pairing/details-incomplete');
  await fillChildDetails(page);
  await getButton(page, /^Birthdate/).click();
  await pickDate(page, new Date(2019, 2, 14));
  await captureState(page, 'pairing/details', { includesSmallPhone: true });

  await getButton(page, 'Save').click();
  await expectVisible(getButton(page, 'Cancel pairing'));
  await captureState(page, 'pairing/waiting');
  await sendReport(device, { batteryPct: 83 });
  await expectVisible(page.getByText('Mia’s watch is paired'));
  await captureState(page, 'pairing/success');

  await getButton(page, 'Not now').click();
  await expectVisible(page.getByText('Looking for the watch'));
  await captureState(page, 'map/no-fix', { includesSmallPhone: true });
});

it('pairing by typed IMEI', async () => {
  const device = await provisionWatch();
  const page = await openApp({
    user: await createUser(),
    permissions: { camera: 'denied' },
  });
  await openPairing(page);
  await expectVisible(page.getByText('The camera is off'));
  await captureState(page, 'pairing/camera-denied');
  await fillChildDetails(page);
  await getTextbox(page, 'IMEI').fill('35209900176148');
  await captureState(page, 'pairing/invalid-imei');

  await getTextbox(page, 'IMEI').fill('35 209900 176148 1');
  await getButton(page, 'Save').click();
  await expectVisible(page.getByText('We don’t know a watch'));
  await captureState(page, 'pairing/unknown-watch');

  await getTextbox(page, 'IMEI').fill(device.imei);
  await getButton(page, 'Save').click();
  await expectVisible(getButton(page, 'Cancel pairing'));
  await captureState(page, 'pairing/confirm-on-watch');
  await getButton(page, 'Back').click();
  await captureState(page, 'watches/pending-pairing');

  await processDeadlinesAfter(device, PAIRING_TIMEOUT_MS);
  await getButton(page, /wasn’t paired/).click();
  await expectVisible(page.getByText('The watch didn’t answer'));
  await captureState(page, 'pairing/expired');
});

it('a watch that is already bound', async () => {
  const watch = await createBoundWatch(await createUser());
  const page = await openApp({
    user: await createUser({ displayName: 'Robin' }),
  });
  await openPairing(page);
  await getButton(page, 'Type the IMEI instead').click();
  await getTextbox(page, 'IMEI').fill(watch.imei);
  await fillChildDetails(page);
  await page.getByRole('radio', { name: 'Grandparent' }).click();
  await getButton(page, 'Save').click();
  await expectVisible(getButton(page, 'Request access'));
  await captureState(page, 'pairing/already-bound');

  await getButton(page, 'Request access').click();
  await expectVisible(getButton(page, 'Cancel request'));
  await captureState(page, 'watches/own-access-request');

  const primaryPage = await openApp({ user: watch.primary });
  await expectVisible(getButton(primaryPage, 'Approve'));
  await captureState(primaryPage, 'watches/access-request');
  await getButton(primaryPage, 'Approve').click();
  await expectVisible(getButton(page, /^Mia,/));
});

it('a claim whose time runs out while the phone is offline', async () => {
  const device = await provisionWatch();
  const page = await openApp({ user: await createUser() });
  await openPairing(page);
  await scanQrCode(page, device.pairingUri);
  await fillChildDetails(page);
  await getButton(page, 'Save').click();
  await expectVisible(getButton(page, 'Cancel pairing'));

  await setAirplaneMode(page, true);
  await page.clock.setSystemTime(Date.now() + PAIRING_TIMEOUT_MS);
  await expectVisible(page.getByText('We can’t check the pairing'));
  await captureState(page, 'pairing/result-unknown');
  await getButton(page, 'Back').click();
  await expectVisible(page.getByText('Go online to see the result'));
  await captureState(page, 'watches/pairing-result-unknown');
});
