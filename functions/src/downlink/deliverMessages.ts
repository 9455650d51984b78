import type { Message } from '@pipit/domain/types/message';
import type { DownlinkMessage } from '@pipit/domain/types/watchApi';
import type {
  Query,
  QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import type { Guardian } from '../notifications/recipients';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import {
  getParentWatchRef,
  getWatchCollection,
  type WatchRef,
} from '../runtime/references';
import { attemptWrite } from '../runtime/writeConflicts';

const MAX_MESSAGES_PER_POLL = 10;

type MessageSnapshot = QueryDocumentSnapshot<Message<Timestamp>>;

export function queryUndeliveredMessages(
  watchRef: WatchRef,
): Query<Message<Timestamp>> {
  return getWatchCollection(watchRef, 'messages')
    .where('status', '==', 'sent')
    .orderBy('createdAt')
    .limit(MAX_MESSAGES_PER_POLL);
}

/** Returns null for a voice message whose clip does not exist. */
async function loadDownlinkMessage(
  snapshot: MessageSnapshot,
  senderLabel: string,
): Promise<DownlinkMessage | null> {
  const { id } = snapshot;
  const { kind, text, audioUri, durationS } = snapshot.data();
  if (kind === 'text') {
    return { id, senderLabel, kind, text: text ?? '' };
  }
  const mediaId = documentIdSchema.safeParse(
    audioUri?.replace(/^media\//, ''),
  ).data;
  if (!mediaId) {
    return null;
  }
  const mediaRef = getWatchCollection(
    getParentWatchRef(snapshot.ref),
    'media',
  ).doc(mediaId);
  const media = (await mediaRef.get()).data();
  if (media?.kind !== 'voice') {
    return null;
  }
  return {
    id,
    senderLabel,
    kind,
    durationS: durationS ?? 0,
    mimeType: media.mimeType,
    audioBase64: media.contentBase64,
  };
}

/**
 * Returns the messages with their clips. One from a removed guardian or without
 * its clip becomes `failed`, so that it does not block the messages after it.
 */
export async function deliverMessages(
  snapshots: MessageSnapshot[],
  guardians: Guardian[],
): Promise<DownlinkMessage[]> {
  const messages = await Promise.all(
    snapshots.map(async snapshot => {
      const { senderUserId } = snapshot.data();
      const sender = guardians.find(({ userId }) => userId === senderUserId);
      const message = sender
        ? await loadDownlinkMessage(snapshot, sender.relationship)
        : null;
      if (!message) {
        await attemptWrite(
          snapshot.ref.update(
            { status: 'failed' },
            { lastUpdateTime: snapshot.updateTime },
          ),
        );
      }
      return message;
    }),
  );
  return messages.filter(message => message !== null);
}
