import type { Page } from 'playwright-core';
import { getMessageRow, openThread } from '../../support/browser/messages';
import { openApp, restartApp } from '../../support/browser/openApp';
import { addNumberedMessages } from '../../support/fixtures/messages';
import { createUser } from '../../support/fixtures/users';
import { waitUntil } from '../../support/fixtures/waitUntil';
import { createBoundWatch } from '../../support/fixtures/watches';

describe('a thread of 5,000 messages', () => {
  /** Runs in the page. Firestore decodes each response with JSON.parse. */
  function countMessageReads() {
    const parseJson = JSON.parse;
    window.messageReadCount = 0;
    JSON.parse = (text, reviver) => {
      window.messageReadCount +=
        String(text).match(/"stringValue": ?"Note/g)?.length ?? 0;
      return parseJson(text, reviver);
    };
  }

  async function measureThread(page: Page) {
    return {
      readCount: await page.evaluate(() => window.messageReadCount),
      mountedRowCount: await page.getByRole('listitem').count(),
    };
  }

  let user;

  beforeAll(async () => {
    user = await createUser();
    await addNumberedMessages(await createBoundWatch(user), 5000);
  });

  async function openLongThread() {
    const page = await openApp({ user });
    await page.addInitScript(countMessageReads);
    await restartApp(page);
    await openThread(page);
    await getMessageRow(page, 'Note 5000').hover();
    await page.waitForFunction(() => window.messageReadCount > 0);
    return page;
  }

  it('reads and mounts at most one page of 30 when it opens', async () => {
    const { readCount, mountedRowCount } = await measureThread(
      await openLongThread(),
    );

    expect(readCount).toBe(30);
    expect(mountedRowCount).toBeLessThanOrEqual(30);
  });

  it('reads only the pages that are scrolled to, and unmounts the rows that are scrolled past', async () => {
    const page = await openLongThread();

    await waitUntil(async () => {
      await page.mouse.wheel(0, -400);
      return (await getMessageRow(page, 'Note 4900').count()) > 0;
    });

    const { readCount, mountedRowCount } = await measureThread(page);
    expect(readCount).toBeLessThanOrEqual(155);
    expect(mountedRowCount).toBeLessThanOrEqual(60);
  });
});
