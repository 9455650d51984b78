import {
  FieldValue,
  GrpcStatus,
  type Firestore,
} from 'firebase-admin/firestore';
import type { PushSender } from '../runtime/dependencies';
import { getPushMessageCollection } from '../runtime/references';

/** Creates the PushSender that writes users/{uid}/pushMessages, which the app listens to. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  return {
    async sendPush(userId, { id, ...content }) {
      try {
        await getPushMessageCollection(firestore, userId)
          .doc(id)
          .create({
            ...content,
            createdAt: FieldValue.serverTimestamp(),
            confirmedAt: null,
          });
      } catch (error) {
        if ((error as { code?: number }).code !== GrpcStatus.ALREADY_EXISTS) {
          throw error;
        }
      }
    },
  };
}
