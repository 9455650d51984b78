import { cancelAccessRequest } from '../../../functions/src/family/cancelAccessRequest';
import { requestAccess } from '../../../functions/src/family/requestAccess';
import { respondToAccessRequest } from '../../../functions/src/family/respondToAccessRequest';
import { setUpDependencies } from '../support/dependencies';
import { expectFailure } from '../support/expectFailure';
import { createFamily, readGuardianship, type Family } from '../support/family';
import { addGuardian, createDevice } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';
import { readDocument } from '../support/readDatabase';

const dependencies = setUpDependencies();

let family: Family;
let requestId: string;

beforeEach(async () => {
  family = await createFamily(dependencies);
  requestId = `${family.watchId}_kim`;
});

function sendRequest(userId = 'kim', imei = family.imei) {
  return requestAccess(
    dependencies,
    buildInvocation(userId, { imei, relationship: 'Aunt' }),
  );
}

function sendResponse(isApproved: boolean) {
  return respondToAccessRequest(
    dependencies,
    buildInvocation('sam', { requestId, isApproved }),
  );
}

function readRequest() {
  return readDocument(dependencies, `accessRequests/${requestId}`);
}

describe('requestAccess', () => {
  it('stores a request that holds nothing about the child', async () => {
    await sendRequest();

    expect(await readRequest()).toEqual({
      watchId: family.watchId,
      imei: family.imei,
      requesterId: 'kim',
      requesterName: 'Kim',
      requesterEmail: 'kim@example.com',
      relationship: 'Aunt',
      state: 'pending',
      createdAt: expect.anything(),
    });
  });

  it('e-mails the primary once for a repeated request', async () => {
    await sendRequest();
    await sendRequest();

    expect(dependencies.mailer.emails).toMatchObject([
      { to: 'sam@example.com', subject: 'Kim asked to join Mia’s watch' },
    ]);
  });

  it('refuses an active guardian', async () => {
    await expectFailure(sendRequest('alex'), 'already_guardian');
  });

  it('refuses a watch that is not bound', async () => {
    const { imei } = await createDevice(dependencies);

    await expectFailure(sendRequest('kim', imei), 'watch_unknown');
  });

  it('allows at most 3 requests an hour', async () => {
    for (let index = 0; index < 3; index++) {
      await sendRequest();
    }

    await expectFailure(sendRequest(), 'rate_limited');
  });
});

describe('a pending request', () => {
  beforeEach(() => sendRequest());

  it('becomes an active co-guardianship when approved', async () => {
    await sendResponse(true);

    expect(await readRequest()).toBeUndefined();
    expect(await readGuardianship(family, 'kim')).toMatchObject({
      role: 'co',
      state: 'active',
      relationship: 'Aunt',
    });
  });

  it('e-mails the requester when approved', async () => {
    await sendResponse(true);

    expect(dependencies.mailer.emails.at(-1)).toMatchObject({
      to: 'kim@example.com',
      subject: 'You’re now a guardian of Mia',
    });
  });

  it('gives no access when declined', async () => {
    await sendResponse(false);

    expect(await readRequest()).toMatchObject({ state: 'declined' });
    expect(await readGuardianship(family, 'kim')).toBeUndefined();
  });

  it('cannot be approved after the requester cancelled it', async () => {
    await cancelAccessRequest(
      dependencies,
      buildInvocation('kim', { requestId }),
    );

    await expectFailure(sendResponse(true), 'access_request_not_found');
  });

  it('cannot be approved while the watch has 5 active guardians', async () => {
    for (let index = 0; index < 3; index++) {
      await addGuardian(dependencies, family.watchId);
    }

    await expectFailure(sendResponse(true), 'guardian_limit_reached');
  });
});
