import type { Page } from 'playwright-core';
import { expectHidden, expectVisible } from '../support/browser/assertions';
import { getButton, getTextbox } from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import { openSettings } from '../support/browser/settings';
import { createFamily } from '../support/fixtures/family';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { createBoundWatch } from '../support/fixtures/watches';

function getStoredWatchIds(page: Page) {
  return page.evaluate(() => {
    const { watches } = JSON.parse(localStorage.getItem('persist:pipit')!);
    return Object.keys(JSON.parse(watches).entries);
  });
}

it('11. Co-guardian limits: Unpair and Invite are hidden', async () => {
  const { coGuardian } = await createFamily();

  const page = await openSettings({ user: coGuardian });

  await expectVisible(getButton(page, 'Leave this family'));
  await expectHidden(getButton(page, /Unpair/));
  await expectHidden(getButton(page, /Invite/));
});

it('an invited guardian gets the watch on accepting and loses it on removal', async () => {
  const [primary, invitee] = await Promise.all([createUser(), createUser()]);
  const { watchId } = await createBoundWatch(primary);
  const primaryPage = await openSettings({ user: primary });
  const inviteePage = await openApp({ user: invitee });

  await getButton(primaryPage, 'Invite, 1 of 5').click();
  await getTextbox(primaryPage, 'Their email address').fill(invitee.email);
  await primaryPage.getByRole('radio', { name: 'Dad' }).click();
  await getButton(primaryPage, 'Send invitation').click();

  await getButton(inviteePage, 'Accept').click();
  await getButton(inviteePage, /^Mia,/).click();
  await getButton(inviteePage, 'Settings').click();
  await expectVisible(inviteePage.getByText('Dad (you)'));
  expect(await getStoredWatchIds(inviteePage)).toEqual([watchId]);

  await getButton(primaryPage, 'Dad, Co-guardian').click();
  await getButton(primaryPage, 'Remove guardian').click();
  await getButton(primaryPage, 'Remove').click();

  await expectVisible(
    inviteePage.getByRole('heading', { name: 'No watch yet' }),
  );
  await waitUntil(
    async () => (await getStoredWatchIds(inviteePage)).length === 0,
  );
});

it('unpairing deletes the watch and returns to the empty Watch list', async () => {
  const { primary, watch } = await createFamily();
  const page = await openSettings({ user: primary });

  await getButton(page, 'Unpair watch').click();
  await getButton(page, 'Unpair and delete').click();

  await expectVisible(page.getByRole('heading', { name: 'No watch yet' }));
  await waitUntil(async () => !(await watch.watchRef.get()).exists);
});
