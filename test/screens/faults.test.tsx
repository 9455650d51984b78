import { HOUR_MS } from '@pipit/domain/limits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { auth, firestore } from '../support/fixtures/admin';
import offlineCopyV1 from '../support/fixtures/offlineCopyV1.json';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { addGeofence } from '../support/fixtures/watchDocuments';
import {
  buildFix,
  createBoundWatch,
  updateWatch,
} from '../support/fixtures/watches';
import { OFFLINE_COPY_KEY, pressButton, renderApp } from '../support/renderApp';

let globalSpy: jest.SpyInstance | undefined;

afterEach(() => globalSpy?.mockRestore());

async function renderWithOfflineCopy() {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  await addGeofence(watch);
  const app = await renderApp({ user });
  await screen.findByText('At School · 1 min ago');
  await waitUntil(async () =>
    /latestFix.*radiusM|radiusM.*latestFix/.test(
      (await AsyncStorage.getItem(OFFLINE_COPY_KEY)) ?? '',
    ),
  );
  return { ...app, user, watch };
}

describe('the offline copy', () => {
  it('shows the last position with its "as of" time at a launch with no network', async () => {
    const { user } = await renderWithOfflineCopy();

    await renderApp({ user, isConnected: false });

    expect(await screen.findByText(/^Was at School · as of/)).toBeOnTheScreen();
  });

  it('is replaced by current data when the network returns', async () => {
    const { user, watch } = await renderWithOfflineCopy();
    const { adapters } = await renderApp({ user, isConnected: false });
    await screen.findByText('You’re offline');
    await updateWatch(watch, { batteryPct: 41 });

    adapters.connectivity.setConnected(true);

    expect(await screen.findByText('41%')).toBeOnTheScreen();
  });

  it('opens in format version 1, with its unsent message and draft', async () => {
    await AsyncStorage.setItem(OFFLINE_COPY_KEY, JSON.stringify(offlineCopyV1));
    const { email } = JSON.parse(offlineCopyV1.account).profile;
    await renderApp({ user: await createUser({ email }), isConnected: false });

    await pressButton(/^Mia, Was at School/);
    await pressButton('Message');

    expect(await screen.findByText(/· Delivered$/)).toBeOnTheScreen();
    expect(screen.getByText('Dinner is ready')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message Mia')).toHaveDisplayValue(
      'Remember your',
    );
  });

  it('is not shown to another account', async () => {
    await renderWithOfflineCopy();

    await renderApp({ user: await createUser(), isConnected: false });

    await screen.findByText('Couldn’t load your account');
    expect(screen.queryByText('Mia')).toBeNull();
  });

  it('is ignored when it is not JSON', async () => {
    const user = await createUser();
    await createBoundWatch(user);
    await AsyncStorage.setItem(OFFLINE_COPY_KEY, '{"account":"{\\"us');

    await renderApp({ user });

    expect(await screen.findByText('Mia')).toBeOnTheScreen();
  });

  it('is discarded through the error screen when its shape is wrong', async () => {
    globalSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const user = await createUser();
    await createBoundWatch(user);
    await AsyncStorage.setItem(
      OFFLINE_COPY_KEY,
      JSON.stringify({
        account: JSON.stringify({ userId: user.userId }),
        watches: '{"ownGuardianships":7}',
      }),
    );
    await renderApp({ user });

    await pressButton('Back to Pipit');

    expect(await screen.findByText('Mia')).toBeOnTheScreen();
  });
});

describe('a connection that is lost while the phone keeps its network', () => {
  it('shows a banner until Retry reconnects', async () => {
    const { backend } = await renderWithOfflineCopy();
    await disableNetwork(backend.firestore);
    await screen.findByText('Can’t reach Pipit');

    await pressButton('Retry');

    expect(await screen.findByText('At School · 1 min ago')).toBeOnTheScreen();
    expect(screen.queryByText('Can’t reach Pipit')).toBeNull();
  });
});

describe('a session that ends while the app is open', () => {
  it('returns to Welcome when the account is deleted', async () => {
    const { user } = await renderWithOfflineCopy();

    await firestore.doc(`users/${user.userId}`).delete();

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });

  it('returns to Welcome at the next reconnection when the user is disabled', async () => {
    const { user, adapters } = await renderWithOfflineCopy();
    adapters.connectivity.setConnected(false);
    await screen.findByText('You’re offline');
    await auth.updateUser(user.userId, { disabled: true });

    adapters.connectivity.setConnected(true);

    expect(
      await screen.findByRole('button', { name: 'Sign in' }),
    ).toBeOnTheScreen();
  });
});

it.each([
  ['ahead', HOUR_MS, 0, /^At School · just now/],
  ['behind', -HOUR_MS, HOUR_MS, /^Was at School · as of/],
])(
  'computes the age of a fix from the server time when the phone clock is one hour %s',
  async (_, clockErrorMs, fixAgeMs, expectedSummary) => {
    const user = await createUser();
    await addGeofence(
      await createBoundWatch(user, {
        latestFix: buildFix({ recordedAt: Date.now() - fixAgeMs }),
      }),
    );
    const getActualTime = Date.now;
    globalSpy = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => getActualTime() + clockErrorMs);

    await renderApp({ user });

    expect(await screen.findByText(expectedSummary)).toBeOnTheScreen();
  },
);
