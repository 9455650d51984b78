import { SECOND_MS } from '@pipit/domain/limits';
import type { DeliveryReport } from '@pipit/domain/types/alert';
import type { EpochMs } from '@pipit/domain/types/common';
import {
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import { deriveDocumentId } from '../runtime/deriveDocumentId';
import { getWatchCollection, type WatchRef } from '../runtime/references';
import type {
  Delivery,
  Notification,
  NotificationKey,
} from '../runtime/serverDocuments';

/** How long the function that enqueued a notification has to dispatch it before processDeadlines does. */
const DISPATCH_TIMEOUT_MS = 5 * SECOND_MS;

type NotificationSubject = Pick<NotificationKey, 'kind' | 'subjectId'>;

export function getNotificationRef(
  watchRef: WatchRef,
  { kind, subjectId }: NotificationSubject,
): DocumentReference<Notification> {
  return getWatchCollection(watchRef, 'notifications').doc(
    deriveDocumentId(kind, subjectId),
  );
}

export function getDeliveryRef(
  watchRef: WatchRef,
  {
    kind,
    subjectId,
    repeatIndex,
    channel,
    recipient,
  }: Omit<Delivery, 'attemptCount' | 'dueAt'>,
): DocumentReference<Delivery> {
  return getWatchCollection(watchRef, 'deliveries').doc(
    deriveDocumentId(kind, subjectId, repeatIndex, channel, recipient),
  );
}

/** Returns the alert or SOS test that shows who has been reached. */
export function getDeliveryReportRef(
  watchRef: WatchRef,
  { kind, subjectId }: NotificationSubject,
): DocumentReference<DeliveryReport> {
  return getWatchCollection(
    watchRef,
    kind === 'sos_test' ? 'sosTests' : 'alerts',
  ).doc(subjectId);
}

/**
 * Stores a notification atomically with its subject. Pass the result to
 * dispatchNotifications after the commit.
 */
export function enqueueNotification(
  transaction: Transaction,
  watchRef: WatchRef,
  subject: NotificationSubject,
  currentTime: EpochMs,
): NotificationKey {
  const key = { ...subject, repeatIndex: 0 };
  transaction.set(getNotificationRef(watchRef, key), {
    ...key,
    dueAt: Timestamp.fromMillis(currentTime + DISPATCH_TIMEOUT_MS),
  });
  return key;
}
