import { buildTrack, isGap } from '@pipit/domain/track/buildTrack';
import { buildFixAt, buildFixSeries, getTime } from './buildFixes';

it('has no points without fixes', () => {
  expect(buildTrack([])).toEqual({ points: [], distanceM: 0, outlierCount: 0 });
});

it('sorts a buffered fix by recordedAt', () => {
  const { points } = buildTrack([
    buildFixAt(10, 2000),
    buildFixAt(2, 0),
    buildFixAt(11, 2100),
  ]);

  expect(points.map(point => point.startTime)).toEqual([
    getTime(2),
    getTime(10),
    getTime(11),
  ]);
});

it.each([
  { accuracyM: 500, expectedCount: 1 },
  { accuracyM: 501, expectedCount: 0 },
])(
  'has $expectedCount points for a fix with accuracyM $accuracyM',
  ({ accuracyM, expectedCount }) => {
    expect(buildTrack([buildFixAt(0, 0, { accuracyM })]).points).toHaveLength(
      expectedCount,
    );
  },
);

it('measures a segment across the antimeridian as 106 m', () => {
  const { distanceM } = buildTrack([
    buildFixAt(0, 0, { lat: -16.8, lng: 179.9995 }),
    buildFixAt(1, 0, { lat: -16.8, lng: -179.9995 }),
  ]);

  expect(Math.round(distanceM)).toBe(106);
});

describe('stops', () => {
  it.each([
    { durationMin: 120, distanceM: 20, expected: [true] },
    { durationMin: 10, distanceM: 49, expected: [true] },
    { durationMin: 9.9, distanceM: 0, expected: [false, false] },
    { durationMin: 10, distanceM: 51, expected: [false, false] },
  ])(
    'two fixes $durationMin min and $distanceM m apart give isStop $expected',
    ({ durationMin, distanceM, expected }) => {
      const { points } = buildTrack([
        buildFixAt(0, 0),
        buildFixAt(durationMin, distanceM),
      ]);

      expect(points.map(point => point.isStop)).toEqual(expected);
    },
  );

  it('is one stop when fixes with accuracyM over 500 interrupt a stay', () => {
    const coarseFixes = [20.5, 40.5].map(minute =>
      buildFixAt(minute, 900, { accuracyM: 1200 }),
    );

    const { points } = buildTrack([
      ...buildFixSeries(0, 60, () => 0),
      ...coarseFixes,
    ]);

    expect(points).toMatchObject([
      { isStop: true, startTime: getTime(0), endTime: getTime(60) },
    ]);
  });

  it('adds no distance for an hour of drift within 50 m', () => {
    const driftingFixes = buildFixSeries(0, 60, minute => (minute % 2) * 45);

    expect(buildTrack(driftingFixes).distanceM).toBe(0);
  });

  it('keeps one stop when a drift is over 50 m from the last fix of the approach', () => {
    const { points } = buildTrack([
      buildFixAt(0, 0),
      ...buildFixSeries(1, 30, () => 45),
      ...buildFixSeries(31, 60, () => 55),
    ]);

    expect(points).toMatchObject([
      { isStop: true, startTime: getTime(0), endTime: getTime(60) },
    ]);
  });

  it('centers a stop on the antimeridian between its fixes', () => {
    const { points } = buildTrack([
      buildFixAt(0, 0, { lng: 179.9997 }),
      buildFixAt(20, 0, { lng: -179.9999 }),
    ]);

    expect(points[0].lng).toBeCloseTo(179.9999, 6);
  });
});

describe('gaps', () => {
  it.each([
    { durationMin: 120, distanceM: 3000, expected: true },
    { durationMin: 30, distanceM: 3000, expected: false },
    { durationMin: 30, distanceM: 300_000, expected: true },
  ])(
    'two fixes $durationMin min and $distanceM m apart give isGap $expected',
    ({ durationMin, distanceM, expected }) => {
      const [from, to] = buildTrack([
        buildFixAt(0, 0),
        buildFixAt(durationMin, distanceM),
      ]).points;

      expect(isGap(from, to)).toBe(expected);
    },
  );

  it('does not count the duration of a stop as a gap', () => {
    const [stop, next] = buildTrack([
      buildFixAt(0, 0),
      buildFixAt(300, 0),
      buildFixAt(301, 80),
    ]).points;

    expect(isGap(stop, next)).toBe(false);
  });
});
