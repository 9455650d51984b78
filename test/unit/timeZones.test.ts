import type { SchoolMode, SchoolModeRange } from '@pipit/domain/types/watch';
import { formatSchoolModeStatus } from '../../src/format/schoolMode';
import { formatTimeWithDay } from '../../src/format/time';
import {
  findSupportedTimeZone,
  formatTimeZoneCity,
} from '../../src/format/timeZone';
import {
  filterTimeZoneOptions,
  listTimeZoneOptions,
} from '../../src/format/timeZoneSearch';

afterEach(() => jest.restoreAllMocks());

it('findSupportedTimeZone returns the former name when Intl rejects the current one', () => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });

  expect(findSupportedTimeZone('Asia/Kolkata')).toBe('Asia/Calcutta');
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Europe/Kiev', 'Kyiv'],
  ['UTC', 'UTC'],
])('formatTimeZoneCity formats %s as %s', (timeZone, expected) => {
  expect(formatTimeZoneCity(timeZone)).toBe(expected);
});

describe('time zone search', () => {
  it.each([
    ['São Paulo', 'America/Sao_Paulo'],
    [' GERMANY ', 'Europe/Berlin'],
    ['united states pacific', 'America/Los_Angeles'],
  ])('"%s" finds %s first', (query, expected) => {
    const [option] = filterTimeZoneOptions(listTimeZoneOptions([]), query);

    expect(option.timeZone).toBe(expected);
  });

  it('lists the preferred zones, then the main zones of their countries', () => {
    const options = listTimeZoneOptions(['Asia/Calcutta', 'America/Denver']);

    expect(options.slice(0, 4).map(({ city }) => city)).toEqual([
      'Kolkata',
      'Denver',
      'New York',
      'Chicago',
    ]);
  });
});

describe('formatSchoolModeStatus', () => {
  const FRIDAY_HOURS: SchoolMode = {
    enabled: true,
    ranges: [{ weekdays: [5], startMinute: 480, endMinute: 900 }],
  };
  const FRIDAY_MORNING = Date.parse('2027-01-08T09:00+01:00');

  it('gives the end of the range, which is in the watch’s time zone', () => {
    const endTime = Date.parse('2027-01-08T15:00+01:00');

    expect(
      formatSchoolModeStatus(FRIDAY_HOURS, 'Europe/Berlin', FRIDAY_MORNING),
    ).toBe(`School mode until ${formatTimeWithDay(endTime, FRIDAY_MORNING)}`);
  });

  it('gives no end for a range that covers the whole week', () => {
    const range: SchoolModeRange = {
      weekdays: [0, 1, 2, 3, 4, 5, 6],
      startMinute: 0,
      endMinute: 1440,
    };

    expect(
      formatSchoolModeStatus(
        { enabled: true, ranges: [range] },
        'UTC',
        FRIDAY_MORNING,
      ),
    ).toBe('School mode is on');
  });

  it.each([
    ['while disabled', { ...FRIDAY_HOURS, enabled: false }, 'Europe/Berlin'],
    ['outside the ranges', FRIDAY_HOURS, 'America/Los_Angeles'],
    ['for an unknown time zone', FRIDAY_HOURS, 'Mars/Olympus_Mons'],
  ])('is null %s', (_condition, schoolMode, timeZone) => {
    expect(
      formatSchoolModeStatus(schoolMode, timeZone, FRIDAY_MORNING),
    ).toBeNull();
  });
});
