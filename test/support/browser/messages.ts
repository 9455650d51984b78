import type { Page } from 'playwright-core';
import { getButton } from './controls';
import { allowConsoleMessage } from './pageProblems';

export const COMMIT_URL_PATTERN = /documents:commit/;
const LISTEN_URL_PATTERN = /Firestore\/Listen/;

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

export function waitForOfflineCopy(page: Page, text: string) {
  return page.waitForFunction(
    expectedText =>
      localStorage.getItem('persist:pipit')?.includes(expectedText),
    text,
  );
}

/** Answers each Firestore commit with status 500, and returns the list that collects their bodies. */
export async function failCommits(page: Page) {
  const requestBodies: string[] = [];
  allowConsoleMessage(page, /documents:commit|RPC 'Commit'/);
  await page.route(COMMIT_URL_PATTERN, route => {
    requestBodies.push(route.request().postData()!);
    return route.fulfill({
      status: 500,
      json: { error: { status: 'INTERNAL', message: 'Injected failure' } },
    });
  });
  return requestBodies;
}

/** Leaves Firestore's new listen requests unanswered, so no snapshot arrives after a restart. */
export async function stallSnapshots(page: Page) {
  allowConsoleMessage(
    page,
    /Could not reach Cloud Firestore backend|transport errored/,
  );
  await page.route(LISTEN_URL_PATTERN, () => {});
}
