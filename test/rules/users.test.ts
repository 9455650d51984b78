import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, serverTimestamp } from 'firebase/firestore';
import { setUpRules } from './support/rulesEnvironment';
import { PAST_TIME, SEED_DOCUMENTS } from './support/seedDocuments';

const { getClient, storeDocuments } = setUpRules();

describe('updating the own user', () => {
  function updateUser(fields: object) {
    return getClient('co').doc('users/co').update(fields);
  }

  beforeEach(() => storeDocuments({ 'users/co': SEED_DOCUMENTS['users/co'] }));

  it.each([
    { displayName: 'Zoë' },
    { 'notificationSettings.messages': false },
    { alertsReadAt: PAST_TIME },
    { 'messagesReadAt.mia': PAST_TIME },
    { 'messagesReadAt.mia': serverTimestamp() },
    { 'messagesReadAt.leo': deleteField() },
  ])('allows %j', async fields => {
    await assertSucceeds(updateUser(fields));
  });

  it.each([
    { role: 'admin' },
    { plan: 'premium' },
    { email: 'alex@example.com' },
    { phoneE164: '+15415550199' },
    { displayName: ' ' },
    { displayName: 7 },
    { displayName: deleteField() },
    { 'notificationSettings.sos': false },
    { 'notificationSettings.geofences': 'no' },
    { 'notificationSettings.watchStatus': 'no' },
    { 'notificationSettings.messages': 'no' },
    { alertsReadAt: 'today' },
    { 'messagesReadAt.plan': 'premium' },
    { 'messagesReadAt.mia': PAST_TIME, 'messagesReadAt.zoe': PAST_TIME },
  ])('denies %j', async fields => {
    await assertFails(updateUser(fields));
  });
});

it.each([
  { updatedAt: PAST_TIME, plan: 'premium' },
  { updatedAt: 'today' },
  {},
])('denies the push token %j', async token => {
  await assertFails(getClient('co').doc('users/co/pushTokens/2').set(token));
});

describe('the session of a deleted account', () => {
  it('cannot recreate its user', async () => {
    const userRef = getClient('deleted').doc('users/deleted');

    await assertFails(userRef.set(SEED_DOCUMENTS['users/co']));
  });

  it('cannot store a push token', async () => {
    const tokenRef = getClient('deleted').doc('users/deleted/pushTokens/1');

    await assertFails(tokenRef.set({ updatedAt: PAST_TIME }));
  });
});

describe('roles', () => {
  it('denies a user who creates their own guardianship', async () => {
    const rowRef = getClient('unrelated').doc('guardianships/mia_unrelated');

    await assertFails(
      rowRef.set({
        watchId: 'mia',
        userId: 'unrelated',
        role: 'co',
        state: 'active',
      }),
    );
  });

  it.each([
    ['co', { role: 'primary' }],
    ['invited', { state: 'active' }],
    ['removed', { state: 'active' }],
  ] as const)(
    'denies %s the change %j to their guardianship',
    async (role, fields) => {
      await assertFails(
        getClient(role).doc(`guardianships/mia_${role}`).update(fields),
      );
    },
  );
});
