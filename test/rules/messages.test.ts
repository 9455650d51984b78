import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { parseMessageText } from '@pipit/domain/input/messageText';
import { buildTextMessage, buildVoiceClip } from './support/clientDocuments';
import { isAllowed } from './support/findAllowedRoles';
import { setUpRules, type Role } from './support/rulesEnvironment';
import { PAST_TIME } from './support/seedDocuments';

const { getClient } = setUpRules();

const VOICE_FIELDS = {
  kind: 'voice',
  text: null,
  audioUri: 'media/voiceByCo',
  durationS: 6,
};

function createMessage(fields: object, role: Role = 'co') {
  return getClient(role)
    .collection('watches/mia/messages')
    .add({ ...buildTextMessage(role), ...fields });
}

describe('a text message', () => {
  it('allows null voice fields', async () => {
    await assertSucceeds(createMessage({ audioUri: null, durationS: null }));
  });

  it.each([
    { senderUserId: 'primary' },
    { senderType: 'watch' },
    { status: 'delivered' },
    { createdAt: PAST_TIME },
    { role: 'primary' },
    { kind: 'video' },
    { text: '' },
    { text: null },
    { audioUri: 'media/voiceByCo' },
    { durationS: 6 },
    { levels: [0.5] },
  ])('denies %j', async fields => {
    await assertFails(createMessage(fields));
  });

  it.each([
    ['100 letters', true, 'a'.repeat(100)],
    ['101 letters', false, 'a'.repeat(101)],
    ['100 Chinese characters', true, '明'.repeat(100)],
    ['98 letters and an emoji', true, `${'a'.repeat(98)}😀`],
    ['99 letters and an emoji', false, `${'a'.repeat(99)}😀`],
    ['white space', false, ' \n'],
  ])('agrees with parseMessageText on %s: %s', async (_, isValid, text) => {
    expect(parseMessageText(text).isValid).toBe(isValid);
    expect(await isAllowed(createMessage({ text }))).toBe(isValid);
  });
});

describe('a voice message', () => {
  it('is created with its clip in a transaction that first reads the message', async () => {
    const client = getClient('co');
    const messageRef = client.collection('watches/mia/messages').doc();
    const clipRef = client.collection('watches/mia/media').doc();

    await assertSucceeds(
      client.runTransaction(async transaction => {
        await transaction.get(messageRef);
        transaction.set(clipRef, buildVoiceClip('co'));
        transaction.set(messageRef, {
          ...buildTextMessage('co'),
          ...VOICE_FIELDS,
          audioUri: `media/${clipRef.id}`,
        });
      }),
    );
  });

  it.each([
    { durationS: 0.5 },
    { durationS: 15 },
    { levels: Array(32).fill(1) },
  ])('allows %j', async fields => {
    await assertSucceeds(createMessage({ ...VOICE_FIELDS, ...fields }));
  });

  it.each([
    { kind: 'video' },
    { text: 'Hello' },
    { durationS: 0 },
    { durationS: 15.1 },
    { levels: Array(33).fill(1) },
    { levels: 'loud' },
    { audioUri: 'media/missing' },
    { audioUri: 'alerts/voiceByCo' },
  ])('denies %j', async fields => {
    await assertFails(createMessage({ ...VOICE_FIELDS, ...fields }));
  });

  it('denies another guardian’s clip', async () => {
    await assertFails(createMessage(VOICE_FIELDS, 'primary'));
  });

  it('denies a photo as its clip', async () => {
    const fields = { ...VOICE_FIELDS, audioUri: 'media/photo' };

    await assertFails(createMessage(fields, 'primary'));
  });
});
