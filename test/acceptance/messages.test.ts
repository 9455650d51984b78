import { randomUUID } from 'node:crypto';
import { synthesizeVoice } from '../../dev/audio/synthesizeVoice';
import { expectVisible } from '../support/browser/assertions';
import { getButton } from '../support/browser/controls';
import {
  getMessageRow,
  holdRecordButton,
  openThread,
  sendText,
} from '../support/browser/messages';
import { openApp } from '../support/browser/openApp';
import { setAirplaneMode } from '../support/browser/phone';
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
