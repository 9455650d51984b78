import { runTransaction, type Transaction } from 'firebase/firestore';
import type { Backend } from './backend';
import { enforceTimeout } from './timeout';

/**
 * Commits writes in one attempt. Unlike setDoc and updateDoc, a transaction is
 * never queued while offline and is not applied locally before the rules accept it.
 */
export function commitWrites(
  { firestore }: Backend,
  addWrites: (transaction: Transaction) => unknown,
): Promise<void> {
  return enforceTimeout(
    runTransaction(
      firestore,
      async transaction => {
        await addWrites(transaction);
      },
      { maxAttempts: 1 },
    ),
  );
}
