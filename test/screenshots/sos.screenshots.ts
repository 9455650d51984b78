import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { advanceAlongRoute, planRoute } from '../../dev/town/routes';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton } from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { NO_POSITION } from '../support/buildAlert';
import { createUser } from '../support/fixtures/users';
import {
  addAlert,
  addGeofence,
  setTrack,
} from '../support/fixtures/watchDocuments';
import {
  addGuardian,
  buildFix,
  createBoundWatch,
  updateWatch,
} from '../support/fixtures/watches';

/** Returns the fixes of a walk that reaches the park at endTime, newest first. */
function buildTrail(endTime: number) {
  const route = planRoute(TOWN.park, TOWN.library);
  return Array.from({ length: 8 }, (_, index) =>
    buildFix({
      ...advanceAlongRoute(route, index * 20)[0],
      accuracyM: 40,
      recordedAt: endTime - index * 10 * SECOND_MS,
    }),
  );
}

async function openSos(occurredAt: number, alertOverrides = {}) {
  const [user, dad] = await Promise.all([createUser(), createUser()]);
  const trail = buildTrail(occurredAt + MINUTE_MS);
  const watch = await createBoundWatch(user, { latestFix: trail[0] });
  await addGuardian(watch, dad);
  await addGeofence(watch, { name: 'Park', center: TOWN.park, radiusM: 300 });
  await setTrack(watch, trail);
  const alertId = await addAlert(watch, {
    type: 'sos',
    occurredAt,
    receivedByUserIds: [user.userId, dad.userId],
    smsDeliveries: {
      [user.phoneE164]: { userId: user.userId, status: 'sent' },
      [dad.phoneE164]: { userId: dad.userId, status: 'sent' },
      '+15415550163': { userId: null, status: 'sent' },
    },
    ...alertOverrides,
  });
  const page = await openApp({ user });
  await expectVisible(page.getByText('Received by you and Dad'));
  return {
    page,
    watch,
    alertRef: watch.watchRef.collection('alerts').doc(alertId),
  };
}

it('a live SOS', async () => {
  const { page, watch, alertRef } = await openSos(Date.now() - 61 * SECOND_MS);
  await captureState(page, 'sos/live', { includesSmallPhone: true });

  await alertRef.set(
    {
      receivedByUserIds: [watch.primaryId],
      smsDeliveries: { '+15415550163': { status: 'failed' } },
    },
    { merge: true },
  );
  await expectVisible(page.getByText('1 SMS failed'));
  await captureState(page, 'sos/sms-partly-failed');
  await getButton(page, /SMS failed/).click();
  await captureState(page, 'sos/recipients', { includesSmallPhone: true });
  await getButton(page, 'Done').click();

  await getButton(page, 'Close').click();
  await captureState(page, 'sos/card-on-watch-list');
  await getButton(page, /^Mia sent an SOS/).click();
  await getButton(page, 'Acknowledge').click();
  await expectVisible(page.getByText('Acknowledged by you'));
  await captureState(page, 'sos/acknowledged');
});

it('a delayed SOS after its live period', async () => {
  const now = Date.now();
  const { page, watch } = await openSos(now - 40 * MINUTE_MS, {
    isDelayed: true,
    createdAt: now - 25 * MINUTE_MS,
  });
  await captureState(page, 'sos/delayed-live-period-ended');

  await updateWatch(watch, {
    nickname: 'Maximiliana Alexandrina Featherstonehaug',
  });
  await expectVisible(page.getByText('Featherstonehaug needs help'));
  await setAirplaneMode(page, true);
  await captureState(page, 'sos/offline-long-name', {
    includesSmallPhone: true,
  });
});

it('an SOS with no position', async () => {
  const user = await createUser();
  await addAlert(await createBoundWatch(user, { latestFix: null }), {
    type: 'sos',
    ...NO_POSITION,
  });
  const page = await openApp({ user, reducedMotion: 'no-preference' });
  await expectVisible(page.getByText('Mia needs help'));
  await captureState(page, 'sos/no-position', { includesSmallPhone: true });
});
