import { getFixBucketId } from '@pipit/domain/fixBucket';
import type { Command } from '@pipit/domain/types/command';
import type { EpochMs, WithId } from '@pipit/domain/types/common';
import type { FixBucket, LocationFix } from '@pipit/domain/types/fix';
import type { Message } from '@pipit/domain/types/message';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { NewAlert } from '../alerts/storeAlerts';
import {
  readEnabledGeofences,
  type StoredGeofence,
} from '../geofences/readGeofences';
import { readDocuments } from '../runtime/readDocuments';
import { getWatchCollection, type WatchRef } from '../runtime/references';
import type { StoredWatch } from '../runtime/serverDocuments';
import { excludeResentSosEvents } from './excludeResentSosEvents';
import type { WatchEvent } from './normalizeEvent';
import type { ParsedReport } from './parseReport';

/** What the ingest steps read, and the two results that they add to. */
export interface IngestContext {
  transaction: Transaction;
  watchRef: WatchRef;
  report: ParsedReport;
  currentTime: EpochMs;

  /** The watch document before this report. */
  watch: StoredWatch;
  geofences: StoredGeofence[];
  /** The reported fixes that are newer than watch.latestFix. */
  newFixes: LocationFix<Timestamp>[];
  /** The reported events that no earlier report has delivered. */
  newEvents: WatchEvent[];
  /** The stored documents that the report refers to. */
  commands: WithId<Command<Timestamp>>[];
  messages: WithId<Message<Timestamp>>[];
  fixBuckets: WithId<FixBucket<Timestamp>>[];

  watchUpdate: Partial<StoredWatch>;
  newAlerts: NewAlert[];
}

/** Takes one round trip, or two when the report has fixes that are not newer than latestFix. */
export async function loadIngestContext(
  transaction: Transaction,
  watchRef: WatchRef,
  report: ParsedReport,
  currentTime: EpochMs,
): Promise<IngestContext | null> {
  const sosIds = report.events
    .filter(({ type }) => type === 'sos')
    .map(({ id }) => id);
  const commandIds = report.commandAcks.map(({ id }) => id);
  const messageIds = [
    ...report.messageAcks,
    ...report.voiceMessages.map(({ id }) => id),
  ];
  const [watchSnapshot, geofences, sosAlerts, commands, messages] =
    await Promise.all([
      transaction.get(watchRef),
      readEnabledGeofences(transaction, watchRef),
      readDocuments(
        transaction,
        getWatchCollection(watchRef, 'alerts'),
        sosIds,
      ),
      readDocuments(
        transaction,
        getWatchCollection(watchRef, 'commands'),
        commandIds,
      ),
      readDocuments(
        transaction,
        getWatchCollection(watchRef, 'messages'),
        messageIds,
      ),
    ]);
  const watch = watchSnapshot.data();
  if (!watch) {
    return null;
  }

  const latestFixTime = watch.latestFix?.recordedAt.toMillis() ?? 0;
  const fixBuckets = await readDocuments(
    transaction,
    getWatchCollection(watchRef, 'fixBuckets'),
    report.fixes
      .map(({ recordedAt }) => recordedAt.toMillis())
      .filter(time => time <= latestFixTime)
      .map(getFixBucketId),
  );
  const knownEventIds = [
    ...(watch.recentEventIds ?? []),
    ...sosAlerts.map(({ id }) => id),
  ];
  const newEvents = await excludeResentSosEvents(
    transaction,
    watchRef,
    report.events.filter(({ id }) => !knownEventIds.includes(id)),
    currentTime,
  );
  return {
    transaction,
    watchRef,
    report,
    currentTime,
    watch,
    geofences,
    newFixes: report.fixes.filter(
      ({ recordedAt }) => recordedAt.toMillis() > latestFixTime,
    ),
    newEvents,
    commands,
    messages,
    fixBuckets,
    watchUpdate: {},
    newAlerts: [],
  };
}
