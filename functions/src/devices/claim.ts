import type { EpochMs } from '@pipit/domain/types/common';
import type { Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from '../runtime/dependencies';
import { getCollection, type WatchRef } from '../runtime/references';
import type { StoredWatch } from '../runtime/serverDocuments';

/** False from pairingExpiresAt on, even before expireClaim has run. */
export function isClaimPending(
  watch: StoredWatch,
  currentTime: EpochMs,
): boolean {
  return (
    watch.bindingState === 'pending' &&
    watch.pairingExpiresAt !== null &&
    currentTime < watch.pairingExpiresAt.toMillis()
  );
}

/** Keeps claimantId, so that the claimant can read unboundReason. */
export function failClaim(
  transaction: Transaction,
  watchRef: WatchRef,
  unboundReason: 'expired' | 'replaced',
): void {
  transaction.update(watchRef, {
    bindingState: 'unbound',
    unboundReason,
    pairingExpiresAt: null,
    confirmationCode: null,
  });
}

/** Marks an overdue claim as expired and releases its device. */
export async function expireClaim(
  { firestore, getCurrentTime }: Dependencies,
  watchRef: WatchRef,
): Promise<void> {
  await firestore.runTransaction(async transaction => {
    const watch = (await transaction.get(watchRef)).data();
    if (
      watch?.bindingState !== 'pending' ||
      isClaimPending(watch, getCurrentTime())
    ) {
      return;
    }
    const device = await transaction.get(
      getCollection(firestore, 'devices').doc(watch.imei),
    );
    if (device.data()?.watchId === watchRef.id) {
      transaction.update(device.ref, { watchId: null });
    }
    failClaim(transaction, watchRef, 'expired');
  });
}
