import type { WithId } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import {
  collection,
  doc,
  limitToLast,
  orderBy,
  query,
  serverTimestamp,
  type Unsubscribe,
} from 'firebase/firestore';
import type { Session } from './backend';
import { callFunction } from './callFunction';
import { commitWrites } from './commitWrites';
import { subscribeToQuery, type Observer } from './snapshots';
import { getUserRef } from './userService';

const RECENT_PUSH_MESSAGE_COUNT = 20;

/** Emits the most recent push messages, oldest first. */
export function subscribeToPushMessages(
  session: Session,
  observer: Observer<WithId<PushMessage>[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(getUserRef(session), 'pushMessages'),
      orderBy('createdAt'),
      limitToLast(RECENT_PUSH_MESSAGE_COUNT),
    ),
    observer,
  );
}

export function confirmPushReceipt(
  session: Session,
  pushMessageId: string,
): Promise<void> {
  return callFunction(session, 'confirmPushReceipt', { pushMessageId });
}

export function savePushToken(session: Session, token: string): Promise<void> {
  return commitWrites(session, transaction =>
    transaction.set(doc(getUserRef(session), 'pushTokens', token), {
      updatedAt: serverTimestamp(),
    }),
  );
}

export function deletePushToken(
  session: Session,
  token: string,
): Promise<void> {
  return commitWrites(session, transaction =>
    transaction.delete(doc(getUserRef(session), 'pushTokens', token)),
  );
}
