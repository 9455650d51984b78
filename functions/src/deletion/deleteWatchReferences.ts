import {
  FieldPath,
  FieldValue,
  type Firestore,
} from 'firebase-admin/firestore';
import { getVoiceClipTokenCollection } from '../media/voiceClipTokens';
import { getCollection, getPushMessageCollection } from '../runtime/references';
import { deleteQueryResults } from './deleteQueryResults';

async function deleteReadMarker(
  firestore: Firestore,
  watchId: string,
  userId: string,
): Promise<void> {
  const user = await getCollection(firestore, 'users').doc(userId).get();
  const markerPath = new FieldPath('messagesReadAt', watchId);
  if (user.get(markerPath) !== undefined) {
    await user.ref.update(markerPath, FieldValue.delete());
  }
}

/** Deletes what a former guardian holds about a watch: push messages, voice clip tokens and the read marker. */
export async function deleteWatchReferences(
  firestore: Firestore,
  watchId: string,
  userId: string,
): Promise<void> {
  const pushMessages = getPushMessageCollection(firestore, userId);
  await Promise.all([
    deleteQueryResults(pushMessages.where('watchId', '==', watchId)),
    deleteQueryResults(
      getVoiceClipTokenCollection(firestore)
        .where('watchId', '==', watchId)
        .where('userId', '==', userId),
    ),
    deleteReadMarker(firestore, watchId, userId),
  ]);
}
