import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCodeRef } from '../account/verificationCodes';
import { recordAuditEvent } from '../family/auditLog';
import { transferGeofences } from '../family/geofenceTransfer';
import { createAuthenticatedHandler } from '../runtime/callable';
import { getCollection } from '../runtime/references';
import { runTransactionWithTasks } from '../tasks/pendingTasks';
import type { Task } from '../tasks/task';
import { readAccount, type Account } from './readAccount';
import { unbindWatch } from './unbindWatch';

function deleteUserDocuments(
  transaction: Transaction,
  firestore: Firestore,
  { user, coGuardianships, accessRequests, sentInvitations }: Account,
): Task[] {
  const userId = user.authSubject;
  transaction.delete(getCollection(firestore, 'users').doc(userId));
  transaction.delete(getCodeRef(firestore, 'signIn', userId));
  transaction.delete(getCodeRef(firestore, 'phone', userId));
  for (const { ref } of sentInvitations) {
    transaction.update(ref, { invitedBy: null, invitedByName: null });
  }
  for (const { ref } of [...coGuardianships, ...accessRequests]) {
    transaction.delete(ref);
  }

  const tasks: Task[] = [{ type: 'delete_account_data', userId }];
  for (const guardianship of coGuardianships) {
    const { watchId } = guardianship.data();
    tasks.push(
      { type: 'delete_watch_references', watchId, userId },
      { type: 'delete_guardian_content', watchId, userId },
    );
  }
  return tasks;
}

/** One transaction ends all access; its tasks then delete the remaining data. */
export const deleteAccount = createAuthenticatedHandler<'deleteAccount'>(
  z.object({}),
  (dependencies, callerId) =>
    runTransactionWithTasks(dependencies, async transaction => {
      const { firestore, getCurrentTime } = dependencies;
      const account = await readAccount(transaction, firestore, callerId);

      const tasks = deleteUserDocuments(transaction, firestore, account);
      for (const binding of account.bindings) {
        tasks.push(...unbindWatch(transaction, binding, account.user));
      }
      for (const sharedWatch of account.sharedWatches) {
        transferGeofences(transaction, sharedWatch.geofenceTransfer);
        recordAuditEvent(transaction, sharedWatch.watchRef, {
          type: 'guardian_left',
          actor: sharedWatch.guardianship,
          createdAt: getCurrentTime(),
        });
      }
      return tasks;
    }),
);
