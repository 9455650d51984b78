import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { getGuardianshipRef, getWatchRef } from '../runtime/references';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';
import { recordAuditEvent } from './auditLog';
import { requirePrimaryGuardian } from './authorization';

export const transferPrimaryRole =
  createAuthenticatedHandler<'transferPrimaryRole'>(
    z.object({ watchId: documentIdSchema, userId: documentIdSchema }),
    (dependencies, callerId, { watchId, userId }) =>
      runIdempotentTransaction(dependencies, async transaction => {
        const { firestore, getCurrentTime } = dependencies;
        const watchRef = getWatchRef(firestore, watchId);
        const caller = await requirePrimaryGuardian(
          transaction,
          watchRef,
          callerId,
        );
        const successorRef = getGuardianshipRef(watchRef, userId);
        const successor = (await transaction.get(successorRef)).data();
        if (successor?.state !== 'active' || successor.role !== 'co') {
          throw new HttpsError(
            'failed-precondition',
            `userId ${userId} is not an active co-guardian of watch ${watchId}`,
          );
        }

        transaction.update(getGuardianshipRef(watchRef, callerId), {
          role: 'co',
        });
        transaction.update(successorRef, { role: 'primary' });
        recordAuditEvent(transaction, watchRef, {
          type: 'primary_transferred',
          actor: caller,
          subjectLabel: successor.relationship,
          createdAt: getCurrentTime(),
        });
      }),
  );
