import type { Guardianship } from '@pipit/domain/types/family';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createFailure } from '../runtime/failure';
import { getGuardianshipRef, type WatchRef } from '../runtime/references';

/** Returns the active Guardianship of userId, or throws permission-denied. */
export async function requireActiveGuardian(
  transaction: Transaction,
  watchRef: WatchRef,
  userId: string,
): Promise<Guardianship<Timestamp>> {
  const snapshot = await transaction.get(getGuardianshipRef(watchRef, userId));
  const guardianship = snapshot.data();
  if (guardianship?.state !== 'active') {
    throw new HttpsError(
      'permission-denied',
      `The caller is not an active guardian of watch ${watchRef.id}`,
    );
  }
  return guardianship;
}

/** Returns the active, primary Guardianship of userId, or throws permission-denied. */
export async function requirePrimaryGuardian(
  transaction: Transaction,
  watchRef: WatchRef,
  userId: string,
): Promise<Guardianship<Timestamp>> {
  const guardianship = await requireActiveGuardian(
    transaction,
    watchRef,
    userId,
  );
  if (guardianship.role !== 'primary') {
    throw new HttpsError(
      'permission-denied',
      `The caller is not the primary guardian of watch ${watchRef.id}`,
    );
  }
  return guardianship;
}

/** Throws already_guardian if userId is an active guardian; otherwise returns their invited or removed row, if any. */
export async function requireNonGuardian(
  transaction: Transaction,
  watchRef: WatchRef,
  userId: string,
): Promise<Guardianship<Timestamp> | undefined> {
  const snapshot = await transaction.get(getGuardianshipRef(watchRef, userId));
  if (snapshot.get('state') === 'active') {
    throw createFailure(
      'already_guardian',
      `User ${userId} is already an active guardian of watch ${watchRef.id}`,
    );
  }
  return snapshot.data();
}
