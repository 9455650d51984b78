import { MAX_SOS_REPEATS, SOS_REPEAT_INTERVAL_MS } from '@pipit/domain/limits';
import type { DeliveryReport } from '@pipit/domain/types/alert';
import { Timestamp } from 'firebase-admin/firestore';
import type { Dependencies } from '../runtime/dependencies';
import { settleTasks } from '../runtime/settleTasks';
import type { WatchRef } from '../runtime/references';
import type { Delivery, NotificationKey } from '../runtime/serverDocuments';
import { attemptWrite } from '../runtime/writeConflicts';
import { attemptDelivery } from './attemptDelivery';
import { loadNotificationContext } from './notificationContext';
import {
  getDeliveryRef,
  getDeliveryReportRef,
  getNotificationRef,
} from './outbox';
import { planDeliveries } from './planDeliveries';
import type { Guardian } from './recipients';

function buildPendingSmsDeliveries(
  smsDeliveries: Delivery[],
  guardians: Guardian[],
): DeliveryReport['smsDeliveries'] {
  return Object.fromEntries(
    smsDeliveries.map(({ recipient }) => {
      const guardian = guardians.find(
        ({ phoneE164 }) => phoneE164 === recipient,
      );
      return [
        recipient,
        { userId: guardian?.userId ?? null, status: 'pending' },
      ];
    }),
  );
}

/**
 * Atomically replaces a notification with its deliveries, then attempts them
 * in parallel. The precondition lets only one of several overlapping calls do so.
 */
export async function dispatchNotification(
  dependencies: Dependencies,
  watchRef: WatchRef,
  key: NotificationKey,
): Promise<void> {
  const currentTime = dependencies.getCurrentTime();
  const [notification, context] = await Promise.all([
    getNotificationRef(watchRef, key).get(),
    loadNotificationContext(watchRef, key, currentTime),
  ]);
  if (notification.data()?.repeatIndex !== key.repeatIndex) {
    return;
  }
  if (!context) {
    await notification.ref.delete();
    return;
  }

  const batch = dependencies.firestore.batch();
  const precondition = { lastUpdateTime: notification.updateTime };
  const isOpenSos = key.kind === 'sos' && !context.content.isClosed;
  if (isOpenSos && key.repeatIndex < MAX_SOS_REPEATS) {
    const nextRepeat = {
      repeatIndex: key.repeatIndex + 1,
      dueAt: Timestamp.fromMillis(currentTime + SOS_REPEAT_INTERVAL_MS),
    };
    batch.update(notification.ref, nextRepeat, precondition);
  } else {
    batch.delete(notification.ref, precondition);
  }
  const { push, sms, fallback } = planDeliveries(key, context, currentTime);
  for (const delivery of [...push, ...sms, ...fallback]) {
    batch.set(getDeliveryRef(watchRef, delivery), delivery);
  }
  if (sms.length > 0) {
    batch.update(getDeliveryReportRef(watchRef, key), {
      smsDeliveries: buildPendingSmsDeliveries(
        sms,
        context.recipients.guardians,
      ),
    });
  }

  if (await attemptWrite(batch.commit())) {
    await settleTasks(
      [...push, ...sms].map(delivery =>
        attemptDelivery(dependencies, watchRef, delivery, context),
      ),
      'Recording a delivery attempt failed',
      { watchId: watchRef.id },
    );
  }
}

/** Dispatches notifications that were just committed. Never rejects: processDeadlines retries a failure. */
export async function dispatchNotifications(
  dependencies: Dependencies,
  watchRef: WatchRef,
  keys: NotificationKey[],
): Promise<void> {
  await settleTasks(
    keys.map(key => dispatchNotification(dependencies, watchRef, key)),
    'Dispatching a notification failed',
    { watchId: watchRef.id },
  );
}
