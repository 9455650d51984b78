import { MINUTE_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { openAlertsTab } from '../support/browser/alerts';
import { expectVisible } from '../support/browser/assertions';
import { getButton, getTextbox } from '../support/browser/controls';
import { openGeofenceList } from '../support/browser/geofences';
import { openApp } from '../support/browser/openApp';
import {
  openNotification,
  waitForNotification,
} from '../support/browser/phone';
import { pickTime } from '../support/browser/pickers';
import { processDeadlinesAfter } from '../support/fixtures/deadlines';
import { createUser } from '../support/fixtures/users';
import { sendFix } from '../support/fixtures/watchApi';
import {
  addGeofence,
  listWatchDocuments,
} from '../support/fixtures/watchDocuments';
import { buildFix, createBoundWatch } from '../support/fixtures/watches';

/** Returns the latest multiple of 5 minutes, formatted like "8:30 AM". */
function formatRecentUtcTime() {
  const time = new Date(Date.now() - (Date.now() % (5 * MINUTE_MS)));
  return time
    .toLocaleTimeString('en-US', { timeZone: 'UTC', timeStyle: 'short' })
    .replace(/\s/, ' ');
}

it('5. Geofence leave alert: a fix 2 km away raises a fence_leave alert and a push', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  await addGeofence(watch, { trigger: 'leave', insideState: 'inside' });
  const page = await openApp({ user });
  await openAlertsTab(page);

  await sendFix(watch, TOWN.woods);

  await expectVisible(getButton(page, /^Mia left School/));
  await waitForNotification(page, /Mia left School/);
  expect(await listWatchDocuments(watch, 'alerts')).toMatchObject([
    { type: 'fence_leave' },
  ]);
});

it('6. First fix: the first fix inside a new fence sets its state and raises no alert', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  const page = await openGeofenceList({ user });
  await getButton(page, 'Add a fence').click();
  await getTextbox(page, 'Name').fill('School');
  await getButton(page, 'Save').click();
  await expectVisible(getButton(page, /^School, 200 m · enter and leave/));

  await sendFix(watch, TOWN.school);

  expect(await listWatchDocuments(watch, 'geofences')).toMatchObject([
    { insideState: 'inside' },
  ]);
  expect(await listWatchDocuments(watch, 'alerts')).toEqual([]);
});

it('Missed arrival: a child who is elsewhere at the expected time raises an alert with the last position', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user, {
    timeZone: 'UTC',
    latestFix: buildFix(TOWN.home),
  });
  await addGeofence(watch, { insideState: 'outside' });
  const page = await openGeofenceList({ user });
  await getButton(page, /^School,/).click();
  await getButton(page, 'Expected arrival, Off').click();
  await getButton(page, /^Expected here by/).click();
  await pickTime(page, formatRecentUtcTime());
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Save').click();
  await expectVisible(page.getByText(/^Expected by .*Every day$/));

  await processDeadlinesAfter(watch, 10 * MINUTE_MS);

  await openNotification(page, /Mia hasn’t arrived at School/);
  await expectVisible(
    page.getByRole('heading', { name: 'Mia hasn’t arrived at School' }),
  );
  await expectVisible(page.getByText(/^Position from \d+ min earlier$/));
});
