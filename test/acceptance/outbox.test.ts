import { expectVisible } from '../support/browser/assertions';
import { getButton } from '../support/browser/controls';
import {
  getMessageRow,
  holdRecordButton,
  openThread,
  sendText,
} from '../support/browser/messages';
import {
  COMMIT_URL_PATTERN,
  failCommits,
  stallSnapshots,
} from '../support/browser/networkFaults';
import { waitForOfflineCopy } from '../support/browser/offlineCopy';
import { openApp, restartApp } from '../support/browser/openApp';
import { allowConsoleMessage } from '../support/browser/pageProblems';
import { setAirplaneMode } from '../support/browser/phone';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { startWatch } from '../support/fixtures/watchApi';
import { listWatchDocuments } from '../support/fixtures/watchDocuments';
import { createBoundWatch } from '../support/fixtures/watches';

async function openEmptyThread() {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  const page = await openApp({ user });
  await openThread(page);
  await expectVisible(page.getByText('No messages yet'));
  return { page, watch };
}

it('12. Offline messaging: a text shows "Sending" in airplane mode and is delivered after reconnect', async () => {
  const { page, watch } = await openEmptyThread();
  const simulatedWatch = startWatch(watch);
  await setAirplaneMode(page, true);

  await sendText(page, 'See you at four');
  await expectVisible(
    getMessageRow(page, 'See you at four').getByText('Sending'),
  );
  await setAirplaneMode(page, false);

  await expectVisible(
    getMessageRow(page, 'See you at four').getByText('Delivered'),
  );
  expect(simulatedWatch.getState().messages).toMatchObject([
    { senderLabel: 'Mom', text: 'See you at four' },
  ]);
});

it('12. Offline messaging: texts and a clip survive a reload while offline and arrive in order', async () => {
  const { page, watch } = await openEmptyThread();
  const simulatedWatch = startWatch(watch);
  await setAirplaneMode(page, true);
  await sendText(page, 'First');
  await holdRecordButton(page);
  await page.mouse.up();
  await expectVisible(getButton(page, /^Play .* voice message/));
  await sendText(page, 'Third');
  await waitForOfflineCopy(page, 'Third');

  await restartApp(page);
  await openThread(page);
  await expectVisible(getMessageRow(page, 'Third').getByText('Sending'));
  await setAirplaneMode(page, false);

  await expectVisible(getMessageRow(page, 'Third').getByText('Delivered'));
  expect(simulatedWatch.getState().messages).toMatchObject([
    { text: 'First' },
    { kind: 'voice' },
    { text: 'Third' },
  ]);
});

it('sends a message exactly once when the app is killed between its commit and the response', async () => {
  const { page, watch } = await openEmptyThread();
  await waitForOfflineCopy(page, 'latestMessages');
  await stallSnapshots(page);
  await restartApp(page);
  await openThread(page);
  await page.route(COMMIT_URL_PATTERN, route => route.fetch(), { times: 1 });
  await sendText(page, 'Only once');
  const storedMessage = await waitUntil(
    async () => (await listWatchDocuments(watch, 'messages'))[0],
  );
  await expectVisible(getMessageRow(page, 'Only once').getByText('Sending'));

  await restartApp(page);
  await openThread(page);

  await expectVisible(getMessageRow(page, 'Only once').getByText('· Sent'));
  expect(await listWatchDocuments(watch, 'messages')).toEqual([storedMessage]);
});

it('marks a message failed after three failures, and Retry sends it', async () => {
  const { page } = await openEmptyThread();
  const failedCommits = await failCommits(page);

  await sendText(page, 'Dinner at six');
  await expectVisible(getMessageRow(page, 'Dinner at six').getByText('Failed'));
  expect(failedCommits).toHaveLength(3);
  await page.unroute(COMMIT_URL_PATTERN);
  await getButton(page, 'Retry').click();

  await expectVisible(getMessageRow(page, 'Dinner at six').getByText('· Sent'));
});

it('keeps a message as "Sending" on a network that does not reach the server', async () => {
  const { page } = await openEmptyThread();
  const abortRequest = jest.fn(route => route.abort());
  allowConsoleMessage(page, /batchGet/i);
  await page.route(/documents:batchGet/, abortRequest);

  await sendText(page, 'Dinner at six');
  await waitUntil(() => abortRequest.mock.calls.length > 3);

  await expectVisible(
    getMessageRow(page, 'Dinner at six').getByText('Sending'),
  );
});
