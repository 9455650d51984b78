import { getFixBucketId } from '@pipit/domain/fixBucket';
import { HOUR_MS } from '@pipit/domain/limits';
import type { FixBucket, LocationFix } from '@pipit/domain/types/fix';
import { Timestamp } from 'firebase-admin/firestore';
import { getWatchCollection } from '../runtime/references';
import type { IngestContext } from './ingestContext';

/** Returns the hourly buckets of fixes, keyed by document id. */
export function groupFixesIntoBuckets(
  fixes: LocationFix<Timestamp>[],
): Map<string, FixBucket<Timestamp>> {
  const bucketsById = new Map<string, FixBucket<Timestamp>>();
  for (const fix of fixes) {
    const time = fix.recordedAt.toMillis();
    const bucketId = getFixBucketId(time);
    const bucket = bucketsById.get(bucketId) ?? {
      startsAt: Timestamp.fromMillis(time - (time % HOUR_MS)),
      fixes: {},
    };
    bucket.fixes[fix.recordedAt.seconds] = fix;
    bucketsById.set(bucketId, bucket);
  }
  return bucketsById;
}

/** Merges the fixes that are not stored yet into their hourly buckets, and advances latestFix. */
export function storeFixes({
  transaction,
  watchRef,
  report,
  newFixes,
  fixBuckets,
  watchUpdate,
}: IngestContext): void {
  const storedSeconds = new Set(
    fixBuckets.flatMap(({ fixes }) => Object.keys(fixes).map(Number)),
  );
  const unstoredFixes = report.fixes.filter(
    ({ recordedAt }) => !storedSeconds.has(recordedAt.seconds),
  );

  for (const [bucketId, bucket] of groupFixesIntoBuckets(unstoredFixes)) {
    transaction.set(
      getWatchCollection(watchRef, 'fixBuckets').doc(bucketId),
      bucket,
      { merge: true },
    );
  }

  if (newFixes.length > 0) {
    watchUpdate.latestFix = newFixes.at(-1);
  }
}
