import { HOUR_MS } from '@pipit/domain/limits';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import type { Dependencies } from './dependencies';

const RECEIPT_TTL_MS = HOUR_MS;

/**
 * Applies updateDocuments at most once. The SDK retries a commit whose
 * response was lost even if it was applied, so each commit stores a receipt,
 * and a retry that finds it returns that commit's result.
 */
export function runIdempotentTransaction<Result>(
  { firestore, getCurrentTime }: Dependencies,
  updateDocuments: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const receiptRef = firestore.collection('transactionReceipts').doc();
  let previousAttempt: { result: Result } | undefined;
  return firestore.runTransaction(async transaction => {
    if (previousAttempt && (await transaction.get(receiptRef)).exists) {
      return previousAttempt.result;
    }
    const result = await updateDocuments(transaction);
    transaction.create(receiptRef, {
      expiresAt: Timestamp.fromMillis(getCurrentTime() + RECEIPT_TTL_MS),
    });
    previousAttempt = { result };
    return result;
  });
}
