import { DAY_MS, HOUR_MS, SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../runtime/dependencies';
import { createFailure } from '../runtime/failure';
import { runIdempotentTransaction } from '../runtime/runIdempotentTransaction';
import { computeSha256 } from '../runtime/sha256';

const RATE_LIMITS = {
  /** Keyed by e-mail address. */
  signInCode: { perHour: 5, perDay: 10 },
  phoneCodeByUser: { perHour: 5, perDay: 10 },
  phoneCodeByNumber: { perHour: 5, perDay: 10 },
  /** The next three are keyed by user id. */
  pairing: { perHour: 10, perDay: 30 },
  invitation: { perHour: 10, perDay: 20 },
  accessRequest: { perHour: 3, perDay: 10 },
  /** Keyed by watch id. */
  sosTest: { perHour: 3, perDay: 10 },
};

/** Returns the time until the sliding window holds fewer than maxCount requests; at most 0 if it already does. */
function getRetryDelayMs(
  requestTimes: EpochMs[],
  maxCount: number,
  windowMs: number,
  currentTime: EpochMs,
): number {
  const oldestCountedTime = requestTimes.at(-maxCount);
  return oldestCountedTime === undefined
    ? 0
    : oldestCountedTime + windowMs - currentTime;
}

/** Counts one request for key, or throws rate_limited. A refused request is not counted. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  limitName: keyof typeof RATE_LIMITS,
  key: string,
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const { perHour, perDay } = RATE_LIMITS[limitName];
  const counterRef = firestore
    .collection('rateLimits')
    .doc(computeSha256(`${limitName}:${key}`));

  await runIdempotentTransaction(dependencies, async transaction => {
    const counter = await transaction.get(counterRef);
    const requestTimes: EpochMs[] = counter.get('requestTimes') ?? [];
    const currentTime = getCurrentTime();
    const retryDelayMs = Math.max(
      getRetryDelayMs(requestTimes, perHour, HOUR_MS, currentTime),
      getRetryDelayMs(requestTimes, perDay, DAY_MS, currentTime),
    );
    if (retryDelayMs > 0) {
      throw createFailure(
        'rate_limited',
        `${limitName} allows ${perHour} requests per hour and ${perDay} per day`,
        { retryAfterS: Math.ceil(retryDelayMs / SECOND_MS) },
      );
    }
    transaction.set(counterRef, {
      requestTimes: [...requestTimes, currentTime].slice(-perDay),
      expiresAt: Timestamp.fromMillis(currentTime + DAY_MS),
    });
  });
}
