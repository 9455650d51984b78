import { expectVisible } from '../support/browser/assertions';
import { getButton, getTextbox } from '../support/browser/controls';
import { pickTime } from '../support/browser/pickers';
import { openSettings } from '../support/browser/settings';
import { waitForCaughtMessage } from '../support/fixtures/inbox';
import { createUser, generatePhoneNumber } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { startWatch } from '../support/fixtures/watchApi';
import {
  addEmergencyContact,
  addMessage,
  listWatchDocuments,
} from '../support/fixtures/watchDocuments';
import { createBoundWatch } from '../support/fixtures/watches';

async function openSettingsOfRunningWatch() {
  const watch = await createBoundWatch(await createUser());
  const simulator = startWatch(watch);
  return {
    watch,
    simulator,
    page: await openSettings({ user: watch.primary }),
  };
}

it('an SOS test reaches the guardian and the contact without raising an alert', async () => {
  const watch = await createBoundWatch(await createUser());
  const contactPhoneE164 = generatePhoneNumber();
  await addEmergencyContact(watch, contactPhoneE164);
  const page = await openSettings({ user: watch.primary });
  await getButton(page, /^SOS test/).click();

  await getButton(page, 'Send a test').click();

  await expectVisible(page.getByText('Sent to everyone'));
  expect((await waitForCaughtMessage(contactPhoneE164)).text).toMatch(
    /^Pipit TEST/,
  );
  expect(await listWatchDocuments(watch, 'alerts')).toEqual([]);
});

it('the watch holds messages during school hours', async () => {
  const { watch, simulator, page } = await openSettingsOfRunningWatch();
  await getButton(page, 'School mode, Off').click();
  await page.getByRole('switch', { name: 'School mode' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await getButton(page, /^Starts/).click();
  await pickTime(page, '12:00 AM');
  await getButton(page, /^Ends/).click();
  await pickTime(page, '12:00 AM');
  await getButton(page, 'Save').click();
  await waitUntil(() => simulator.getState().isInSchoolMode);

  await addMessage(watch, { status: 'sent' });

  await waitUntil(() => simulator.getState().heldMessages.length === 1);
  expect(simulator.getState().messages).toEqual([]);
});

it('the watch accepts calls only from guardians and allowed callers', async () => {
  const { watch, simulator, page } = await openSettingsOfRunningWatch();
  await getButton(page, /^Allowed callers/).click();
  await getButton(page, /^Add a caller/).click();
  await getTextbox(page, 'Name').fill('Grandma');
  await getTextbox(page, 'Phone number').fill('(541) 555-0163');
  await getButton(page, 'Save').click();
  await expectVisible(page.getByText('Caller saved'));
  await page.getByRole('switch', { name: 'Block unknown callers' }).click();
  await waitUntil(() => simulator.getState().config?.allowedCallerPhonesE164);

  simulator.receiveCall(watch.primary.phoneE164!);
  simulator.receiveCall('+15415550163');
  simulator.receiveCall('+15415550199');

  expect(simulator.getState().calls.map(call => call.kind)).toEqual([
    'accepted',
    'accepted',
    'blocked',
  ]);
});

it('Ring the watch makes it ring', async () => {
  const { simulator, page } = await openSettingsOfRunningWatch();

  await getButton(page, /^Ring the watch/).click();
  await getButton(page, 'Ring').click();

  await expectVisible(page.getByText('Mia’s watch is ringing'));
  expect(simulator.getState().isRinging).toBe(true);
});
