import type { Page } from 'playwright-core';

export function openAlertsTab(page: Page) {
  return page.getByRole('tab', { name: /^Alerts/ }).click();
}
