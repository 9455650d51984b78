import { MINUTE_MS } from '@pipit/domain/limits';
import { screen } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Platform } from 'react-native';
import { createFamily } from '../support/fixtures/family';
import { createUser, type TestUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import {
  addEmergencyContact,
  addWatchDocument,
  listWatchDocuments,
} from '../support/fixtures/watchDocuments';
import { addGuardian } from '../support/fixtures/watches';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openSettings(user: TestUser) {
  const app = await renderApp({ user });
  await pressButton(/^Mia,/);
  await pressButton('Settings');
  await screen.findByText('Primary guardian');
  return app;
}

async function addContact(typedNumber: string) {
  await pressButton(/^Add a number/);
  await fillField('Mobile number', typedNumber);
  await pressButton('Save');
}

it('shows that a new location interval waits for the watch', async () => {
  await openSettings((await createFamily()).coGuardian);

  await pressControl('radio', '30 min');

  expect(
    await screen.findByText('Saved, waiting for the watch'),
  ).toBeOnTheScreen();
});

it('saves a time zone that was found by its country', async () => {
  const { primary, watch } = await createFamily();
  await openSettings(primary);
  await pressButton('Edit profile');
  await pressButton('Time zone, Los Angeles');
  await fillField('Search time zones', 'nepal');
  await pressControl('radio', 'Kathmandu, Nepal');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect((await watch.watchRef.get()).get('timeZone')).toBe('Asia/Kathmandu');
});

describe('emergency contacts', () => {
  it('refuses a listed number that is typed another way', async () => {
    const { primary, watch } = await createFamily();
    await addEmergencyContact(watch, '+15415550117');
    await openSettings(primary);

    await addContact('+1 541.555.0117');

    expect(
      screen.getByText('That number is already on the list.'),
    ).toBeOnTheScreen();
  });

  it('keeps a contact that the phone has not received yet', async () => {
    const { primary, watch } = await createFamily();
    const { backend } = await openSettings(primary);
    // Stops the listeners; transactions still reach the server.
    await disableNetwork(backend.firestore);
    await addEmergencyContact(watch, '+15415550117');

    await addContact('+1 541 555 0163');
    await waitUntil(
      async () => (await listWatchDocuments(watch, 'commands')).length,
    );
    await enableNetwork(backend.firestore);

    await screen.findByText('Contact saved');
    expect(await listWatchDocuments(watch, 'emergencyContacts')).toMatchObject([
      { phoneE164: '+15415550117' },
      { phoneE164: '+15415550163' },
    ]);
  });

  it('keeps the typed number when the phone is offline', async () => {
    const { adapters } = await openSettings((await createFamily()).primary);
    adapters.connectivity.setConnected(false);

    await addContact('+1 541 555 0163');

    await screen.findByText('You’re offline. Connect and try again.');
    expect(screen.getByDisplayValue('+1 541 555 0163')).toBeOnTheScreen();
  });
});

describe('guardians', () => {
  it('takes the number of a removed guardian off the contacts', async () => {
    const { primary, coGuardian, watch } = await createFamily();
    await addEmergencyContact(watch, coGuardian.phoneE164!);
    await openSettings(primary);
    await pressButton('Dad, Co-guardian');
    await pressButton('Remove guardian');

    await pressButton('Remove');

    await screen.findByText('Dad was removed');
    expect(await listWatchDocuments(watch, 'emergencyContacts')).toEqual([]);
  });

  it('offers Leave after the primary role is handed over', async () => {
    await openSettings((await createFamily()).primary);
    await pressButton('Dad, Co-guardian');
    await pressButton('Make primary guardian');

    await pressButton('Hand over');

    expect(await screen.findByText('Leave this family')).toBeOnTheScreen();
  });

  it('closes the watch’s screens when a co-guardian leaves', async () => {
    await openSettings((await createFamily()).coGuardian);
    await pressButton('Leave this family');

    await pressButton('Leave');

    expect(await screen.findByText('No watch yet')).toBeOnTheScreen();
  });

  it('cancels an invitation', async () => {
    const { primary, watch } = await createFamily();
    await addGuardian(watch, await createUser(), {
      state: 'invited',
      relationship: 'Nanny',
    });
    await openSettings(primary);
    await pressButton(/^Nanny/);

    await pressButton('Cancel invitation');

    expect(await screen.findByText('Invitation canceled')).toBeOnTheScreen();
    await waitUntil(() => !screen.queryByText('Nanny'));
  });
});

it('loads the 31st event of Family activity with the second page', async () => {
  const { primary, watch } = await createFamily();
  await Promise.all(
    Array.from({ length: 31 }, (_, index) =>
      addWatchDocument(watch, 'auditEvents', {
        type: index === 30 ? 'watch_paired' : 'listen_requested',
        actorId: primary.userId,
        createdAt: Date.now() - index * MINUTE_MS,
      }),
    ),
  );
  await openSettings(primary);
  await pressButton('Family activity');

  await pressButton('Show earlier activity');

  expect(await screen.findByText('You paired the watch')).toBeOnTheScreen();
});

it('names the guardian without a number before it blocks callers', async () => {
  const { primary } = await createFamily({ coGuardian: { phoneE164: null } });
  await openSettings(primary);
  await pressButton(/^Allowed callers/);

  await pressControl('switch', 'Block unknown callers');

  expect(screen.getByText('Dad won’t be able to call')).toBeOnTheScreen();
});

it('gives the Do Not Disturb advice of the phone’s platform', async () => {
  await openSettings((await createFamily()).coGuardian);

  await pressButton(/^SOS test/);

  expect(
    await screen.findByText(
      Platform.OS === 'ios' ? 'Turn on Emergency Bypass' : 'Star that contact',
    ),
  ).toBeOnTheScreen();
});
