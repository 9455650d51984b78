import {
  DAY_MS,
  HISTORY_RETENTION_DAYS,
  MINUTE_MS,
} from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { z } from 'zod';

const MAX_CLOCK_SKEW_MIN = 5;

/** Rewrites the ISO 8601 offsets +02 and +0200 as +02:00, the only form that zod accepts. */
function normalizeOffset(time: string): string {
  return time.replace(
    /([+-]\d\d)(\d\d)?$/,
    (_offset, hours, minutes = '00') => `${hours}:${minutes}`,
  );
}

export const timeSchema = z
  .string()
  .transform(normalizeOffset)
  .pipe(z.iso.datetime({ offset: true }))
  .transform(Date.parse);

/** Returns the reason for rejecting time, or null if it is plausible. */
export function findTimeError(
  fieldName: string,
  time: EpochMs,
  currentTime: EpochMs,
): string | null {
  const isPlausible =
    time >= currentTime - HISTORY_RETENTION_DAYS * DAY_MS &&
    time <= currentTime + MAX_CLOCK_SKEW_MIN * MINUTE_MS;
  return isPlausible
    ? null
    : `${fieldName} must be at most ${HISTORY_RETENTION_DAYS} days before and ${MAX_CLOCK_SKEW_MIN} minutes after the server time, received ${new Date(time).toISOString()}`;
}
