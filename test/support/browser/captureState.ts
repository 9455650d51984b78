import type { Page } from 'playwright-core';
import { findAccessibilityProblems } from './accessibility';
import { reportProblem } from './pageProblems';
import { SMALL_PHONE_VIEWPORT } from './openApp';

const OUTPUT_DIRECTORY = 'build/screenshots';
const STABLE_FRAME_COUNT = 6;
/** Ends the wait on a screen that changes continuously, such as a playing track. */
const MAX_FRAME_COUNT = 45;

/** Waits until the fonts are loaded and the DOM has not changed for STABLE_FRAME_COUNT frames. */
function waitForStableDom(page: Page) {
  return page.evaluate(
    limits =>
      new Promise<void>(resolve => {
        let frameCount = 0;
        let lastChangeFrame = 0;
        const observer = new MutationObserver(
          () => (lastChangeFrame = frameCount),
        );
        observer.observe(document, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        requestAnimationFrame(function countFrame() {
          frameCount += 1;
          if (
            frameCount - lastChangeFrame < limits.stable &&
            frameCount < limits.max
          ) {
            requestAnimationFrame(countFrame);
          } else {
            observer.disconnect();
            document.fonts.ready.then(() => resolve());
          }
        });
      }),
    { stable: STABLE_FRAME_COUNT, max: MAX_FRAME_COUNT },
  );
}

async function captureColorSchemes(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableDom(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png`,
    });
  }
  for (const problem of await findAccessibilityProblems(page)) {
    reportProblem(page, `${name}: ${problem}`);
  }
}

/**
 * Writes build/screenshots/<name>.{light,dark}.png, and with includesSmallPhone
 * also <name>.small.{light,dark}.png at 320 × 568. An inaccessible control
 * fails the test when it ends, so that its later states are still captured.
 */
export async function captureState(
  page: Page,
  name: string,
  { includesSmallPhone = false } = {},
) {
  await captureColorSchemes(page, name);
  if (includesSmallPhone) {
    const viewport = page.viewportSize()!;
    await page.setViewportSize(SMALL_PHONE_VIEWPORT);
    await captureColorSchemes(page, `${name}.small`);
    await page.setViewportSize(viewport);
  }
}
