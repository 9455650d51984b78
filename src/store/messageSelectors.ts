import type { EpochMs, WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import type { RootState } from './createStore';
import type { OutboxItem } from './slices/outboxSlice';

/** Returns the ids in the outboxes of all watches. */
export function selectUnsentMessageIds(state: RootState): string[] {
  return Object.values(state.outbox)
    .flatMap(outbox => outbox?.items ?? [])
    .map(({ message }) => message.id);
}

/** Returns the oldest item that has not failed. A failed item does not block the later ones. */
export function selectNextOutboxItem(
  state: RootState,
  watchId: string,
): OutboxItem | undefined {
  return state.outbox[watchId]?.items.find(
    ({ message }) => message.status === 'sending',
  );
}

function selectSavedReadAt(state: RootState, watchId: string): EpochMs {
  return state.account.profile?.messagesReadAt[watchId] ?? 0;
}

/** Returns this phone's read marker while it is later than the profile's. */
export function selectUnsavedReadAt(
  state: RootState,
  watchId: string,
): EpochMs | undefined {
  const readAt = state.messages[watchId]?.readAt ?? 0;
  return readAt > selectSavedReadAt(state, watchId) ? readAt : undefined;
}

/** Returns the latest page's messages from other senders after the read marker, newest first. */
export function selectUnreadMessages(
  state: RootState,
  watchId: string,
): WithId<Message>[] {
  const readAt =
    selectUnsavedReadAt(state, watchId) ?? selectSavedReadAt(state, watchId);
  return (state.messages[watchId]?.latestMessages ?? []).filter(
    ({ senderUserId, createdAt }) =>
      senderUserId !== state.account.userId && createdAt > readAt,
  );
}
