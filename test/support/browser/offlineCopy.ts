import type { Page } from 'playwright-core';
import { stallSnapshots } from './networkFaults';
import { restartApp } from './openApp';

export function waitForOfflineCopy(page: Page, text: string) {
  return page.waitForFunction(
    expectedText =>
      localStorage.getItem('persist:pipit')?.includes(expectedText),
    text,
  );
}

/** Restarts the app as it is before the first snapshot of fieldName, and leaves that snapshot pending. */
export async function restartBeforeSnapshot(page: Page, fieldName: string) {
  await waitForOfflineCopy(page, fieldName);
  await page.addInitScript(name => {
    localStorage['persist:pipit'] = localStorage['persist:pipit'].replaceAll(
      name,
      'unused',
    );
  }, fieldName);
  await stallSnapshots(page);
  await restartApp(page);
}
