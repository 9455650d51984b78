import type { EpochMs } from './types/common';

/** Returns the UTC hour that contains time, formatted as yyyy-MM-ddTHH. Ids sort in time order. */
export function getFixBucketId(time: EpochMs): string {
  return new Date(time).toISOString().slice(0, 'yyyy-MM-ddTHH'.length);
}
