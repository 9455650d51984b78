import { PUSH_CONFIRMATION_TIMEOUT_MS } from '@pipit/domain/limits';
import { waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { AppState } from 'react-native';
import { createPushGateway } from '../../src/services/pushGateway';
import { convertTimeFields, firestore } from '../support/fixtures/admin';
import { createUser, type TestUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { createTestBackend } from '../support/renderApp';

function addPushMessage({ userId }: TestUser, id: string, overrides = {}) {
  const message = {
    kind: 'alert',
    watchId: 'watch',
    alertId: id,
    title: 'Mia left School',
    body: '',
    createdAt: Date.now(),
    confirmedAt: null,
    ...overrides,
  };
  return firestore
    .doc(`users/${userId}/pushMessages/${id}`)
    .set(convertTimeFields(message));
}

async function startGateway(user: TestUser) {
  const backend = await createTestBackend(user);
  const displayedIds: string[] = [];
  const presenter = {
    displayNotification: async ({ id }) => displayedIds.push(id),
    startBackgroundService: jest.fn(),
    stopBackgroundService: jest.fn(),
  };
  return {
    backend,
    presenter,
    displayedIds,
    gateway: createPushGateway(backend, presenter),
  };
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it.each([
  [
    'older than the confirmation timeout',
    { createdAt: Date.now() - 2 * PUSH_CONFIRMATION_TIMEOUT_MS },
  ],
  ['confirmed before the launch', { confirmedAt: Date.now() }],
])('does not display a message that is %s', async (_, overrides) => {
  const user = await createUser();
  await addPushMessage(user, 'old', overrides);
  await addPushMessage(user, 'new');

  const { displayedIds } = await startGateway(user);
  await waitUntil(() => displayedIds.includes('new'));

  expect(displayedIds).toEqual(['new']);
});

it('displays a child’s late message while the app is in the background', async () => {
  const user = await createUser();
  const createdAt = Date.now() - 2 * PUSH_CONFIRMATION_TIMEOUT_MS;
  await addPushMessage(user, 'alert', { createdAt });
  await addPushMessage(user, 'voice', { kind: 'message', createdAt });
  AppState.currentState = 'background';

  const { displayedIds } = await startGateway(user);
  await waitUntil(() => displayedIds.includes('voice'));

  expect(displayedIds).toEqual(['voice']);
});

it('displays each message once', async () => {
  const user = await createUser();
  const { displayedIds } = await startGateway(user);

  await addPushMessage(user, 'first');
  await waitUntil(() => displayedIds.includes('first'));
  await addPushMessage(user, 'second');
  await waitUntil(() => displayedIds.includes('second'));

  expect(displayedIds).toEqual(['first', 'second']);
});

it('displays a late acknowledgement of an SOS that is still sounding', async () => {
  const user = await createUser();
  const { displayedIds } = await startGateway(user);
  await addPushMessage(user, 'sos', { kind: 'sos' });
  await waitUntil(() => displayedIds.length === 1);

  await addPushMessage(user, 'acknowledgement', {
    kind: 'sos_acknowledged',
    alertId: 'sos',
    createdAt: Date.now() - 2 * PUSH_CONFIRMATION_TIMEOUT_MS,
  });
  await waitUntil(() => displayedIds.length === 2);

  expect(displayedIds).toEqual(['sos', 'acknowledgement']);
});

it('returns the same token from each registration', async () => {
  const { gateway } = await startGateway(await createUser());

  const token = await gateway.register();

  expect(await gateway.register()).toBe(token);
});

it('stops the background service at sign-out', async () => {
  const { backend, presenter } = await startGateway(await createUser());

  await signOut(backend.auth);

  await waitFor(() =>
    expect(presenter.stopBackgroundService).toHaveBeenCalled(),
  );
});
