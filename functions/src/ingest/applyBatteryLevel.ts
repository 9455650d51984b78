import { LOW_BATTERY_PCT } from '@pipit/domain/limits';
import type { IngestContext } from './ingestContext';

/** A level this far above LOW_BATTERY_PCT is a recharge, not noise of the fuel gauge. */
const RECHARGED_BATTERY_PCT = 25;

/** Stores the battery state, and raises low_battery once per discharge cycle. */
export function applyBatteryLevel({
  watch,
  report: { batteryPct, isCharging },
  newFixes,
  currentTime,
  watchUpdate,
  newAlerts,
}: IngestContext): void {
  watchUpdate.isCharging = isCharging ?? watch.isCharging;
  if (batteryPct === undefined) {
    return;
  }
  watchUpdate.batteryPct = batteryPct;
  if (batteryPct >= RECHARGED_BATTERY_PCT) {
    watchUpdate.isLowBatteryAlerted = false;
  } else if (
    batteryPct <= LOW_BATTERY_PCT &&
    !isCharging &&
    !watch.isLowBatteryAlerted
  ) {
    watchUpdate.isLowBatteryAlerted = true;
    newAlerts.push({
      type: 'low_battery',
      occurredAt: currentTime,
      fix: newFixes.at(-1) ?? watch.latestFix,
    });
  }
}
