import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { requireUser } from '../account/requireUser';
import { readDevice } from '../pairing/readDevice';
import { consumeRateLimit } from '../rateLimit/consumeRateLimit';
import { createAuthenticatedHandler } from '../runtime/callable';
import { createFailure } from '../runtime/failure';
import { imeiSchema, nameSchema } from '../runtime/schemas';
import { runTransactionWithTasks } from '../tasks/pendingTasks';
import { getAccessRequestRef } from './accessRequestRef';
import { requireNonGuardian } from './authorization';
import { buildAccessRequestEmail } from './emails';
import { getDisplayName } from './guardianship';
import { readPrimaryGuardian } from './readPrimaryGuardian';

export const requestAccess = createAuthenticatedHandler<'requestAccess'>(
  z.object({ imei: imeiSchema, relationship: nameSchema }),
  async (dependencies, callerId, { imei, relationship }) => {
    const { firestore, getCurrentTime } = dependencies;
    await consumeRateLimit(dependencies, 'accessRequest', callerId);

    await runTransactionWithTasks(dependencies, async transaction => {
      const requester = await requireUser(transaction, firestore, callerId);
      const { currentWatch } = await readDevice(transaction, firestore, imei);
      if (currentWatch?.watch.bindingState !== 'bound') {
        throw createFailure('watch_unknown', `Device ${imei} is not bound`);
      }
      const { watchRef, watch } = currentWatch;
      await requireNonGuardian(transaction, watchRef, callerId);
      const requestRef = getAccessRequestRef(watchRef, callerId);
      if ((await transaction.get(requestRef)).get('state') === 'pending') {
        return [];
      }
      const primary = await readPrimaryGuardian(transaction, watchRef);

      transaction.set(requestRef, {
        watchId: watchRef.id,
        imei,
        requesterId: callerId,
        requesterName: getDisplayName(requester),
        requesterEmail: requester.email,
        relationship,
        state: 'pending',
        createdAt: Timestamp.fromMillis(getCurrentTime()),
      });
      return [
        buildAccessRequestEmail(primary.email, requester, watch.nickname),
      ];
    });
  },
);
