import { SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { setTimeout as waitFor } from 'node:timers/promises';
import type { Dependencies } from '../runtime/dependencies';
import { forEachDocument } from '../runtime/forEachDocument';

/** The schedule's interval of one minute, plus a margin for a late start of the next run. */
export const RUN_DURATION_MS = 65 * SECOND_MS;

interface DeadlineType<Data> {
  /** Selects the documents that are due by endTime, in the order of their due times. */
  buildQuery(firestore: Firestore, endTime: EpochMs): Query<Data>;
  getDueTime(data: Data): EpochMs;
  /** The snapshot may be a minute old and a run can be delivered twice, so this re-reads it or writes with a precondition. */
  applyDeadline(
    dependencies: Dependencies,
    snapshot: QueryDocumentSnapshot<Data>,
  ): Promise<void>;
}

/**
 * Applies the deadlines that are due by endTime, each at its due time. It loads no
 * page after RUN_DURATION_MS: Cloud Scheduler starts a run only when the previous
 * one has ended, so a backlog of one type would delay every other type.
 */
type DeadlineProcessor = (
  dependencies: Dependencies,
  endTime: EpochMs,
) => Promise<void>;

async function waitUntil(
  { getCurrentTime }: Dependencies,
  dueTime: EpochMs,
): Promise<void> {
  // A timer can fire a millisecond before the clock reaches its time.
  while (getCurrentTime() < dueTime) {
    await waitFor(dueTime - getCurrentTime());
  }
}

export function createDeadlineProcessor<Data>({
  buildQuery,
  getDueTime,
  applyDeadline,
}: DeadlineType<Data>): DeadlineProcessor {
  return (dependencies, endTime) => {
    const { firestore, getCurrentTime } = dependencies;
    const stopTime = getCurrentTime() + RUN_DURATION_MS;
    return forEachDocument(
      buildQuery(firestore, endTime),
      async snapshot => {
        await waitUntil(dependencies, getDueTime(snapshot.data()));
        await applyDeadline(dependencies, snapshot);
      },
      () => getCurrentTime() >= stopTime,
    );
  };
}
