import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import {
  selectNextOutboxItem,
  selectUnreadMessages,
  selectUnsentMessageIds,
} from '../../../src/store/messageSelectors';
import {
  accountSlice,
  setUserId,
} from '../../../src/store/slices/accountSlice';
import {
  addSentMessage,
  messagesSlice,
  setLatestMessages,
  setReadAt,
} from '../../../src/store/slices/messagesSlice';
import {
  enqueueMessage,
  outboxSlice,
  recordSendFailure,
  retryMessage,
} from '../../../src/store/slices/outboxSlice';
import { setOwnGuardianships } from '../../../src/store/slices/watchesSlice';
import { buildMessage } from './buildMessage';

const watchId = 'mia';
const FAILURE = recordSendFailure({ watchId, messageId: 'first' });

/** Applies actions to a state whose outbox holds the messages "first" and "second". */
function reduceActions(...actions: UnknownAction[]) {
  return [
    setUserId('sam'),
    setOwnGuardianships([{ watchId, state: 'active' }]),
    enqueueMessage({ watchId, message: buildMessage('first') }),
    enqueueMessage({ watchId, message: buildMessage('second') }),
    ...actions,
  ].reduce(combineSlices(accountSlice, messagesSlice, outboxSlice), undefined);
}

describe('the outbox', () => {
  it('still sends the oldest message first after two failures', () => {
    expect(
      selectNextOutboxItem(reduceActions(FAILURE, FAILURE), watchId).message.id,
    ).toBe('first');
  });

  it('keeps the outboxes of two new watches separate', () => {
    const state = reduceActions(
      setOwnGuardianships([
        { watchId: 'leo', state: 'active' },
        { watchId: 'zoe', state: 'active' },
      ]),
      enqueueMessage({ watchId: 'leo', message: buildMessage('third') }),
    );

    expect(state.outbox.zoe.items).toEqual([]);
  });

  it('marks a message failed at the third failure', () => {
    expect(
      reduceActions(FAILURE, FAILURE, FAILURE).outbox.mia.items[0].message
        .status,
    ).toBe('failed');
  });

  it('continues with the message after a failed one', () => {
    expect(
      selectNextOutboxItem(reduceActions(FAILURE, FAILURE, FAILURE), watchId)
        .message.id,
    ).toBe('second');
  });

  it('resets failureCount on retry', () => {
    const state = reduceActions(
      FAILURE,
      FAILURE,
      FAILURE,
      retryMessage({ watchId, messageId: 'first' }),
    );

    expect(selectNextOutboxItem(state, watchId)).toEqual({
      message: buildMessage('first'),
      failureCount: 0,
    });
  });

  it('drops a message that a snapshot holds', () => {
    const state = reduceActions(
      setLatestMessages({
        watchId,
        messages: [buildMessage('first', { status: 'sent' })],
      }),
    );

    expect(selectUnsentMessageIds(state)).toEqual(['second']);
  });
});

describe('the latest page', () => {
  const commit = addSentMessage({ watchId, message: buildMessage('first') });

  it('shows a committed message before its snapshot', () => {
    const state = reduceActions(
      setLatestMessages({ watchId, messages: [] }),
      commit,
    );

    expect(state.messages.mia.latestMessages).toMatchObject([
      { id: 'first', status: 'sent' },
    ]);
  });

  it('is unchanged by a commit response that follows its snapshot', () => {
    const messages = [buildMessage('first', { status: 'delivered' })];

    const state = reduceActions(
      setLatestMessages({ watchId, messages }),
      commit,
    );

    expect(state.messages.mia.latestMessages).toEqual(messages);
  });

  it('counts only messages from others after the read marker as unread', () => {
    const messages = [
      buildMessage('own', { createdAt: 4000 }),
      buildMessage('unread', { senderUserId: null, createdAt: 3000 }),
      buildMessage('read', { senderUserId: null, createdAt: 2000 }),
    ];

    const state = reduceActions(
      setLatestMessages({ watchId, messages }),
      setReadAt({ watchId, readAt: 2000 }),
    );

    expect(selectUnreadMessages(state, watchId)).toMatchObject([
      { id: 'unread' },
    ]);
  });
});

it('drops the thread and the outbox of a watch that the user has lost', () => {
  const { messages, outbox } = reduceActions(
    setOwnGuardianships([{ watchId, state: 'removed' }]),
  );

  expect({ messages, outbox }).toEqual({ messages: {}, outbox: {} });
});
