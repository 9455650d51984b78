import { setUpDependencies } from '../support/dependencies';
import { buildVoiceMessage } from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

it('delivers text messages oldest first, with the label of each sender', async () => {
  await watch.addMessage({ senderUserId: 'alex', text: 'Dinner at six 🍝' });
  dependencies.advanceTime(1);
  await watch.addMessage({ senderUserId: 'sam', text: 'On my way' });

  expect((await watch.pollDownlink()).messages).toMatchObject([
    { senderLabel: 'Dad', kind: 'text', text: 'Dinner at six 🍝' },
    { senderLabel: 'Mom', kind: 'text', text: 'On my way' },
  ]);
});

it('delivers a voice message with the bytes of its clip', async () => {
  await watch.ref
    .collection('media')
    .doc('clip')
    .set({ kind: 'voice', mimeType: 'audio/mp4', contentBase64: 'AAECA/7/' });
  const id = await watch.addMessage({
    kind: 'voice',
    text: null,
    audioUri: 'media/clip',
    durationS: 4,
  });

  expect((await watch.pollDownlink()).messages).toEqual([
    {
      id,
      senderLabel: 'Mom',
      kind: 'voice',
      durationS: 4,
      mimeType: 'audio/mp4',
      audioBase64: 'AAECA/7/',
    },
  ]);
});

it('redelivers a message that is not acknowledged', async () => {
  const id = await watch.addMessage();
  await watch.pollDownlink();

  expect((await watch.pollDownlink()).messages).toMatchObject([{ id }]);
});

it('marks an acknowledged message delivered and ignores an unknown id', async () => {
  const id = await watch.addMessage();

  await watch.sendReport({ messageAcks: ['unknown', id] });

  expect(await watch.readCollection('messages')).toMatchObject([
    { status: 'delivered' },
  ]);
});

it('accepts the acknowledgement of any id that a client can choose', async () => {
  const id = 'Zoë 08:00.5';
  await watch.ref.collection('messages').doc(id).set({ status: 'sent' });

  await watch.sendReport({ messageAcks: [id] });

  expect(await watch.readDocument('messages', id)).toEqual({
    status: 'delivered',
  });
});

it('does not send a voice message of the watch back to it', async () => {
  await watch.sendReport({ voiceMessages: [buildVoiceMessage()] });

  expect((await watch.pollDownlink()).messages).toEqual([]);
});

it.each([
  ['whose sender is no longer a guardian', { senderUserId: 'kim' }],
  ['whose clip does not exist', { kind: 'voice', audioUri: 'media/missing' }],
])('fails a message %s', async (_description, overrides) => {
  await watch.addMessage(overrides);

  expect((await watch.pollDownlink()).messages).toEqual([]);
  expect(await watch.readCollection('messages')).toMatchObject([
    { status: 'failed' },
  ]);
});
