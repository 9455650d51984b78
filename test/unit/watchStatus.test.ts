import { MINUTE_MS } from '@pipit/domain/limits';
import { describeWatchStatus } from '../../src/format/watchStatus';

const CURRENT_TIME = new Date(2027, 0, 8, 15, 42).getTime();
const HOME = {
  name: 'Home',
  centerLat: 44,
  centerLng: -123,
  radiusM: 200,
  enabled: true,
  insideState: 'inside',
};

function describeStatus({
  watch = {},
  fix = {},
  geofences = [HOME],
  isReachable = true,
}) {
  const latestFix = fix && {
    lat: 44,
    lng: -123,
    accuracyM: 12,
    recordedAt: CURRENT_TIME - MINUTE_MS,
    ...fix,
  };
  return describeWatchStatus(
    {
      nickname: 'Mia',
      online: true,
      isOnWrist: true,
      lastSeenAt: CURRENT_TIME,
      locationIntervalMin: 5,
      latestFix,
      ...watch,
    },
    geofences,
    CURRENT_TIME,
    isReachable,
  );
}

it.each([
  ['a current fix inside a geofence', {}, 'Mia is at Home'],
  [
    'a current fix outside all geofences',
    { fix: { lat: 44.00315 } },
    'Mia is 350 m from Home',
  ],
  [
    'a fix too coarse for the geofence',
    { fix: { accuracyM: 101 } },
    'Mia is near Home',
  ],
  [
    'a cell fix inside a 2 km geofence',
    { fix: { accuracyM: 900 }, geofences: [{ ...HOME, radiusM: 2000 }] },
    'Mia is near Home',
  ],
  [
    'a stale fix',
    { fix: { recordedAt: CURRENT_TIME - 11 * MINUTE_MS } },
    'Mia was at Home',
  ],
  ['an offline watch', { watch: { online: false } }, 'Mia was at Home'],
  ['an offline phone', { isReachable: false }, 'Mia was at Home'],
  [
    'a watch that is off the wrist',
    { watch: { isOnWrist: false } },
    'Mia’s watch was at Home',
  ],
  [
    'a paused geofence',
    { geofences: [{ ...HOME, enabled: false }] },
    'Mia is here',
  ],
  ['no fix', { fix: null }, 'No position for Mia yet'],
])('sets the headline for %s', (_, overrides, expectedHeadline) => {
  expect(describeStatus(overrides).headline).toBe(expectedHeadline);
});

it('states the time of the last crossing into the geofence', () => {
  const geofences = [
    { ...HOME, crossedAt: new Date(2027, 0, 8, 8, 12).getTime() },
  ];

  expect(describeStatus({ geofences }).detail).toMatch(
    /^Since 8:12\sAM · updated 1 min ago$/,
  );
});

it('names the day of a position from yesterday', () => {
  const fix = { recordedAt: new Date(2027, 0, 7, 14, 58).getTime() };

  expect(describeStatus({ fix, watch: { online: false } }).detail).toMatch(
    /^Offline · as of yesterday, 2:58\sPM$/,
  );
});

it('treats a stored online flag as outdated after 15 minutes', () => {
  expect(
    describeStatus({ watch: { lastSeenAt: CURRENT_TIME - 15 * MINUTE_MS } })
      .isOnline,
  ).toBe(false);
});

it.each([
  [
    'reports a watch offline 15 minutes after lastSeenAt',
    true,
    /^Offline · as of/,
  ],
  [
    'does not report a watch offline while the phone receives no updates',
    false,
    /^As of/,
  ],
])('%s', (_, isReachable, expectedDetail) => {
  const watch = { lastSeenAt: CURRENT_TIME - 15 * MINUTE_MS };

  expect(describeStatus({ watch, isReachable }).detail).toMatch(expectedDetail);
});
