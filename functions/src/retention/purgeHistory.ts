import { DAY_MS, HISTORY_RETENTION_DAYS } from '@pipit/domain/limits';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import type { Dependencies } from '../runtime/dependencies';
import { forEachDocument } from '../runtime/forEachDocument';
import { getCollection } from '../runtime/references';
import { settleTasks } from '../runtime/settleTasks';
import { attemptWrite } from '../runtime/writeConflicts';
import { retryPendingTasks } from '../tasks/pendingTasks';
import {
  purgeAlertPositions,
  purgeFixes,
  purgeLatestFixes,
} from './purgePositions';

const FAILED_CLAIM_RETENTION_MS = DAY_MS;

/** The collection groups that keep HISTORY_RETENTION_DAYS, each with the field that dates a document. */
const HISTORY_COLLECTIONS = [
  ['alerts', 'occurredAt'],
  ['pushMessages', 'createdAt'],
  ['commands', 'createdAt'],
  ['sosTests', 'createdAt'],
];

/** The root collections whose documents have an expiresAt. */
const EXPIRING_COLLECTIONS = [
  'verificationCodes',
  'voiceClipTokens',
  'rateLimits',
  'transactionReceipts',
];

/** The precondition keeps a code or counter that was renewed after the query. */
function deleteDocuments(query: Query): Promise<void> {
  return forEachDocument(query, ({ ref, updateTime }) =>
    attemptWrite(ref.delete({ lastUpdateTime: updateTime })),
  );
}

function purgeFailedClaims({
  firestore,
  getCurrentTime,
}: Dependencies): Promise<void> {
  return forEachDocument(
    getCollection(firestore, 'watches').where('bindingState', '==', 'unbound'),
    async claim => {
      const ageMs = getCurrentTime() - claim.data().createdAt.toMillis();
      if (ageMs > FAILED_CLAIM_RETENTION_MS) {
        await claim.ref.delete();
      }
    },
  );
}

/** Deletes expired data, and finishes interrupted deletions and unsent e-mails. */
export async function purgeHistory(dependencies: Dependencies): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const currentTime = Timestamp.fromMillis(getCurrentTime());
  const cutoff = Timestamp.fromMillis(
    currentTime.toMillis() - HISTORY_RETENTION_DAYS * DAY_MS,
  );

  const steps = [
    retryPendingTasks(dependencies),
    purgeFixes(firestore, cutoff),
    purgeLatestFixes(firestore, cutoff),
    purgeFailedClaims(dependencies),
    ...HISTORY_COLLECTIONS.map(([name, timeField]) =>
      deleteDocuments(
        firestore.collectionGroup(name).where(timeField, '<', cutoff),
      ),
    ),
    ...EXPIRING_COLLECTIONS.map(name =>
      deleteDocuments(
        firestore.collection(name).where('expiresAt', '<=', currentTime),
      ),
    ),
  ];
  await settleTasks(steps, 'A purgeHistory query failed');
  // Runs last, so that it updates no alert that is being deleted.
  await purgeAlertPositions(firestore, cutoff);
}
