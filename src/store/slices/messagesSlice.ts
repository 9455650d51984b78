import type { EpochMs, WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { retainActiveWatches, setOwnGuardianships } from './watchesSlice';

export type WatchAction<Payload> = PayloadAction<Payload & { watchId: string }>;

interface Thread {
  /** The latest page, newest first. Undefined until the first snapshot. */
  latestMessages?: WithId<Message>[];
  /** This phone's read marker. It is ahead of the profile's until it is saved. */
  readAt: EpochMs;
}

/** One thread per active guardianship, keyed by watchId. */
const initialState: Record<string, Thread | undefined> = {};

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    setLatestMessages(
      state,
      { payload }: WatchAction<{ messages: WithId<Message>[] }>,
    ) {
      const thread = state[payload.watchId];
      if (thread) {
        thread.latestMessages = payload.messages;
      }
    },
    /** Keeps a message in the thread between its commit and the snapshot that holds it. */
    addSentMessage(
      state,
      {
        payload: { watchId, message },
      }: WatchAction<{ message: WithId<Message> }>,
    ) {
      const messages = state[watchId]?.latestMessages;
      if (messages && !messages.some(({ id }) => id === message.id)) {
        messages.unshift({ ...message, status: 'sent' });
      }
    },
    setReadAt(state, { payload }: WatchAction<{ readAt: EpochMs }>) {
      const thread = state[payload.watchId];
      if (thread) {
        thread.readAt = payload.readAt;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(setOwnGuardianships, (state, { payload }) =>
      retainActiveWatches(state, payload, { readAt: 0 }),
    ),
});

export const { setLatestMessages, addSentMessage, setReadAt } =
  messagesSlice.actions;
