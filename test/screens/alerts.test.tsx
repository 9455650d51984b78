import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createScriptedPushGateway } from '../../dev/scriptedPushGateway';
import { TOWN } from '../../dev/town/coordinates';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { addAlert, addGeofence } from '../support/fixtures/watchDocuments';
import {
  addGuardian,
  buildFix,
  createBoundWatch,
  updateWatch,
  type TestWatch,
} from '../support/fixtures/watches';
import {
  OFFLINE_COPY_KEY,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

let watch: TestWatch;

beforeEach(async () => {
  watch = await createBoundWatch(await createUser());
});

async function openInbox(options = {}) {
  const app = await renderApp({ user: watch.primary, ...options });
  await pressControl('tab', /^Alerts/);
  return app;
}

async function isInOfflineCopy(alertId: string) {
  return (await AsyncStorage.getItem(OFFLINE_COPY_KEY))?.includes(alertId);
}

describe('the inbox', () => {
  it('clears the unread badge and keeps the row’s mark during the visit', async () => {
    await addAlert(watch);
    await renderApp({ user: watch.primary });

    await pressControl('tab', 'Alerts, 1 unread');

    await screen.findByLabelText('Alerts');
    expect(
      screen.getByRole('button', { name: /^Mia arrived.*unread$/ }),
    ).toBeOnTheScreen();
  });

  it('finds an alert of the selected type beyond the first page', async () => {
    await addAlert(watch, {
      type: 'low_battery',
      occurredAt: Date.now() - HOUR_MS,
    });
    await Promise.all(Array.from({ length: 25 }, () => addAlert(watch)));
    await openInbox();

    await pressControl('radio', 'Battery');

    await screen.findByText('Mia’s battery is low');
    expect(screen.queryByText('Mia arrived at School')).toBeNull();
  });

  it('filters by child', async () => {
    await addAlert(watch);
    await addAlert(await createBoundWatch(watch.primary, { nickname: 'Leo' }));
    await openInbox();

    await pressButton('Filter by child');
    await pressControl('radio', 'Leo');

    await screen.findByText('Leo arrived at School');
    expect(screen.queryByText('Mia arrived at School')).toBeNull();
  });

  it('opens a stored alert at a launch with no network', async () => {
    const alertId = await addAlert(watch);
    await renderApp({ user: watch.primary });
    await waitUntil(() => isInOfflineCopy(alertId));
    await openInbox({ isConnected: false });

    await pressButton(/^Mia arrived at School/);

    expect(
      await screen.findByRole('heading', { name: 'Mia arrived at School' }),
    ).toBeOnTheScreen();
  });

  it('drops the stored alerts when access to the watch ends', async () => {
    const user = await createUser();
    const alertId = await addAlert(watch);
    await addGuardian(watch, user);
    await openInbox({ user });
    await waitUntil(() => isInOfflineCopy(alertId));

    await addGuardian(watch, user, { state: 'removed' });

    await waitUntil(async () => !(await isInOfflineCopy(alertId)));
    expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  });
});

describe('a notification that launches the app', () => {
  it.each([
    ['alert', 'Live map'],
    ['message', 'On my way'],
    ['sos_test', 'SOS test'],
  ] as const)(
    'of kind %s opens the screen that shows "%s"',
    async (kind, expectedText) => {
      const pushGateway = createScriptedPushGateway();
      pushGateway.emitOpen({
        kind,
        watchId: watch.watchId,
        alertId: await addAlert(watch),
      });

      await renderApp({ user: watch.primary, adapters: { pushGateway } });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('an open SOS', () => {
  async function presentSos(overrides = {}) {
    const app = await renderApp({ user: watch.primary });
    await pressButton(/^Mia,/);
    await addAlert(watch, { type: 'sos', ...overrides });
    await screen.findByText('Mia needs help');
    return app;
  }

  it('is presented over another screen and announced', async () => {
    await presentSos();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'SOS. Mia needs help',
    );
  });

  it('shares one screen and one card with a repeated SOS', async () => {
    await presentSos({ occurredAt: Date.now() - 2 * MINUTE_MS });
    await addAlert(watch, { type: 'sos' });
    await screen.findByText(/^SOS sent .* just now$/);

    await pressButton('Close');
    await pressButton('Back');

    expect(
      await screen.findByText('Mia sent an SOS 2 times'),
    ).toBeOnTheScreen();
  });

  it('stays on screen when the notification of an earlier SOS is opened', async () => {
    const alertId = await addAlert(watch, {
      type: 'sos',
      occurredAt: Date.now() - HOUR_MS,
      acknowledgedBy: 'dad',
      acknowledgedByLabel: 'Dad',
    });
    const { adapters } = await presentSos();

    await act(async () =>
      adapters.pushGateway.emitOpen({
        kind: 'sos_acknowledged',
        watchId: watch.watchId,
        alertId,
      }),
    );

    expect(screen.getByText('Mia needs help')).toBeOnTheScreen();
  });

  it('stays on screen when the notification of a message is opened', async () => {
    const { adapters } = await presentSos();

    await act(async () =>
      adapters.pushGateway.emitOpen({
        kind: 'message',
        watchId: watch.watchId,
        alertId: null,
      }),
    );

    expect(screen.getByText('Mia needs help')).toBeOnTheScreen();
  });

  it('shares the live position', async () => {
    await addGeofence(watch, { name: 'Park', center: TOWN.park });
    const { adapters } = await presentSos();
    await updateWatch(watch, {
      latestFix: buildFix({ ...TOWN.park, recordedAt: Date.now() }),
    });
    await screen.findByText('At Park');

    await pressButton('Share position');

    expect(adapters.shareSheet.shareText).toHaveBeenCalledWith(
      expect.stringContaining('q=44.04902,-123.08564'),
    );
  });

  it('names the number whose SMS failed', async () => {
    await presentSos({
      smsDeliveries: { '+15415550163': { userId: null, status: 'failed' } },
    });

    await pressButton('1 SMS failed');

    await screen.findByText('+1 541 555 0163');
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });
});
