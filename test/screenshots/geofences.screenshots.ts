import { DAY_MS } from '@pipit/domain/limits';
import { TOWN } from '../../dev/town/coordinates';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton, getTextbox } from '../support/browser/controls';
import { openGeofenceList } from '../support/browser/geofences';
import {
  restartBeforeSnapshot,
  waitForOfflineCopy,
} from '../support/browser/offlineCopy';
import { setAirplaneMode } from '../support/browser/phone';
import { pickDate } from '../support/browser/pickers';
import { createUser } from '../support/fixtures/users';
import { addGeofence } from '../support/fixtures/watchDocuments';
import { addGuardian, createBoundWatch } from '../support/fixtures/watches';

const expectedArrival = {
  minuteOfDay: 510,
  weekdays: [1, 2, 3, 4, 5],
  pausedUntil: null,
};

it('a new geofence', async () => {
  const user = await createUser();
  await createBoundWatch(user);
  const page = await openGeofenceList({ user });
  await expectVisible(page.getByText('No fences yet'));
  await captureState(page, 'geofences/none');
  await addGeofence(await createBoundWatch(user, { nickname: 'Leo' }), {
    name: 'Park',
    iconId: 'park',
    center: TOWN.park,
  });

  await getButton(page, 'Add a fence').click();
  await captureState(page, 'geofences/new', { includesSmallPhone: true });
  await getButton(page, 'Save').click();
  await getButton(page, /^Icon/).click();
  await captureState(page, 'geofences/icons-and-name-error');
  await page.getByRole('radio', { name: 'Park' }).click();

  await getButton(page, 'Search a place').click();
  await getTextbox(page, 'Search a place').fill('Atlantis');
  await expectVisible(page.getByText('No place found'));
  await captureState(page, 'geofences/search-no-result');
  await getTextbox(page, 'Search a place').fill('par');
  await expectVisible(page.getByText('Paris'));
  await captureState(page, 'geofences/search-results', {
    includesSmallPhone: true,
  });
  await getButton(page, /^Riverside Park/).click();

  await getButton(page, /^Expected arrival/).click();
  await captureState(page, 'geofences/expected-arrival', {
    includesSmallPhone: true,
  });
  await getButton(page, /^Pause through/).click();
  await pickDate(page, new Date(Date.now() + 7 * DAY_MS));
  await page.keyboard.press('Escape');
  await expectVisible(page.getByText('Discard your changes?'));
  await captureState(page, 'geofences/expected-arrival-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Turn on').click();
  await page
    .getByRole('slider', { name: 'Radius' })
    .click({ position: { x: 45, y: 22 } });
  await page.getByTestId('geofence-handle').dragTo(page.locator('body'), {
    targetPosition: { x: 150, y: 300 },
    steps: 5,
  });
  await expectVisible(page.getByText('300 m'));
  await captureState(page, 'geofences/dragged-with-paused-arrival');

  await getButton(page, 'Back').click();
  await expectVisible(page.getByText('Discard your changes?'));
  await captureState(page, 'geofences/unsaved-changes');
});

it('existing geofences', async () => {
  const [user, dad] = await Promise.all([createUser(), createUser()]);
  const watch = await createBoundWatch(user);
  await addGuardian(watch, dad);
  await addGeofence(watch, { expectedArrival });
  await addGeofence(watch, {
    name: 'Home',
    iconId: 'home',
    center: TOWN.home,
    radiusM: 150,
  });
  await addGeofence(watch, {
    name: 'Park',
    iconId: 'park',
    center: TOWN.park,
    radiusM: 300,
    trigger: 'leave',
  });
  await addGeofence(watch, {
    name: 'Library',
    iconId: 'library',
    center: TOWN.library,
    radiusM: 100,
    trigger: 'enter',
    enabled: false,
  });
  await addGeofence(watch, {
    name: 'Swimming',
    iconId: 'sports',
    center: TOWN.pool,
    ownerId: dad.userId,
  });
  const page = await openGeofenceList({ user });
  await expectVisible(page.getByText('Added by Dad'));
  await captureState(page, 'geofences/list', { includesSmallPhone: true });

  await getButton(page, /^Swimming/).click();
  await captureState(page, 'geofences/another-guardians');
  await getButton(page, 'Back').click();

  await getButton(page, /^Park/).click();
  await captureState(page, 'geofences/edit');
  await getButton(page, 'Delete fence').click();
  await captureState(page, 'geofences/delete-confirmation');
  await getButton(page, 'Cancel').click();

  await setAirplaneMode(page, true);
  await captureState(page, 'geofences/edit-offline');
  await getButton(page, 'Back').click();
  await captureState(page, 'geofences/list-offline');
});

it('a watch with no fix, long names and then 20 geofences', async () => {
  const user = await createUser();
  const watch = await createBoundWatch(user, {
    nickname: 'Maximiliana Alexandrina Featherstonehaug',
    latestFix: null,
  });
  await addGeofence(watch, {
    name: 'Maple Grove Elementary and Middle School',
    expectedArrival,
  });
  const page = await openGeofenceList({ user });
  await getButton(page, 'Add a fence').click();
  await captureState(page, 'geofences/new-without-fix');
  await getButton(page, 'Back').click();

  await Promise.all(
    Array.from({ length: 19 }, (_, index) =>
      addGeofence(watch, { name: `Stop ${index + 1}`, center: TOWN.woods }),
    ),
  );
  await expectVisible(page.getByText('A watch can have 20 fences'));
  await captureState(page, 'geofences/limit-long-names', {
    includesSmallPhone: true,
  });
  await getButton(page, /^Maple Grove/).click();
  await captureState(page, 'geofences/edit-long-names', {
    includesSmallPhone: true,
  });
});

it('loading and error', async () => {
  const user = await createUser();
  await addGeofence(await createBoundWatch(user));
  const page = await openGeofenceList({ user });
  await waitForOfflineCopy(page, 'radiusM');
  await restartBeforeSnapshot(page, 'geofences');
  await getButton(page, /^Mia,/).click();
  await getButton(page, 'Fences').click();
  await expectVisible(page.getByRole('progressbar', { name: 'Loading' }));
  await captureState(page, 'geofences/loading');

  await setAirplaneMode(page, true);
  await expectVisible(getButton(page, 'Retry'));
  await captureState(page, 'geofences/error');
});
