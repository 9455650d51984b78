import { requestPhoneCode } from '../../../functions/src/account/requestPhoneCode';
import { verifyPhoneCode } from '../../../functions/src/account/verifyPhoneCode';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies } from '../support/dependencies';
import { expectFailure } from '../support/expectFailure';
import { createUser } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';

const dependencies = setUpDependencies();

let userId: string;

beforeEach(async () => {
  userId = await createUser(dependencies);
});

/** Returns the code from the SMS. */
async function requestCode(phoneE164: string, callerId = userId) {
  await requestPhoneCode(
    dependencies,
    buildInvocation(callerId, { phoneE164 }),
  );
  return dependencies.mailer.smsMessages.at(-1)!.text.match(/\d{6}/)![0];
}

function verifyCode(code: string, callerId = userId) {
  return verifyPhoneCode(dependencies, buildInvocation(callerId, { code }));
}

async function getStoredNumber() {
  const user = await dependencies.firestore.doc(`users/${userId}`).get();
  return user.get('phoneE164');
}

it('sends the code by SMS to the number in E.164', async () => {
  await requestCode('+44 (0)20 7946 0958');

  expect(dependencies.mailer.smsMessages).toMatchObject([
    { phoneE164: '+442079460958' },
  ]);
});

it('stores the number once its code is verified', async () => {
  await verifyCode(await requestCode('+15415550117'));

  expect(await getStoredNumber()).toBe('+15415550117');
});

it('keeps the verified number while a new one is unverified', async () => {
  await verifyCode(await requestCode('+15415550117'));

  await requestCode('+15415550163');

  expect(await getStoredNumber()).toBe('+15415550117');
});

it('refuses the code of another user', async () => {
  const code = await requestCode('+15415550117');

  await expectFailure(
    verifyCode(code, await createUser(dependencies)),
    'code_expired',
  );
});

it('sends at most 5 codes an hour for one user', async () => {
  for (let index = 0; index < 5; index++) {
    await requestCode(`+1541555011${index}`);
  }

  await expectFailure(requestCode('+15415550163'), 'rate_limited');
});

it('sends at most 5 codes an hour to one number', async () => {
  for (let index = 0; index < 5; index++) {
    await requestCode('+15415550117', await createUser(dependencies));
  }

  await expectFailure(requestCode('+15415550117'), 'rate_limited');
});

it('fails with code_send_failed when SMTP refuses the SMS', async () => {
  captureLogs();
  dependencies.mailer.beforeSend = () => Promise.reject(new Error('550'));

  await expectFailure(requestCode('+15415550117'), 'code_send_failed');
});
