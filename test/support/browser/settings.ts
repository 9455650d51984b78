import { expectVisible } from './assertions';
import { getButton } from './controls';
import { openApp } from './openApp';

/** Opens Watch settings of the user's only watch. */
export async function openSettings(options: Parameters<typeof openApp>[0]) {
  const page = await openApp(options);
  await getButton(page, /Battery \d+%/).click();
  await getButton(page, 'Settings').click();
  await expectVisible(page.getByText('Primary guardian', { exact: true }));
  return page;
}
