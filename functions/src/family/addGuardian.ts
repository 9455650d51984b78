import { MAX_ACTIVE_GUARDIANS } from '@pipit/domain/limits';
import type { Guardianship } from '@pipit/domain/types/family';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { createFailure } from '../runtime/failure';
import {
  getGuardianshipRef,
  queryActiveGuardianships,
  type WatchRef,
} from '../runtime/references';
import { getAccessRequestRef } from './accessRequestRef';
import { recordAuditEvent } from './auditLog';

/** Throws guardian_limit_reached if the watch has MAX_ACTIVE_GUARDIANS. */
export async function requireGuardianCapacity(
  transaction: Transaction,
  watchRef: WatchRef,
): Promise<void> {
  const { size } = await transaction.get(queryActiveGuardianships(watchRef));
  if (size >= MAX_ACTIVE_GUARDIANS) {
    throw createFailure(
      'guardian_limit_reached',
      `Watch ${watchRef.id} already has ${size} active guardians`,
    );
  }
}

/** Stores an active guardianship, which replaces the user's invitation and access request. */
export async function addGuardian(
  transaction: Transaction,
  watchRef: WatchRef,
  guardianship: Guardianship<Timestamp>,
): Promise<void> {
  const { userId, createdAt } = guardianship;
  await requireGuardianCapacity(transaction, watchRef);
  transaction.set(getGuardianshipRef(watchRef, userId), guardianship);
  transaction.delete(getAccessRequestRef(watchRef, userId));
  recordAuditEvent(transaction, watchRef, {
    type: 'guardian_joined',
    actor: guardianship,
    createdAt: createdAt.toMillis(),
  });
}
