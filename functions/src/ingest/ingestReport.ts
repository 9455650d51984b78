import type { EpochMs, WithId } from '@pipit/domain/types/common';
import type { IngestResponse } from '@pipit/domain/types/watchApi';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { storeAlerts } from '../alerts/storeAlerts';
import {
  authenticateDevice,
  type DeviceCredentials,
} from '../devices/authentication';
import { buildBoundConfig, buildUnboundConfig } from '../devices/watchConfig';
import { dispatchNotifications } from '../notifications/dispatchNotifications';
import { loadRecipients } from '../notifications/recipients';
import type { Dependencies } from '../runtime/dependencies';
import {
  getCollection,
  getWatchRef,
  type Device,
  type WatchRef,
} from '../runtime/references';
import type { NotificationKey, StoredWatch } from '../runtime/serverDocuments';
import {
  applyCommandAcks,
  applyMessageAcks,
  clearPendingSettings,
} from './acknowledgements';
import { applyBatteryLevel } from './applyBatteryLevel';
import { detectLateArrivals, rescheduleArrivalChecks } from './arrivals';
import { bindClaim } from './bindClaim';
import { enforceReportLimit } from './enforceReportLimit';
import { evaluateGeofences } from './evaluateGeofences';
import {
  applyPowerState,
  applySosEvents,
  applyWristEvents,
  listResentSosNotifications,
  recordEventIds,
} from './events';
import { loadIngestContext, type IngestContext } from './ingestContext';
import { parseReport, type ParsedReport } from './parseReport';
import { storeFixes } from './storeFixes';
import { storeVoiceMessages } from './storeVoiceMessages';

/** Applies the report of a bound watch. A routine report writes the watch document and one fix bucket. */
function applyReport(context: IngestContext): NotificationKey[] {
  enforceReportLimit(context);
  storeFixes(context);
  evaluateGeofences(context);
  detectLateArrivals(context);
  rescheduleArrivalChecks(context);
  applyBatteryLevel(context);
  applySosEvents(context);
  applyWristEvents(context);
  applyPowerState(context);
  recordEventIds(context);
  applyCommandAcks(context);
  applyMessageAcks(context);
  clearPendingSettings(context);

  const { transaction, watchRef, watch, watchUpdate, newAlerts } = context;
  const batteryPct = watchUpdate.batteryPct ?? watch.batteryPct;
  transaction.update(watchRef, watchUpdate);
  return [
    ...storeAlerts({ ...context, batteryPct }, newAlerts),
    ...storeVoiceMessages(context),
    ...listResentSosNotifications(context),
  ];
}

type StoreResult = { device: WithId<Device> } & (
  | { isStored: false; watch?: StoredWatch }
  | {
      isStored: true;
      watch: StoredWatch;
      watchRef: WatchRef;
      notifications: NotificationKey[];
    }
);

/** Stores nothing unless the watch is bound or this report binds it. */
async function storeReport(
  transaction: Transaction,
  firestore: Firestore,
  { imei, deviceSecret }: DeviceCredentials,
  report: ParsedReport,
  currentTime: EpochMs,
): Promise<StoreResult> {
  const deviceRef = getCollection(firestore, 'devices').doc(imei);
  const device = authenticateDevice(
    await transaction.get(deviceRef),
    deviceSecret,
  );
  if (!device.watchId) {
    return { isStored: false, device };
  }
  const watchRef = getWatchRef(firestore, device.watchId);
  const context = await loadIngestContext(
    transaction,
    watchRef,
    report,
    currentTime,
  );
  if (!context) {
    return { isStored: false, device };
  }
  const isBound =
    context.watch.bindingState === 'bound' || (await bindClaim(context));
  if (!isBound) {
    return { isStored: false, device, watch: context.watch };
  }
  const notifications = applyReport(context);
  const watch = { ...context.watch, ...context.watchUpdate };
  return { isStored: true, device, watch, watchRef, notifications };
}

/**
 * Stores a report in one transaction, then sends its notifications. Rejects
 * with a WatchApiError when the report as a whole is refused.
 */
export async function ingestReport(
  dependencies: Dependencies,
  credentials: DeviceCredentials,
  body: unknown,
): Promise<IngestResponse> {
  const { firestore, getCurrentTime } = dependencies;
  const currentTime = getCurrentTime();
  const report = parseReport(body, currentTime);
  const { rejectedItems } = report;

  const result = await firestore.runTransaction(transaction =>
    storeReport(transaction, firestore, credentials, report, currentTime),
  );
  if (!result.isStored) {
    const config = buildUnboundConfig(result.device, result.watch, currentTime);
    return { rejectedItems, config };
  }

  const { device, watch, watchRef, notifications } = result;
  await dispatchNotifications(dependencies, watchRef, notifications);
  const recipients = await loadRecipients(watchRef);
  const config = buildBoundConfig(device, watch, recipients, currentTime);
  return { rejectedItems, config };
}
