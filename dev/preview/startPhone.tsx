import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { InteractionManager } from 'react-native';
import { App } from '../../src/App';
import { createBackend } from '../../src/services/backend';
import { closeFirestore } from '../closeFirestore';
import { connectToEmulators, getFirebaseOptions } from '../connectToEmulators';
import {
  DEV_ENVIRONMENT,
  LOOPBACK_HOST,
  type Environment,
} from '../environments';
import { createPreviewAdapters } from './adapters/createPreviewAdapters';
import { Panel } from './panel/Panel';
import { PanelDrawer } from './panel/PanelDrawer';
import { enforceAirplaneMode } from './phone/airplaneMode';
import { disableFocusScrolling } from './phone/disableFocusScrolling';
import { getPhoneState, updatePhoneSettings } from './phone/phoneStore';
import { SystemOverlay } from './phone/SystemOverlay';

declare global {
  interface Window {
    /** Set by browser tests before the page loads. */
    testEnvironment?: Environment;
  }
}

const LIST_RENDER_DEADLINE_MS = 16;

const environment = window.testEnvironment ?? DEV_ENVIRONMENT;

/** Renders the app into rootElement, and the panel beside the phone frame or in a drawer. */
export function startPhone(rootElement: HTMLElement): void {
  enforceAirplaneMode();
  disableFocusScrolling();
  // Without a deadline, react-native-web renders a list's next rows in an idle
  // callback, which Chromium can withhold indefinitely.
  InteractionManager.setDeadline(LIST_RENDER_DEADLINE_MS);
  const app = initializeApp(getFirebaseOptions(environment));
  const backend = connectToEmulators(
    createBackend(app, browserLocalPersistence),
    environment,
    LOOPBACK_HOST,
  );

  async function signIn(customToken: string): Promise<void> {
    await signOut(backend.auth);
    await signInWithCustomToken(backend.auth, customToken);
  }

  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    createRoot(panelElement).render(<Panel onSignIn={signIn} />);
  }
  const root = createRoot(rootElement);
  root.render(
    <>
      <App backend={backend} adapters={createPreviewAdapters(backend)} />
      <SystemOverlay />
      {!panelElement && (
        <PanelDrawer>
          <Panel onSignIn={signIn} />
        </PanelDrawer>
      )}
    </>,
  );

  window.previewPhone = {
    getState: getPhoneState,
    updateSettings: updatePhoneSettings,
    signIn,
    stopApp() {
      root.unmount();
      return closeFirestore(backend);
    },
  };
}
