import type { IngestResponse } from '@pipit/domain/types/watchApi';
import { storeAlerts } from '../alerts/storeAlerts';
import {
  authenticateDevice,
  type DeviceCredentials,
} from '../devices/authentication';
import { buildBoundConfig, buildUnboundConfig } from '../devices/watchConfig';
import { dispatchNotifications } from '../notifications/dispatchNotifications';
import { loadRecipients } from '../notifications/recipients';
import type { Dependencies } from '../runtime/dependencies';
import { getCollection, getWatchRef } from '../runtime/references';
import type { NotificationKey } from '../runtime/serverDocuments';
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
  recordEventIds,
} from './events';
import { loadIngestContext, type IngestContext } from './ingestContext';
import { parseReport } from './parseReport';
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
  ];
}

/**
 * Stores a report in one transaction, then sends its notifications. Rejects
 * with a WatchApiError when the report as a whole is refused.
 */
export async function ingestReport(
  dependencies: Dependencies,
  { imei, deviceSecret }: DeviceCredentials,
  body: unknown,
): Promise<IngestResponse> {
  const { firestore } = dependencies;
  const currentTime = dependencies.getCurrentTime();
  const report = parseReport(body, currentTime);
  const { rejectedItems } = report;

  const result = await firestore.runTransaction(async transaction => {
    const deviceRef = getCollection(firestore, 'devices').doc(imei);
    const device = authenticateDevice(
      await transaction.get(deviceRef),
      deviceSecret,
    );
    const context = device.watchId
      ? await loadIngestContext(
          transaction,
          getWatchRef(firestore, device.watchId),
          report,
          currentTime,
        )
      : null;
    const isBound =
      context &&
      (context.watch.bindingState === 'bound' || (await bindClaim(context)));
    return isBound
      ? { isBound, device, context, notifications: applyReport(context) }
      : { isBound, device, context };
  });
  if (!result.isBound) {
    return {
      rejectedItems,
      config: buildUnboundConfig(
        result.device,
        result.context?.watch,
        currentTime,
      ),
    };
  }

  const { watchRef, watch, watchUpdate } = result.context;
  await dispatchNotifications(dependencies, watchRef, result.notifications);
  const recipients = await loadRecipients(watchRef);
  return {
    rejectedItems,
    config: buildBoundConfig(
      result.device,
      { ...watch, ...watchUpdate },
      recipients,
      currentTime,
    ),
  };
}
