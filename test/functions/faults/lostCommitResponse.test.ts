import { GrpcStatus, Transaction } from 'firebase-admin/firestore';
import { requestSignInCode } from '../../../functions/src/account/requestSignInCode';
import { verifySignInCode } from '../../../functions/src/account/verifySignInCode';
import { sendSosTest } from '../../../functions/src/alerts/sendSosTest';
import { unpairWatch } from '../../../functions/src/deletion/unpairWatch';
import { inviteGuardian } from '../../../functions/src/family/inviteGuardian';
import { transferPrimaryRole } from '../../../functions/src/family/transferPrimaryRole';
import { setUpDependencies } from '../support/dependencies';
import { createFamily, readAuditEvents } from '../support/family';
import { buildInvocation } from '../support/invocation';

const dependencies = setUpDependencies();

const EMAIL = 'rosa@example.com';

/** Makes the first commit of each later transaction reject with UNAVAILABLE after it is applied. */
function dropCommitResponses() {
  const { commit } = Transaction.prototype;
  const failedTransactions = new WeakSet();
  jest
    .spyOn(Transaction.prototype, 'commit')
    .mockImplementation(async function () {
      await commit.call(this);
      if (!failedTransactions.has(this)) {
        failedTransactions.add(this);
        throw Object.assign(new Error('Injected fault'), {
          code: GrpcStatus.UNAVAILABLE,
        });
      }
    });
}

afterEach(() => jest.restoreAllMocks());

it('sends one invitation', async () => {
  const { watchId } = await createFamily(dependencies);
  const request = { watchId, email: EMAIL, relationship: 'Grandma' };
  dropCommitResponses();

  await inviteGuardian(dependencies, buildInvocation('sam', request));

  expect(dependencies.mailer.emails).toMatchObject([{ to: EMAIL }]);
});

it('accepts a sign-in code', async () => {
  await requestSignInCode(
    dependencies,
    buildInvocation(null, { email: EMAIL }),
  );
  const [code] = dependencies.mailer.emails[0].text.match(/\d{6}/)!;
  dropCommitResponses();

  expect(
    await verifySignInCode(
      dependencies,
      buildInvocation(null, { email: EMAIL, code }),
    ),
  ).toEqual({ customToken: expect.any(String) });
});

it('transfers the primary role once', async () => {
  const family = await createFamily(dependencies);
  const request = { watchId: family.watchId, userId: 'alex' };
  dropCommitResponses();

  await transferPrimaryRole(dependencies, buildInvocation('sam', request));

  expect(await readAuditEvents(family)).toMatchObject([
    { type: 'primary_transferred' },
  ]);
});

it('sends one SOS test to each guardian', async () => {
  const { watchId } = await createFamily(dependencies);
  dropCommitResponses();

  await sendSosTest(dependencies, buildInvocation('sam', { watchId }));

  expect(dependencies.mailer.smsMessages).toHaveLength(2);
});

it('deletes an unpaired watch', async () => {
  const { watchId, watchRef } = await createFamily(dependencies);
  dropCommitResponses();

  await unpairWatch(dependencies, buildInvocation('sam', { watchId }));

  expect((await watchRef.get()).exists).toBe(false);
});
