import { getUserId } from '../../../functions/src/account/userId';
import { inviteGuardian } from '../../../functions/src/family/inviteGuardian';
import { removeGuardian } from '../../../functions/src/family/removeGuardian';
import { respondToInvitation } from '../../../functions/src/family/respondToInvitation';
import { queryActiveGuardianships } from '../../../functions/src/runtime/references';
import { setUpDependencies } from '../support/dependencies';
import { expectFailure } from '../support/expectFailure';
import {
  createFamily,
  readAuditEvents,
  readGuardianship,
  type Family,
} from '../support/family';
import { addGuardian, createUser } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';

const dependencies = setUpDependencies();

const EMAIL = 'rosa@example.com';
const INVITEE_ID = getUserId(EMAIL);

let family: Family;

beforeEach(async () => {
  family = await createFamily(dependencies);
});

function sendInvitation(email = EMAIL) {
  const request = { watchId: family.watchId, email, relationship: 'Grandma' };
  return inviteGuardian(dependencies, buildInvocation('sam', request));
}

function sendResponse(isAccepted: boolean, userId = INVITEE_ID) {
  const request = { watchId: family.watchId, isAccepted };
  return respondToInvitation(dependencies, buildInvocation(userId, request));
}

function createInvitee() {
  return createUser(dependencies, {
    authSubject: INVITEE_ID,
    email: EMAIL,
    displayName: 'Rosa',
    phoneE164: '+15415550199',
  });
}

async function addActiveGuardians(guardianCount: number) {
  for (let index = 0; index < guardianCount; index++) {
    await addGuardian(dependencies, family.watchId);
  }
}

describe('inviteGuardian', () => {
  it('invites an address that has no account', async () => {
    await sendInvitation(' Rosa@Example.com ');

    expect(await readGuardianship(family, INVITEE_ID)).toMatchObject({
      role: 'co',
      state: 'invited',
      email: EMAIL,
      watchNickname: 'Mia',
      invitedByName: 'Sam',
    });
  });

  it('tells the invitee that guardians share the history and Listen', async () => {
    await sendInvitation();

    expect(dependencies.mailer.emails).toEqual([
      {
        to: EMAIL,
        subject: 'Sam invited you to Mia’s watch',
        text: expect.stringMatching(/location history.*Listen/),
      },
    ]);
  });

  it('does not reveal the profile of an existing account', async () => {
    await createInvitee();

    await sendInvitation();

    expect(await readGuardianship(family, INVITEE_ID)).toMatchObject({
      displayName: '',
      phoneE164: null,
    });
  });

  it('invites a removed guardian again', async () => {
    await addGuardian(dependencies, family.watchId, {
      userId: await createInvitee(),
      state: 'removed',
    });

    await sendInvitation();

    expect(await readGuardianship(family, INVITEE_ID)).toMatchObject({
      state: 'invited',
    });
  });

  it('refuses an address that is already invited', async () => {
    await sendInvitation();

    await expectFailure(sendInvitation(), 'already_invited');
  });

  it('refuses an active guardian', async () => {
    await addGuardian(dependencies, family.watchId, {
      userId: await createInvitee(),
    });

    await expectFailure(sendInvitation(), 'already_guardian');
  });

  it('refuses while the watch has 5 active guardians', async () => {
    await addActiveGuardians(3);

    await expectFailure(sendInvitation(), 'guardian_limit_reached');
  });

  it('sends at most 10 invitations an hour', async () => {
    for (let index = 0; index < 10; index++) {
      await sendInvitation(`guest${index}@example.com`);
    }

    await expectFailure(sendInvitation(), 'rate_limited');
  });
});

describe('respondToInvitation', () => {
  beforeEach(async () => {
    await sendInvitation();
    await createInvitee();
  });

  it('makes the invitee an active co-guardian', async () => {
    await sendResponse(true);

    expect(await readGuardianship(family, INVITEE_ID)).toMatchObject({
      role: 'co',
      state: 'active',
      displayName: 'Rosa',
      phoneE164: '+15415550199',
    });
  });

  it('records who joined', async () => {
    await sendResponse(true);

    expect(await readAuditEvents(family)).toMatchObject([
      { type: 'guardian_joined', actorLabel: 'Grandma' },
    ]);
  });

  it('refuses an invitation that was declined', async () => {
    await sendResponse(false);

    await expectFailure(sendResponse(true), 'invitation_not_found');
  });

  it('refuses an invitation that was cancelled', async () => {
    const request = { watchId: family.watchId, userId: INVITEE_ID };
    await removeGuardian(dependencies, buildInvocation('sam', request));

    await expectFailure(sendResponse(true), 'invitation_not_found');
  });

  it('keeps to 5 active guardians under concurrent accepts', async () => {
    await addActiveGuardians(2);
    await addGuardian(dependencies, family.watchId, {
      userId: 'kim',
      state: 'invited',
    });

    const results = await Promise.allSettled([
      sendResponse(true),
      sendResponse(true, 'kim'),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      [{ reason: { details: { reason: 'guardian_limit_reached' } } }],
    );
    expect((await queryActiveGuardianships(family.watchRef).get()).size).toBe(
      5,
    );
  });
});
