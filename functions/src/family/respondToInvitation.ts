import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { requireUser } from '../account/requireUser';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { createFailure } from '../runtime/failure';
import { getGuardianshipRef, getWatchRef } from '../runtime/references';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';
import { addGuardian } from './addGuardian';

export const respondToInvitation =
  createAuthenticatedHandler<'respondToInvitation'>(
    z.object({ watchId: documentIdSchema, isAccepted: z.boolean() }),
    (dependencies, callerId, { watchId, isAccepted }) =>
      runIdempotentTransaction(dependencies, async transaction => {
        const { firestore, getCurrentTime } = dependencies;
        const watchRef = getWatchRef(firestore, watchId);
        const invitationRef = getGuardianshipRef(watchRef, callerId);
        const invitee = await requireUser(transaction, firestore, callerId);
        const invitation = (await transaction.get(invitationRef)).data();
        if (invitation?.state !== 'invited') {
          throw createFailure(
            'invitation_not_found',
            `The caller has no invitation to watch ${watchId}`,
          );
        }

        if (!isAccepted) {
          transaction.update(invitationRef, { state: 'removed' });
          return;
        }
        await addGuardian(transaction, watchRef, {
          ...invitation,
          state: 'active',
          displayName: invitee.displayName,
          phoneE164: invitee.phoneE164,
          createdAt: Timestamp.fromMillis(getCurrentTime()),
        });
      }),
  );
