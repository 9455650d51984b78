import { COMMAND_TIMEOUT_MS, HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { expectHidden, expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton } from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { processDeadlinesAfter } from '../support/fixtures/deadlines';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { sendReport } from '../support/fixtures/watchApi';
import {
  addGeofence,
  listWatchDocuments,
} from '../support/fixtures/watchDocuments';
import {
  buildFix,
  createBoundWatch,
  updateWatch,
  type TestWatch,
} from '../support/fixtures/watches';

async function openMapHome(userOverrides = {}, permissions = {}) {
  const user = await createUser(userOverrides);
  const watch = await createBoundWatch(user, {
    latestFix: buildFix({ lat: 44.0536, source: 'indoor', accuracyM: 45 }),
  });
  await addGeofence(watch, {
    insideState: 'inside',
    crossedAt: Date.now() - HOUR_MS / 4,
  });
  const page = await openApp({ user, permissions });
  await getButton(page, /^Mia, At School/).click();
  return { page, watch };
}

async function openWithSetupDismissed() {
  const { page, watch } = await openMapHome();
  await getButton(page, 'Dismiss set-up').click();
  return { page, watch };
}

function waitForQueuedCommand(watch: TestWatch) {
  return waitUntil(async () =>
    (await listWatchDocuments(watch, 'commands')).find(
      ({ state }) => state === 'queued',
    ),
  );
}

it('first visit', async () => {
  const { page } = await openMapHome(
    { phoneE164: null },
    { notifications: 'undetermined' },
  );
  await expectVisible(page.getByText('Be ready for an SOS'));
  await captureState(page, 'map/first-visit', { includesSmallPhone: true });
  await getButton(page, 'Listen').click();
  await expectVisible(getButton(page, 'Add my number'));
  await captureState(page, 'listen/no-phone-number');
});

it('positions', async () => {
  const { page, watch } = await openWithSetupDismissed();
  await captureState(page, 'map/inside-fence');
  const states = [
    [
      'outside-fences',
      { latestFix: buildFix({ ...TOWN.library, accuracyM: 12 }) },
      'from School',
    ],
    [
      'coarse-fix',
      {
        latestFix: buildFix({
          ...TOWN.library,
          source: 'cell',
          accuracyM: 900,
        }),
      },
      'Weak signal',
    ],
    [
      'low-battery',
      { latestFix: buildFix(), batteryPct: 12 },
      'Battery is low',
    ],
    ['taken-off', { isOnWrist: false }, 'has been taken off'],
  ] as const;
  for (const [name, changes, expectedText] of states) {
    await updateWatch(watch, changes);
    await expectVisible(page.getByText(expectedText));
    await captureState(page, `map/${name}`);
  }
  await updateWatch(watch, {
    isOnWrist: true,
    batteryPct: 72,
    nickname: 'Maximiliana Alexandrina Featherstonehaug',
  });
  await expectVisible(page.getByRole('heading', { name: /^Maximiliana/ }));
  await captureState(page, 'map/long-name', { includesSmallPhone: true });
});

it('refresh and offline', async () => {
  const { page, watch } = await openWithSetupDismissed();
  await updateWatch(watch, {
    online: false,
    latestFix: buildFix({ recordedAt: Date.now() - 20 * MINUTE_MS }),
  });
  await expectVisible(page.getByText('Mia was at School'));
  await captureState(page, 'map/watch-offline');

  await getButton(page, 'Refresh location').click();
  await captureState(page, 'map/refreshing');
  await waitForQueuedCommand(watch);
  await processDeadlinesAfter(watch, COMMAND_TIMEOUT_MS);
  await expectVisible(page.getByText('Watch did not respond'));
  await captureState(page, 'map/did-not-respond');

  await updateWatch(watch, { online: true, latestFix: buildFix() });
  await expectHidden(page.getByText('Watch did not respond'));
  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('Showing the last saved position'));
  await captureState(page, 'map/phone-offline');
});

it('listen', async () => {
  const { page, watch } = await openWithSetupDismissed();
  await getButton(page, 'Listen').click();
  await expectVisible(getButton(page, 'Call my phone'));
  await captureState(page, 'listen/confirmation', { includesSmallPhone: true });

  await getButton(page, 'Call my phone').click();
  const command = await waitForQueuedCommand(watch);
  await captureState(page, 'listen/requested');
  await sendReport(watch, { commandAcks: [{ id: command.id, result: 'ok' }] });
  await expectVisible(page.getByText('Mia’s watch is calling you'));
  await captureState(page, 'listen/calling');
  await getButton(page, 'Done').click();

  await getButton(page, 'Listen').click();
  await getButton(page, 'Call my phone').click();
  const failedCommand = await waitForQueuedCommand(watch);
  await sendReport(watch, {
    commandAcks: [{ id: failedCommand.id, result: 'failed' }],
  });
  await expectVisible(page.getByText('couldn’t place the call'));
  await captureState(page, 'listen/failed');

  await getButton(page, 'Listen').click();
  await getButton(page, 'Call my phone').click();
  await waitForQueuedCommand(watch);
  await processDeadlinesAfter(watch, COMMAND_TIMEOUT_MS);
  await expectVisible(page.getByText('Watch did not respond'));
  await captureState(page, 'listen/timeout');
});
