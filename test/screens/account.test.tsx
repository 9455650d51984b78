import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { firestore } from '../support/fixtures/admin';
import { waitForVerificationCode } from '../support/fixtures/inbox';
import {
  createUser,
  generateEmail,
  generatePhoneNumber,
} from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { addGuardian, createBoundWatch } from '../support/fixtures/watches';
import {
  fillField,
  OFFLINE_COPY_KEY,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function requestCode(typedEmail: string) {
  await renderApp();
  await fillField('Email address', typedEmail);
  await pressButton('Sign in');
}

async function signOut() {
  await pressControl('tab', 'Account');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

describe('Welcome', () => {
  it('explains a malformed address', async () => {
    await requestCode('sam@example');

    expect(
      await screen.findByText('Enter an email address like sam@example.com.'),
    ).toBeOnTheScreen();
  });

  it('signs a new user in and asks for their name', async () => {
    const email = generateEmail();
    await requestCode(` ${email.toUpperCase()} `);

    await fillField('6-digit code', await waitForVerificationCode(email));
    await fillField('Your name', 'Zoë');
    await pressButton('Continue');

    expect(await screen.findByText('No watch yet')).toBeOnTheScreen();
  });

  it('offers a retry while offline', async () => {
    await renderApp({ isConnected: false });
    await fillField('Email address', 'sam@example.com');

    await pressButton('Sign in');

    expect(
      await screen.findByRole('button', { name: 'Retry' }),
    ).toBeOnTheScreen();
  });
});

describe('Account', () => {
  it('shows a phone number after its SMS code is entered', async () => {
    const phoneE164 = generatePhoneNumber();
    await renderApp({ user: await createUser({ phoneE164: null }) });
    await pressControl('tab', 'Account');
    await pressButton(/^Add your phone number/);

    await fillField('Your mobile number', phoneE164.slice(2));
    await pressButton('Text me a code');
    await fillField('6-digit code', await waitForVerificationCode(phoneE164));

    expect(
      await screen.findByText('Verified · for Listen and SMS'),
    ).toBeOnTheScreen();
  });

  it('stores a notification toggle', async () => {
    const user = await createUser();
    await renderApp({ user });
    await pressControl('tab', 'Account');

    await pressControl('switch', 'Fences');

    await waitFor(async () => {
      const profile = await firestore.doc(`users/${user.userId}`).get();
      expect(profile.get('notificationSettings')).toEqual({
        geofences: false,
        watchStatus: true,
        messages: true,
      });
    });
  });

  it('clears the offline copy at sign-out', async () => {
    const user = await createUser();
    await createBoundWatch(user);
    await renderApp({ user });
    await waitUntil(async () =>
      (await AsyncStorage.getItem(OFFLINE_COPY_KEY))?.includes('Mia'),
    );

    await signOut();

    await waitFor(async () =>
      expect(await AsyncStorage.getItem(OFFLINE_COPY_KEY)).not.toMatch(
        /Mia|example\.com/,
      ),
    );
  });

  it('deletes the push token at sign-out', async () => {
    const user = await createUser();
    await renderApp({ user });
    await waitUntil(async () =>
      (await AsyncStorage.getItem(OFFLINE_COPY_KEY))?.includes(
        'scripted-push-token',
      ),
    );

    await signOut();
    await screen.findByRole('button', { name: 'Sign in' });

    expect(
      (await firestore.collection(`users/${user.userId}/pushTokens`).get())
        .size,
    ).toBe(0);
  });

  it('names the watches that deleting the account unpairs', async () => {
    const user = await createUser();
    await createBoundWatch(user);
    await addGuardian(
      await createBoundWatch(await createUser(), { nickname: 'Leo' }),
      user,
    );
    await renderApp({ user });
    await pressControl('tab', 'Account');
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(
      await screen.findByText(
        /^Mia’s watch will be unpaired for every guardian/,
      ),
    ).toBeOnTheScreen();
  });
});
