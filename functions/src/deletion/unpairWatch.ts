import { z } from 'zod';
import { requireUser } from '../account/requireUser';
import { requirePrimaryGuardian } from '../family/authorization';
import { readWatch } from '../family/readWatch';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { getWatchRef } from '../runtime/references';
import { runTransactionWithTasks } from '../tasks/pendingTasks';
import { readBinding, unbindWatch } from './unbindWatch';

export const unpairWatch = createAuthenticatedHandler<'unpairWatch'>(
  z.object({ watchId: documentIdSchema }),
  (dependencies, callerId, { watchId }) =>
    runTransactionWithTasks(dependencies, async transaction => {
      const { firestore } = dependencies;
      const watchRef = getWatchRef(firestore, watchId);
      const caller = await requireUser(transaction, firestore, callerId);
      const watch = await readWatch(transaction, watchRef);
      if (watch.claimantId !== callerId) {
        await requirePrimaryGuardian(transaction, watchRef, callerId);
      }
      const binding = await readBinding(transaction, watchRef, watch);
      return unbindWatch(transaction, binding, caller);
    }),
);
