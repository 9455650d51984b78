import { DAY_MS } from '@pipit/domain/limits';
import type { Page } from 'playwright-core';
import { expectVisible } from '../support/browser/assertions';
import { getButton } from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import { pickDate } from '../support/browser/pickers';
import { getTrackMap, openYesterdaysTrack } from '../support/browser/track';
import { addSchoolDay } from '../support/fixtures/tracks';
import { createUser } from '../support/fixtures/users';
import { createBoundWatch } from '../support/fixtures/watches';

async function openSchoolDay() {
  const user = await createUser();
  await addSchoolDay(await createBoundWatch(user));
  const page = await openApp({ user });
  await openYesterdaysTrack(page);
  await expectVisible(getButton(page, 'Play'));
  return page;
}

/** Returns a handle to the set that collects each position of the child's marker, the only one without text. */
function recordMarkerPositions(page: Page) {
  return getTrackMap(page)
    .locator('.map-marker', { hasNotText: /\w/ })
    .evaluateHandle(marker => {
      const positions = new Set<string>();
      new MutationObserver(() => positions.add(marker.style.transform)).observe(
        marker,
        { attributes: true },
      );
      return positions;
    });
}

it('8. Track replay: at ×16 the marker traverses a day of 100 fixes, and the stops show as pins', async () => {
  const page = await openSchoolDay();
  const markerPositions = await recordMarkerPositions(page);

  await page.getByRole('radio', { name: '×16' }).click();
  await getButton(page, 'Play').click();

  await expectVisible(page.getByRole('timer').getByText('4:55 PM'));
  expect(
    await markerPositions.evaluate(positions => positions.size),
  ).toBeGreaterThan(10);
  const pinLabels = await getTrackMap(page)
    .locator('.map-marker', { hasText: /\w/ })
    .allTextContents();
  expect(pinLabels.sort()).toEqual([
    '25 min',
    'Home· 2 h',
    'Park· 48 min',
    'School· 6 h 53 min',
  ]);
});

it('9. Empty day: a day with no fixes shows "No track for this day"', async () => {
  const page = await openSchoolDay();

  await getButton(page, /^Choose a day/).click();
  await pickDate(page, new Date(Date.now() - 5 * DAY_MS));

  await expectVisible(page.getByText('No track for this day'));
});
