import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { requestSignInCode } from '../../../functions/src/account/requestSignInCode';
import { getUserId } from '../../../functions/src/account/userId';
import { verifySignInCode } from '../../../functions/src/account/verifySignInCode';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies } from '../support/dependencies';
import { expectFailure } from '../support/expectFailure';
import { createUser } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';
import { findPathsContaining } from '../support/readDatabase';

const dependencies = setUpDependencies();

const EMAIL = 'sam@example.com';
const USER_ID = getUserId(EMAIL);
const userRef = dependencies.firestore.doc(`users/${USER_ID}`);

/** Returns the code from the e-mail. */
async function requestCode(email = EMAIL) {
  await requestSignInCode(dependencies, buildInvocation(null, { email }));
  return dependencies.mailer.emails.at(-1)!.text.match(/\d{6}/)![0];
}

function verifyCode(code: string, email = EMAIL) {
  return verifySignInCode(dependencies, buildInvocation(null, { email, code }));
}

function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function failAttempts(code: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(verifyCode(getIncorrectCode(code))).rejects.toThrow();
  }
}

describe('requestSignInCode', () => {
  it('sends the code to the normalized address', async () => {
    await requestCode(' Sam@Example.com ');

    expect(dependencies.mailer.emails).toMatchObject([{ to: EMAIL }]);
  });

  it('does not store the code in plain text', async () => {
    const code = await requestCode();

    expect(await findPathsContaining(dependencies, `"${code}"`)).toEqual([]);
  });

  it('creates no user', async () => {
    await requestCode();

    expect((await userRef.get()).exists).toBe(false);
  });

  it.each([
    [5, 'an hour', MINUTE_MS],
    [10, 'a day', HOUR_MS],
  ])(
    'sends an address at most %i codes in %s',
    async (codeCount, _, intervalMs) => {
      for (let index = 0; index < codeCount; index++) {
        await requestCode();
        dependencies.advanceTime(intervalMs);
      }

      await expectFailure(requestCode('SAM@example.com'), 'rate_limited');
    },
  );

  describe('when SMTP refuses the e-mail', () => {
    let logEntries: object[];

    beforeEach(() => {
      logEntries = captureLogs();
      dependencies.mailer.beforeSend = () =>
        Promise.reject(new Error(`550 ${EMAIL}`));
    });

    it('fails with code_send_failed', async () => {
      await expectFailure(requestCode(), 'code_send_failed');
    });

    it('logs the failure without the address', async () => {
      await expect(requestCode()).rejects.toThrow();

      expect(logEntries).toMatchObject([{ severity: 'ERROR' }]);
      expect(JSON.stringify(logEntries)).not.toContain(EMAIL);
    });
  });
});

describe('verifySignInCode', () => {
  it('returns a custom token for the uid of the address', async () => {
    const { customToken } = await verifyCode(await requestCode());

    const claims = Buffer.from(customToken.split('.')[1], 'base64url');
    expect(JSON.parse(claims.toString()).uid).toBe(USER_ID);
  });

  it('creates the user at the first sign-in', async () => {
    await verifyCode(await requestCode());

    expect((await userRef.get()).data()).toMatchObject({
      authSubject: USER_ID,
      email: EMAIL,
      displayName: '',
      phoneE164: null,
    });
  });

  it('keeps the profile of a returning user', async () => {
    await createUser(dependencies, {
      authSubject: USER_ID,
      displayName: 'Sam',
    });

    await verifyCode(await requestCode());

    expect((await userRef.get()).get('displayName')).toBe('Sam');
  });

  it('accepts a spaced code and a differently cased address', async () => {
    const code = await requestCode();

    await verifyCode(
      `${code.slice(0, 3)} ${code.slice(3)}`,
      ' Sam@Example.com ',
    );

    expect((await userRef.get()).exists).toBe(true);
  });

  it('refuses an incorrect code', async () => {
    const code = await requestCode();

    await expectFailure(verifyCode(getIncorrectCode(code)), 'code_incorrect');
  });

  it('refuses the code of another address', async () => {
    const code = await requestCode('alex@example.com');

    await expectFailure(verifyCode(code), 'code_expired');
  });

  it('refuses a used code', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expectFailure(verifyCode(code), 'code_expired');
  });

  it('refuses a code after 10 min', async () => {
    const code = await requestCode();
    dependencies.advanceTime(10 * MINUTE_MS);

    await expectFailure(verifyCode(code), 'code_expired');
  });

  it('accepts the correct code at the fifth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 4);

    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });

  it('refuses the correct code at the sixth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 5);

    await expectFailure(verifyCode(code), 'code_attempts_exceeded');
  });

  it('accepts a new code after too many attempts', async () => {
    await failAttempts(await requestCode(), 5);

    await expect(verifyCode(await requestCode())).resolves.toHaveProperty(
      'customToken',
    );
  });
});
