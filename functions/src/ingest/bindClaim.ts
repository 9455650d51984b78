import { isClaimPending } from '../devices/claim';
import { createPairingToken } from '../devices/pairingToken';
import { recordAuditEvent } from '../family/auditLog';
import { buildGuardianship } from '../family/guardianship';
import { getCollection, getGuardianshipRef } from '../runtime/references';
import type { IngestContext } from './ingestContext';

/**
 * Makes the claimant the primary guardian and returns true, unless the claim
 * has expired, still needs its confirmationCode, or its account was deleted.
 */
export async function bindClaim({
  transaction,
  watchRef,
  watch,
  report,
  currentTime,
  watchUpdate,
}: IngestContext): Promise<boolean> {
  const { claimantId, claimantRelationship, confirmationCode } = watch;
  const isConfirmed =
    confirmationCode === null ||
    report.confirmationCodes.includes(confirmationCode);
  if (
    !isClaimPending(watch, currentTime) ||
    !isConfirmed ||
    !claimantId ||
    !claimantRelationship
  ) {
    return false;
  }
  const { firestore } = watchRef;
  const userRef = getCollection(firestore, 'users').doc(claimantId);
  const user = (await transaction.get(userRef)).data();
  if (!user) {
    return false;
  }

  const guardianship = buildGuardianship({
    watchId: watchRef.id,
    watchNickname: watch.nickname,
    user,
    role: 'primary',
    state: 'active',
    relationship: claimantRelationship,
    createdAt: currentTime,
  });
  transaction.set(getGuardianshipRef(watchRef, claimantId), guardianship);
  transaction.update(getCollection(firestore, 'devices').doc(watch.imei), {
    pairingToken: createPairingToken(),
  });
  recordAuditEvent(transaction, watchRef, {
    type: 'watch_paired',
    actor: guardianship,
    createdAt: currentTime,
  });
  watchUpdate.bindingState = 'bound';
  watchUpdate.claimantId = null;
  watchUpdate.claimantRelationship = null;
  watchUpdate.confirmationCode = null;
  watchUpdate.pairingExpiresAt = null;
  return true;
}
