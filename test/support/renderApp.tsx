import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  cleanup,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  inMemoryPersistence,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { persistStore } from 'redux-persist';
import { closeFirestore } from '../../dev/closeFirestore';
import {
  connectToEmulators,
  getFirebaseOptions,
} from '../../dev/connectToEmulators';
import { LOOPBACK_HOST } from '../../dev/environments';
import { WORKER_ENVIRONMENT } from './environments';
import { App } from '../../src/App';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { createBackend, type Backend } from '../../src/services/backend';
import { createFakeAdapters, type PermissionStatuses } from './fakeAdapters';
import { createCustomToken, type TestUser } from './fixtures/users';
import { DEFAULT_TIMEOUT_MS } from './fixtures/waitUntil';

export const OFFLINE_COPY_KEY = 'persist:pipit';

const backends: Backend[] = [];

jest.mock('redux-persist', () => {
  const library = jest.requireActual('redux-persist');
  return { ...library, persistStore: jest.fn(library.persistStore) };
});

/** Waits for the pending writes of every unmounted app, which would otherwise reach the next one. */
function flushOfflineCopies() {
  return Promise.all(
    jest.mocked(persistStore).mock.results.map(({ value }) => value.flush()),
  );
}

configure({ asyncUtilTimeout: DEFAULT_TIMEOUT_MS });

beforeEach(() => {
  // Snapshots arrive from the emulator at any time, so updates cannot be wrapped in act.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  for (const backend of backends.splice(0)) {
    await closeFirestore(backend);
    await signOut(backend.auth);
    await deleteApp(backend.firestore.app);
  }
  await flushOfflineCopies();
  await AsyncStorage.clear();
});

/** Creates a client of the test emulators, signed in as user if one is given. */
export async function createTestBackend(user?: Pick<TestUser, 'userId'>) {
  const app = initializeApp(
    getFirebaseOptions(WORKER_ENVIRONMENT),
    randomUUID(),
  );
  const backend = connectToEmulators(
    createBackend(app, inMemoryPersistence),
    WORKER_ENVIRONMENT,
    LOOPBACK_HOST,
  );
  backends.push(backend);
  if (user) {
    await signInWithCustomToken(backend.auth, await createCustomToken(user));
  }
  return backend;
}

interface AppOptions {
  /** Without a user, the app opens on Welcome. */
  user?: Pick<TestUser, 'userId'>;
  permissions?: PermissionStatuses;
  isConnected?: boolean;
  adapters?: Partial<PlatformAdapters>;
}

/** Renders the whole app against the emulators. A second call in a test restarts it with the same AsyncStorage. */
export async function renderApp({
  user,
  permissions = {},
  isConnected = true,
  adapters: overrides,
}: AppOptions = {}) {
  cleanup();
  const backend = await createTestBackend(user);
  if (!isConnected) {
    await disableNetwork(backend.firestore);
  }
  const adapters = createFakeAdapters(permissions, isConnected);
  render(<App backend={backend} adapters={{ ...adapters, ...overrides }} />);
  return { backend, adapters };
}

export async function pressControl(
  role: 'button' | 'tab' | 'radio' | 'switch' | 'checkbox',
  name: string | RegExp,
) {
  await userEvent.press(
    await screen.findByRole(role, { name, disabled: false }),
  );
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
