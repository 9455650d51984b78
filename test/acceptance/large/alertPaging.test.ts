import { ALERT_PAGE_SIZE } from '@pipit/domain/alertFeed';
import { MINUTE_MS } from '@pipit/domain/limits';
import type { Page } from 'playwright-core';
import { openAlertsTab } from '../../support/browser/alerts';
import { expectVisible } from '../../support/browser/assertions';
import { getButton } from '../../support/browser/controls';
import { openApp } from '../../support/browser/openApp';
import { buildAlert } from '../../support/buildAlert';
import { convertTimeFields, firestore } from '../../support/fixtures/admin';
import {
  createCustomToken,
  createUser,
  type TestUser,
} from '../../support/fixtures/users';
import { waitUntil } from '../../support/fixtures/waitUntil';
import { createBoundWatch } from '../../support/fixtures/watches';

const WATCH_COUNT = 10;
const ALERT_COUNT = 2000;
const SCROLLED_ROW_COUNT = 240;

/** Each alert names the geofence "Place N", where N is its index in the merged inbox. */
async function seedWatch(
  user: TestUser,
  watchIndex: number,
  newestTime: number,
) {
  const { watchRef } = await createBoundWatch(user, { latestFix: null });
  const batch = firestore.batch();
  for (let index = watchIndex; index < ALERT_COUNT; index += WATCH_COUNT) {
    const alert = buildAlert({
      occurredAt: newestTime - index * 20 * MINUTE_MS,
      geofenceName: `Place ${index}`,
    });
    batch.create(watchRef.collection('alerts').doc(), convertTimeFields(alert));
  }
  await batch.commit();
}

/** Counts the alert documents in the responses that the Firestore SDK parses. */
function installReadCounter(page: Page) {
  return page.evaluateHandle(() => {
    const counter = { readCount: 0 };
    const parseJson = JSON.parse;
    JSON.parse = (text, reviver) => {
      counter.readCount +=
        String(text).split(/"name":\s*"[^"]*\/alerts\//).length - 1;
      return parseJson(text, reviver);
    };
    return counter;
  });
}

async function listMountedRowIndexes(page: Page) {
  const labels = await getButton(page, /arrived at Place/).evaluateAll(rows =>
    rows.map(row => row.ariaLabel),
  );
  return labels.map(label => Number(label!.match(/Place (\d+)/)![1]));
}

/** Scrolls until the row with lastIndex is mounted, and returns the mounted indexes after each step. */
async function scrollToRow(page: Page, lastIndex: number) {
  const samples: number[][] = [];
  await page.mouse.move(200, 400);
  await waitUntil(async () => {
    await page.mouse.wheel(0, 600);
    samples.push(await listMountedRowIndexes(page));
    return samples.flat().some(index => index >= lastIndex);
  });
  return samples;
}

it('bounds reads and mounted rows by the page size with 2,000 alerts on 10 watches', async () => {
  const user = await createUser();
  const newestTime = Date.now();
  await Promise.all(
    Array.from({ length: WATCH_COUNT }, (_, index) =>
      seedWatch(user, index, newestTime),
    ),
  );
  const page = await openApp();
  const counter = await installReadCounter(page);
  await page.evaluate(
    token => window.previewPhone.signIn(token),
    await createCustomToken(user),
  );

  await openAlertsTab(page);
  await expectVisible(page.getByRole('heading', { name: /Today|Yesterday/ }));
  await waitUntil(async () => (await listMountedRowIndexes(page))[9] === 9);
  const initialReadCount = (await counter.jsonValue()).readCount;
  const samples = await scrollToRow(page, SCROLLED_ROW_COUNT);
  const finalReadCount = (await counter.jsonValue()).readCount;

  expect(initialReadCount).toBe(WATCH_COUNT * ALERT_PAGE_SIZE);
  expect(finalReadCount).toBe(2 * WATCH_COUNT * ALERT_PAGE_SIZE);
  expect(
    Math.max(...samples.map(indexes => indexes.length)),
  ).toBeLessThanOrEqual(4 * ALERT_PAGE_SIZE);
});
