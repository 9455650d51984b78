import { MINUTE_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import type { Transaction } from 'firebase-admin/firestore';
import { listDocuments } from '../runtime/readDocuments';
import { queryOpenSosAlerts, type WatchRef } from '../runtime/references';
import type { WatchEvent } from './normalizeEvent';

/** Ends before the last repeat of an SOS, so a new SOS that counts as a resend is still followed by pushes. */
const RESEND_WINDOW_MS = 5 * MINUTE_MS;

/**
 * An SOS with a contentHash can equal an earlier one without being its resend. It
 * counts as a resend only while that alert is recent and unacknowledged.
 */
export async function excludeResentSosEvents(
  transaction: Transaction,
  watchRef: WatchRef,
  events: WatchEvent[],
  currentTime: EpochMs,
): Promise<WatchEvent[]> {
  if (!events.some(({ contentHash }) => contentHash)) {
    return events;
  }
  const recentAlerts = listDocuments(
    await transaction.get(queryOpenSosAlerts(watchRef)),
  ).filter(
    ({ createdAt }) => currentTime - createdAt.toMillis() < RESEND_WINDOW_MS,
  );
  return events.filter(
    ({ contentHash }) =>
      !contentHash ||
      !recentAlerts.some(({ id }) => id.startsWith(contentHash)),
  );
}
