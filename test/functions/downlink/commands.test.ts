import { MINUTE_MS } from '@pipit/domain/limits';
import { applyCommand } from '../../../functions/src/commands/applyCommand';
import { setUpDependencies } from '../support/dependencies';
import { ALEX_PHONE, CONTACT_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

async function readCommandState(commandId: string) {
  return (await watch.readDocument('commands', commandId))?.state;
}

it.each(['locate', 'ring'])(
  'delivers a %s command and moves it to sent',
  async type => {
    const id = await watch.addCommand(type);

    expect((await watch.pollDownlink()).commands).toEqual([
      { id, type, payload: {} },
    ]);
    expect(await readCommandState(id)).toBe('sent');
  },
);

it('redelivers a command until it is acknowledged', async () => {
  const id = await watch.addCommand('locate');
  await watch.pollDownlink();
  expect((await watch.pollDownlink()).commands).toHaveLength(1);

  await watch.sendReport({ commandAcks: [{ id, result: 'ok' }] });

  expect((await watch.pollDownlink()).commands).toEqual([]);
});

it.each([
  ['ok', 0, 'acked'],
  ['failed', 0, 'failed'],
  ['ok', MINUTE_MS, 'timeout'],
])(
  'moves a command with result %s after %d ms to %s',
  async (result, elapsedMs, expectedState) => {
    const id = await watch.addCommand('locate', { state: 'sent' });
    dependencies.advanceTime(elapsedMs);

    await watch.sendReport({ commandAcks: [{ id, result }] });

    expect(await readCommandState(id)).toBe(expectedState);
  },
);

it('keeps a command acked when its acknowledgement is resent late', async () => {
  const id = await watch.addCommand('locate', { state: 'acked' });
  dependencies.advanceTime(5 * MINUTE_MS);

  await watch.sendReport({ commandAcks: [{ id, result: 'ok' }] });

  expect(await readCommandState(id)).toBe('acked');
});

it('delivers a settings command only once it is applied', async () => {
  const commandId = await watch.addCommand('set_interval', {
    payload: { locationIntervalMin: 1 },
  });
  expect((await watch.pollDownlink()).commands).toEqual([]);

  await applyCommand(dependencies, { watchId: watch.id, commandId });

  expect((await watch.pollDownlink()).commands).toMatchObject([
    { id: commandId },
  ]);
});

describe('a listen command', () => {
  it('carries the verified number of its requester, not one from the client', async () => {
    await watch.addCommand('listen', {
      ownerId: 'alex',
      payload: { phoneE164: CONTACT_PHONE },
    });

    expect((await watch.pollDownlink()).commands).toMatchObject([
      { payload: { phoneE164: ALEX_PHONE } },
    ]);
  });

  it('times out undelivered when the watch reconnects after 5 minutes', async () => {
    const commandId = await watch.addCommand('listen');
    dependencies.advanceTime(5 * MINUTE_MS);

    expect((await watch.pollDownlink()).commands).toEqual([]);
    expect(await readCommandState(commandId)).toBe('timeout');
  });

  it.each([
    ['was removed', () => watch.removeGuardian('alex')],
    [
      'has no verified number',
      () => watch.updateUser('alex', { phoneE164: null }),
    ],
  ])(
    'fails undelivered when its requester %s',
    async (_description, changeRequester) => {
      const commandId = await watch.addCommand('listen', { ownerId: 'alex' });
      await changeRequester();

      expect((await watch.pollDownlink()).commands).toEqual([]);
      expect(await readCommandState(commandId)).toBe('failed');
    },
  );
});
