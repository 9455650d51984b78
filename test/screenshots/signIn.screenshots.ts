import { Timestamp } from 'firebase-admin/firestore';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton, getTextbox } from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import { waitForVerificationCode } from '../support/fixtures/inbox';
import { generateEmail } from '../support/fixtures/users';
import { firestore } from '../support/fixtures/admin';
import { getCodeRef } from '../../functions/src/account/verificationCodes';
import { getUserId } from '../../functions/src/account/userId';

async function openCodeEntry() {
  const email = generateEmail();
  const page = await openApp();
  await getTextbox(page, 'Email address').fill(email);
  await getButton(page, 'Sign in').click();
  const code = await waitForVerificationCode(email);
  return {
    page,
    email,
    code,
    wrongCode: code.startsWith('1') ? '222222' : '111111',
  };
}

it('welcome and its timeout', async () => {
  const page = await openApp();
  await expectVisible(getButton(page, 'Sign in'));
  await captureState(page, 'sign-in/welcome', { includesSmallPhone: true });

  await page.route('**/requestSignInCode', () => {});
  await getTextbox(page, 'Email address').fill('sam@example.com');
  await getButton(page, 'Sign in').click();
  await captureState(page, 'sign-in/pending');
  await expectVisible(page.getByText('That took too long'));
  await captureState(page, 'sign-in/timeout');
});

it('code entry and first name', async () => {
  const { page, code } = await openCodeEntry();
  await getTextbox(page, '6-digit code').fill(code.slice(0, 3));
  await captureState(page, 'sign-in/code', { includesSmallPhone: true });

  await getTextbox(page, '6-digit code').fill(code);
  await expectVisible(page.getByText('Welcome to Pipit'));
  await captureState(page, 'sign-in/first-name');
});

it('wrong code and too many attempts', async () => {
  const { page, wrongCode } = await openCodeEntry();
  await getTextbox(page, '6-digit code').fill(wrongCode);
  await expectVisible(page.getByText('That code isn’t right'));
  await captureState(page, 'sign-in/wrong-code');

  for (let attemptCount = 1; attemptCount <= 5; attemptCount++) {
    await getTextbox(page, '6-digit code').fill(wrongCode);
    await expectVisible(page.getByRole('alert'));
  }
  await expectVisible(page.getByText('Too many wrong tries'));
  await captureState(page, 'sign-in/too-many-attempts');
});

it('expired code', async () => {
  const { page, email, code } = await openCodeEntry();
  await getCodeRef(firestore, 'signIn', getUserId(email)).update({
    expiresAt: Timestamp.fromMillis(0),
  });
  await getTextbox(page, '6-digit code').fill(code);
  await expectVisible(page.getByText('That code has expired'));
  await captureState(page, 'sign-in/expired-code');
});
