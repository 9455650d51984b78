import type { Locator } from 'playwright-core';

// The navigator keeps covered screens mounted, so a locator can also match hidden elements.

/** Waits until at least one match of locator is visible. */
export async function expectVisible(locator: Locator) {
  await locator.filter({ visible: true }).first().waitFor();
}

/** Waits until no match of locator is visible. */
export async function expectHidden(locator: Locator) {
  await locator.filter({ visible: true }).first().waitFor({ state: 'hidden' });
}
