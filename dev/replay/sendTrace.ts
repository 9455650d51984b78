import { DAY_MS, HISTORY_RETENTION_DAYS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { MAX_FIXES_PER_REPORT } from '../simulator/reportQueue';
import type { WatchApiClient } from '../simulator/watchApiClient';
import type { RejectedRow, TraceRow } from './parseTrace';

/**
 * Returns the whole number of days, in milliseconds, that moves the end of rows
 * into the 24 h before currentTime. A row dated more than the retention period
 * after the median comes from a wrong clock and does not count as the end.
 */
export function getTraceShiftMs(
  rows: Pick<TraceRow, 'recordedAt'>[],
  currentTime: EpochMs,
): number {
  const times = rows
    .map(({ recordedAt }) => recordedAt)
    .sort((first, second) => first - second);
  const medianTime = times[Math.floor(times.length / 2)];
  const endTime = times.findLast(
    time => time - medianTime <= HISTORY_RETENTION_DAYS * DAY_MS,
  )!;
  return Math.floor((currentTime - endTime) / DAY_MS) * DAY_MS;
}

function formatTime(time: EpochMs): string {
  return new Date(time).toISOString();
}

async function sendBatch(
  client: WatchApiClient,
  rows: TraceRow[],
  shiftMs: number,
): Promise<RejectedRow[]> {
  const { rejectedItems } = await client.sendReport({
    fixes: rows.map(({ recordedAt, lat, lng, accuracyM }) => ({
      recordedAt: formatTime(recordedAt + shiftMs),
      lat,
      lng,
      accuracyM,
      source: 'gps',
    })),
  });
  return rejectedItems.map(({ path, reason }) => {
    const { lineNumber, recordedAt } = rows.find(
      (_, index) => path === `fixes[${index}]`,
    )!;
    // The server names the shifted time, which is not in the file.
    return {
      lineNumber,
      reason: reason.replace(
        formatTime(recordedAt + shiftMs),
        formatTime(recordedAt),
      ),
    };
  });
}

/** Reports rows in file order, shifted to end in the last 24 h, and returns those that the server rejects. */
export async function sendTrace(
  client: WatchApiClient,
  rows: TraceRow[],
): Promise<RejectedRow[]> {
  const shiftMs = getTraceShiftMs(rows, Date.now());
  const rejectedRows: RejectedRow[] = [];
  for (let index = 0; index < rows.length; index += MAX_FIXES_PER_REPORT) {
    const batch = rows.slice(index, index + MAX_FIXES_PER_REPORT);
    rejectedRows.push(...(await sendBatch(client, batch, shiftMs)));
  }
  return rejectedRows;
}
