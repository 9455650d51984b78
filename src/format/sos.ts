import {
  getAlertPosition,
  type AlertPosition,
} from '@pipit/domain/alertPosition';
import { filterEnabledGeofences } from '@pipit/domain/geofence';
import {
  LIVE_TRACKING_DURATION_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@pipit/domain/limits';
import type { Alert } from '@pipit/domain/types/alert';
import type { EpochMs } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import type { Geofence } from '@pipit/domain/types/geofence';
import type { Watch } from '@pipit/domain/types/watch';
import { isFixCoarse } from '@pipit/domain/watchStatus';
import { formatFixQuality } from './position';
import { capitalizeText, joinPhrases } from './text';
import { formatAge, formatTimeWithDay } from './time';
import { describePosition } from './watchStatus';

/** During live tracking, the watch reports a fix every 10 s. */
const MAX_LIVE_FIX_AGE_MS = MINUTE_MS;

interface SosContext {
  alert: Alert;
  watch: Watch;
  geofences: readonly Geofence[];
  /** The fixes from the SOS to the end of its live period, oldest first. */
  trailFixes: readonly LocationFix[];
  currentTime: EpochMs;
}

export interface SosStatus {
  position: AlertPosition | null;
  /** True while the live period lasts and fixes are arriving. */
  isLive: boolean;
  /** "Live · 9 min left" */
  trackingLabel: string;
  /** "At Park" */
  headline: string;
  /** "Satellite · ±40 m · updated 4 s ago · battery 72%" */
  detail: string;
}

export function getLivePeriodEndTime({ createdAt }: Alert): EpochMs {
  return createdAt + LIVE_TRACKING_DURATION_MS;
}

function formatTrackingLabel(remainingMs: number, isLive: boolean): string {
  if (remainingMs <= 0) {
    return 'Live updates have ended';
  }
  const remainingMin = Math.ceil(
    Math.min(remainingMs, LIVE_TRACKING_DURATION_MS) / MINUTE_MS,
  );
  return isLive
    ? `Live · ${remainingMin} min left`
    : 'Waiting for a new position';
}

function formatHeadline(
  position: AlertPosition,
  geofences: readonly Geofence[],
  isCurrent: boolean,
): string {
  const description = describePosition(
    position,
    filterEnabledGeofences(geofences),
  );
  if (!isCurrent) {
    return description ? `Last seen ${description}` : 'Last known position';
  }
  return capitalizeText(
    description ??
      (isFixCoarse(position) ? 'in this area' : 'current position'),
  );
}

function formatFixAge(
  { recordedAt }: AlertPosition,
  currentTime: EpochMs,
): string {
  const ageMs = Math.max(currentTime - recordedAt, SECOND_MS);
  return ageMs < MINUTE_MS
    ? `${Math.floor(ageMs / SECOND_MS)} s ago`
    : formatAge(recordedAt, currentTime);
}

/** Describes the watch's newest position. */
function describeOngoingSos({
  alert,
  watch,
  geofences,
  currentTime,
}: SosContext): SosStatus {
  const { latestFix, isOnWrist, online, batteryPct } = watch;
  const position = latestFix ?? getAlertPosition(alert);
  const remainingMs = getLivePeriodEndTime(alert) - currentTime;
  const isFixRecent =
    online &&
    position !== null &&
    currentTime - position.recordedAt < MAX_LIVE_FIX_AGE_MS;
  const isLive = isFixRecent && remainingMs > 0;
  const details = [
    position && formatFixQuality(position),
    position && `updated ${formatFixAge(position, currentTime)}`,
    !online && 'watch offline',
    !isOnWrist && 'watch taken off',
    batteryPct !== null && `battery ${batteryPct}%`,
  ];
  return {
    position,
    isLive,
    trackingLabel: formatTrackingLabel(remainingMs, isLive),
    headline: position
      ? formatHeadline(position, geofences, isFixRecent && isOnWrist)
      : 'No position yet',
    detail: joinPhrases(...details),
  };
}

/** Describes the last position of the live period. */
function describePastSos({
  alert,
  geofences,
  trailFixes,
  currentTime,
}: SosContext): SosStatus {
  const position = trailFixes.at(-1) ?? getAlertPosition(alert);
  return {
    position,
    isLive: false,
    trackingLabel: formatTrackingLabel(0, false),
    headline: position
      ? formatHeadline(position, geofences, false)
      : 'No position',
    detail: position
      ? `${formatFixQuality(position)} · as of ${formatTimeWithDay(position.recordedAt, currentTime)}`
      : 'The watch sent none during this SOS.',
  };
}

/** An SOS is ongoing until it is acknowledged and its live period has ended. */
export function describeSosStatus(context: SosContext): SosStatus {
  const { alert, currentTime } = context;
  return alert.acknowledgedBy === null ||
    currentTime < getLivePeriodEndTime(alert)
    ? describeOngoingSos(context)
    : describePastSos(context);
}
