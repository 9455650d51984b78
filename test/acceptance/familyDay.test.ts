import type { Page } from 'playwright-core';
import { TOWN } from '../../dev/town/coordinates';
import { expectVisible } from '../support/browser/assertions';
import {
  fillChildDetails,
  getButton,
  getTextbox,
  openPairing,
} from '../support/browser/controls';
import { getMessageRow, sendText } from '../support/browser/messages';
import { openApp } from '../support/browser/openApp';
import { scanQrCode, waitForNotification } from '../support/browser/phone';
import {
  listCaughtMessages,
  waitForVerificationCode,
} from '../support/fixtures/inbox';
import { generateEmail } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { startWatch } from '../support/fixtures/watchApi';
import { provisionWatch } from '../support/fixtures/watches';

async function signUp(email: string, displayName: string) {
  const page = await openApp();
  const messageCount = (await listCaughtMessages(email)).length;
  await getTextbox(page, 'Email address').fill(email);
  await getButton(page, 'Sign in').click();
  await getTextbox(page, '6-digit code').fill(
    await waitForVerificationCode(email, messageCount),
  );
  await getTextbox(page, 'Your name').fill(displayName);
  await getButton(page, 'Continue').click();
  return page;
}

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

it('two new guardians go from sign-up through a school day to unpairing', async () => {
  const device = await provisionWatch();
  const watch = startWatch(device, { position: TOWN.home });
  const dadEmail = generateEmail();

  const momPage = await signUp(generateEmail(), 'Sam');
  await openPairing(momPage);
  await scanQrCode(momPage, device.pairingUri);
  await fillChildDetails(momPage);
  await pressButtons(momPage, 'Save', 'Settings', 'Invite, 1 of 5');
  await getTextbox(momPage, 'Their email address').fill(dadEmail);
  await momPage.getByRole('radio', { name: 'Dad' }).click();
  await getButton(momPage, 'Send invitation').click();
  await expectVisible(getButton(momPage, 'Unpair watch'));
  const dadPage = await signUp(dadEmail, 'Alex');
  await pressButtons(dadPage, 'Accept', /^Mia,/);

  await pressButtons(momPage, 'Back', 'Fences', 'Add a fence');
  await getTextbox(momPage, 'Name').fill('Home');
  await getButton(momPage, 'Save').click();
  await expectVisible(dadPage.getByText('Mia is at Home'));
  await getButton(dadPage, 'Refresh location').click();
  await expectVisible(momPage.getByText('Mia is here'));

  await getButton(dadPage, 'Message').click();
  await sendText(dadPage, 'Have a good day!');
  await expectVisible(getMessageRow(dadPage, /Have a good day!.*Delivered/));
  // The server keeps one fix per second.
  const refreshTime = Date.now();
  await waitUntil(() => Date.now() > refreshTime + 1000);
  watch.setPosition(TOWN.library);
  await waitForNotification(momPage, /Mia left Home/);

  watch.pressSosKey();
  await pressButtons(dadPage, 'Acknowledge');
  await expectVisible(momPage.getByText('Acknowledged by Dad'));

  await pressButtons(momPage, 'Close', 'Back', 'Track', 'Play', 'Back');
  await pressButtons(momPage, 'Settings', 'Unpair watch', 'Unpair and delete');
  await expectVisible(momPage.getByRole('heading', { name: 'No watch yet' }));
  await expectVisible(dadPage.getByRole('heading', { name: 'No watch yet' }));
});
