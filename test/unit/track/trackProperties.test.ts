import { MINUTE_MS } from '@pipit/domain/limits';
import { buildTrack } from '@pipit/domain/track/buildTrack';
import fc from 'fast-check';
import { buildFixAt, buildFixSeries } from './buildFixes';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

/** Few distinct values, so that equal times, stops, coarse fixes and outliers all occur. */
const fixesArbitrary = fc.array(
  fc
    .tuple(
      fc.nat(90),
      fc.constantFrom(0, 0, 10, 20, 45, 60, 3000, 4_000_000),
      fc.constantFrom(10, 40, 800),
    )
    .map(([minute, northM, accuracyM]) =>
      buildFixAt(minute, northM, { accuracyM }),
    ),
  { maxLength: 60, size: 'max' },
);

it('gives the same track for every input order', () => {
  const permutations = fixesArbitrary.chain(fixes =>
    fc.tuple(
      fc.constant(fixes),
      fc.shuffledSubarray(fixes, { minLength: fixes.length }),
    ),
  );
  fc.assert(
    fc.property(permutations, ([fixes, shuffledFixes]) => {
      expect(buildTrack(shuffledFixes)).toEqual(buildTrack(fixes));
    }),
  );
});

it('gives the same track when fixes are duplicated', () => {
  const duplications = fixesArbitrary.chain(fixes =>
    fc.tuple(fc.constant(fixes), fc.subarray(fixes)),
  );
  fc.assert(
    fc.property(duplications, ([fixes, duplicates]) => {
      expect(buildTrack([...fixes, ...duplicates])).toEqual(buildTrack(fixes));
    }),
  );
});

it('starts each point after the previous one ends', () => {
  fc.assert(
    fc.property(fixesArbitrary, fixes =>
      buildTrack(fixes).points.every(
        (point, index, points) =>
          index === 0 || point.startTime > points[index - 1].endTime,
      ),
    ),
  );
});

it('marks exactly the points of 10 min or more as stops', () => {
  fc.assert(
    fc.property(fixesArbitrary, fixes =>
      buildTrack(fixes).points.every(
        point =>
          point.isStop === point.endTime - point.startTime >= 10 * MINUTE_MS,
      ),
    ),
  );
});

describe('cost', () => {
  function countLatitudeReads(
    fixCount: number,
    getNorthM: (minute: number) => number,
  ) {
    let readCount = 0;
    const fixes = buildFixSeries(1, fixCount, getNorthM).map(fix =>
      Object.defineProperty({ ...fix }, 'lat', {
        get() {
          readCount += 1;
          return fix.lat;
        },
      }),
    );
    buildTrack(fixes);
    return readCount;
  }

  it.each([
    ['one stay', () => 0],
    ['a walk', (minute: number) => 80 * minute],
    ['alternating outliers', (minute: number) => (minute % 2) * 4_000_000],
  ])(
    'reads coordinates at most 11 times as often for 10 times the fixes of %s',
    (_description, getNorthM) => {
      expect(
        countLatitudeReads(14_400, getNorthM) /
          countLatitudeReads(1440, getNorthM),
      ).toBeLessThan(11);
    },
  );
});
