import { selectLabelledGeofences } from '../../src/screens/map/geofenceLabels';

const MARKER = { lat: 44, lng: -123 };
const SCHOOL = { centerLat: 44, centerLng: -123, radiusM: 200 };
const GYM = { centerLat: 44, centerLng: -123.0005, radiusM: 200 };

it.each([
  [
    'labels a geofence whose top is clear of the marker',
    [SCHOOL],
    0.008,
    [SCHOOL],
  ],
  ['omits a label under the marker', [SCHOOL], 0.04, []],
  ['omits a label under an earlier label', [SCHOOL, GYM], 0.008, [SCHOOL]],
])('%s', (_, geofences, visibleLngDelta, expected) => {
  expect(
    selectLabelledGeofences(geofences, MARKER, visibleLngDelta, 390),
  ).toEqual(expected);
});
