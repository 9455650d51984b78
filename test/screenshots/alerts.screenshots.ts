import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { openAlertsTab } from '../support/browser/alerts';
import { expectHidden, expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton } from '../support/browser/controls';
import { stallSnapshots } from '../support/browser/networkFaults';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { NO_POSITION } from '../support/buildAlert';
import { createUser } from '../support/fixtures/users';
import { addAlert, addGeofence } from '../support/fixtures/watchDocuments';
import { createBoundWatch, updateWatch } from '../support/fixtures/watches';

it('the inbox', async () => {
  const now = Date.now();
  const user = await createUser({ alertsReadAt: now - 10 * MINUTE_MS });
  const mia = await createBoundWatch(user);
  const leo = await createBoundWatch(user, {
    nickname: 'Leo',
    avatarId: 'bear',
  });
  const page = await openApp({ user });
  await openAlertsTab(page);
  await expectVisible(page.getByText('No alerts yet'));
  await captureState(page, 'alerts/none');

  await addAlert(leo, {
    type: 'low_battery',
    batteryPct: 14,
    occurredAt: now - 4 * MINUTE_MS,
  });
  await addAlert(leo, {
    geofenceName: 'Home',
    occurredAt: now - 22 * MINUTE_MS,
  });
  await addAlert(leo, {
    type: 'fence_leave',
    accuracyM: 9,
    isDelayed: true,
    occurredAt: now - 40 * MINUTE_MS,
  });
  await addAlert(mia, { occurredAt: now - 2 * HOUR_MS });
  await addAlert(mia, {
    type: 'watch_off',
    reason: 'power_off',
    geofenceName: 'Home',
    occurredAt: now - DAY_MS,
  });
  await addAlert(leo, {
    type: 'sos',
    acknowledgedBy: 'dad',
    acknowledgedByLabel: 'Dad',
    occurredAt: now - DAY_MS - HOUR_MS,
  });
  await addAlert(mia, { type: 'sos' });
  await getButton(page, 'Close').click();
  await captureState(page, 'alerts/list', { includesSmallPhone: true });

  await getButton(page, 'Filter by child').click();
  await captureState(page, 'alerts/child-filter');
  await page.getByRole('radio', { name: 'Leo' }).click();
  await updateWatch(leo, {
    nickname: 'Maximilian Alexander Featherstonehaugh J',
  });
  await expectVisible(page.getByText('Only Maximilian'));
  await captureState(page, 'alerts/one-child-long-name', {
    includesSmallPhone: true,
  });
});

it('the inbox while it reads older pages', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      addAlert(watch, { occurredAt: Date.now() - index * 3 * HOUR_MS }),
    ),
  );
  const page = await openApp({ user });
  await openAlertsTab(page);
  await page.getByRole('radio', { name: 'SOS' }).click();
  await expectVisible(page.getByText('No matching alerts'));
  await captureState(page, 'alerts/filter-no-result');

  await stallSnapshots(page);
  await page.getByRole('radio', { name: 'Battery' }).click();
  await captureState(page, 'alerts/loading');
  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('Couldn’t load the alerts'));
  await captureState(page, 'alerts/error');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureState(page, 'alerts/offline');
});

it('the detail of each type', async () => {
  const now = Date.now();
  const user = await createUser();
  const watch = await createBoundWatch(user);
  const geofenceId = await addGeofence(watch);
  const page = await openApp({ user });
  const alertsByState = {
    'no-position': {
      type: 'watch_off',
      reason: 'report_timeout',
      ...NO_POSITION,
    },
    enter: {},
    'leave-delayed': {
      type: 'fence_leave',
      ...TOWN.library,
      isDelayed: true,
      occurredAt: now - HOUR_MS,
      createdAt: now,
    },
    'low-battery': {
      type: 'low_battery',
      batteryPct: 14,
      source: 'indoor',
      accuracyM: 45,
    },
    'power-off': { type: 'watch_off', reason: 'power_off' },
    'wrist-removed': { type: 'watch_off', reason: 'wrist_removed' },
    'arrival-missed': {
      type: 'arrival_missed',
      ...TOWN.park,
      expectedAt: now,
      positionRecordedAt: now - 4 * MINUTE_MS,
    },
    'arrival-unconfirmed': {
      type: 'arrival_unconfirmed',
      ...TOWN.home,
      expectedAt: now,
      source: 'cell',
      accuracyM: 600,
    },
    'arrival-late': { type: 'arrival_late', expectedAt: now - 12 * MINUTE_MS },
  };

  for (const [state, overrides] of Object.entries(alertsByState)) {
    const alertId = await addAlert(watch, {
      geofenceId,
      occurredAt: now,
      createdAt: Date.now(),
      ...overrides,
    });
    await getButton(page, /, unread$|Delayed/).click();
    await expectVisible(getButton(page, 'Live map'));
    await captureState(page, `alerts/detail-${state}`, {
      includesSmallPhone: ['no-position', 'arrival-missed'].includes(state),
    });
    await getButton(page, 'Back').click();
    await watch.watchRef.collection('alerts').doc(alertId).delete();
    await expectHidden(page.getByText('Latest'));
  }
});

it('a deleted alert', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  const alertId = await addAlert(watch);
  const page = await openApp({ user });
  await getButton(page, /^Mia arrived/).click();
  await watch.watchRef.collection('alerts').doc(alertId).delete();
  await expectVisible(page.getByText('This alert is gone'));
  await captureState(page, 'alerts/detail-deleted');
});
