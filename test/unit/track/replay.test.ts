import { offsetNorth } from '@pipit/domain/geo';
import { MINUTE_MS } from '@pipit/domain/limits';
import { buildTrack } from '@pipit/domain/track/buildTrack';
import {
  advancePosition,
  interpolateTrack,
} from '@pipit/domain/track/playback';
import { splitIntoSections } from '@pipit/domain/track/sections';
import { groupStops } from '@pipit/domain/track/stopGroups';
import { buildTimeline } from '@pipit/domain/track/timeline';
import { buildFixAt, buildFixSeries, getTime, ORIGIN } from './buildFixes';

const HOME = {
  name: 'Home',
  centerLat: ORIGIN.lat,
  centerLng: ORIGIN.lng,
  radiusM: 200,
  trigger: 'both',
  enabled: true,
} as const;

/** 20 min at home, one fix, 30 min 1 km away, a gap of 2 h, 15 min at home. */
const { points } = buildTrack([
  ...buildFixSeries(0, 20, () => 0),
  buildFixAt(24, 400),
  ...buildFixSeries(30, 60, () => 1000),
  ...buildFixSeries(180, 195, () => 0),
]);

describe('playback', () => {
  it.each([1, 4, 16] as const)(
    'covers %i points in a second at that speed',
    speed => {
      expect(advancePosition(0, 1000, speed)).toBe(speed);
    },
  );

  it('is midway between two points at a half position', () => {
    expect(interpolateTrack(points, 0.5).coordinate.lat).toBeCloseTo(
      offsetNorth(ORIGIN, 200).lat,
      8,
    );
  });

  it.each([
    ['the arrival at a stop', 0, 0],
    ['counted from the departure after a stop', 0.5, 22],
    ['that of the last point past the end', 99, 180],
  ])('shows a time that is %s', (_description, position, expectedMinute) => {
    expect(interpolateTrack(points, position).time).toBe(
      getTime(expectedMinute),
    );
  });
});

describe('splitIntoSections', () => {
  it('gives a gap a section of its own', () => {
    expect(splitIntoSections(points)).toEqual([
      { startIndex: 0, isGap: false, points: points.slice(0, 3) },
      { startIndex: 2, isGap: true, points: points.slice(2, 4) },
    ]);
  });

  it('limits a section to maxPointCount points', () => {
    expect(
      splitIntoSections(points, 2).map(section => section.points.length),
    ).toEqual([2, 2, 2]);
  });
});

describe('the timeline', () => {
  const timeline = buildTimeline(points, [HOME]);

  it('lists stops and gaps in time order', () => {
    expect(timeline).toMatchObject([
      { kind: 'stop', pointIndex: 0 },
      { kind: 'stop', pointIndex: 2 },
      { kind: 'gap', startTime: getTime(60), endTime: getTime(180) },
      { kind: 'stop', pointIndex: 3 },
    ]);
  });

  it('names a stop after the geofence that contains it', () => {
    expect(timeline.map(entry => entry.geofence?.name)).toEqual([
      'Home',
      undefined,
      undefined,
      'Home',
    ]);
  });

  it('groups the stops at one location, longest total first', () => {
    expect(
      groupStops(timeline).map(group => group.totalDurationMs / MINUTE_MS),
    ).toEqual([35, 30]);
  });
});
