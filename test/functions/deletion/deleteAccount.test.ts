import { requestPhoneCode } from '../../../functions/src/account/requestPhoneCode';
import { deleteAccount } from '../../../functions/src/deletion/deleteAccount';
import { requestAccess } from '../../../functions/src/family/requestAccess';
import { transferPrimaryRole } from '../../../functions/src/family/transferPrimaryRole';
import { pairWatch } from '../../../functions/src/pairing/pairWatch';
import { setUpDependencies } from '../support/dependencies';
import { expectErrorCode } from '../support/expectFailure';
import {
  createFamily,
  readAuditEvents,
  readGuardianship,
  type Family,
} from '../support/family';
import { createDevice } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';
import { buildPairingRequest } from '../support/pairingRequest';
import { findPathsContaining } from '../support/readDatabase';
import { addWatchHistory } from '../support/watchHistory';

const dependencies = setUpDependencies();
const { auth, firestore } = dependencies;

let family: Family;

beforeEach(async () => {
  family = await createFamily(dependencies);
});

function deleteUser(userId: string) {
  return deleteAccount(dependencies, buildInvocation(userId));
}

describe('any account', () => {
  it('loses its Auth user', async () => {
    await auth.createUser({ uid: 'kim' });

    await deleteUser('kim');

    await expectErrorCode(auth.getUser('kim'), 'auth/user-not-found');
  });

  it('leaves no user document or push token', async () => {
    await firestore.doc('users/kim/pushTokens/1').set({});

    await deleteUser('kim');

    expect(await findPathsContaining(dependencies, 'users/kim')).toEqual([]);
  });

  it('leaves no unverified phone number', async () => {
    const phoneE164 = '+15415550199';
    await requestPhoneCode(dependencies, buildInvocation('kim', { phoneE164 }));

    await deleteUser('kim');

    expect(await findPathsContaining(dependencies, phoneE164)).toEqual([]);
  });

  it('leaves no access request', async () => {
    await requestAccess(
      dependencies,
      buildInvocation('kim', { imei: family.imei, relationship: 'Aunt' }),
    );

    await deleteUser('kim');

    expect(await findPathsContaining(dependencies, 'kim@')).toEqual([]);
  });

  it('leaves no pending claim', async () => {
    const { imei } = await createDevice(dependencies);
    const { watchId } = await pairWatch(
      dependencies,
      buildInvocation('kim', buildPairingRequest(imei)),
    );

    await deleteUser('kim');

    expect(await findPathsContaining(dependencies, watchId)).toEqual([]);
  });
});

describe('a primary guardian', () => {
  it('leaves no document that refers to the watch', async () => {
    await addWatchHistory(dependencies, family);

    await deleteUser('sam');

    expect(await findPathsContaining(dependencies, family.watchId)).toEqual([]);
  });

  it('has the co-guardian told by e-mail', async () => {
    await deleteUser('sam');

    expect(dependencies.mailer.emails).toMatchObject([
      { to: 'alex@example.com', subject: 'Mia’s watch was unpaired' },
    ]);
  });

  it('leaves the watch to the successor after a transfer', async () => {
    await transferPrimaryRole(
      dependencies,
      buildInvocation('sam', { watchId: family.watchId, userId: 'alex' }),
    );

    await deleteUser('sam');

    expect(await readGuardianship(family, 'alex')).toMatchObject({
      role: 'primary',
      state: 'active',
      invitedByName: null,
    });
  });
});

describe('a co-guardian', () => {
  it.each([
    ['phone number', '+15415550163'],
    ['e-mail address', 'alex@example.com'],
    ['message, clip or command', 'byAlex'],
  ])('leaves no %s', async (_, text) => {
    await addWatchHistory(dependencies, family);

    await deleteUser('alex');

    expect(await findPathsContaining(dependencies, text)).toEqual([]);
  });

  it('keeps the other guardians’ messages and the child’s photo', async () => {
    const { watchRef } = family;
    const messageRef = await watchRef
      .collection('messages')
      .add({ senderUserId: 'sam' });
    const photoRef = await watchRef
      .collection('media')
      .add({ ownerId: 'alex', kind: 'photo' });

    await deleteUser('alex');

    expect((await messageRef.get()).exists).toBe(true);
    expect((await photoRef.get()).exists).toBe(true);
  });

  it('passes their geofences to the primary', async () => {
    const geofenceRef = await family.watchRef
      .collection('geofences')
      .add({ ownerId: 'alex' });

    await deleteUser('alex');

    expect((await geofenceRef.get()).get('ownerId')).toBe('sam');
  });

  it('is recorded as having left', async () => {
    await deleteUser('alex');

    expect(await readAuditEvents(family)).toMatchObject([
      { type: 'guardian_left', actorLabel: 'Dad' },
    ]);
  });
});
