import type { Locator } from 'playwright-core';

// The navigator keeps covered screens mounted, so a locator can also match hidden elements.

/** Waits until at least one match of locator is visible. */
export async function expectVisible(locator: Locator, timeoutMs?: number) {
  await locator
    .filter({ visible: true })
    .first()
    .waitFor({ timeout: timeoutMs });
}

/** Waits until no match of locator is visible. */
export async function expectHidden(locator: Locator, timeoutMs?: number) {
  await locator
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden', timeout: timeoutMs });
}
