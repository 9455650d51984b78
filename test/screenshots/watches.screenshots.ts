import { MINUTE_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton } from '../support/browser/controls';
import {
  restartBeforeSnapshot,
  waitForOfflineCopy,
} from '../support/browser/offlineCopy';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { addVoiceMessage } from '../support/fixtures/messages';
import { createUser } from '../support/fixtures/users';
import { addAlert, addGeofence } from '../support/fixtures/watchDocuments';
import {
  addGuardian,
  buildFix,
  createBoundWatch,
  updateWatch,
} from '../support/fixtures/watches';

it('no watch, then an invitation', async () => {
  const user = await createUser();
  const page = await openApp({
    user,
    permissions: { notifications: 'denied' },
  });
  await expectVisible(page.getByText('No watch yet'));
  await captureState(page, 'watches/empty-notifications-denied', {
    includesSmallPhone: true,
  });

  await addGuardian(await createBoundWatch(await createUser()), user, {
    state: 'invited',
  });
  await expectVisible(getButton(page, 'Accept'));
  await captureState(page, 'watches/invitation');
});

it('loading and error', async () => {
  const page = await openApp({ user: await createUser() });
  await expectVisible(page.getByText('No watch yet'));
  await waitForOfflineCopy(page, 'displayName');
  await restartBeforeSnapshot(page, 'watches');
  await expectVisible(page.getByRole('progressbar', { name: 'Loading' }));
  await captureState(page, 'watches/loading');

  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('Couldn’t load your watches'));
  await captureState(page, 'watches/error');
});

it('one watch with a long name and no number for SOS texts', async () => {
  const user = await createUser({ phoneE164: null });
  const watch = await createBoundWatch(user, {
    nickname: 'Maximiliana Alexandrina Featherstonehaug',
  });
  await addGeofence(watch, { name: 'Maple Grove Elementary School' });
  const page = await openApp({ user });
  await expectVisible(page.getByText('No number for SOS texts'));
  await captureState(page, 'watches/no-sos-number', {
    includesSmallPhone: true,
  });
});

it('several watches', async () => {
  const user = await createUser();
  const mia = await createBoundWatch(user);
  await addGeofence(mia);
  const page = await openApp({ user });
  await expectVisible(page.getByText('At School'));
  await captureState(page, 'watches/one');

  const leo = await createBoundWatch(user, {
    nickname: 'Leo',
    avatarId: 'bear',
    batteryPct: 14,
    latestFix: buildFix({
      ...TOWN.home,
      recordedAt: Date.now() - 4 * MINUTE_MS,
    }),
  });
  await addGeofence(leo, {
    name: 'Home',
    iconId: 'home',
    center: TOWN.home,
    radiusM: 150,
  });
  await addAlert(leo, { type: 'low_battery', batteryPct: 14 });
  await addVoiceMessage(mia, 4);
  await expectVisible(page.getByText('Leo’s battery is low'));
  await expectVisible(page.getByText('1 new'));
  await captureState(page, 'watches/several', { includesSmallPhone: true });

  await updateWatch(mia, {
    online: false,
    latestFix: buildFix({ recordedAt: Date.now() - 44 * MINUTE_MS }),
  });
  await expectVisible(page.getByText('Offline · as of'));
  await captureState(page, 'watches/offline-watch');
  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('You’re offline'));
  await captureState(page, 'watches/phone-offline');
});
