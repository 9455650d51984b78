import type { LocationFix } from '@pipit/domain/types/fix';
import { TOWN } from '../../dev/town/coordinates';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton } from '../support/browser/controls';
import { stallSnapshots } from '../support/browser/networkFaults';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { getTrackMap, openYesterdaysTrack } from '../support/browser/track';
import {
  addSchoolDay,
  buildDenseDay,
  buildSchoolDay,
  getYesterdayTime,
} from '../support/fixtures/tracks';
import { createUser } from '../support/fixtures/users';
import { addGeofence } from '../support/fixtures/watchDocuments';
import { buildFix, createBoundWatch } from '../support/fixtures/watches';

async function openTrack(fixes?: LocationFix[]) {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  await addSchoolDay(watch, fixes);
  const page = await openApp({ user });
  await openYesterdaysTrack(page);
  await expectVisible(getTrackMap(page));
  return { page, watch };
}

it('replay', async () => {
  const { page } = await openTrack();
  await captureState(page, 'track/paused', { includesSmallPhone: true });

  await getTrackMap(page).getByText('25 min').click();
  await expectVisible(getButton(page, 'Add a fence here'));
  await captureState(page, 'track/stop-selected');

  const scrubber = page.getByRole('slider', { name: 'Time of day' });
  await scrubber.hover({ position: { x: 175, y: 20 } });
  await page.mouse.down();
  await scrubber.hover({ position: { x: 90, y: 20 } });
  await captureState(page, 'track/scrubbing');
  await scrubber.hover({ position: { x: 220, y: 20 } });
  await page.mouse.up();

  await getButton(page, 'Play').click();
  await captureState(page, 'track/playing');

  await getButton(page, /^School/).click();
  await getTrackMap(page).hover();
  await page.mouse.wheel(0, 240);
  await captureState(page, 'track/zoomed-out');
});

it('gap, outlier and long name', async () => {
  const { page, watch } = await openTrack([
    ...buildSchoolDay().filter(
      ({ recordedAt }) =>
        recordedAt <= getYesterdayTime('15:05') ||
        recordedAt >= getYesterdayTime('16:42'),
    ),
    buildFix({ lat: 26.2, lng: -81.8, recordedAt: getYesterdayTime('08:20') }),
  ]);
  await getButton(page, /^Route unknown/).click();
  await expectVisible(page.getByText('We left out 1 position'));
  await captureState(page, 'track/gap');

  await addGeofence(watch, {
    name: 'Grandma and Grandpa Featherstonehaugh’s',
    iconId: 'family',
    center: TOWN.home,
    radiusM: 100,
  });
  await getButton(page, /^Grandma/)
    .last()
    .click();
  await captureState(page, 'track/long-name', { includesSmallPhone: true });
});

it('14,400 fixes without a stop', async () => {
  const { page } = await openTrack(buildDenseDay());
  await expectVisible(page.getByText('On the move'));
  await page
    .getByRole('slider', { name: 'Time of day' })
    .click({ position: { x: 240, y: 20 } });
  await page.getByRole('radio', { name: '×16' }).click();
  await getButton(page, 'Play').click();
  await captureState(page, 'track/no-stops');
});

it('single fix, empty day and date picker', async () => {
  const { page } = await openTrack([
    buildFix({ recordedAt: getYesterdayTime('08:12') }),
  ]);
  await captureState(page, 'track/single-fix');

  await getButton(page, 'Previous day').click();
  await expectVisible(page.getByText('No track for this day'));
  await captureState(page, 'track/empty-day', { includesSmallPhone: true });

  await getButton(page, /^Choose a day/).click();
  await captureState(page, 'track/date-picker');
});

it('offline, error and loading', async () => {
  const { page } = await openTrack();
  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('This track may be out of date.'));
  await captureState(page, 'track/offline');

  await getButton(page, 'Previous day').click();
  await expectVisible(page.getByText('Couldn’t load the track'));
  await captureState(page, 'track/error', { includesSmallPhone: true });

  await stallSnapshots(page);
  await setAirplaneMode(page, false);
  await expectVisible(page.getByRole('progressbar', { name: 'Loading' }));
  await captureState(page, 'track/loading');
});
