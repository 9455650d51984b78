import type { User } from '@pipit/domain/types/user';
import type {
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { getCollection } from '../runtime/references';

/**
 * Returns the User document, or throws unauthenticated. The ID token of a deleted
 * account stays valid for up to an hour, so every transaction that creates data
 * for a user calls this first.
 */
export async function requireUser(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<User<Timestamp>> {
  const snapshot = await transaction.get(
    getCollection(firestore, 'users').doc(userId),
  );
  const user = snapshot.data();
  if (!user) {
    throw new HttpsError('unauthenticated', `User ${userId} does not exist`);
  }
  return user;
}
