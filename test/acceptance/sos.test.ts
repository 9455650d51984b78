import { SOS_REPEAT_INTERVAL_MS } from '@pipit/domain/limits';
import { expectHidden, expectVisible } from '../support/browser/assertions';
import { getButton } from '../support/browser/controls';
import { openApp } from '../support/browser/openApp';
import {
  openNotification,
  waitForNotification,
} from '../support/browser/phone';
import { firestore } from '../support/fixtures/admin';
import { processDeadlinesAfter } from '../support/fixtures/deadlines';
import { waitForCaughtMessage } from '../support/fixtures/inbox';
import {
  createUser,
  generatePhoneNumber,
  type TestUser,
} from '../support/fixtures/users';
import { sendEvent } from '../support/fixtures/watchApi';
import { addEmergencyContact } from '../support/fixtures/watchDocuments';
import { addGuardian, createBoundWatch } from '../support/fixtures/watches';

function countSosPushes(users: TestUser[]) {
  return Promise.all(
    users.map(async ({ userId }) => {
      const pushMessages = firestore.collection(`users/${userId}/pushMessages`);
      return (await pushMessages.where('kind', '==', 'sos').get()).size;
    }),
  );
}

it('7. SOS: both guardians get a push, the SMS is sent, and one acknowledgement stops the repeats', async () => {
  const [mom, dad] = await Promise.all([createUser(), createUser()]);
  const watch = await createBoundWatch(mom);
  const contactPhoneE164 = generatePhoneNumber();
  await addGuardian(watch, dad);
  await addEmergencyContact(watch, contactPhoneE164);
  const [momPage, dadPage] = await Promise.all([
    openApp({ user: mom }),
    openApp({ user: dad }),
  ]);

  await sendEvent(watch, 'sos');
  await waitForNotification(momPage, /Mia sent an SOS/);
  expect((await waitForCaughtMessage(contactPhoneE164)).text).toMatch(
    /Mia sent an SOS/,
  );

  await getButton(dadPage, 'Close').click();
  await expectHidden(dadPage.getByText('Mia needs help'));
  await openNotification(dadPage, /Mia sent an SOS/);
  await expectVisible(dadPage.getByText('Mia needs help'));

  await processDeadlinesAfter(watch, SOS_REPEAT_INTERVAL_MS);
  expect(await countSosPushes([mom, dad])).toEqual([2, 2]);

  await getButton(dadPage, 'Acknowledge').click();
  await expectVisible(
    momPage.getByRole('heading', { name: 'Mia sent an SOS' }),
  );
  await expectVisible(momPage.getByText('Acknowledged by Dad'));
  await processDeadlinesAfter(watch, SOS_REPEAT_INTERVAL_MS);
  expect(await countSosPushes([mom, dad])).toEqual([2, 2]);
});
