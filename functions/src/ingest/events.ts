import {
  HOUR_MS,
  LIVE_TRACKING_DURATION_MS,
  SECOND_MS,
} from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import type { LocationFix } from '@pipit/domain/types/fix';
import { Timestamp } from 'firebase-admin/firestore';
import { DELAY_THRESHOLD_MS, type NewAlert } from '../alerts/storeAlerts';
import type { NotificationKey } from '../runtime/serverDocuments';
import type { IngestContext } from './ingestContext';

/** Lets emergency services call back after an SOS. */
const ALLOW_ALL_CALLERS_DURATION_MS = HOUR_MS;
/** The fix that a watch takes because of an event is recorded up to this long after it. */
const FIX_ACQUISITION_MS = 30 * SECOND_MS;
const RECENT_EVENT_COUNT = 20;

function isRecordedAfter(
  fix: LocationFix<Timestamp>,
  occurredAt: EpochMs,
): boolean {
  return fix.recordedAt.toMillis() > occurredAt + FIX_ACQUISITION_MS;
}

/** Raises an alert at the last fix up to its time or, failing that, the first one after it. */
function raiseEventAlert(
  { watch, newFixes, newAlerts }: IngestContext,
  alert: Omit<NewAlert, 'fix'>,
): void {
  const fixes = watch.latestFix ? [watch.latestFix, ...newFixes] : newFixes;
  const precedingFix = fixes.findLast(
    fix => !isRecordedAfter(fix, alert.occurredAt),
  );
  newAlerts.push({ ...alert, fix: precedingFix ?? fixes.at(0) ?? null });
}

/** The alert takes the event's id, which identifies a resent SOS for as long as the alert is kept. */
export function applySosEvents(context: IngestContext): void {
  const { newEvents, currentTime, watchUpdate } = context;
  for (const { id, type, occurredAt } of newEvents) {
    if (type === 'sos') {
      raiseEventAlert(context, { id, type, occurredAt });
      watchUpdate.liveTrackingUntil = Timestamp.fromMillis(
        currentTime + LIVE_TRACKING_DURATION_MS,
      );
      watchUpdate.allowAllCallersUntil = Timestamp.fromMillis(
        currentTime + ALLOW_ALL_CALLERS_DURATION_MS,
      );
    }
  }
}

/**
 * A resend can follow an attempt that committed but did not dispatch. Dispatching
 * is idempotent, so these need not wait for processDeadlines.
 */
export function listResentSosNotifications({
  report,
  newEvents,
}: IngestContext): NotificationKey[] {
  return report.events
    .filter(event => event.type === 'sos' && !newEvents.includes(event))
    .map(({ id }) => ({ kind: 'sos', subjectId: id, repeatIndex: 0 }));
}

export function applyWristEvents(context: IngestContext): void {
  let { isOnWrist } = context.watch;
  for (const { type, occurredAt } of context.newEvents) {
    if (type === 'wrist_attached') {
      isOnWrist = true;
    } else if (type === 'wrist_removed' && isOnWrist) {
      isOnWrist = false;
      raiseEventAlert(context, { type: 'watch_off', reason: type, occurredAt });
    }
  }
  context.watchUpdate.isOnWrist = isOnWrist;
}

/** A report sets the watch online, unless it announces a shutdown. */
export function applyPowerState(context: IngestContext): void {
  const { watch, report, newEvents, currentTime, watchUpdate } = context;
  watchUpdate.lastSeenAt = Timestamp.fromMillis(currentTime);
  const powerOff = report.events.findLast(({ type }) => type === 'power_off');
  if (!powerOff) {
    watchUpdate.online = true;
    return;
  }

  const { occurredAt } = powerOff;
  const isNew = newEvents.includes(powerOff);
  // For a watch that is already offline, this outage has had its alert.
  if (isNew && watch.online) {
    raiseEventAlert(context, {
      type: 'watch_off',
      reason: 'power_off',
      occurredAt,
    });
  }
  const hasRestarted =
    currentTime - occurredAt > DELAY_THRESHOLD_MS ||
    report.fixes.some(fix => isRecordedAfter(fix, occurredAt));
  watchUpdate.online = hasRestarted || (watch.online && !isNew);
}

/** Keeps every event id of this report and of a few before it, to recognize resent events. */
export function recordEventIds({
  watch,
  report,
  newEvents,
  watchUpdate,
}: IngestContext): void {
  if (newEvents.length > 0) {
    watchUpdate.recentEventIds = [
      ...(watch.recentEventIds ?? []).slice(-RECENT_EVENT_COUNT),
      ...report.events.map(({ id }) => id),
    ];
  }
}
