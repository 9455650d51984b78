import type { Page } from 'playwright-core';
import { getButton } from './controls';

/** Opens Messages of the user's only watch, from Watch list. */
export async function openThread(page: Page) {
  await getButton(page, /Battery \d+%/).click();
  await getButton(page, /^Message/).click();
}

export function getComposerInput(page: Page) {
  return page.getByRole('textbox', { name: /^Message/ });
}

export function getMessageRow(page: Page, text: string | RegExp) {
  return page.getByRole('listitem').filter({ hasText: text });
}

export async function sendText(page: Page, text: string) {
  await getComposerInput(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Holds the record button until the timer reaches durationS, which is below 10. The mouse stays down. */
export async function holdRecordButton(page: Page, durationS = 1) {
  await getButton(page, 'Record a voice message').hover();
  await page.mouse.down();
  await page
    .getByRole('timer')
    .filter({ hasText: new RegExp(`^0:0[${durationS}-9]`) })
    .waitFor();
}
