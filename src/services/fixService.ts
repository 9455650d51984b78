import { HOUR_MS } from '@pipit/domain/limits';
import type { TimeRange } from '@pipit/domain/track/dayRange';
import type { FixBucket, LocationFix } from '@pipit/domain/types/fix';
import { query, Timestamp, where, type Unsubscribe } from 'firebase/firestore';
import type { Session } from './backend';
import { subscribeToQuery, type Observer } from './snapshots';
import { getWatchCollection } from './watchService';

/**
 * Emits the fixes with startTime <= recordedAt < endTime, oldest first. It reads
 * one document per UTC hour that overlaps the range: at most 26 for a local day.
 */
export function subscribeToFixes(
  session: Session,
  watchId: string,
  { startTime, endTime }: TimeRange,
  { onData, onError }: Observer<LocationFix[]>,
): Unsubscribe {
  const bucketQuery = query(
    getWatchCollection(session, watchId, 'fixBuckets'),
    where('startsAt', '>', Timestamp.fromMillis(startTime - HOUR_MS)),
    where('startsAt', '<', Timestamp.fromMillis(endTime)),
  );
  return subscribeToQuery<FixBucket>(bucketQuery, {
    onData: buckets =>
      onData(
        buckets
          .flatMap(bucket => Object.values(bucket.fixes))
          .filter(
            ({ recordedAt }) => recordedAt >= startTime && recordedAt < endTime,
          ),
      ),
    onError,
  });
}
