import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { PushSender } from '../runtime/dependencies';
import {
  getGuardianshipRef,
  getPushMessageCollection,
  getWatchRef,
} from '../runtime/references';

/**
 * Creates the PushSender that writes users/{uid}/pushMessages, which the app
 * listens to. The transaction keeps a message from being written after a
 * removal or an unpairing has deleted the user's messages about the watch.
 */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  return {
    async sendPush(userId, { id, ...content }) {
      const guardianshipRef = getGuardianshipRef(
        getWatchRef(firestore, content.watchId),
        userId,
      );
      const pushMessageRef = getPushMessageCollection(firestore, userId).doc(
        id,
      );
      await firestore.runTransaction(async transaction => {
        const [guardianship, pushMessage] = await transaction.getAll<
          object,
          object
        >(guardianshipRef, pushMessageRef);
        if (guardianship.get('state') === 'active' && !pushMessage.exists) {
          transaction.create(pushMessageRef, {
            ...content,
            createdAt: FieldValue.serverTimestamp(),
            confirmedAt: null,
          });
        }
      });
    },
  };
}
