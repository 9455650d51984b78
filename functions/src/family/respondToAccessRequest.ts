import { z } from 'zod';
import { requireUser } from '../account/requireUser';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { createFailure } from '../runtime/failure';
import { getCollection, getWatchRef } from '../runtime/references';
import { runTransactionWithTasks } from '../tasks/pendingTasks';
import { addGuardian } from './addGuardian';
import { requirePrimaryGuardian } from './authorization';
import { buildApprovalEmail } from './emails';
import { buildGuardianship, getDisplayName } from './guardianship';
import { readWatch } from './readWatch';

export const respondToAccessRequest =
  createAuthenticatedHandler<'respondToAccessRequest'>(
    z.object({ requestId: documentIdSchema, isApproved: z.boolean() }),
    (dependencies, callerId, { requestId, isApproved }) =>
      runTransactionWithTasks(dependencies, async transaction => {
        const { firestore, getCurrentTime } = dependencies;
        const requestRef = getCollection(firestore, 'accessRequests').doc(
          requestId,
        );
        const request = (await transaction.get(requestRef)).data();
        if (request?.state !== 'pending') {
          throw createFailure(
            'access_request_not_found',
            `Access request ${requestId} is not pending`,
          );
        }
        const { watchId, requesterId, relationship } = request;
        const watchRef = getWatchRef(firestore, watchId);
        const primary = await requirePrimaryGuardian(
          transaction,
          watchRef,
          callerId,
        );

        if (!isApproved) {
          transaction.update(requestRef, { state: 'declined' });
          return [];
        }
        const user = await requireUser(transaction, firestore, requesterId);
        const { nickname } = await readWatch(transaction, watchRef);
        const guardianship = buildGuardianship({
          watchId,
          watchNickname: nickname,
          user,
          role: 'co',
          state: 'active',
          relationship,
          inviter: primary,
          createdAt: getCurrentTime(),
        });
        await addGuardian(transaction, watchRef, guardianship);
        return [
          buildApprovalEmail(user.email, getDisplayName(primary), nickname),
        ];
      }),
  );
