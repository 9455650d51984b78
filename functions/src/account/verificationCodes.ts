import {
  MAX_VERIFICATION_ATTEMPTS,
  MINUTE_MS,
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_TTL_MS,
} from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../runtime/dependencies';
import { createFailure } from '../runtime/failure';
import { logFailure } from '../runtime/logFailure';
import { generateNumericCode } from '../runtime/numericCode';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';
import { computeSha256 } from '../runtime/sha256';

export const CODE_TTL_MIN = VERIFICATION_CODE_TTL_MS / MINUTE_MS;

/** verificationCodes/{purpose}_{userId}. A new code replaces the previous one. */
interface StoredCode {
  /** The e-mail address or phone number to which the code was sent. */
  recipient: string;
  salt: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Timestamp;
}

export function getCodeRef(
  firestore: Firestore,
  purpose: 'signIn' | 'phone',
  userId: string,
): DocumentReference<StoredCode> {
  return firestore.doc(
    `verificationCodes/${purpose}_${userId}`,
  ) as DocumentReference<StoredCode>;
}

export function generateCode(
  recipient: string,
  currentTime: EpochMs,
): { code: string; storedCode: StoredCode } {
  const code = generateNumericCode(VERIFICATION_CODE_LENGTH);
  const salt = randomUUID();
  return {
    code,
    storedCode: {
      recipient,
      salt,
      codeHash: computeSha256(salt + code),
      attemptCount: 0,
      expiresAt: Timestamp.fromMillis(currentTime + VERIFICATION_CODE_TTL_MS),
    },
  };
}

export function throwCodeSendFailure(error: unknown): never {
  logFailure('Sending a verification code failed', error);
  throw createFailure(
    'code_send_failed',
    'The SMTP server did not accept the message',
  );
}

function createAttemptFailure(attemptCount: number): HttpsError {
  return createFailure(
    attemptCount < MAX_VERIFICATION_ATTEMPTS
      ? 'code_incorrect'
      : 'code_attempts_exceeded',
    `code was incorrect in ${attemptCount} of ${MAX_VERIFICATION_ATTEMPTS} attempts`,
  );
}

/** Deletes the stored code and returns its recipient if code matches; otherwise counts the attempt and throws. */
export async function consumeCode(
  dependencies: Dependencies,
  codeRef: DocumentReference<StoredCode>,
  code: string,
): Promise<string> {
  const { getCurrentTime } = dependencies;
  const result = await runIdempotentTransaction(
    dependencies,
    async transaction => {
      const storedCode = (await transaction.get(codeRef)).data();
      if (!storedCode || storedCode.expiresAt.toMillis() <= getCurrentTime()) {
        throw createFailure('code_expired', 'code is expired or already used');
      }
      if (storedCode.attemptCount >= MAX_VERIFICATION_ATTEMPTS) {
        throw createAttemptFailure(storedCode.attemptCount);
      }
      if (computeSha256(storedCode.salt + code) !== storedCode.codeHash) {
        const attemptCount = storedCode.attemptCount + 1;
        transaction.update(codeRef, { attemptCount });
        // Throwing here would roll back attemptCount.
        return createAttemptFailure(attemptCount);
      }
      transaction.delete(codeRef);
      return storedCode.recipient;
    },
  );
  if (result instanceof HttpsError) {
    throw result;
  }
  return result;
}
