import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { recordAuditEvent } from '../family/auditLog';
import { requireActiveGuardian } from '../family/authorization';
import { dispatchNotifications } from '../notifications/dispatchNotifications';
import { enqueueNotification } from '../notifications/outbox';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { listDocuments } from '../runtime/readDocuments';
import {
  getWatchCollection,
  getWatchRef,
  queryOpenSosAlerts,
  type WatchRef,
} from '../runtime/references';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';

/**
 * Returns alertId and the open SOS alerts before it, or none if alertId is
 * already acknowledged. An SOS that was stored later stays open even if it
 * occurred earlier, since the guardian may not have seen it.
 */
async function findAlertIdsToClose(
  transaction: Transaction,
  watchRef: WatchRef,
  alertId: string,
): Promise<string[]> {
  const alerts = getWatchCollection(watchRef, 'alerts');
  const alert = (await transaction.get(alerts.doc(alertId))).data();
  if (alert?.type !== 'sos') {
    throw new HttpsError('not-found', `No SOS alert has alertId ${alertId}`);
  }
  if (alert.acknowledgedBy !== null) {
    return [];
  }
  const openAlerts = await transaction.get(queryOpenSosAlerts(watchRef));
  return listDocuments(openAlerts)
    .filter(
      ({ createdAt, occurredAt }) =>
        createdAt <= alert.createdAt && occurredAt <= alert.occurredAt,
    )
    .map(({ id }) => id);
}

/** The first acknowledgement of an SOS is kept; a later one has no effect. */
export const acknowledgeAlert = createAuthenticatedHandler<'acknowledgeAlert'>(
  z.object({ watchId: documentIdSchema, alertId: documentIdSchema }),
  async (dependencies, callerId, { watchId, alertId }) => {
    const { firestore, getCurrentTime } = dependencies;
    const watchRef = getWatchRef(firestore, watchId);
    const notifications = await runIdempotentTransaction(
      dependencies,
      async transaction => {
        const actor = await requireActiveGuardian(
          transaction,
          watchRef,
          callerId,
        );
        const alertIds = await findAlertIdsToClose(
          transaction,
          watchRef,
          alertId,
        );
        if (alertIds.length === 0) {
          return [];
        }
        const currentTime = getCurrentTime();
        for (const id of alertIds) {
          transaction.update(getWatchCollection(watchRef, 'alerts').doc(id), {
            acknowledgedBy: callerId,
            acknowledgedByLabel: actor.relationship,
            acknowledgedAt: Timestamp.fromMillis(currentTime),
          });
        }
        recordAuditEvent(transaction, watchRef, {
          type: 'sos_acknowledged',
          actor,
          createdAt: currentTime,
        });
        return alertIds.map(subjectId =>
          enqueueNotification(
            transaction,
            watchRef,
            { kind: 'sos_acknowledged', subjectId },
            currentTime,
          ),
        );
      },
    );
    await dispatchNotifications(dependencies, watchRef, notifications);
  },
);
