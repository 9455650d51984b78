import { formatAlertTitle } from '@pipit/domain/alertText';
import { MAX_SOS_REPEATS, SOS_REPEAT_INTERVAL_MS } from '@pipit/domain/limits';
import type { Alert, AlertType } from '@pipit/domain/types/alert';
import type { EpochMs } from '@pipit/domain/types/common';
import type { NotificationSettings } from '@pipit/domain/types/user';
import type { Timestamp } from 'firebase-admin/firestore';
import type { StoredWatch } from '../runtime/serverDocuments';
import { resolveTimeZone } from '../runtime/timeZone';
import { formatAlertSms, formatDuration, type SmsPosition } from './smsText';

export interface NotificationContent {
  title: string;
  body: string;
  /** Absent for the kinds that are only pushed. */
  smsText?: string;
  /** The toggle that mutes the notification. Absent when none does. */
  settingName?: keyof NotificationSettings;
  /** True for an SOS that a guardian has acknowledged. */
  isClosed?: boolean;
}

const SOS_REPEAT_PERIOD_MS = (MAX_SOS_REPEATS + 1) * SOS_REPEAT_INTERVAL_MS;

const SETTING_NAMES: Record<AlertType, keyof NotificationSettings | undefined> =
  {
    sos: undefined,
    fence_enter: 'geofences',
    fence_leave: 'geofences',
    arrival_missed: 'geofences',
    arrival_unconfirmed: 'geofences',
    arrival_late: 'geofences',
    low_battery: 'watchStatus',
    watch_off: 'watchStatus',
  };

function formatAlertBody(
  { type, batteryPct }: Alert<Timestamp>,
  repeatIndex: number,
): string {
  switch (type) {
    case 'sos':
      return repeatIndex === 0
        ? 'Tap to see the map and call the watch.'
        : 'No one has acknowledged it yet. Tap to respond.';
    case 'low_battery':
      return `${batteryPct}% left. Charge the watch soon.`;
    case 'watch_off':
      return batteryPct === null
        ? 'Tap to see the last position.'
        : `The battery was at ${batteryPct}%. Tap to see the last position.`;
    case 'arrival_missed':
      return 'The expected time has passed. Tap to see the last position.';
    case 'arrival_unconfirmed':
      return 'The watch can’t tell right now. Tap to see the last position.';
    case 'fence_enter':
    case 'fence_leave':
    case 'arrival_late':
      return 'Tap to see it on the map.';
  }
}

/**
 * While an SOS repeats, its SMS links to the newest position. A later retry
 * links to the alert's, since an emergency contact has no right to the track.
 */
function selectSmsPosition(
  alert: Alert<Timestamp>,
  { latestFix }: StoredWatch,
  currentTime: EpochMs,
): SmsPosition | null {
  const isRepeatingSos =
    alert.type === 'sos' &&
    currentTime - alert.createdAt.toMillis() < SOS_REPEAT_PERIOD_MS;
  const { lat, lng, accuracyM, recordedAt } =
    isRepeatingSos && latestFix
      ? latestFix
      : { ...alert, recordedAt: alert.positionRecordedAt };
  return lat === null || lng === null || accuracyM === null || !recordedAt
    ? null
    : { lat, lng, accuracyM, ageMs: currentTime - recordedAt.toMillis() };
}

export function buildAlertContent(
  alert: Alert<Timestamp>,
  watch: StoredWatch,
  repeatIndex: number,
  currentTime: EpochMs,
): NotificationContent {
  const occurredAt = alert.occurredAt.toMillis();
  const delayNote = alert.isDelayed
    ? `Delayed: this happened ${formatDuration(currentTime - occurredAt)} ago. `
    : '';
  return {
    title: formatAlertTitle(alert, watch.nickname),
    body: delayNote + formatAlertBody(alert, repeatIndex),
    smsText: formatAlertSms({
      ...alert,
      occurredAt,
      nickname: watch.nickname,
      timeZone: resolveTimeZone(watch.timeZone),
      position: selectSmsPosition(alert, watch, currentTime),
    }),
    settingName: SETTING_NAMES[alert.type],
    isClosed: alert.acknowledgedBy !== null,
  };
}
