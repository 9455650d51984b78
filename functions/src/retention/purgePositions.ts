import {
  FieldValue,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';
import { forEachDocument } from '../runtime/forEachDocument';
import { getCollectionGroup } from '../runtime/references';

/** Deletes the fixes with recordedAt < cutoff, and each bucket that holds no other. */
export function purgeFixes(
  firestore: Firestore,
  cutoff: Timestamp,
): Promise<void> {
  return forEachDocument(
    getCollectionGroup(firestore, 'fixBuckets').where('startsAt', '<', cutoff),
    async bucket => {
      const { fixes } = bucket.data();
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
    getCollectionGroup(firestore, 'alerts').where(
      'positionRecordedAt',
      '<',
      cutoff,
    ),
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
