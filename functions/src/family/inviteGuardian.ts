import { z } from 'zod';
import { getUserId } from '../account/userId';
import { consumeRateLimit } from '../rateLimit/consumeRateLimit';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { createFailure } from '../runtime/failure';
import { getGuardianshipRef, getWatchRef } from '../runtime/references';
import { emailSchema, nameSchema } from '../runtime/schemas';
import { runTransactionWithTasks } from '../tasks/pendingTasks';
import { requireGuardianCapacity } from './addGuardian';
import { requireNonGuardian, requirePrimaryGuardian } from './authorization';
import { buildInvitationEmail } from './emails';
import { buildGuardianship, getDisplayName } from './guardianship';
import { readWatch } from './readWatch';

export const inviteGuardian = createAuthenticatedHandler<'inviteGuardian'>(
  z.object({
    watchId: documentIdSchema,
    email: emailSchema,
    relationship: nameSchema,
  }),
  async (dependencies, callerId, { watchId, email, relationship }) => {
    const watchRef = getWatchRef(dependencies.firestore, watchId);
    const inviteeId = getUserId(email);
    await consumeRateLimit(dependencies, 'invitation', callerId);

    await runTransactionWithTasks(dependencies, async transaction => {
      const inviter = await requirePrimaryGuardian(
        transaction,
        watchRef,
        callerId,
      );
      const previous = await requireNonGuardian(
        transaction,
        watchRef,
        inviteeId,
      );
      if (previous?.state === 'invited') {
        throw createFailure(
          'already_invited',
          `email already has an invitation to watch ${watchId}`,
        );
      }
      await requireGuardianCapacity(transaction, watchRef);
      const { nickname } = await readWatch(transaction, watchRef);

      transaction.set(
        getGuardianshipRef(watchRef, inviteeId),
        buildGuardianship({
          watchId,
          watchNickname: nickname,
          user: {
            authSubject: inviteeId,
            email,
            displayName: '',
            phoneE164: null,
          },
          role: 'co',
          state: 'invited',
          relationship,
          inviter,
          createdAt: dependencies.getCurrentTime(),
        }),
      );
      return [buildInvitationEmail(email, getDisplayName(inviter), nickname)];
    });
  },
);
