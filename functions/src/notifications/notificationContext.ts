import type { EpochMs } from '@pipit/domain/types/common';
import { getWatchCollection, type WatchRef } from '../runtime/references';
import type { NotificationKey } from '../runtime/serverDocuments';
import { buildAlertContent, type NotificationContent } from './alertContent';
import { loadRecipients, type Guardian, type Recipients } from './recipients';
import { formatSosTestSms } from './smsText';

export interface NotificationContext {
  recipients: Recipients;
  content: NotificationContent;
}

async function loadContent(
  watchRef: WatchRef,
  { kind, subjectId, repeatIndex }: NotificationKey,
  currentTime: EpochMs,
): Promise<NotificationContent | null> {
  const watch = (await watchRef.get()).data();
  if (watch?.bindingState !== 'bound') {
    return null;
  }
  if (kind === 'message') {
    return {
      title: `${watch.nickname} sent a voice message`,
      body: 'Tap to listen.',
      settingName: 'messages',
    };
  }
  if (kind === 'sos_test') {
    return {
      title: `Test: SOS alerts for ${watch.nickname}`,
      body: 'This is not an emergency. SOS alerts can reach this phone.',
      smsText: formatSosTestSms(watch.nickname),
    };
  }
  const alertRef = getWatchCollection(watchRef, 'alerts').doc(subjectId);
  const alert = (await alertRef.get()).data();
  if (!alert) {
    return null;
  }
  if (kind === 'sos_acknowledged') {
    return {
      title: `${alert.acknowledgedByLabel} acknowledged ${watch.nickname}’s SOS`,
      body: 'The repeat alerts have stopped.',
    };
  }
  return buildAlertContent(alert, watch, repeatIndex, currentTime);
}

/**
 * Reads the recipients and the text as they are at currentTime. Returns null
 * when the watch is no longer bound or the alert has been deleted.
 */
export async function loadNotificationContext(
  watchRef: WatchRef,
  key: NotificationKey,
  currentTime: EpochMs,
): Promise<NotificationContext | null> {
  const [recipients, content] = await Promise.all([
    loadRecipients(watchRef),
    loadContent(watchRef, key, currentTime),
  ]);
  return content && { recipients, content };
}

/** Returns the guardians who get the push and its fallback. */
export function listNotifiedGuardians({
  recipients,
  content: { settingName, isClosed },
}: NotificationContext): Guardian[] {
  if (isClosed) {
    return [];
  }
  return recipients.guardians.filter(
    ({ notificationSettings }) =>
      !settingName || notificationSettings[settingName],
  );
}
