import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { buildPhoto, buildVoiceClip } from './support/clientDocuments';
import { setUpRules } from './support/rulesEnvironment';
import { PAST_TIME } from './support/seedDocuments';

const { getClient } = setUpRules();

const VOICE_CLIP = buildVoiceClip('primary');

function createMedia(media: object) {
  return getClient('primary').collection('watches/mia/media').add(media);
}

it.each([
  { ownerId: 'co' },
  { ownerId: null },
  { plan: 'premium' },
  { kind: 'video' },
  { mimeType: 'text/html' },
  { mimeType: 'audio/svg+xml' },
  { contentBase64: '' },
  { createdAt: PAST_TIME },
])('denies a voice clip with %j', async fields => {
  await assertFails(createMedia({ ...VOICE_CLIP, ...fields }));
});

it.each(['image/svg+xml', 'audio/mp4'])(
  'denies a photo of type %s',
  async mimeType => {
    await assertFails(createMedia({ ...buildPhoto('primary'), mimeType }));
  },
);

it('allows 700,000 characters of content', async () => {
  const contentBase64 = 'A'.repeat(700_000);

  await assertSucceeds(createMedia({ ...VOICE_CLIP, contentBase64 }));
});

it('denies 700,001 characters of content', async () => {
  const contentBase64 = 'A'.repeat(700_001);

  await assertFails(createMedia({ ...VOICE_CLIP, contentBase64 }));
});
