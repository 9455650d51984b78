import type { Page } from 'playwright-core';
import { getButton } from './controls';

/** Opens Track replay of the user's only watch, from Watch list, on yesterday. */
export async function openYesterdaysTrack(page: Page) {
  await getButton(page, /Battery \d+%/).click();
  await getButton(page, 'Track').click();
  await getButton(page, 'Previous day').click();
}

export function getTrackMap(page: Page) {
  return page.getByRole('img', { name: /track on/ });
}
