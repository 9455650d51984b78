import { getDayRange } from '@pipit/domain/track/dayRange';
import { fireEvent, screen } from '@testing-library/react-native';
import { TOWN } from '../../dev/town/coordinates';
import {
  addSchoolDay,
  buildDenseDay,
  getYesterdayTime,
} from '../support/fixtures/tracks';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { buildFix, createBoundWatch } from '../support/fixtures/watches';
import { pressButton, pressControl, renderApp } from '../support/renderApp';

async function renderYesterdaysTrack(fixes?, adapters?) {
  const user = await createUser();
  await addSchoolDay(await createBoundWatch(user), fixes);
  await renderApp({ user, adapters });
  await pressButton(/^Mia,/);
  await pressButton('Track');
  await pressButton('Previous day');
}

it('seeks to a stop that is pressed in the timeline', async () => {
  await renderYesterdaysTrack();

  await pressButton(/^School, 8:12/);

  expect(screen.getByRole('timer')).toHaveTextContent('8:12 AM');
});

it('opens the geofence editor at an unnamed stop', async () => {
  await renderYesterdaysTrack();
  await pressButton(/^Stop, 3:14/);

  await pressButton('Add a fence here');

  await screen.findByRole('button', { name: 'Save' });
  expect(
    screen.getAllByTestId('map-circle').map(circle => circle.props.center),
  ).toContainEqual({
    lat: expect.closeTo(TOWN.library.lat, 6),
    lng: expect.closeTo(TOWN.library.lng, 6),
  });
});

it('draws a gap of 2 h as a dashed line', async () => {
  await renderYesterdaysTrack([
    buildFix({ ...TOWN.park, recordedAt: getYesterdayTime('09:00') }),
    buildFix({ ...TOWN.woods, recordedAt: getYesterdayTime('11:00') }),
  ]);

  expect(await screen.findByTestId('map-polyline')).toHaveProp(
    'isDashed',
    true,
  );
});

it('excludes the fixes just outside the local day', async () => {
  const { startTime, endTime } = getDayRange(Date.now(), -1);

  await renderYesterdaysTrack(
    [startTime - 1, startTime, endTime].map(recordedAt =>
      buildFix({ recordedAt }),
    ),
  );

  await screen.findByText('Yesterday');
  expect(await screen.findByText('Seen here at 12:00 AM')).toBeOnTheScreen();
});

it('returns to today from an empty day', async () => {
  await renderYesterdaysTrack([]);

  await pressButton('Go to today');

  expect(
    screen.getByRole('button', { name: 'Choose a day, Today' }),
  ).toBeOnTheScreen();
});

it('limits the date picker to the last 30 days', async () => {
  await renderYesterdaysTrack([]);

  await pressButton(/^Choose a day/);
  const picker = screen.getByTestId('date-time-picker');
  const { minimumDate } = picker.props;
  fireEvent(picker, 'confirm', minimumDate);

  expect(minimumDate.getTime()).toBe(getDayRange(Date.now(), -29).startTime);
  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

it('re-renders neither the screen nor the full polyline in 30 frames of a 14,400-fix day', async () => {
  const map = {
    // The screen passes new children on each render, so this counts its renders.
    View: jest.fn(({ children }) => children),
    Polyline: jest.fn(() => null),
    Marker: jest.fn(() => null),
    Circle: jest.fn(() => null),
  };
  await renderYesterdaysTrack(buildDenseDay(), { map });
  await pressControl('radio', '×16');
  await pressButton('Play');
  await waitUntil(
    () => map.Polyline.mock.lastCall[0].coordinates.length < 14_400,
  );

  Object.values(map).forEach(component => component.mockClear());
  await waitUntil(() => map.Marker.mock.calls.length >= 30);

  const coordinateCounts = map.Polyline.mock.calls.map(
    ([props]) => props.coordinates.length,
  );
  expect(Math.max(...coordinateCounts)).toBeLessThanOrEqual(100);
  // The measured clock offset can arrive at any time, and re-renders this screen and Map home once.
  expect(map.View.mock.calls.length).toBeLessThanOrEqual(2);
});
