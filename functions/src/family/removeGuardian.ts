import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { getGuardianshipRef, getWatchRef } from '../runtime/references';
import { runTransactionWithTasks } from '../tasks/pendingTasks';
import type { Task } from '../tasks/task';
import { recordAuditEvent } from './auditLog';
import { requireActiveGuardian, requirePrimaryGuardian } from './authorization';
import { buildRemovalEmail } from './emails';
import { readGeofenceTransfer, transferGeofences } from './geofenceTransfer';
import { getDisplayName } from './guardianship';
import { readWatch } from './readWatch';

export const removeGuardian = createAuthenticatedHandler<'removeGuardian'>(
  z.object({ watchId: documentIdSchema, userId: documentIdSchema }),
  (dependencies, callerId, { watchId, userId }) =>
    runTransactionWithTasks(dependencies, async transaction => {
      const watchRef = getWatchRef(dependencies.firestore, watchId);
      const isLeaving = userId === callerId;
      const caller = isLeaving
        ? await requireActiveGuardian(transaction, watchRef, callerId)
        : await requirePrimaryGuardian(transaction, watchRef, callerId);

      const subjectRef = getGuardianshipRef(watchRef, userId);
      const subject = (await transaction.get(subjectRef)).data();
      if (!subject || subject.state === 'removed') {
        return [];
      }
      if (subject.state === 'invited') {
        transaction.update(subjectRef, { state: 'removed' });
        return [];
      }
      if (subject.role === 'primary') {
        throw new HttpsError(
          'failed-precondition',
          'The primary guardian must call transferPrimaryRole or unpairWatch',
        );
      }

      const { nickname } = await readWatch(transaction, watchRef);
      transferGeofences(
        transaction,
        await readGeofenceTransfer(transaction, watchRef, userId),
      );
      transaction.update(subjectRef, { state: 'removed', phoneE164: null });
      recordAuditEvent(transaction, watchRef, {
        type: isLeaving ? 'guardian_left' : 'guardian_removed',
        actor: caller,
        subjectLabel: isLeaving ? undefined : subject.relationship,
        createdAt: dependencies.getCurrentTime(),
      });

      const tasks: Task[] = [
        { type: 'delete_watch_references', watchId, userId },
      ];
      if (!isLeaving) {
        tasks.push(
          buildRemovalEmail(subject.email, getDisplayName(caller), nickname),
        );
      }
      return tasks;
    }),
);
