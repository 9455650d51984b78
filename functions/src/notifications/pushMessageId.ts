import type { PushKind } from '@pipit/domain/types/user';
import type { NotificationKey } from '../runtime/serverDocuments';

/** Matches the ids of the kinds whose receipt is tracked. */
const TRACKED_ID_PATTERN =
  /^(?!__)([\w-]+)__(sos|sos_test|alert)__(?!__)([\w-]+)__(\d)$/;

/** The id names its notification, so that a receipt needs no record from the PushSender. */
export function formatPushMessageId(
  watchId: string,
  { kind, subjectId, repeatIndex }: NotificationKey,
): string {
  return [watchId, kind, subjectId, repeatIndex].join('__');
}

/** Returns null unless pushMessageId belongs to an alert, an SOS or an SOS test. */
export function parseTrackedPushMessageId(
  pushMessageId: string,
): { watchId: string; key: NotificationKey } | null {
  const match = TRACKED_ID_PATTERN.exec(pushMessageId);
  if (!match) {
    return null;
  }
  const [, watchId, kind, subjectId, repeatIndex] = match;
  return {
    watchId,
    key: {
      kind: kind as PushKind,
      subjectId,
      repeatIndex: Number(repeatIndex),
    },
  };
}
