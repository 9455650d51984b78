import { MINUTE_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { WatchApiError } from '../devices/watchApiError';
import type { IngestContext } from './ingestContext';

const MAX_REPORTS_PER_MINUTE = 120;

/** Counts on the watch document, which every report writes anyway. Throws status 429, but never for an SOS. */
export function enforceReportLimit({
  watch,
  report,
  currentTime,
  watchUpdate,
}: IngestContext): void {
  const { startsAt, reportCount } =
    watch.reportWindow &&
    currentTime - watch.reportWindow.startsAt.toMillis() < MINUTE_MS
      ? watch.reportWindow
      : { startsAt: Timestamp.fromMillis(currentTime), reportCount: 0 };
  const hasSos = report.events.some(({ type }) => type === 'sos');
  if (reportCount >= MAX_REPORTS_PER_MINUTE && !hasSos) {
    throw new WatchApiError(
      429,
      `A watch may send at most ${MAX_REPORTS_PER_MINUTE} reports per minute`,
    );
  }
  watchUpdate.reportWindow = { startsAt, reportCount: reportCount + 1 };
}
