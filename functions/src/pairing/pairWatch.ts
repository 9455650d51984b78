import type { Watch } from '@pipit/domain/types/watch';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { requireUser } from '../account/requireUser';
import { failClaim, isClaimPending } from '../devices/claim';
import { requireNonGuardian } from '../family/authorization';
import { consumeRateLimit } from '../rateLimit/consumeRateLimit';
import { createAuthenticatedHandler } from '../runtime/callable';
import { createFailure } from '../runtime/failure';
import { getCollection } from '../runtime/references';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';
import { pairWatchSchema } from './pairWatchSchema';
import { buildPendingWatch } from './pendingWatch';
import { readDevice, type CurrentWatch } from './readDevice';

/** Marks another user's pending claim as failed, or throws pairing_in_progress if newClaim may not replace it. */
function replaceClaim(
  transaction: Transaction,
  { watchRef, watch: oldClaim }: CurrentWatch,
  newClaim: Watch<Timestamp>,
): void {
  const isExpired = !isClaimPending(oldClaim, newClaim.createdAt.toMillis());
  // Only a typed claim has a confirmationCode; a scanned one has proven possession.
  const isScanReplacingTypedClaim =
    newClaim.confirmationCode === null && oldClaim.confirmationCode !== null;
  if (!isExpired && !isScanReplacingTypedClaim) {
    throw createFailure(
      'pairing_in_progress',
      `Device ${oldClaim.imei} has a pending claim of another user`,
    );
  }
  failClaim(transaction, watchRef, isExpired ? 'expired' : 'replaced');
}

/** Creates a pending claim, which the watch's next report binds. */
export const pairWatch = createAuthenticatedHandler<'pairWatch'>(
  pairWatchSchema,
  async (dependencies, callerId, request) => {
    const { firestore, getCurrentTime } = dependencies;
    const { imei, pairingToken } = request;
    await consumeRateLimit(dependencies, 'pairing', callerId);

    const watches = getCollection(firestore, 'watches');
    const claimRef = watches.doc();
    const claim = buildPendingWatch(request, callerId, getCurrentTime());

    await runIdempotentTransaction(dependencies, async transaction => {
      await requireUser(transaction, firestore, callerId);
      const { device, currentWatch } = await readDevice(
        transaction,
        firestore,
        imei,
      );
      if (currentWatch?.watch.bindingState === 'bound') {
        await requireNonGuardian(transaction, currentWatch.watchRef, callerId);
        throw createFailure('watch_already_bound', `Device ${imei} is bound`);
      }
      if (pairingToken && pairingToken !== device.pairingToken) {
        throw createFailure(
          'pairing_token_invalid',
          `pairingToken is not the current token of device ${imei}`,
        );
      }
      const ownEarlierClaims = await transaction.get(
        watches.where('claimantId', '==', callerId).where('imei', '==', imei),
      );

      if (currentWatch && currentWatch.watch.claimantId !== callerId) {
        replaceClaim(transaction, currentWatch, claim);
      }
      ownEarlierClaims.forEach(({ ref }) => transaction.delete(ref));
      transaction.create(claimRef, claim);
      transaction.update(getCollection(firestore, 'devices').doc(imei), {
        watchId: claimRef.id,
      });
    });

    const { confirmationCode } = claim;
    return confirmationCode
      ? { watchId: claimRef.id, confirmationCode }
      : { watchId: claimRef.id };
  },
);
