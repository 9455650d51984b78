import type { Page } from 'playwright-core';
import type { PhoneSettings } from '../../../dev/preview/phone/phoneState';
import { waitUntil } from '../fixtures/waitUntil';
import { allowConsoleMessage } from './pageProblems';

/** What Chromium and Firestore log when a request fails in airplane mode. */
const NETWORK_ERROR_PATTERN =
  /airplane-mode|cleardot\.gif|transport errored|"code":"unavailable"|Could not reach Cloud Firestore backend/;

/** Returns dialedNumbers, sharedTexts, notifications and settingsOpenCount. */
function getPhoneState(page: Page) {
  return page.evaluate(() => window.previewPhone.getState());
}

/** Changes permissions (`{ camera: 'denied' }`), canPlaceCalls, hasCamera or showsBanners. */
export function updatePhoneSettings(
  page: Page,
  changes: Partial<PhoneSettings>,
) {
  return page.evaluate(
    settings => window.previewPhone.updateSettings(settings),
    changes,
  );
}

export function setAirplaneMode(page: Page, isAirplaneModeOn: boolean) {
  allowConsoleMessage(page, NETWORK_ERROR_PATTERN);
  return updatePhoneSettings(page, { isAirplaneModeOn });
}

/** Waits for the app's scanner and passes it value. */
export async function scanQrCode(page: Page, value: string) {
  await page.waitForFunction(
    () => window.previewPhone.getState().scanQrCode !== null,
  );
  await page.evaluate(
    qrValue => window.previewPhone.getState().scanQrCode!(qrValue),
    value,
  );
}

export function waitForNotification(page: Page, titlePattern: RegExp) {
  return waitUntil(async () => {
    const { notifications } = await getPhoneState(page);
    return notifications.find(({ title }) => titlePattern.test(title));
  });
}

export async function openNotification(page: Page, titlePattern: RegExp) {
  const notification = await waitForNotification(page, titlePattern);
  await page.evaluate(notificationId => {
    const { notifications } = window.previewPhone.getState();
    notifications.find(({ id }) => id === notificationId)!.onOpen();
  }, notification.id);
}
