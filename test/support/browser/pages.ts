import { mkdir, writeFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import path from 'node:path';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from 'playwright-core';
import { findExecutable } from '../../../dev/prerequisites';
import { LOOPBACK_HOST } from '../../../dev/environments';
import { WORKER_ENVIRONMENT } from '../environments';
import { DEFAULT_TIMEOUT_MS } from '../fixtures/waitUntil';

import { getProblems, recordConsoleProblems } from './pageProblems';

const FAILURE_DIRECTORY = 'build/failures';

/** Set by environment.js. */
declare const hasTestFailed: boolean;

let browser: Browser | undefined;
const openPages: { page: Page; server: Server }[] = [];

function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium');
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      // Every other host fails to resolve, IP literals included.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--no-proxy-server',
      '--disable-gpu',
      // Otherwise each context starts a renderer process for an address bar that is never shown.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup',
    ],
  });
}

async function saveFailureFiles(page: Page, pageIndex: number) {
  const testName = expect
    .getState()
    .currentTestName!.replace(/\W+/g, '-')
    .slice(0, 100);
  const basePath = path.join(FAILURE_DIRECTORY, `${testName}.${pageIndex}`);
  await mkdir(FAILURE_DIRECTORY, { recursive: true });
  await writeFile(
    `${basePath}.yaml`,
    await page.locator('body').ariaSnapshot(),
  );
  await page.screenshot({ path: `${basePath}.png` });
}

/** Opens a page in a context of its own. The page and server are closed after the test. */
export async function openPage(server: Server, options: BrowserContextOptions) {
  const page = await browser!.newPage(options);
  await page.addInitScript(environment => {
    window.testEnvironment = environment;
  }, WORKER_ENVIRONMENT);
  page.setDefaultTimeout(DEFAULT_TIMEOUT_MS);
  recordConsoleProblems(page);
  openPages.push({ page, server });
  return page;
}

beforeAll(async () => {
  browser = await launchChromium();
});

afterEach(async () => {
  const problems = openPages.flatMap(({ page }) => getProblems(page));
  await Promise.all(
    openPages.splice(0).map(async ({ page, server }, pageIndex) => {
      try {
        if (hasTestFailed || problems.length > 0) {
          await saveFailureFiles(page, pageIndex);
        }
        await page.evaluate(() =>
          (window.frames[0] ?? window).previewPhone.stopApp(),
        );
      } finally {
        await page.close();

        server.close();
      }
    }),
  );
  if (problems.length > 0) {
    throw new Error(`The page reported problems:\n${problems.join('\n')}`);
  }
});

afterAll(() => browser?.close());
