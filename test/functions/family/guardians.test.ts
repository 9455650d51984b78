import { removeGuardian } from '../../../functions/src/family/removeGuardian';
import { syncGuardianProfile } from '../../../functions/src/family/syncGuardianProfile';
import { transferPrimaryRole } from '../../../functions/src/family/transferPrimaryRole';
import { setUpDependencies } from '../support/dependencies';
import { expectErrorCode } from '../support/expectFailure';
import {
  createFamily,
  readAuditEvents,
  readGuardianship,
  type Family,
} from '../support/family';
import { addGuardian } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';

const dependencies = setUpDependencies();
const { firestore } = dependencies;

let family: Family;

beforeEach(async () => {
  family = await createFamily(dependencies);
});

function removeUser(callerId: string, userId: string) {
  return removeGuardian(
    dependencies,
    buildInvocation(callerId, { watchId: family.watchId, userId }),
  );
}

describe('removeGuardian', () => {
  it('marks the guardianship as removed and clears its phone number', async () => {
    await removeUser('sam', 'alex');

    expect(await readGuardianship(family, 'alex')).toMatchObject({
      state: 'removed',
      phoneE164: null,
    });
  });

  it('deletes the guardian’s push messages about that watch only', async () => {
    const pushMessages = firestore.collection('users/alex/pushMessages');
    await pushMessages.doc('mia').set({ watchId: family.watchId });
    await pushMessages.doc('leo').set({ watchId: 'leo' });

    await removeUser('sam', 'alex');

    expect((await pushMessages.get()).docs.map(({ id }) => id)).toEqual([
      'leo',
    ]);
  });

  it('passes the guardian’s geofences to the primary', async () => {
    const geofenceRef = await family.watchRef
      .collection('geofences')
      .add({ ownerId: 'alex' });

    await removeUser('alex', 'alex');

    expect((await geofenceRef.get()).get('ownerId')).toBe('sam');
  });

  it('e-mails the removed guardian once for a repeated removal', async () => {
    await removeUser('sam', 'alex');
    await removeUser('sam', 'alex');

    expect(dependencies.mailer.emails).toEqual([
      {
        to: 'alex@example.com',
        subject: 'You’re no longer a guardian of Mia',
        text: expect.stringContaining('not even for an SOS'),
      },
    ]);
  });

  it.each([
    [
      'sam',
      { type: 'guardian_removed', actorLabel: 'Mom', subjectLabel: 'Dad' },
    ],
    ['alex', { type: 'guardian_left', actorLabel: 'Dad', subjectLabel: null }],
  ])('records a removal by %s as %j', async (callerId, expectedEvent) => {
    await removeUser(callerId, 'alex');

    expect(await readAuditEvents(family)).toMatchObject([expectedEvent]);
  });

  it('does not let the primary leave', async () => {
    await expectErrorCode(removeUser('sam', 'sam'), 'failed-precondition');
  });
});

describe('transferPrimaryRole', () => {
  function transferRole(userId: string) {
    return transferPrimaryRole(
      dependencies,
      buildInvocation('sam', { watchId: family.watchId, userId }),
    );
  }

  it('swaps the roles', async () => {
    await transferRole('alex');

    expect(await readGuardianship(family, 'sam')).toMatchObject({ role: 'co' });
    expect(await readGuardianship(family, 'alex')).toMatchObject({
      role: 'primary',
    });
  });

  it('records the transfer', async () => {
    await transferRole('alex');

    expect(await readAuditEvents(family)).toMatchObject([
      { type: 'primary_transferred', actorLabel: 'Mom', subjectLabel: 'Dad' },
    ]);
  });

  it.each(['invited', 'removed'] as const)(
    'refuses a successor who is %s',
    async state => {
      await addGuardian(dependencies, family.watchId, { userId: 'kim', state });

      await expectErrorCode(transferRole('kim'), 'failed-precondition');
    },
  );

  it('keeps one primary under concurrent transfers', async () => {
    await addGuardian(dependencies, family.watchId, { userId: 'kim' });

    await Promise.allSettled([transferRole('alex'), transferRole('kim')]);

    const { docs } = await firestore
      .collection('guardianships')
      .where('role', '==', 'primary')
      .get();
    expect(docs.map(row => row.get('userId'))).toEqual([
      expect.stringMatching(/alex|kim/),
    ]);
  });
});

describe('syncGuardianProfile', () => {
  const PROFILE = { displayName: 'Alexander', phoneE164: '+15415550199' };

  beforeEach(() => firestore.doc('users/alex').update(PROFILE));

  it('copies the current profile, not that of an outdated event', async () => {
    await syncGuardianProfile(
      dependencies,
      'alex',
      { displayName: 'Alex' },
      { displayName: 'Al' },
    );

    expect(await readGuardianship(family, 'alex')).toMatchObject(PROFILE);
  });

  it('writes nothing for an event that changed neither field', async () => {
    await syncGuardianProfile(dependencies, 'alex', PROFILE, PROFILE);

    expect(await readGuardianship(family, 'alex')).toMatchObject({
      displayName: 'Alex',
    });
  });

  it('does not reveal a new number to a family that the user left', async () => {
    await removeUser('alex', 'alex');

    await syncGuardianProfile(dependencies, 'alex', {}, PROFILE);

    expect(await readGuardianship(family, 'alex')).toMatchObject({
      phoneE164: null,
    });
  });
});
