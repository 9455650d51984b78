import type { DeliveryReport } from '@pipit/domain/types/alert';
import {
  FieldPath,
  FieldValue,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { getWatchCollection, getWatchRef } from '../runtime/references';
import { deleteQueryResults } from './deleteQueryResults';

async function deleteSmsDeliveries<Report extends DeliveryReport>(
  reports: Query<Report>,
  userId: string,
): Promise<void> {
  for (const report of (await reports.get()).docs) {
    const { smsDeliveries } = report.data();
    for (const [phoneE164, delivery] of Object.entries(smsDeliveries)) {
      if (delivery.userId === userId) {
        await report.ref.update(
          new FieldPath('smsDeliveries', phoneE164),
          FieldValue.delete(),
        );
      }
    }
  }
}

/**
 * Deletes a deleted account's messages, clips, commands and phone numbers under
 * another family's watch. Audit events stay: they record who listened to the child.
 */
export async function deleteGuardianContent(
  firestore: Firestore,
  watchId: string,
  userId: string,
): Promise<void> {
  const watchRef = getWatchRef(firestore, watchId);
  const messages = getWatchCollection(watchRef, 'messages');
  const media = getWatchCollection(watchRef, 'media');
  const commands = getWatchCollection(watchRef, 'commands');
  const alerts = getWatchCollection(watchRef, 'alerts');

  // Messages go first, so that none refers to a missing clip.
  await deleteQueryResults(messages.where('senderUserId', '==', userId));
  await deleteQueryResults(
    media.where('ownerId', '==', userId).where('kind', '==', 'voice'),
  );
  await deleteQueryResults(commands.where('ownerId', '==', userId));
  await deleteSmsDeliveries(alerts.where('type', '==', 'sos'), userId);
  await deleteSmsDeliveries(getWatchCollection(watchRef, 'sosTests'), userId);
}
