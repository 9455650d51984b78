import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { synthesizeVoice } from '../../dev/audio/synthesizeVoice';
import { expectVisible } from '../support/browser/assertions';
import { getButton } from '../support/browser/controls';
import {
  getMessageRow,
  holdRecordButton,
  openThread,
  sendText,
} from '../support/browser/messages';
import { openApp, restartApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
import { addNumberedMessages } from '../support/fixtures/messages';
import { createUser } from '../support/fixtures/users';
import { waitUntil } from '../support/fixtures/waitUntil';
import { sendReport, startWatch } from '../support/fixtures/watchApi';
import { listWatchDocuments } from '../support/fixtures/watchDocuments';
import { createBoundWatch } from '../support/fixtures/watches';

async function openMessages() {
  const user = await createUser();
  const watch = await createBoundWatch(user);
  const page = await openApp({ user });
  await openThread(page);
  return { page, watch };
}

describe('voice', () => {
  it('gives the watch the bytes that the phone recorded', async () => {
    const { page, watch } = await openMessages();
    const simulatedWatch = startWatch(watch);
    // Offline, the recorder's output stays in storage, where the test can read it.
    await setAirplaneMode(page, true);
    await holdRecordButton(page);
    await page.mouse.up();
    const [, recordedClipJson] = await waitUntil(() =>
      page.evaluate(() =>
        Object.entries(localStorage).find(entry =>
          entry[0].startsWith('pipit/clips/'),
        ),
      ),
    );

    await setAirplaneMode(page, false);

    const receivedMessage = await waitUntil(
      () => simulatedWatch.getState().messages[0],
    );
    expect(receivedMessage.audioBase64).toBe(
      JSON.parse(recordedClipJson).contentBase64,
    );
  });

  it('plays the bytes that the watch recorded', async () => {
    const { page, watch } = await openMessages();
    const { mimeType, contentBase64 } = synthesizeVoice(3000);
    await sendReport(watch, {
      voiceMessages: [
        {
          id: randomUUID(),
          durationS: 3,
          mimeType,
          audioBase64: contentBase64,
        },
      ],
    });

    const [playerRequest] = await Promise.all([
      page.waitForRequest(/getVoiceClip/),
      getButton(page, 'Play 3-second voice message').click(),
    ]);

    await expectVisible(
      getButton(page, 'Stop 3-second voice message').getByText(/0:0[12]/),
    );
    const playedBytes = await (await fetch(playerRequest.url())).arrayBuffer();
    expect(Buffer.from(playedBytes).toString('base64')).toBe(contentBase64);
  });

  it('sends no clip when the finger slides left before it lifts', async () => {
    const { page, watch } = await openMessages();
    await holdRecordButton(page);

    await page.mouse.move(100, 780, { steps: 4 });
    await expectVisible(page.getByText('Release to cancel'));
    await page.mouse.up();

    // The outbox keeps its order, so a clip would be stored before this text.
    await sendText(page, 'Never mind');
    await expectVisible(getMessageRow(page, 'Never mind').getByText('· Sent'));
    expect(await listWatchDocuments(watch, 'messages')).toMatchObject([
      { kind: 'text' },
    ]);
  });
});

describe('a thread of 5,000 messages', () => {
  /** Runs in the page. Firestore decodes each response with JSON.parse. */
  function countMessageReads() {
    const parseJson = JSON.parse;
    window.messageReadCount = 0;
    JSON.parse = (text, reviver) => {
      window.messageReadCount +=
        String(text).match(/"stringValue": ?"Note/g)?.length ?? 0;
      return parseJson(text, reviver);
    };
  }

  async function measureThread(page: Page) {
    return {
      readCount: await page.evaluate(() => window.messageReadCount),
      mountedRowCount: await page.getByRole('listitem').count(),
    };
  }

  let user;

  beforeAll(async () => {
    user = await createUser();
    await addNumberedMessages(await createBoundWatch(user), 5000);
  });

  async function openLongThread() {
    const page = await openApp({ user });
    await page.addInitScript(countMessageReads);
    await restartApp(page);
    await openThread(page);
    await getMessageRow(page, 'Note 5000').hover();
    await page.waitForFunction(() => window.messageReadCount > 0);
    return page;
  }

  it('reads and mounts at most one page of 30 when it opens', async () => {
    const { readCount, mountedRowCount } = await measureThread(
      await openLongThread(),
    );

    expect(readCount).toBe(30);
    expect(mountedRowCount).toBeLessThanOrEqual(30);
  });

  it('reads only the pages that are scrolled to, and unmounts the rows that are scrolled past', async () => {
    const page = await openLongThread();

    await waitUntil(async () => {
      await page.mouse.wheel(0, -400);
      return (await getMessageRow(page, 'Note 4900').count()) > 0;
    });

    const { readCount, mountedRowCount } = await measureThread(page);
    expect(readCount).toBeLessThanOrEqual(155);
    expect(mountedRowCount).toBeLessThanOrEqual(60);
  });
});
