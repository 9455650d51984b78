import type { Coordinate, EpochMs } from './common';

export const FIX_SOURCES = ['gps', 'indoor', 'cell'] as const;
export type FixSource = (typeof FIX_SOURCES)[number];

export interface LocationFix<Time = EpochMs> extends Coordinate {
  accuracyM: number;
  source: FixSource;
  /** Counted from the watch's local midnight. */
  steps: number | null;
  recordedAt: Time;
  receivedAt: Time;
}

/** watches/{watchId}/fixBuckets/{yyyy-MM-ddTHH}: the fixes of one UTC hour. */
export interface FixBucket<Time = EpochMs> {
  startsAt: Time;
  /** Keyed by the epoch second of recordedAt. */
  fixes: Record<string, LocationFix<Time>>;
}
