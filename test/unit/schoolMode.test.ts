import { getSchoolModeEndTime } from '@pipit/domain/schoolMode';
import type { Weekday } from '@pipit/domain/types/common';
import type { SchoolModeRange } from '@pipit/domain/types/watch';

function buildRange(weekdays: Weekday[], startHour: number, endHour: number) {
  return { weekdays, startMinute: startHour * 60, endMinute: endHour * 60 };
}

function getEndTimeInBerlin(ranges: SchoolModeRange[], time: string) {
  return getSchoolModeEndTime(ranges, 'Europe/Berlin', Date.parse(time));
}

describe('for Mondays from 08:10 to 15:05', () => {
  const ranges: SchoolModeRange[] = [
    { weekdays: [1], startMinute: 490, endMinute: 905 },
  ];

  it.each(['2027-01-11T08:10:00+01:00', '2027-01-11T15:04:59.999+01:00'])(
    'returns 15:05 at %s',
    time => {
      expect(getEndTimeInBerlin(ranges, time)).toBe(
        Date.parse('2027-01-11T15:05+01:00'),
      );
    },
  );

  it.each([
    '2027-01-11T08:09:59+01:00',
    '2027-01-11T15:05:00+01:00',
    '2027-01-12T10:00:00+01:00',
  ])('returns null at %s', time => {
    expect(getEndTimeInBerlin(ranges, time)).toBeNull();
  });

  it('uses the weekday in timeZone, not in UTC', () => {
    const sundayInUtc = Date.parse('2027-01-10T22:00Z');

    expect(getSchoolModeEndTime(ranges, 'Australia/Sydney', sundayInUtc)).toBe(
      Date.parse('2027-01-11T15:05+11:00'),
    );
  });
});

it.each([
  [
    'overlapping ranges',
    [buildRange([1], 8, 12), buildRange([1], 11, 16)],
    '2027-01-11T09:00+01:00',
    '2027-01-11T16:00+01:00',
  ],
  [
    'midnight',
    [buildRange([1], 20, 24), buildRange([2], 0, 7)],
    '2027-01-11T21:00+01:00',
    '2027-01-12T07:00+01:00',
  ],
  [
    'the start of summer time',
    [buildRange([0], 1, 6)],
    '2027-03-28T01:30+01:00',
    '2027-03-28T06:00+02:00',
  ],
  [
    'the end of summer time',
    [buildRange([0], 1, 6)],
    '2027-10-31T01:30+02:00',
    '2027-10-31T06:00+01:00',
  ],
])('continues across %s', (_description, ranges, time, expectedEndTime) => {
  expect(getEndTimeInBerlin(ranges, time)).toBe(Date.parse(expectedEndTime));
});

it('returns a time one week ahead when the ranges cover the whole week', () => {
  const ranges = [buildRange([0, 1, 2, 3, 4, 5, 6], 0, 24)];

  expect(getEndTimeInBerlin(ranges, '2027-01-11T09:00+01:00')).toBe(
    Date.parse('2027-01-18T09:00+01:00'),
  );
});
