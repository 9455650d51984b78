import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { INSIDE, OUTSIDE } from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

/** START_TIME is a Monday at 08:00, so the arrival is expected 30 minutes later. */
function addExpectedArrival(
  arrivalOverrides: object = {},
  overrides: object = {},
) {
  return watch.addGeofence({
    expectedArrival: {
      minuteOfDay: 8 * 60 + 30,
      weekdays: [1, 2, 3, 4, 5],
      pausedUntil: null,
      ...arrivalOverrides,
    },
    arrivalCheckAt: Timestamp.fromMillis(dependencies.getCurrentTime()),
    ...overrides,
  });
}

/** Reports a fix one second before the given minute after START_TIME, and processes the deadlines at that minute. */
async function checkArrivalAtMinute(minute: number, fix: object) {
  dependencies.setCurrentTime(START_TIME + minute * MINUTE_MS - 2 * SECOND_MS);
  await watch.sendFix(fix);
  await watch.processDeadlinesAfter(SECOND_MS);
}

it('raises arrival_missed with the last position when the child is outside', async () => {
  await addExpectedArrival();
  await checkArrivalAtMinute(1, OUTSIDE);

  await checkArrivalAtMinute(30, OUTSIDE);

  expect(await watch.readAlerts()).toMatchObject([
    {
      type: 'arrival_missed',
      ...OUTSIDE,
      positionRecordedAt: Timestamp.fromDate(
        new Date('2027-01-11T08:29:59-08:00'),
      ),
      expectedAt: Timestamp.fromDate(new Date('2027-01-11T08:30:00-08:00')),
    },
  ]);
  expect(watch.listPushesTo('sam')).toMatchObject([
    { title: 'Mia hasn’t arrived at School' },
  ]);
});

it('raises no alert before the expected time', async () => {
  await addExpectedArrival();

  await checkArrivalAtMinute(29, OUTSIDE);

  expect(await watch.readAlerts()).toEqual([]);
});

it('raises no alert when the child is inside, nor when they leave afterwards', async () => {
  await addExpectedArrival({}, { trigger: 'enter' });

  await checkArrivalAtMinute(30, INSIDE);
  await checkArrivalAtMinute(90, OUTSIDE);

  expect(await watch.readAlerts()).toEqual([]);
});

it('raises one alert on each expected day', async () => {
  await addExpectedArrival();

  await checkArrivalAtMinute(30, OUTSIDE);
  await checkArrivalAtMinute(90, OUTSIDE);
  await checkArrivalAtMinute(24 * 60 + 30, OUTSIDE);

  expect(await watch.readAlertTypes()).toEqual([
    'arrival_missed',
    'arrival_missed',
  ]);
});

it('raises arrival_unconfirmed when the watch is offline', async () => {
  await addExpectedArrival();
  await watch.sendFix(OUTSIDE);

  await watch.processDeadlinesAfter(30 * MINUTE_MS);

  expect(await watch.readAlertTypes()).toEqual([
    'watch_off',
    'arrival_unconfirmed',
  ]);
});

it.each([
  ['a weekday that is not selected', { weekdays: [2] }, {}],
  ['the last day of a pause', { pausedUntil: '2027-01-11' }, {}],
  ['a disabled geofence', {}, { enabled: false }],
  [
    'a time that had passed when the geofence was saved',
    { minuteOfDay: 7 * 60 + 45 },
    {},
  ],
])(
  'raises no alert for %s',
  async (_description, arrivalOverrides, overrides) => {
    await addExpectedArrival(arrivalOverrides, overrides);

    await checkArrivalAtMinute(30, OUTSIDE);

    expect(await watch.readAlerts()).toEqual([]);
  },
);

it('follows up a late arrival with one push', async () => {
  await addExpectedArrival();
  await checkArrivalAtMinute(30, OUTSIDE);

  await watch.sendFix(INSIDE);
  await watch.sendFix(INSIDE);

  expect(watch.listPushesTo('sam').map(({ title }) => title)).toEqual([
    'Mia hasn’t arrived at School',
    'Mia has now reached School',
  ]);
});

describe('after a change of Watch.timeZone', () => {
  it('checks at the expected time in the new zone', async () => {
    await addExpectedArrival({ minuteOfDay: 9 * 60 + 30 });
    await checkArrivalAtMinute(1, OUTSIDE);

    await watch.ref.update({ timeZone: 'America/Denver' });
    await checkArrivalAtMinute(30, OUTSIDE);

    expect(await watch.readAlerts()).toMatchObject([
      { expectedAt: Timestamp.fromDate(new Date('2027-01-11T09:30:00-07:00')) },
    ]);
  });

  it('does not check at the expected time in the old zone', async () => {
    await addExpectedArrival();
    await checkArrivalAtMinute(1, OUTSIDE);

    await watch.ref.update({ timeZone: 'Pacific/Honolulu' });
    await checkArrivalAtMinute(30, OUTSIDE);

    expect(await watch.readAlerts()).toEqual([]);
  });

  it('raises no second alert when the expected time occurs again on the same date', async () => {
    await addExpectedArrival();
    await checkArrivalAtMinute(30, OUTSIDE);

    await watch.ref.update({ timeZone: 'Pacific/Honolulu' });
    await checkArrivalAtMinute(150, OUTSIDE);

    expect(await watch.readAlertTypes()).toEqual(['arrival_missed']);
  });
});
