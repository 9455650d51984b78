import { OFFLINE_TIMEOUT_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { readEnabledGeofences } from '../geofences/readGeofences';
import { dispatchNotifications } from '../notifications/dispatchNotifications';
import type { Dependencies } from '../runtime/dependencies';
import type { WatchRef } from '../runtime/references';
import type { StoredWatch } from '../runtime/serverDocuments';
import { storeAlerts } from './storeAlerts';

/** Returns the time at which the watch goes offline unless it reports again. */
export function getOfflineTime({
  lastSeenAt,
  createdAt,
}: StoredWatch): EpochMs {
  return (lastSeenAt ?? createdAt).toMillis() + OFFLINE_TIMEOUT_MS;
}

/** Raises watch_off for an online watch whose last report is OFFLINE_TIMEOUT_MS old. */
export async function markWatchOffline(
  dependencies: Dependencies,
  watchRef: WatchRef,
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const notifications = await firestore.runTransaction(async transaction => {
    const watch = (await transaction.get(watchRef)).data();
    const currentTime = getCurrentTime();
    if (!watch?.online || currentTime < getOfflineTime(watch)) {
      return [];
    }
    const geofences = await readEnabledGeofences(transaction, watchRef);
    transaction.update(watchRef, { online: false });
    if (watch.bindingState !== 'bound') {
      return [];
    }
    const { batteryPct, latestFix } = watch;
    return storeAlerts(
      { transaction, watchRef, geofences, batteryPct, currentTime },
      [
        {
          type: 'watch_off',
          reason: 'report_timeout',
          occurredAt: getOfflineTime(watch),
          fix: latestFix,
        },
      ],
    );
  });
  await dispatchNotifications(dependencies, watchRef, notifications);
}
