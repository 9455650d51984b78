import { MINUTE_MS } from '@pipit/domain/limits';
import { flushPromises, startWatchOnFakeApi } from './fakeWatchApi';

const MESSAGE = {
  id: 'message-1',
  senderLabel: 'Mom',
  kind: 'text',
  text: 'On my way',
};
const LISTEN_COMMAND = {
  id: 'command-1',
  type: 'listen',
  payload: { phoneE164: '+15415550117' },
};
/** Ends one minute after the tests' start time. */
const SCHOOL_MODE_RANGE = { weekdays: [1], startMinute: 480, endMinute: 541 };

describe('commands', () => {
  it('answers locate with a fix and an acknowledgement in one report', async () => {
    const { deliverDownlink, getReports } = await startWatchOnFakeApi();

    await deliverDownlink({
      commands: [{ id: 'command-1', type: 'locate', payload: {} }],
    });

    expect(getReports()).toMatchObject([
      {
        fixes: [{ recordedAt: '2027-01-11T09:00:00.000Z' }],
        commandAcks: [{ id: 'command-1', result: 'ok' }],
      },
    ]);
  });

  it('executes a redelivered command once', async () => {
    const { watch, deliverDownlink } = await startWatchOnFakeApi();

    await deliverDownlink({ commands: [LISTEN_COMMAND] });
    await deliverDownlink({ commands: [LISTEN_COMMAND] });

    expect(watch.getState().calls).toMatchObject([
      { kind: 'listen', phonesE164: ['+15415550117'] },
    ]);
  });

  it('rings on a ring command', async () => {
    const { watch, deliverDownlink } = await startWatchOnFakeApi();

    await deliverDownlink({
      commands: [{ id: 'command-1', type: 'ring', payload: {} }],
    });

    expect(watch.getState().isRinging).toBe(true);
  });
});

describe('messages', () => {
  it('shows a redelivered message once', async () => {
    const { watch, deliverDownlink } = await startWatchOnFakeApi();

    await deliverDownlink({ messages: [MESSAGE] });
    await deliverDownlink({ messages: [MESSAGE] });

    expect(watch.getState().messages).toEqual([MESSAGE]);
  });

  it('holds a message during school mode', async () => {
    const { watch, deliverDownlink } = await startWatchOnFakeApi({
      schoolModeRanges: [SCHOOL_MODE_RANGE],
    });

    await deliverDownlink({ messages: [MESSAGE] });

    expect(watch.getState()).toMatchObject({
      messages: [],
      heldMessages: [MESSAGE],
    });
  });

  it('shows a held message when school mode ends', async () => {
    const { watch, deliverDownlink } = await startWatchOnFakeApi({
      schoolModeRanges: [SCHOOL_MODE_RANGE],
    });
    await deliverDownlink({ messages: [MESSAGE] });

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(watch.getState().messages).toEqual([MESSAGE]);
  });
});

describe('pairing', () => {
  it('reports as soon as a claim is pending', async () => {
    const { deliverDownlink, getReports } = await startWatchOnFakeApi({
      bindingState: 'unbound',
    });

    await deliverDownlink({
      configChanges: { configVersion: 'claimed', bindingState: 'pending' },
    });

    expect(getReports()).toHaveLength(1);
  });

  it('sends the confirmation code when the call key is pressed', async () => {
    const { watch, getReports } = await startWatchOnFakeApi({
      bindingState: 'pending',
      confirmationCode: '4821',
    });

    watch.pressCallKey();
    await flushPromises();

    expect(getReports()).toMatchObject([
      { events: [{ type: 'pairing_confirmed', confirmationCode: '4821' }] },
    ]);
  });
});

describe('calls', () => {
  it('dials callKeyPhonesE164 in order when the call key is pressed', async () => {
    const { watch } = await startWatchOnFakeApi();

    watch.pressCallKey();

    expect(watch.getState().calls).toMatchObject([
      { kind: 'outgoing', phonesE164: ['+15415550117', '+15415550163'] },
    ]);
  });

  it.each([
    ['accepted', null, null],
    ['accepted', ['+15415550199'], null],
    ['blocked', ['+15415550117'], null],
    ['accepted', ['+15415550117'], '2027-01-11T09:30:00Z'],
    ['blocked', ['+15415550117'], '2027-01-11T08:30:00Z'],
  ])(
    'marks a call from +15415550199 %s with allowed callers %j and allowAllCallersUntil %s',
    async (expectedKind, allowedCallerPhonesE164, allowAllCallersUntil) => {
      const { watch } = await startWatchOnFakeApi({
        allowedCallerPhonesE164,
        allowAllCallersUntil,
      });

      watch.receiveCall('+15415550199');

      expect(watch.getState().calls).toMatchObject([{ kind: expectedKind }]);
    },
  );
});
