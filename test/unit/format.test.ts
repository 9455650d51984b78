import { formatFailure } from '../../src/format/failure';
import { formatDistance } from '../../src/format/numbers';
import {
  formatDay,
  formatDuration,
  formatIsoDate,
  parseIsoDate,
} from '../../src/format/time';
import { formatWeekdays } from '../../src/format/weekdays';

it.each([
  [{ code: 'permission-denied' }, 'Not allowed'],
  [{ code: 'functions/permission-denied' }, 'Not allowed'],
  [
    { code: 'functions/deadline-exceeded' },
    'That took too long. Check your connection and try again.',
  ],
  [
    { details: { reason: 'rate_limited', retryAfterS: 61 } },
    'That’s too many tries for now. Try again in 2\u00A0min.',
  ],
  [
    new TypeError('undefined is not a function'),
    'Something went wrong. Please try again.',
  ],
])('formats the failure %j', (error, expected) => {
  expect(formatFailure(error)).toBe(expected);
});

it.each([
  [350, '350 m'],
  [999.6, '1 km'],
  [3420, '3.4 km'],
])('formats a distance of %d m', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  [25, '25 min'],
  [59.7, '1 h'],
  [413, '6 h 53 min'],
])('formats a duration of %d min', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});

it.each([
  [new Date(2027, 0, 8, 0, 0), 'Today'],
  [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 3, 12, 0), 'Sun, January 3'],
])('names the local day of %s', (date, expected) => {
  expect(formatDay(date.getTime(), new Date(2027, 0, 8, 0, 1).getTime())).toBe(
    expected,
  );
});

it('keeps a calendar date through parsing and formatting', () => {
  expect(formatIsoDate(parseIsoDate('2019-03-04'))).toBe('2019-03-04');
});

it.each([
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[1, 3], 'Mon, Wed'],
  [[0, 5, 6], 'Fri–Sun'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('formats the weekdays %j', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
