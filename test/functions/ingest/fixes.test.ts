import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { readDatabase } from '../support/readDatabase';
import { buildFix, INSIDE, OUTSIDE } from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

async function readTrackTimes() {
  const buckets = await watch.readCollection('fixBuckets');
  return buckets.flatMap(({ fixes }) =>
    Object.keys(fixes).map(second => Number(second) * SECOND_MS),
  );
}

it('stores a fix in the bucket of its UTC hour, keyed by epoch second', async () => {
  await watch.sendReport({
    fixes: [
      buildFix(START_TIME, {
        recordedAt: '2027-01-11T07:59:30-08:00',
        steps: 4210,
      }),
    ],
  });

  expect(await watch.readDocument('fixBuckets', '2027-01-11T15')).toEqual({
    startsAt: Timestamp.fromDate(new Date('2027-01-11T15:00:00Z')),
    fixes: {
      1799683170: {
        lat: 44.05,
        lng: -123.09,
        accuracyM: 10,
        source: 'gps',
        steps: 4210,
        recordedAt: Timestamp.fromDate(new Date('2027-01-11T15:59:30Z')),
        receivedAt: Timestamp.fromMillis(START_TIME),
      },
    },
  });
});

it('changes two documents for a routine report', async () => {
  await watch.addGeofence();
  await watch.sendFix(INSIDE);
  const documentsBefore = await readDatabase(dependencies);

  await watch.sendFix(INSIDE);

  const documents = await readDatabase(dependencies);
  expect(
    Object.keys(documents).filter(
      path => documents[path] !== documentsBefore[path],
    ),
  ).toEqual([
    `watches/${watch.id}`,
    `watches/${watch.id}/fixBuckets/2027-01-11T16`,
  ]);
});

it('adds a buffered fix to the track in time order', async () => {
  await watch.sendReport({ fixes: [buildFix(START_TIME - MINUTE_MS)] });
  await watch.sendReport({ fixes: [buildFix(START_TIME - 9 * MINUTE_MS)] });
  await watch.sendReport({ fixes: [buildFix(START_TIME)] });

  expect(await readTrackTimes()).toEqual([
    START_TIME - 9 * MINUTE_MS,
    START_TIME - MINUTE_MS,
    START_TIME,
  ]);
});

it('keeps latestFix when an older fix arrives', async () => {
  await watch.sendFix(OUTSIDE);

  await watch.sendReport({ fixes: [buildFix(START_TIME - MINUTE_MS, INSIDE)] });

  expect(await watch.readWatch()).toMatchObject({ latestFix: OUTSIDE });
});

it('takes latestFix from recordedAt, not from the order in the report', async () => {
  await watch.sendReport({
    fixes: [
      buildFix(START_TIME, OUTSIDE),
      buildFix(START_TIME - MINUTE_MS, INSIDE),
    ],
  });

  expect(await watch.readWatch()).toMatchObject({ latestFix: OUTSIDE });
});

it('leaves the track unchanged when a report is resent', async () => {
  const report = {
    fixes: [buildFix(START_TIME - HOUR_MS), buildFix(START_TIME)],
  };
  await watch.sendReport(report);
  const bucketsBefore = await watch.readCollection('fixBuckets');

  dependencies.advanceTime(MINUTE_MS);
  await watch.sendReport(report);

  expect(await watch.readCollection('fixBuckets')).toEqual(bucketsBefore);
});

it.each(['2035-01-01T00:00:00Z', '1970-01-01T00:00:00Z'])(
  'rejects a fix dated %s and applies the current one',
  async recordedAt => {
    const { rejectedItems } = await watch.sendReport({
      fixes: [
        buildFix(START_TIME, { recordedAt }),
        buildFix(START_TIME, OUTSIDE),
      ],
    });

    expect(rejectedItems).toMatchObject([{ path: 'fixes[0]' }]);
    expect(await watch.readWatch()).toMatchObject({ latestFix: OUTSIDE });
  },
);

it('stores 500 fixes of one report', async () => {
  const fixes = Array.from({ length: 500 }, (_, index) =>
    buildFix(START_TIME - index * MINUTE_MS),
  );

  await watch.sendReport({ fixes });

  expect(await readTrackTimes()).toHaveLength(500);
});
