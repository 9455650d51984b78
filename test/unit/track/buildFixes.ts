import { offsetNorth } from '@pipit/domain/geo';
import { MINUTE_MS } from '@pipit/domain/limits';
import type { LocationFix } from '@pipit/domain/types/fix';

export const ORIGIN = { lat: 44.05, lng: -123.09 };
const START_TIME = Date.parse('2027-01-08T09:00:00Z');

/** Returns the time that lies minute minutes after 09:00 UTC. */
export function getTime(minute: number) {
  return START_TIME + minute * MINUTE_MS;
}

/** Builds a fix at getTime(minute), northM north of ORIGIN. */
export function buildFixAt(
  minute: number,
  northM: number,
  overrides: Partial<LocationFix> = {},
): LocationFix {
  return {
    ...offsetNorth(ORIGIN, northM),
    accuracyM: 10,
    source: 'gps',
    steps: null,
    recordedAt: getTime(minute),
    receivedAt: getTime(minute),
    ...overrides,
  };
}

/** Builds one fix for each minute from startMinute to endMinute inclusive. */
export function buildFixSeries(
  startMinute: number,
  endMinute: number,
  getNorthM: (minute: number) => number,
) {
  return Array.from({ length: endMinute - startMinute + 1 }, (_, index) =>
    buildFixAt(startMinute + index, getNorthM(startMinute + index)),
  );
}
