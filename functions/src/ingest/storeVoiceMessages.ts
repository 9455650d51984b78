import { Timestamp } from 'firebase-admin/firestore';
import { enqueueNotification } from '../notifications/outbox';
import { getWatchCollection } from '../runtime/references';
import type { NotificationKey } from '../runtime/serverDocuments';
import type { IngestContext } from './ingestContext';

/** Stores the clips that are not stored yet, and enqueues a notification for each. */
export function storeVoiceMessages({
  transaction,
  watchRef,
  report,
  messages,
  currentTime,
}: IngestContext): NotificationKey[] {
  const newClips = report.voiceMessages.filter(
    clip => !messages.some(({ id }) => id === clip.id),
  );
  return newClips.map(({ id, durationS, mimeType, audioBase64 }, index) => {
    // One millisecond apart, so that the thread keeps the order of the report.
    const createdAt = Timestamp.fromMillis(currentTime + index);
    transaction.set(getWatchCollection(watchRef, 'media').doc(id), {
      ownerId: null,
      kind: 'voice',
      mimeType,
      contentBase64: audioBase64,
      createdAt,
    });
    transaction.create(getWatchCollection(watchRef, 'messages').doc(id), {
      senderType: 'watch',
      senderUserId: null,
      kind: 'voice',
      audioUri: `media/${id}`,
      durationS,
      status: 'delivered',
      createdAt,
    });
    return enqueueNotification(
      transaction,
      watchRef,
      { kind: 'message', subjectId: id },
      currentTime,
    );
  });
}
