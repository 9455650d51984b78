import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import {
  FieldValue,
  Timestamp,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { Dependencies } from '../runtime/dependencies';
import { logFailure } from '../runtime/logFailure';
import { getParentWatchRef, type WatchRef } from '../runtime/references';
import type { Delivery } from '../runtime/serverDocuments';
import { runWithTimeout } from '../runtime/timeout';
import { attemptWrite } from '../runtime/writeConflicts';
import {
  loadNotificationContext,
  type NotificationContext,
} from './notificationContext';
import { getDeliveryRef, getDeliveryReportRef } from './outbox';
import { sendDelivery } from './sendDelivery';

const SEND_TIMEOUT_MS = 25 * SECOND_MS;
/** Exceeds SEND_TIMEOUT_MS, so that a retry starts only after the previous attempt has timed out. */
const FIRST_RETRY_DELAY_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** About one day at MAX_RETRY_DELAY_MS. */
const MAX_ATTEMPTS = 288;

type Outcome = 'sent' | 'failed' | 'cancelled';

/** Returns the Delivery fields to store before the attempt that follows attemptCount earlier ones. */
export function scheduleRetry(
  attemptCount: number,
  currentTime: EpochMs,
): Pick<Delivery, 'attemptCount' | 'dueAt'> {
  const retryDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** attemptCount,
    MAX_RETRY_DELAY_MS,
  );
  return {
    attemptCount: attemptCount + 1,
    dueAt: Timestamp.fromMillis(currentTime + retryDelayMs),
  };
}

async function recordSmsOutcome(
  watchRef: WatchRef,
  delivery: Delivery,
  outcome: Outcome,
): Promise<void> {
  const fieldPath = `smsDeliveries.${delivery.recipient}`;
  const isSosSent = delivery.kind === 'sos' && outcome === 'sent';
  const update =
    outcome === 'cancelled'
      ? { [fieldPath]: FieldValue.delete() }
      : {
          [`${fieldPath}.status`]: outcome,
          ...(isSosSent && { smsSent: true }),
        };
  await attemptWrite(getDeliveryReportRef(watchRef, delivery).update(update));
}

/** Deletes the delivery unless its scheduled retry is needed. */
async function recordOutcome(
  watchRef: WatchRef,
  delivery: Delivery,
  outcome: Outcome,
): Promise<void> {
  const { kind, channel, attemptCount } = delivery;
  if (channel === 'sms') {
    await recordSmsOutcome(watchRef, delivery, outcome);
  }
  // An SOS test reports its first attempt: a test text that arrives hours later would alarm its reader.
  const isRetryable = kind !== 'sos_test' && attemptCount < MAX_ATTEMPTS;
  if (outcome !== 'failed' || !isRetryable) {
    await getDeliveryRef(watchRef, delivery).delete();
  }
}

/** Sends a delivery whose retry is already scheduled. */
export async function attemptDelivery(
  dependencies: Dependencies,
  watchRef: WatchRef,
  delivery: Delivery,
  context: NotificationContext,
): Promise<void> {
  const { kind, channel } = delivery;
  const sending = sendDelivery(dependencies, watchRef.id, delivery, context);
  const outcome: Outcome = await runWithTimeout(sending, SEND_TIMEOUT_MS).catch(
    error => {
      logFailure('A delivery attempt failed', error, {
        watchId: watchRef.id,
        kind,
        channel,
      });
      return 'failed';
    },
  );
  await recordOutcome(watchRef, delivery, outcome);
  if (outcome === 'failed') {
    // The timeout does not cancel the send. If it still succeeds, retries would repeat the message.
    sending
      .then(lateOutcome => recordOutcome(watchRef, delivery, lateOutcome))
      .catch(() => {});
  }
}

/** Attempts a due delivery. The precondition lets only one of several overlapping runs do so. */
export async function attemptDueDelivery(
  dependencies: Dependencies,
  snapshot: QueryDocumentSnapshot<Delivery>,
): Promise<void> {
  const currentTime = dependencies.getCurrentTime();
  const watchRef = getParentWatchRef(snapshot.ref);
  const delivery = snapshot.data();
  const retry = scheduleRetry(delivery.attemptCount, currentTime);
  const isClaimed = await attemptWrite(
    snapshot.ref.update(retry, { lastUpdateTime: snapshot.updateTime }),
  );
  if (!isClaimed) {
    return;
  }
  const context = await loadNotificationContext(
    watchRef,
    delivery,
    currentTime,
  );
  if (context) {
    await attemptDelivery(
      dependencies,
      watchRef,
      { ...delivery, ...retry },
      context,
    );
  } else {
    await snapshot.ref.delete();
  }
}
