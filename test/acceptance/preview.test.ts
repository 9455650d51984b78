import { expectVisible } from '../support/browser/assertions';
import { openApp, restartApp, WIDE_VIEWPORT } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { createUser } from '../support/fixtures/users';
import { startWatch } from '../support/fixtures/watchApi';
import { createBoundWatch } from '../support/fixtures/watches';

it('signs in with a test login from the panel', async () => {
  const user = await createUser();
  const page = await openApp({
    viewport: WIDE_VIEWPORT,
    panel: { logins: [{ ...user, description: 'Mom, primary' }] },
  });

  await page.getByRole('button', { name: 'Sign in as Sam' }).click();

  await expectVisible(
    page.frameLocator('iframe').getByRole('tab', { name: 'Account' }),
  );
});

it('lists the SOS text in the panel after the SOS key is held', async () => {
  const watch = await createBoundWatch(await createUser(), {
    nickname: 'Juniper',
  });
  const page = await openApp({
    viewport: WIDE_VIEWPORT,
    panel: { watches: { Juniper: startWatch(watch) } },
  });

  await page.getByRole('button', { name: 'Hold for SOS' }).hover();
  await page.mouse.down();

  await expectVisible(
    page
      .getByRole('region', { name: 'Mail and SMS' })
      .getByText('Juniper sent an SOS'),
  );
});

it('keeps airplane mode on after a restart', async () => {
  const page = await openApp({ phoneSettings: { showsPanelTab: true } });
  await setAirplaneMode(page, true);

  await restartApp(page);

  await page.getByRole('button', { name: 'Preview panel' }).click();
  await expectVisible(
    page.getByRole('switch', { name: 'Airplane mode', checked: true }),
  );
});
