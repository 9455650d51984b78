import type { EpochMs, WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import {
  doc,
  FieldPath,
  getDoc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  type DocumentReference,
  type Query,
  type Transaction,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { loadClip } from './clipStorage';
import { commitWrites } from './commitWrites';
import { getFailureKind } from './errors';
import { readSnapshot, subscribeToQuery, type Observer } from './snapshots';
import { getUserRef } from './userService';
import { getWatchCollection } from './watchService';

export const MESSAGE_PAGE_SIZE = 30;

export type SendResult = 'sent' | 'denied' | 'failed';

function getMessageRef(
  session: Session,
  watchId: string,
  messageId: string,
): DocumentReference {
  return doc(getWatchCollection(session, watchId, 'messages'), messageId);
}

function buildPageQuery(session: Session, watchId: string): Query {
  return query(
    getWatchCollection(session, watchId, 'messages'),
    orderBy('createdAt', 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
}

/** Emits the latest page, newest first. */
export function subscribeToLatestMessages(
  session: Session,
  watchId: string,
  observer: Observer<WithId<Message>[]>,
): Unsubscribe {
  return subscribeToQuery(buildPageQuery(session, watchId), observer);
}

/** Resolves to the page that precedes cursorMessageId, newest first. */
export async function fetchOlderMessages(
  session: Session,
  watchId: string,
  cursorMessageId: string,
): Promise<WithId<Message>[]> {
  // Unlike a createdAt value, a snapshot cursor is exact among equal timestamps.
  const cursor = await getDoc(getMessageRef(session, watchId, cursorMessageId));
  const page = await getDocsFromServer(
    query(buildPageQuery(session, watchId), startAfter(cursor)),
  );
  return page.docs.map(readSnapshot<Message>);
}

async function addMessageWrites(
  session: Session,
  watchId: string,
  { id, ...message }: WithId<Message>,
  transaction: Transaction,
): Promise<void> {
  if (message.kind === 'voice') {
    transaction.set(doc(getWatchCollection(session, watchId, 'media'), id), {
      ...(await loadClip(id)),
      kind: 'voice',
      ownerId: session.userId,
      createdAt: serverTimestamp(),
    });
  }
  transaction.set(getMessageRef(session, watchId, id), {
    ...message,
    status: 'sent',
    createdAt: serverTimestamp(),
  });
}

/**
 * Creates the message and its clip unless message.id already exists, so a
 * repeated call sends nothing. Rejects only when the server never responded,
 * as on a Wi-Fi network without internet access.
 */
export async function sendMessage(
  session: Session,
  watchId: string,
  message: WithId<Message>,
): Promise<SendResult> {
  let hasServerResponded = false;
  try {
    await commitWrites(session, async transaction => {
      const snapshot = await transaction.get(
        getMessageRef(session, watchId, message.id),
      );
      hasServerResponded = true;
      if (!snapshot.exists()) {
        await addMessageWrites(session, watchId, message, transaction);
      }
    });
    return 'sent';
  } catch (error) {
    const failureKind = getFailureKind(error);
    if (
      !hasServerResponded &&
      ['unreachable', 'timeout'].includes(failureKind)
    ) {
      throw error;
    }
    return failureKind === 'denied' ? 'denied' : 'failed';
  }
}

export function saveMessagesReadAt(
  session: Session,
  watchId: string,
  readAt: EpochMs,
): Promise<void> {
  return commitWrites(session, transaction =>
    transaction.update(
      getUserRef(session),
      new FieldPath('messagesReadAt', watchId),
      Timestamp.fromMillis(readAt),
    ),
  );
}

/** Resolves to a short-lived absolute URL of the message's clip. */
export async function createVoiceClipUrl(
  session: Session,
  watchId: string,
  messageId: string,
): Promise<string> {
  const { url } = await callFunction(session, 'createVoiceClipUrl', {
    watchId,
    messageId,
  });
  return `${session.functionsUrl}/${url}`;
}
