import { ACCOUNT_CALLABLE_HANDLERS as handlers } from '../../../functions/src/accountFunctions';
import {
  buildRequests,
  type AccountCallableName,
} from '../support/accountRequests';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { expectErrorCode } from '../support/expectFailure';
import { createFamily, type Family } from '../support/family';
import { addGuardian, createBoundWatch } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';

const dependencies = setUpDependencies();

const PUBLIC_CALLABLES = ['requestSignInCode', 'verifySignInCode'];

describe.each(
  Object.entries(handlers).filter(([name]) => !PUBLIC_CALLABLES.includes(name)),
)('%s', (_, handler) => {
  it('refuses a signed-out caller', async () => {
    await expectErrorCode(
      handler(dependencies, buildInvocation(null)),
      'unauthenticated',
    );
  });

  it('refuses a session of another sign-in provider', async () => {
    const auth = {
      uid: 'sam',
      token: { firebase: { sign_in_provider: 'password' } },
    };

    await expectErrorCode(
      handler(dependencies, { auth, data: {} }),
      'unauthenticated',
    );
  });
});

it('getServerTime answers any signed-in caller', async () => {
  expect(
    await handlers.getServerTime(dependencies, buildInvocation('kim')),
  ).toEqual({ serverTime: START_TIME });
});

describe('with a bound watch', () => {
  let family: Family;

  beforeEach(async () => {
    family = await createFamily(dependencies);
  });

  function callHandler(name: AccountCallableName, callerId: string) {
    return handlers[name](
      dependencies,
      buildInvocation(callerId, buildRequests(family)[name]),
    );
  }

  it.each([
    'requestPhoneCode',
    'deleteAccount',
    'pairWatch',
    'requestAccess',
    'respondToInvitation',
  ] as const)('%s refuses the session of a deleted account', async name => {
    await callHandler('deleteAccount', 'kim');

    await expectErrorCode(callHandler(name, 'kim'), 'unauthenticated');
  });

  describe('and an access request by `kim`', () => {
    const CALLER_FACTORIES = {
      co: () => addGuardian(dependencies, family.watchId),
      invited: () =>
        addGuardian(dependencies, family.watchId, { state: 'invited' }),
      removed: () =>
        addGuardian(dependencies, family.watchId, { state: 'removed' }),
      otherPrimary: async () =>
        (await createBoundWatch(dependencies)).primaryId,
      requester: async () => 'kim',
    };
    const NON_GUARDIANS = [
      'invited',
      'removed',
      'otherPrimary',
      'requester',
    ] as const;

    beforeEach(() => callHandler('requestAccess', 'kim'));

    describe.each([
      ['unpairWatch', 'permission-denied', ['co', ...NON_GUARDIANS]],
      ['inviteGuardian', 'permission-denied', ['co', ...NON_GUARDIANS]],
      ['removeGuardian', 'permission-denied', ['co', ...NON_GUARDIANS]],
      ['transferPrimaryRole', 'permission-denied', ['co', ...NON_GUARDIANS]],
      ['respondToAccessRequest', 'permission-denied', ['co', ...NON_GUARDIANS]],
      ['createVoiceClipUrl', 'permission-denied', NON_GUARDIANS],
      ['respondToInvitation', 'not-found', ['removed', 'requester']],
      ['cancelAccessRequest', 'not-found', ['co', 'otherPrimary']],
    ] as const)('%s fails with %s', (name, expectedCode, roles) => {
      it.each(roles)('for the role %s', async role => {
        const callerId = await CALLER_FACTORIES[role]();

        await expectErrorCode(callHandler(name, callerId), expectedCode);
      });
    });
  });
});
