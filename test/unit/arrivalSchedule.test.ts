import { listArrivalOccurrences } from '../../functions/src/geofences/arrivalSchedule';

function listExpectedTimes(
  timeZone: string,
  time: string,
  overrides: object = {},
) {
  return listArrivalOccurrences(
    {
      minuteOfDay: 8 * 60 + 30,
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      pausedUntil: null,
      ...overrides,
    },
    timeZone,
    Date.parse(time),
  ).map(({ expectedTime }) =>
    new Date(expectedTime).toISOString().slice(0, 16),
  );
}

it.each([
  [
    'Europe/Berlin',
    '2027-03-28T12:00Z',
    ['2027-03-27T07:30', '2027-03-28T06:30', '2027-03-29T06:30'],
  ],
  [
    'Europe/Berlin',
    '2027-10-31T12:00Z',
    ['2027-10-30T06:30', '2027-10-31T07:30', '2027-11-01T07:30'],
  ],
  [
    'Asia/Kolkata',
    '2027-12-31T19:00Z',
    ['2027-12-31T03:00', '2028-01-01T03:00', '2028-01-02T03:00'],
  ],
])(
  'keeps 08:30 local time in %s around %s',
  (timeZone, time, expectedUtcTimes) => {
    expect(listExpectedTimes(timeZone, time)).toEqual(expectedUtcTimes);
  },
);

it('moves a skipped 02:30 to 03:30', () => {
  expect(
    listExpectedTimes('Europe/Berlin', '2027-03-28T12:00Z', {
      minuteOfDay: 150,
      weekdays: [0],
    }),
  ).toEqual(['2027-03-28T01:30']);
});

it('lists a repeated 02:30 once', () => {
  expect(
    listExpectedTimes('Europe/Berlin', '2027-10-31T12:00Z', {
      minuteOfDay: 150,
      weekdays: [0],
    }),
  ).toHaveLength(1);
});

it('selects weekdays by the local date', () => {
  expect(
    listExpectedTimes('Australia/Sydney', '2027-01-11T00:00Z', {
      weekdays: [1],
    }),
  ).toEqual(['2027-01-10T21:30']);
});

it('resumes on the local date after pausedUntil', () => {
  expect(
    listExpectedTimes('Australia/Sydney', '2027-01-11T00:00Z', {
      pausedUntil: '2027-01-11',
    }),
  ).toEqual(['2027-01-11T21:30']);
});
