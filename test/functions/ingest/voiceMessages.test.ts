import { MINUTE_MS } from '@pipit/domain/limits';
import { setUpDependencies } from '../support/dependencies';
import { buildVoiceMessage } from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

it('stores a voice message with the bytes of its clip', async () => {
  const message = buildVoiceMessage({ audioBase64: 'AAECA/7/' });

  await watch.sendReport({ voiceMessages: [message] });

  expect(await watch.readCollection('messages')).toMatchObject([
    {
      senderType: 'watch',
      kind: 'voice',
      durationS: 6,
      status: 'delivered',
      audioUri: `media/${message.id}`,
    },
  ]);
  expect(await watch.readDocument('media', message.id)).toMatchObject({
    mimeType: 'audio/mp4',
    contentBase64: 'AAECA/7/',
  });
});

it('pushes a resent voice message once to each guardian', async () => {
  const report = { voiceMessages: [buildVoiceMessage()] };

  await watch.sendReport(report);
  await watch.sendReport(report);

  expect(watch.listPushRecipients()).toEqual(['alex', 'sam']);
});

it('pushes only to guardians whose messages toggle is on', async () => {
  await watch.updateUser('alex', { 'notificationSettings.messages': false });

  await watch.sendReport({ voiceMessages: [buildVoiceMessage()] });

  expect(dependencies.pushSender.pushes).toMatchObject([
    {
      userId: 'sam',
      kind: 'message',
      alertId: null,
      title: 'Mia sent a voice message',
    },
  ]);
});

it('sends no SMS when the push of a voice message is not confirmed', async () => {
  await watch.sendReport({ voiceMessages: [buildVoiceMessage()] });

  await watch.processDeadlinesAfter(MINUTE_MS);

  expect(watch.listSmsRecipients()).toEqual([]);
});
