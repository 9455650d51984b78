import type { Page } from 'playwright-core';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function openPairing(page: Page) {
  await page.getByText('No watch yet').waitFor();
  await getButton(page, 'Pair a watch').click();
}

export async function fillChildDetails(page: Page, nickname = 'Mia') {
  await getTextbox(page, 'Nickname').fill(nickname);
  await getTextbox(page, 'Watch SIM number').fill('+1 541 555 0142');
  await page.getByRole('radio', { name: 'Mom' }).click();
}
