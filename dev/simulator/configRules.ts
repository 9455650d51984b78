import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import type { WatchConfig } from '@pipit/domain/types/watchApi';

const LIVE_TRACKING_INTERVAL_MS = 10 * SECOND_MS;

function isBeforeDeadline(time: EpochMs, deadline: string | null): boolean {
  return deadline !== null && time < Date.parse(deadline);
}

export function isLiveTracking(config: WatchConfig, time: EpochMs): boolean {
  return isBeforeDeadline(time, config.liveTrackingUntil);
}

export function getFixIntervalMs(config: WatchConfig, time: EpochMs): number {
  return isLiveTracking(config, time)
    ? LIVE_TRACKING_INTERVAL_MS
    : config.locationIntervalMin * MINUTE_MS;
}

export function isCallerAllowed(
  { allowedCallerPhonesE164, allowAllCallersUntil }: WatchConfig,
  phoneE164: string,
  time: EpochMs,
): boolean {
  return (
    allowedCallerPhonesE164 === null ||
    allowedCallerPhonesE164.includes(phoneE164) ||
    isBeforeDeadline(time, allowAllCallersUntil)
  );
}
