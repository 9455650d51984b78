import { MINUTE_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { getArrivalStatus } from '../../functions/src/geofences/arrivalStatus';
import { buildBoundWatch, buildGeofence } from '../functions/support/fixtures';
import { INSIDE, OUTSIDE } from '../functions/support/reportItems';

const EXPECTED_TIME = Date.parse('2027-01-11T16:30:00Z');

function getTimeAtMinute(offsetMin: number) {
  return Timestamp.fromMillis(EXPECTED_TIME + offsetMin * MINUTE_MS);
}

function buildLatestFix(position: object, ageMin: number, accuracyM = 10) {
  return { ...position, accuracyM, recordedAt: getTimeAtMinute(-ageMin) };
}

function getStatus(
  watchOverrides: object,
  geofenceOverrides: object = {},
  delayMin = 0,
) {
  return getArrivalStatus(
    { ...buildBoundWatch('352099001761481', EXPECTED_TIME), ...watchOverrides },
    { ...buildGeofence(EXPECTED_TIME), id: 'school', ...geofenceOverrides },
    EXPECTED_TIME,
    EXPECTED_TIME + delayMin * MINUTE_MS,
  );
}

it.each([
  ['arrived', 'a recent fix inside', { latestFix: buildLatestFix(INSIDE, 2) }],
  [
    'arrived',
    'a fix inside within a 30 min interval',
    { latestFix: buildLatestFix(INSIDE, 29), locationIntervalMin: 30 },
  ],
  ['missed', 'a recent fix outside', { latestFix: buildLatestFix(OUTSIDE, 2) }],
  ['unconfirmed', 'no fix', { latestFix: null }],
  [
    'unconfirmed',
    'a coarse fix',
    { latestFix: buildLatestFix(OUTSIDE, 2, 1200) },
  ],
  [
    'unconfirmed',
    'an old fix outside',
    { latestFix: buildLatestFix(OUTSIDE, 29), locationIntervalMin: 30 },
  ],
  [
    'unconfirmed',
    'a fix inside from the day before',
    { latestFix: buildLatestFix(INSIDE, 1000) },
  ],
  [
    'unconfirmed',
    'an offline watch',
    { latestFix: buildLatestFix(OUTSIDE, 2), online: false },
  ],
  [
    'unconfirmed',
    'a watch that is not worn',
    { latestFix: buildLatestFix(OUTSIDE, 2), isOnWrist: false },
  ],
])('returns %s for %s', (expectedStatus, _description, watchOverrides) => {
  expect(getStatus(watchOverrides)).toBe(expectedStatus);
});

it('returns arrived when coarse fixes follow a recent entry', () => {
  const geofence = { insideState: 'inside', crossedAt: getTimeAtMinute(-20) };

  expect(
    getStatus({ latestFix: buildLatestFix(INSIDE, 2, 1200) }, geofence),
  ).toBe('arrived');
});

it('returns arrived when a late check finds that the child left after the expected time', () => {
  const geofence = { insideState: 'outside', crossedAt: getTimeAtMinute(5) };

  expect(
    getStatus({ latestFix: buildLatestFix(OUTSIDE, -5) }, geofence, 10),
  ).toBe('arrived');
});

it('returns missed when the child left before the expected time', () => {
  const geofence = { insideState: 'outside', crossedAt: getTimeAtMinute(-5) };

  expect(getStatus({ latestFix: buildLatestFix(OUTSIDE, 2) }, geofence)).toBe(
    'missed',
  );
});
