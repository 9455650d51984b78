import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import { createSlice } from '@reduxjs/toolkit';
import {
  addSentMessage,
  setLatestMessages,
  type WatchAction,
} from './messagesSlice';
import { retainActiveWatches, setOwnGuardianships } from './watchesSlice';

const MAX_SEND_FAILURES = 3;

export interface OutboxItem {
  /** Its status is sending or failed. The clip of a voice message is in clipStorage. */
  message: WithId<Message>;
  failureCount: number;
}

interface Outbox {
  /** Oldest first. */
  items: OutboxItem[];
  draft: string;
}

/** One outbox per active guardianship, keyed by watchId. */
type OutboxState = Record<string, Outbox | undefined>;
type ItemAction = WatchAction<{ messageId: string }>;

const initialState: OutboxState = {};

function findItem(
  state: OutboxState,
  { payload }: ItemAction,
): OutboxItem | undefined {
  return state[payload.watchId]?.items.find(
    ({ message }) => message.id === payload.messageId,
  );
}

function removeItems(outbox: Outbox | undefined, messageIds: string[]): void {
  if (outbox) {
    outbox.items = outbox.items.filter(
      ({ message }) => !messageIds.includes(message.id),
    );
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    enqueueMessage(
      state,
      {
        payload: { watchId, message },
      }: WatchAction<{ message: WithId<Message> }>,
    ) {
      state[watchId]?.items.push({ message, failureCount: 0 });
    },
    recordSendFailure(state, action: ItemAction) {
      const item = findItem(state, action);
      if (item) {
        item.failureCount += 1;
        item.message.status =
          item.failureCount < MAX_SEND_FAILURES ? 'sending' : 'failed';
      }
    },
    retryMessage(state, action: ItemAction) {
      const item = findItem(state, action);
      if (item) {
        item.failureCount = 0;
        item.message.status = 'sending';
      }
    },
    discardMessage(state, { payload }: ItemAction) {
      removeItems(state[payload.watchId], [payload.messageId]);
    },
    setDraft(state, { payload }: WatchAction<{ draft: string }>) {
      const outbox = state[payload.watchId];
      if (outbox) {
        outbox.draft = payload.draft;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(addSentMessage, (state, { payload }) =>
        removeItems(state[payload.watchId], [payload.message.id]),
      )
      // A snapshot also confirms a commit whose response was lost.
      .addCase(setLatestMessages, (state, { payload }) =>
        removeItems(
          state[payload.watchId],
          payload.messages.map(({ id }) => id),
        ),
      )
      .addCase(setOwnGuardianships, (state, { payload }) =>
        retainActiveWatches<Outbox>(state, payload, { items: [], draft: '' }),
      ),
});

export const {
  enqueueMessage,
  recordSendFailure,
  retryMessage,
  discardMessage,
  setDraft,
} = outboxSlice.actions;
