import type { BrowserContextOptions, Page } from 'playwright-core';
import {
  SETTINGS_STORAGE_KEY,
  type PhoneSettings,
} from '../../../dev/preview/phone/phoneState';
import type { PermissionName } from '../../../src/platform/adapters';
import { createCustomToken, type TestUser } from '../fixtures/users';
import { openPage } from './pages';
import { servePreview, type PanelContent } from './previewServer';

const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const WIDE_VIEWPORT = { width: 1280, height: 900 };

/** Set in the Jest configuration. */
declare const DEVICE_SCALE_FACTOR: number;

interface AppOptions extends BrowserContextOptions {
  /** Without a user, the app opens on Welcome. */
  user?: Pick<TestUser, 'userId'>;
  /** Each permission is granted by default. */
  permissions?: Partial<Pick<PhoneSettings, PermissionName>>;
  phoneSettings?: Partial<PhoneSettings>;
  panel?: PanelContent;
}

async function waitForPhone(page: Page) {
  // In a wide window, the phone is the page's only iframe.
  await page.waitForFunction(() =>
    Boolean((window.frames[0] ?? window).previewPhone),
  );
}

/** Opens the app in a phone-sized window that shows neither the panel tab nor notification banners. */
export async function openApp({
  user,
  permissions,
  phoneSettings,
  panel,
  ...contextOptions
}: AppOptions = {}) {
  const { server, url } = await servePreview(panel);
  const settings = {
    showsPanelTab: false,
    showsBanners: false,
    ...permissions,
    ...phoneSettings,
  };
  const localStorage = [
    { name: SETTINGS_STORAGE_KEY, value: JSON.stringify(settings) },
  ];
  const page = await openPage(server, {
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    locale: 'en-US',
    reducedMotion: 'reduce',
    baseURL: url,
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...contextOptions,
  });
  await restartApp(page);
  if (user) {
    await page.evaluate(
      customToken => window.previewPhone.signIn(customToken),
      await createCustomToken(user),
    );
  }
  return page;
}

/** Starts the app again on its first screen. The session, the offline copy and the phone's settings persist. */
export async function restartApp(page: Page) {
  await page.goto('/');
  await waitForPhone(page);
}
