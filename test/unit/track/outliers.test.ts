import { removeOutliers } from '@pipit/domain/track/outliers';
import { buildFixAt, buildFixSeries } from './buildFixes';

const DISTANT_M = 4_000_000;

function buildWalk(startMinute: number, endMinute: number) {
  return buildFixSeries(startMinute, endMinute, minute => 80 * minute);
}

function buildDistantFixes(startMinute: number, endMinute: number) {
  return buildFixSeries(startMinute, endMinute, () => DISTANT_M);
}

it.each([
  [
    'one fix during a walk',
    buildWalk(0, 5),
    buildDistantFixes(6, 6),
    buildWalk(7, 12),
  ],
  ['the first fixes of the day', [], buildDistantFixes(0, 2), buildWalk(3, 20)],
  [
    'the last fixes of the day',
    buildWalk(0, 20),
    buildDistantFixes(21, 23),
    [],
  ],
  [
    'ten fixes that outlast the real ones before them',
    buildWalk(0, 1),
    buildDistantFixes(2, 11),
    buildWalk(12, 60),
  ],
  [
    'fixes after a gap long enough for a flight',
    buildWalk(0, 60),
    buildDistantFixes(500, 502),
    buildWalk(503, 540),
  ],
])(
  'removes %s, 4,000 km away',
  (_description, fixesBefore, outliers, fixesAfter) => {
    expect(
      removeOutliers([...fixesBefore, ...outliers, ...fixesAfter]),
    ).toEqual([...fixesBefore, ...fixesAfter]);
  },
);

it.each([
  ['a train at 300 km/h', buildFixSeries(0, 60, minute => 5000 * minute)],
  [
    'a flight at 1,100 km/h with a fix every 30 min',
    [0, 1, 2, 3].map(index => buildFixAt(30 * index, 550_000 * index)),
  ],
  [
    'a single fix after a 5 h flight',
    [...buildWalk(0, 60), buildFixAt(360, DISTANT_M)],
  ],
  [
    'a return flight on one day',
    [...buildWalk(0, 60), buildFixAt(360, DISTANT_M), ...buildWalk(700, 760)],
  ],
  [
    'an impossible position that lasts 30 min',
    [...buildWalk(0, 60), ...buildDistantFixes(61, 91)],
  ],
  [
    'a jump within accuracyM',
    [...buildWalk(0, 5), buildFixAt(5.001, 800, { accuracyM: 450 })],
  ],
])('keeps %s', (_description, fixes) => {
  expect(removeOutliers(fixes)).toEqual(fixes);
});
