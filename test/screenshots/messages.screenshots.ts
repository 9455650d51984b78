import { DAY_MS, MINUTE_MS } from '@pipit/domain/limits';
import { getVoiceLevel } from '../../dev/audio/synthesizeVoice';
import { expectVisible } from '../support/browser/assertions';
import { captureState } from '../support/browser/captureState';
import { getButton } from '../support/browser/controls';
import {
  getComposerInput,
  holdRecordButton,
  openThread,
  sendText,
} from '../support/browser/messages';
import { failCommits } from '../support/browser/networkFaults';
import { restartBeforeSnapshot } from '../support/browser/offlineCopy';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { addVoiceMessage } from '../support/fixtures/messages';
import { createUser } from '../support/fixtures/users';
import { addMessage } from '../support/fixtures/watchDocuments';
import {
  addGuardian,
  createBoundWatch,
  updateWatch,
  type TestWatch,
} from '../support/fixtures/watches';

const TEXT_OF_100_CHARACTERS =
  'Grandma will pick you up at the side gate today. Remember your lunch box, your coat and your violin!';

async function addConversation(watch: TestWatch) {
  const coGuardian = await createUser({ displayName: 'Alex' });
  await addGuardian(watch, coGuardian);
  await addVoiceMessage(watch, 4, {
    senderType: 'guardian',
    senderUserId: watch.primaryId,
    levels: Array.from({ length: 32 }, (_, index) =>
      getVoiceLevel(125 * index),
    ),
    createdAt: Date.now() - DAY_MS,
  });
  await addMessage(watch, {
    text: 'Good luck with your spelling test!',
    createdAt: Date.now() - 50 * MINUTE_MS,
  });
  await addVoiceMessage(watch, 12, { createdAt: Date.now() - 21 * MINUTE_MS });
  await addMessage(watch, {
    text: 'Ten out of ten! So proud of you.',
    senderUserId: coGuardian.userId,
    createdAt: Date.now() - 18 * MINUTE_MS,
  });
}

async function openMessages(permissions = {}) {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  const page = await openApp({ user, permissions });
  await openThread(page);
  await expectVisible(page.getByText('No messages yet'));
  return { page, watch };
}

it('thread and statuses', async () => {
  const { page, watch } = await openMessages();
  await captureState(page, 'messages/empty', { includesSmallPhone: true });

  await addConversation(watch);
  await getButton(page, 'Quick reply: On my way').click();
  await expectVisible(page.getByText('· Sent'));
  await captureState(page, 'messages/thread');

  await getButton(page, 'Play 12-second voice message').click();
  await expectVisible(getButton(page, /^Stop/).getByText(/0:0[3-9]/));
  await captureState(page, 'messages/playing');

  await failCommits(page);
  await holdRecordButton(page, 2);
  await captureState(page, 'messages/recording');
  await page.mouse.up();
  await expectVisible(page.getByText('Failed'));
  await setAirplaneMode(page, true);
  await sendText(page, 'I’ll be at the gate at four.');
  await captureState(page, 'messages/offline-sending-failed', {
    includesSmallPhone: true,
  });
});

it('composer', async () => {
  const { page, watch } = await openMessages();
  await addConversation(watch);
  await holdRecordButton(page);
  await page.mouse.move(120, 780, { steps: 4 });
  await captureState(page, 'messages/slide-to-cancel');
  await page.mouse.up();

  await getButton(page, 'Record a voice message').click();
  await captureState(page, 'messages/recording-by-tap', {
    includesSmallPhone: true,
  });
  await getButton(page, 'Delete recording').click();

  await getComposerInput(page).fill(TEXT_OF_100_CHARACTERS);
  await captureState(page, 'messages/100-characters');
  await getComposerInput(page).fill(`${TEXT_OF_100_CHARACTERS} Love you`);
  await captureState(page, 'messages/too-long');

  await getComposerInput(page).clear();
  await updateWatch(watch, {
    nickname: 'Maximiliana Alexandrina Featherstonehaug',
    schoolMode: {
      enabled: true,
      ranges: [
        { weekdays: [0, 1, 2, 3, 4, 5, 6], startMinute: 0, endMinute: 1439 },
      ],
    },
  });
  await expectVisible(page.getByText('Messages wait'));
  await captureState(page, 'messages/school-mode-long-name', {
    includesSmallPhone: true,
  });
});

it('microphone denied, loading and error', async () => {
  const { page } = await openMessages({ microphone: 'denied' });
  await getButton(page, 'Record a voice message').click();
  await expectVisible(getButton(page, 'Open Settings'));
  await captureState(page, 'messages/microphone-denied');

  await restartBeforeSnapshot(page, 'latestMessages');
  await openThread(page);
  await expectVisible(page.getByRole('progressbar', { name: 'Loading' }));
  await captureState(page, 'messages/loading');

  await setAirplaneMode(page, true);
  await expectVisible(page.getByText('Couldn’t load messages'));
  await captureState(page, 'messages/error');
});
