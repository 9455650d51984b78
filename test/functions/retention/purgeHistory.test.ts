import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { purgeHistory } from '../../../functions/src/retention/purgeHistory';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { readDatabase } from '../support/readDatabase';

const dependencies = setUpDependencies();
const { firestore } = dependencies;

const RETENTION_MS = 30 * DAY_MS;

function getTimestampAtAge(ageMs: number) {
  return Timestamp.fromMillis(START_TIME - ageMs);
}

function buildFix(ageMs: number) {
  return { lat: 44, lng: -123, recordedAt: getTimestampAtAge(ageMs) };
}

async function listPaths() {
  return Object.keys(await readDatabase(dependencies));
}

it.each([
  ['watches/mia/alerts', 'occurredAt'],
  ['watches/mia/commands', 'createdAt'],
  ['watches/mia/sosTests', 'createdAt'],
  ['users/sam/pushMessages', 'createdAt'],
])('keeps exactly the last 30 days of %s', async (path, timeField) => {
  await firestore
    .doc(`${path}/kept`)
    .set({ [timeField]: getTimestampAtAge(RETENTION_MS) });
  await firestore
    .doc(`${path}/expired`)
    .set({ [timeField]: getTimestampAtAge(RETENTION_MS + 1) });

  await purgeHistory(dependencies);

  expect(await listPaths()).toEqual([`${path}/kept`]);
});

it.each([
  'verificationCodes',
  'voiceClipTokens',
  'rateLimits',
  'transactionReceipts',
])('deletes only the expired %s', async path => {
  await firestore.doc(`${path}/kept`).set({ expiresAt: getTimestampAtAge(-1) });
  await firestore
    .doc(`${path}/expired`)
    .set({ expiresAt: getTimestampAtAge(0) });

  await purgeHistory(dependencies);

  expect(await listPaths()).toEqual([`${path}/kept`]);
});

it('deletes only the expired fixes of the bucket that contains the cutoff', async () => {
  const keptFix = buildFix(RETENTION_MS);
  const bucketRef = await firestore.collection('watches/mia/fixBuckets').add({
    startsAt: getTimestampAtAge(RETENTION_MS + 30 * MINUTE_MS),
    fixes: { 1: buildFix(RETENTION_MS + 1000), 2: keptFix },
  });

  await purgeHistory(dependencies);

  expect((await bucketRef.get()).get('fixes')).toEqual({ 2: keptFix });
});

it('deletes several pages of expired buckets although one is corrupt', async () => {
  const logEntries = captureLogs();
  const buckets = firestore.collection('watches/mia/fixBuckets');
  const batch = firestore.batch();
  batch.set(buckets.doc('corrupt'), {
    startsAt: getTimestampAtAge(90 * DAY_MS),
  });
  for (let hourCount = 1; hourCount <= 150; hourCount++) {
    const fix = buildFix(RETENTION_MS + hourCount * HOUR_MS);
    batch.set(buckets.doc(), { startsAt: fix.recordedAt, fixes: { 1: fix } });
  }
  await batch.commit();

  await purgeHistory(dependencies);

  expect(await listPaths()).toEqual(['watches/mia/fixBuckets/corrupt']);
  expect(logEntries).toMatchObject([
    { path: 'watches/mia/fixBuckets/corrupt' },
  ]);
});

it.each([
  ['keeps', RETENTION_MS, buildFix(RETENTION_MS)],
  ['clears', RETENTION_MS + 1, null],
])('%s a latestFix that is %i ms old', async (_, ageMs, expected) => {
  const watchRef = await firestore
    .collection('watches')
    .add({ latestFix: buildFix(ageMs) });

  await purgeHistory(dependencies);

  expect((await watchRef.get()).get('latestFix')).toEqual(expected);
});

it('clears the expired position of a recent alert', async () => {
  const alertRef = await firestore.collection('watches/mia/alerts').add({
    occurredAt: getTimestampAtAge(DAY_MS),
    positionRecordedAt: getTimestampAtAge(RETENTION_MS + 1),
    lat: 44,
    lng: -123,
  });

  await purgeHistory(dependencies);

  expect((await alertRef.get()).data()).toMatchObject({ lat: null, lng: null });
});

it.each([
  ['unbound', DAY_MS + 1, []],
  ['unbound', DAY_MS, ['watches/mia']],
  ['bound', 365 * DAY_MS, ['watches/mia']],
])(
  'leaves of a watch that is %s and %i ms old %j',
  async (bindingState, ageMs, expectedPaths) => {
    await firestore.doc('watches/mia').set({
      bindingState,
      latestFix: null,
      createdAt: getTimestampAtAge(ageMs),
    });

    await purgeHistory(dependencies);

    expect(await listPaths()).toEqual(expectedPaths);
  },
);
