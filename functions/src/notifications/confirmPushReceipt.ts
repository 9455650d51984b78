import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { requireActiveGuardian } from '../family/authorization';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import {
  getPushMessageCollection,
  getWatchRef,
  type WatchRef,
} from '../runtime/references';
import type { NotificationKey } from '../runtime/serverDocuments';
import { attemptWrite } from '../runtime/writeConflicts';
import { getDeliveryRef, getDeliveryReportRef } from './outbox';
import { parseTrackedPushMessageId } from './pushMessageId';

/** Cancels the guardian's fallback and adds them to receivedByUserIds. */
async function recordReceipt(
  watchRef: WatchRef,
  key: NotificationKey,
  userId: string,
): Promise<void> {
  // The alert is not read: guardians confirm at the same moment, and their read locks would conflict.
  await attemptWrite(
    watchRef.firestore.runTransaction(async transaction => {
      await requireActiveGuardian(transaction, watchRef, userId);
      transaction.delete(
        getDeliveryRef(watchRef, {
          ...key,
          channel: 'fallback',
          recipient: userId,
        }),
      );
      transaction.update(getDeliveryReportRef(watchRef, key), {
        receivedByUserIds: FieldValue.arrayUnion(userId),
      });
    }),
  );
}

/** Confirming a push message that has been deleted has no effect. */
export const confirmPushReceipt =
  createAuthenticatedHandler<'confirmPushReceipt'>(
    z.object({ pushMessageId: documentIdSchema }),
    async ({ firestore, getCurrentTime }, callerId, { pushMessageId }) => {
      const trackedPush = parseTrackedPushMessageId(pushMessageId);
      if (trackedPush) {
        await recordReceipt(
          getWatchRef(firestore, trackedPush.watchId),
          trackedPush.key,
          callerId,
        );
      }
      await attemptWrite(
        getPushMessageCollection(firestore, callerId)
          .doc(pushMessageId)
          .update({ confirmedAt: Timestamp.fromMillis(getCurrentTime()) }),
      );
    },
  );
