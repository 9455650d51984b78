import { invalidatesInsideState } from '@pipit/domain/geofenceEdit';
import {
  getActivePauseDate,
  suggestGeofenceIconId,
} from '../../src/format/geofence';

const GEOFENCE = {
  name: 'School',
  centerLat: 44,
  centerLng: -123,
  radiusM: 200,
  trigger: 'both',
  enabled: true,
} as const;

describe('invalidatesInsideState', () => {
  it.each([
    [{ centerLat: 44.1 }, true],
    [{ centerLng: -123.1 }, true],
    [{ radiusM: 250 }, true],
    [{ name: 'Academy', radiusM: 200 }, false],
    [{ trigger: 'leave' }, false],
    [{ enabled: false }, false],
  ] as const)('for the change %j is %s', (changes, expected) => {
    expect(invalidatesInsideState(GEOFENCE, changes)).toBe(expected);
  });

  it('is true when a geofence is re-enabled', () => {
    expect(
      invalidatesInsideState(
        { ...GEOFENCE, enabled: false },
        { enabled: true },
      ),
    ).toBe(true);
  });
});

it.each([
  ['home', 'home'],
  ['Park Lane School', 'school'],
  ['Homework club', 'pin'],
  ['', 'pin'],
])('suggestGeofenceIconId(%j) is %s', (name, expected) => {
  expect(suggestGeofenceIconId(name)).toBe(expected);
});

it.each([
  ['2027-01-07', null],
  ['2027-01-08', '2027-01-08'],
  [null, null],
])(
  'getActivePauseDate late on 2027-01-08 maps pausedUntil %s to %s',
  (pausedUntil, expected) => {
    const currentTime = new Date(2027, 0, 8, 23, 59).getTime();
    expect(
      getActivePauseDate(
        { minuteOfDay: 510, weekdays: [1], pausedUntil },
        currentTime,
      ),
    ).toBe(expected);
  },
);
