import { PUSH_CONFIRMATION_TIMEOUT_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { Timestamp } from 'firebase-admin/firestore';
import type { Delivery, NotificationKey } from '../runtime/serverDocuments';
import { scheduleRetry } from './attemptDelivery';
import {
  listNotifiedGuardians,
  type NotificationContext,
} from './notificationContext';
import { listFamilyPhones } from './recipients';

/** Returns the deliveries of a notification by channel. Push and SMS are attempted at once. */
export function planDeliveries(
  { kind, subjectId, repeatIndex }: NotificationKey,
  context: NotificationContext,
  currentTime: EpochMs,
): Record<Delivery['channel'], Delivery[]> {
  const key = { kind, subjectId, repeatIndex };
  const firstAttempt = { ...key, ...scheduleRetry(0, currentTime) };
  const guardians = listNotifiedGuardians(context);
  const hasSms = kind === 'sos_test' || (kind === 'sos' && repeatIndex === 0);
  const hasFallback = kind === 'sos' || kind === 'alert';
  const smsPhones = hasSms ? listFamilyPhones(context.recipients) : [];
  // A guardian who gets the SMS at once needs no second copy of it.
  const fallbackGuardians = guardians.filter(
    ({ phoneE164 }) => hasFallback && !(hasSms && phoneE164),
  );

  return {
    push: guardians.map(({ userId }) => ({
      ...firstAttempt,
      channel: 'push',
      recipient: userId,
    })),
    sms: smsPhones.map(phoneE164 => ({
      ...firstAttempt,
      channel: 'sms',
      recipient: phoneE164,
    })),
    fallback: fallbackGuardians.map(({ userId }) => ({
      ...key,
      channel: 'fallback',
      recipient: userId,
      attemptCount: 0,
      dueAt: Timestamp.fromMillis(currentTime + PUSH_CONFIRMATION_TIMEOUT_MS),
    })),
  };
}
