import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { getGuardianshipRef } from '../../functions/src/runtime/references';
import { firestore } from '../support/fixtures/admin';
import { addVoiceMessage } from '../support/fixtures/messages';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { listWatchDocuments } from '../support/fixtures/watchDocuments';
import { createBoundWatch } from '../support/fixtures/watches';
import {
  fillField,
  OFFLINE_COPY_KEY,
  pressButton,
  renderApp,
} from '../support/renderApp';

async function renderMessages(permissions = {}) {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  const app = await renderApp({ user, permissions });
  await pressButton(/^Mia,/);
  await pressButton('Message');
  await screen.findByText('No messages yet');
  return { ...app, user, watch };
}

/** Starts a recording with a tap, as a screen reader does, and reports 4 s of input. */
async function recordByTap({ voiceRecorder }) {
  await pressButton('Record a voice message');
  voiceRecorder.startRecording.mock.lastCall[0]({
    elapsedMs: 4000,
    level: 0.5,
  });
}

function waitForStoredMessage(watch) {
  return waitUntil(
    async () => (await listWatchDocuments(watch, 'messages'))[0],
  );
}

describe('the composer', () => {
  it('sends a text of 100 characters with emoji', async () => {
    const { watch } = await renderMessages();
    const text = `${'a'.repeat(96)}😀😀`;

    await fillField('Message Mia', text);
    await pressButton('Send');

    expect(await waitForStoredMessage(watch)).toMatchObject({
      text,
      status: 'sent',
    });
  });

  it('keeps a text of 101 characters and explains why it cannot be sent', async () => {
    await renderMessages();

    await fillField('Message Mia', 'a'.repeat(101));

    expect(screen.getByLabelText('Message Mia')).toHaveDisplayValue(
      'a'.repeat(101),
    );
    expect(screen.getByText(/Use 100 characters or fewer/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('restores the draft when the screen is opened again', async () => {
    await renderMessages();
    await fillField('Message Mia', 'Remember your');

    await pressButton('Back');
    await waitUntil(
      () =>
        !screen.queryByLabelText('Message Mia', {
          includeHiddenElements: true,
        }),
    );
    await pressButton('Message');

    expect(await screen.findByLabelText('Message Mia')).toHaveDisplayValue(
      'Remember your',
    );
  });

  it('records and sends a clip with two taps', async () => {
    const { adapters, watch } = await renderMessages();

    await recordByTap(adapters);
    await pressButton('Send voice message');

    expect(await waitForStoredMessage(watch)).toMatchObject({
      kind: 'voice',
      durationS: 4,
      levels: [0.5],
    });
  });

  it('offers Settings instead of recording when the microphone is denied', async () => {
    const { adapters } = await renderMessages({ microphone: 'denied' });

    await pressButton('Record a voice message');
    await pressButton('Open Settings');

    expect(adapters.permissions.openSettings).toHaveBeenCalled();
    expect(adapters.voiceRecorder.startRecording).not.toHaveBeenCalled();
  });
});

describe('the thread', () => {
  it('stops the playing clip when another one starts', async () => {
    const { adapters, watch } = await renderMessages();
    await Promise.all([addVoiceMessage(watch, 1), addVoiceMessage(watch, 2)]);
    await pressButton('Play 1-second voice message');
    await waitUntil(() => adapters.voicePlayer.startPlayback.mock.lastCall);

    await pressButton('Play 2-second voice message');

    expect(adapters.voicePlayer.stopPlayback).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: /^Stop/ })).toHaveAccessibleName(
      'Stop 2-second voice message',
    );
  });

  it('saves the read marker when an unread message is opened', async () => {
    const { user, watch } = await renderMessages();
    const createdAt = Date.now();
    await pressButton('Back');
    await addVoiceMessage(watch, 1, { createdAt });

    await pressButton('Message, 1 unread');

    const userRef = firestore.doc(`users/${user.userId}`);
    const readAt = await waitUntil(
      async () => (await userRef.get()).get('messagesReadAt')[watch.watchId],
    );
    expect(readAt.toMillis()).toBe(createdAt);
  });
});

describe('an unsent clip', () => {
  async function listKeysWithClip() {
    const entries = Object.entries(
      await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
    );
    return entries
      .filter(([, value]) => value.includes('Y2xpcA=='))
      .map(([key]) => key);
  }

  async function renderWithUnsentClip() {
    const app = await renderMessages();
    app.adapters.connectivity.setConnected(false);
    await recordByTap(app.adapters);
    await pressButton('Send voice message');
    await waitUntil(async () =>
      (await AsyncStorage.getItem(OFFLINE_COPY_KEY)).includes('audioUri'),
    );
    return app;
  }

  it('is stored under a key of its own', async () => {
    await renderWithUnsentClip();

    expect(await listKeysWithClip()).toEqual([
      expect.stringMatching(/^pipit\/clips\//),
    ]);
  });

  it.each([
    [
      'after it is sent',
      ({ adapters }) => adapters.connectivity.setConnected(true),
    ],
    ['at sign-out', ({ backend }) => signOut(backend.auth)],
    [
      'with the watch',
      ({ user, watch }) =>
        getGuardianshipRef(watch.watchRef, user.userId).delete(),
    ],
  ])('leaves storage %s', async (_description, triggerEvent) => {
    const app = await renderWithUnsentClip();

    await triggerEvent(app);

    await waitFor(async () => expect(await listKeysWithClip()).toEqual([]));
  });
});
