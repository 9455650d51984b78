import type { Page } from 'playwright-core';
import { allowConsoleMessage } from './pageProblems';

export const COMMIT_URL_PATTERN = /documents:commit/;
const LISTEN_URL_PATTERN = /Firestore\/Listen/;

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
