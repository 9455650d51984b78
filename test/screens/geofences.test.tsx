import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { TOWN } from '../../dev/town/coordinates';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import {
  addGeofence,
  listWatchDocuments,
} from '../support/fixtures/watchDocuments';
import {
  addGuardian,
  createBoundWatch,
  updateWatch,
  type TestWatch,
} from '../support/fixtures/watches';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

let watch: TestWatch;

beforeEach(async () => {
  watch = await createBoundWatch(await createUser());
});

async function openGeofenceList(user = watch.primary) {
  const app = await renderApp({ user });
  await pressButton(/^Mia,/);
  await pressButton('Fences');
  return app;
}

async function openSchoolEditor() {
  await addGeofence(watch, { insideState: 'inside' });
  const app = await openGeofenceList();
  await pressButton(/^School,/);
  return app;
}

async function saveGeofence() {
  await pressButton('Save');
  await screen.findByText('Fence saved');
  return (await listWatchDocuments(watch, 'geofences'))[0];
}

/** Sends the open dialog or sheet the event of Android's back button. */
function pressAndroidBack() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

async function addCoGuardian() {
  const user = await createUser();
  await addGuardian(watch, user);
  return user;
}

describe('a new geofence', () => {
  it('is stored at the latest fix with the chosen icon, radius and trigger', async () => {
    await openGeofenceList();
    await pressButton('Add a fence');

    await pressButton('Icon, Other');
    await pressControl('radio', 'Sports');
    fireEvent(
      screen.getByRole('adjustable', { name: 'Radius' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );
    await pressControl('radio', 'Leaves');

    expect(await saveGeofence()).toMatchObject({
      name: 'Sports',
      iconId: 'sports',
      centerLat: 44.05413,
      radiusM: 250,
      trigger: 'leave',
    });
  });

  it('requires a name', async () => {
    await openGeofenceList();
    await pressButton('Add a fence');

    await pressButton('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('takes its center from a search result when the watch has no fix', async () => {
    await updateWatch(watch, { latestFix: null });
    await openGeofenceList();
    await pressButton('Add a fence');
    await fillField('Name', 'Park');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await pressButton('Search a place');
    fireEvent.changeText(
      await screen.findByPlaceholderText('Search a place'),
      'river',
    );
    await pressButton('Riverside Park, Maple Grove');

    expect(await saveGeofence()).toMatchObject({
      centerLat: 44.04959,
      centerLng: -123.08432,
    });
  });

  it('cannot be added to a watch that has 20', async () => {
    await Promise.all(Array.from({ length: 20 }, () => addGeofence(watch)));

    await openGeofenceList();

    await screen.findByText('A watch can have 20 fences');
    expect(screen.getByRole('button', { name: 'Add a fence' })).toBeDisabled();
  });
});

describe('an own geofence', () => {
  it('keeps insideState when it is renamed', async () => {
    await openSchoolEditor();

    await fillField('Name', 'Academy');

    expect(await saveGeofence()).toMatchObject({
      name: 'Academy',
      insideState: 'inside',
    });
  });

  it.each([
    ['dragEnd', 'geofence-handle'],
    ['press', 'map'],
  ])(
    'moves and resets insideState at a %s on the %s',
    async (eventName, testId) => {
      await openSchoolEditor();

      fireEvent(await screen.findByTestId(testId), eventName, TOWN.park);

      expect(await saveGeofence()).toMatchObject({
        centerLat: 44.04902,
        insideState: 'unknown',
      });
    },
  );

  it('is paused by its toggle', async () => {
    await addGeofence(watch);
    await openGeofenceList();

    await pressControl('switch', 'School alerts');

    await waitUntil(
      async () => !(await listWatchDocuments(watch, 'geofences'))[0].enabled,
    );
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('shows the saved value after two quick presses on its toggle', async () => {
    await addGeofence(watch);
    await openGeofenceList();
    const toggle = await screen.findByRole('switch', { name: 'School alerts' });

    fireEvent.press(toggle);
    fireEvent.press(toggle);

    await waitUntil(
      async () => !(await listWatchDocuments(watch, 'geofences'))[0].enabled,
    );
    expect(toggle).not.toBeChecked();
  });

  it('asks before unsaved changes are discarded', async () => {
    await openSchoolEditor();
    await pressControl('radio', 'Enters');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before an edited expected arrival is discarded', async () => {
    await openSchoolEditor();
    await pressButton('Expected arrival, Off');
    await pressControl('checkbox', 'Saturday');

    pressAndroidBack();

    expect(
      await screen.findByRole('button', { name: /^Discard/ }),
    ).toBeOnTheScreen();
  });

  it('keeps the delete confirmation open while its request is pending', async () => {
    await openSchoolEditor();
    await pressButton('Delete fence');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

    pressAndroidBack();

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  it('keeps the input when a save is refused offline', async () => {
    const { adapters } = await openSchoolEditor();
    await fillField('Name', 'Academy');
    adapters.connectivity.setConnected(false);
    await screen.findByText('Connect to save this fence.');

    await pressButton('Save');

    await screen.findByText('You’re offline. Connect and try again.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Academy');
  });
});

describe('another guardian’s geofence', () => {
  it('is read-only for a co-guardian', async () => {
    await addGeofence(watch);
    await openGeofenceList(await addCoGuardian());
    expect(await screen.findByRole('switch')).toBeDisabled();

    await pressButton(/^School,.*Added by Mom/);

    await screen.findByText('Only they can change this fence.');
    expect(screen.queryByRole('button', { name: /Save|Delete/ })).toBeNull();
  });

  it('can be deleted by the primary guardian', async () => {
    await addGeofence(watch, { ownerId: (await addCoGuardian()).userId });
    await openGeofenceList();
    await pressButton(/^School,/);

    await pressButton('Delete fence');
    await pressButton('Delete');

    expect(await screen.findByText('No fences yet')).toBeOnTheScreen();
  });
});
