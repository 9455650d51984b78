import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { recordAuditEvent } from '../family/auditLog';
import { requireActiveGuardian } from '../family/authorization';
import { dispatchNotifications } from '../notifications/dispatchNotifications';
import { enqueueNotification } from '../notifications/outbox';
import { consumeRateLimit } from '../rateLimit/consumeRateLimit';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { listDocuments } from '../runtime/readDocuments';
import {
  getWatchCollection,
  getWatchRef,
  queryActiveGuardianships,
} from '../runtime/references';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';

/** Sends a marked test through the push and SMS path of an SOS. It raises no alert. */
export const sendSosTest = createAuthenticatedHandler<'sendSosTest'>(
  z.object({ watchId: documentIdSchema }),
  async (dependencies, callerId, { watchId }) => {
    const { firestore, getCurrentTime } = dependencies;
    const watchRef = getWatchRef(firestore, watchId);
    const sosTestRef = getWatchCollection(watchRef, 'sosTests').doc();

    // Authorization comes first, so that other users cannot exhaust the watch's limit.
    await firestore.runTransaction(transaction =>
      requireActiveGuardian(transaction, watchRef, callerId),
    );
    await consumeRateLimit(dependencies, 'sosTest', watchId);

    const notification = await runIdempotentTransaction(
      dependencies,
      async transaction => {
        const actor = await requireActiveGuardian(
          transaction,
          watchRef,
          callerId,
        );
        const guardianships = await transaction.get(
          queryActiveGuardianships(watchRef),
        );
        const currentTime = getCurrentTime();
        transaction.create(sosTestRef, {
          requestedBy: callerId,
          guardianUserIds: listDocuments(guardianships).map(
            ({ userId }) => userId,
          ),
          receivedByUserIds: [],
          smsDeliveries: {},
          createdAt: Timestamp.fromMillis(currentTime),
        });
        recordAuditEvent(transaction, watchRef, {
          type: 'sos_test_sent',
          actor,
          createdAt: currentTime,
        });
        return enqueueNotification(
          transaction,
          watchRef,
          { kind: 'sos_test', subjectId: sosTestRef.id },
          currentTime,
        );
      },
    );
    await dispatchNotifications(dependencies, watchRef, [notification]);
    return { sosTestId: sosTestRef.id };
  },
);
