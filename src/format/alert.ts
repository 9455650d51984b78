import { getAlertPosition } from '@pipit/domain/alertPosition';
import {
  LOW_BATTERY_PCT,
  MINUTE_MS,
  OFFLINE_TIMEOUT_MS,
} from '@pipit/domain/limits';
import type { Alert } from '@pipit/domain/types/alert';
import type { EpochMs } from '@pipit/domain/types/common';
import { formatFixQuality } from './position';
import { formatDay, formatDuration, formatTime } from './time';

/** Returns the second line of an alert's row: "14% left". */
export function formatAlertSummary(alert: Alert): string {
  const { type, acknowledgedByLabel, batteryPct, expectedAt, geofenceName } =
    alert;
  if (acknowledgedByLabel !== null) {
    return `Acknowledged by ${acknowledgedByLabel}`;
  }
  if (expectedAt !== null) {
    return `Expected by ${formatTime(expectedAt)}`;
  }
  if (type === 'low_battery' && batteryPct !== null) {
    return `${batteryPct}% left`;
  }
  if (type === 'watch_off' && geofenceName !== null) {
    return `Last seen at ${geofenceName}`;
  }
  const position = getAlertPosition(alert);
  return position ? formatFixQuality(position) : 'No position';
}

/** "Today at 8:42 AM", followed by " · expected by 8:30 AM" for the arrival types. */
export function formatAlertTime(
  { occurredAt, expectedAt }: Alert,
  currentTime: EpochMs,
): string {
  const time = occurredAt === expectedAt ? '' : ` at ${formatTime(occurredAt)}`;
  const expectation =
    expectedAt === null ? '' : ` · expected by ${formatTime(expectedAt)}`;
  return `${formatDay(occurredAt, currentTime)}${time}${expectation}`;
}

function explainWatchOff(
  { reason, batteryPct }: Alert,
  nickname: string,
): string {
  if (reason === 'wrist_removed') {
    return `While the watch is off the wrist, ${nickname} may be somewhere else.`;
  }
  if (batteryPct !== null && batteryPct <= LOW_BATTERY_PCT) {
    return 'Its battery was low, so it may have run out.';
  }
  if (reason === 'power_off') {
    return batteryPct === null
      ? 'It can’t send a position or an SOS while it’s off.'
      : 'It still had battery, so someone probably switched it off.';
  }
  return `We heard nothing from it for ${formatDuration(OFFLINE_TIMEOUT_MS)}. It may have lost its signal.`;
}

/** Returns what the alert means for the parent, or null when its title says it all. */
export function explainAlert(alert: Alert, nickname: string): string | null {
  switch (alert.type) {
    case 'low_battery':
      return 'Charge it soon. An empty watch can’t send a position or an SOS.';
    case 'watch_off':
      return explainWatchOff(alert, nickname);
    case 'arrival_missed':
      return `The last position was outside the fence. We’ll tell you when ${nickname} gets there.`;
    case 'arrival_unconfirmed':
      return `The watch was offline, off the wrist or unsure of its position. ${nickname} may be there.`;
    default:
      return null;
  }
}

/** "Position from 25 min earlier"; null when it was recorded within a minute of the event. */
export function formatPositionOffset({
  occurredAt,
  positionRecordedAt,
}: Alert): string | null {
  const offsetMs = occurredAt - (positionRecordedAt ?? occurredAt);
  return Math.abs(offsetMs) < MINUTE_MS
    ? null
    : `Position from ${formatDuration(Math.abs(offsetMs))} ${offsetMs > 0 ? 'earlier' : 'later'}`;
}
