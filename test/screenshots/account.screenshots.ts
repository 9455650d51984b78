import { expectHidden, expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton, getTextbox } from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { waitForVerificationCode } from '../support/fixtures/inbox';
import { createUser, generatePhoneNumber } from '../support/fixtures/users';
import { addGuardian, createBoundWatch } from '../support/fixtures/watches';

it('name and phone number', async () => {
  const phoneE164 = generatePhoneNumber();
  const page = await openApp({ user: await createUser({ phoneE164: null }) });
  await page.getByRole('tab', { name: 'Account' }).click();
  await captureState(page, 'account/no-phone');

  await getButton(page, /^Add your phone number/).click();
  await captureState(page, 'account/phone-number');
  await getTextbox(page, 'Your mobile number').fill(phoneE164);
  await getButton(page, 'Text me a code').click();
  await expectVisible(page.getByText('Check your texts'));
  await captureState(page, 'account/phone-code');

  await getTextbox(page, '6-digit code').fill(
    await waitForVerificationCode(phoneE164),
  );
  await page.getByRole('switch', { name: 'Messages' }).click();
  await expectHidden(page.getByText('Your number is verified'));
  await captureState(page, 'account/verified', { includesSmallPhone: true });
  await getButton(page, 'Edit your name').click();
  await captureState(page, 'account/edit-name');
});

it('sign-out with an unsent message', async () => {
  const user = await createUser();
  await createBoundWatch(user);
  const page = await openApp({ user });
  await getButton(page, /^Mia,/).click();
  await getButton(page, 'Message').click();
  await setAirplaneMode(page, true);
  await getButton(page, /Call me/).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Sign out').click();
  await expectVisible(page.getByText('1 unsent message will be deleted'));
  await captureState(page, 'account/sign-out');
});

it('account deletion', async () => {
  const user = await createUser();
  await addGuardian(
    await createBoundWatch(user),
    await createUser({ displayName: 'Alex' }),
  );
  await createBoundWatch(user, { nickname: 'Leo', avatarId: 'bear' });
  const page = await openApp({ user });
  await page.getByRole('tab', { name: 'Account' }).click();
  await getButton(page, 'Delete account').click();
  await expectVisible(getButton(page, 'Hand over to Dad'));
  await captureState(page, 'account/delete');

  await getButton(page, 'Delete my account').click();
  await captureState(page, 'account/delete-confirmation', {
    includesSmallPhone: true,
  });
  await getButton(page, 'Delete for good').click();
  await expectVisible(page.getByText('Your account has been deleted'));
  await captureState(page, 'account/deleted');
});
