import type { FixBucket } from '@pipit/domain/types/fix';
import {
  FieldValue,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';
import { forEachDocument } from '../runtime/forEachDocument';

/** Deletes the buckets that end before cutoff, and the earlier fixes of the bucket that contains it. */
export function purgeFixes(
  firestore: Firestore,
  cutoff: Timestamp,
): Promise<void> {
  return forEachDocument(
    firestore.collectionGroup('fixBuckets').where('startsAt', '<', cutoff),
    async bucket => {
      const { fixes } = bucket.data() as FixBucket<Timestamp>;
      const keys = Object.keys(fixes);
      const expiredKeys = keys.filter(key => fixes[key].recordedAt < cutoff);
      if (expiredKeys.length === keys.length) {
        await bucket.ref.delete({ lastUpdateTime: bucket.updateTime });
      } else if (expiredKeys.length > 0) {
        await bucket.ref.update(
          Object.fromEntries(
            expiredKeys.map(key => [`fixes.${key}`, FieldValue.delete()]),
          ),
        );
      }
    },
  );
}

/** Scans all watches: an index on latestFix.recordedAt would limit the rate of reports. */
export function purgeLatestFixes(
  firestore: Firestore,
  cutoff: Timestamp,
): Promise<void> {
  return forEachDocument(
    firestore.collection('watches').select('latestFix.recordedAt'),
    async watch => {
      const recordedAt: Timestamp | undefined = watch.get(
        'latestFix.recordedAt',
      );
      if (recordedAt && recordedAt < cutoff) {
        await watch.ref.update(
          { latestFix: null },
          { lastUpdateTime: watch.updateTime },
        );
      }
    },
  );
}

/** An alert holds the last known position, which can be older than the alert itself. */
export function purgeAlertPositions(
  firestore: Firestore,
  cutoff: Timestamp,
): Promise<void> {
  return forEachDocument(
    firestore
      .collectionGroup('alerts')
      .where('positionRecordedAt', '<', cutoff),
    alert =>
      alert.ref.update({
        lat: null,
        lng: null,
        accuracyM: null,
        source: null,
        positionRecordedAt: null,
      }),
  );
}
