import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { parseName } from '@pipit/domain/input/name';
import { AVATAR_IDS } from '@pipit/domain/types/watch';
import { isAllowed } from './support/findAllowedRoles';
import { setUpRules } from './support/rulesEnvironment';

const { getClient } = setUpRules();

function updateWatch(fields: object) {
  return getClient('primary').doc('watches/mia').update(fields);
}

it.each([
  { nickname: '小明' },
  { birthdate: '2019-05-31' },
  { birthdate: null },
  { simE164: '+442079460958' },
  { photoUri: 'media/photo' },
  { photoUri: null },
  { timeZone: 'America/Argentina/Buenos_Aires' },
  { timeZone: 'Etc/GMT+5' },
  ...AVATAR_IDS.map(avatarId => ({ avatarId })),
])('allows the primary to write %j', async fields => {
  await assertSucceeds(updateWatch(fields));
});

it.each([
  { plan: 'premium' },
  { bindingState: 'pending' },
  { claimantId: 'unrelated' },
  { latestFix: { lat: 1, lng: 2 } },
  { locationIntervalMin: 1 },
  { nickname: '' },
  { nickname: ['Mia'] },
  { birthdate: '2019-13-01' },
  { simE164: '5415550142' },
  { photoUri: 'https://example.com/mia.jpg' },
  { photoUri: 'media/photo/nested/path' },
  { avatarId: 'dragon' },
  { timeZone: 'Pacific Time' },
])('denies the primary the write %j', async fields => {
  await assertFails(updateWatch(fields));
});

it.each([
  ['40 letters', true, 'a'.repeat(40)],
  ['41 letters', false, 'a'.repeat(41)],
  ['38 letters and an emoji', true, `${'a'.repeat(38)}😀`],
  ['39 letters and an emoji', false, `${'a'.repeat(39)}😀`],
])(
  'agrees with parseName on a nickname of %s: %s',
  async (_, isValid, nickname) => {
    expect(parseName(nickname).isValid).toBe(isValid);
    expect(await isAllowed(updateWatch({ nickname }))).toBe(isValid);
  },
);
