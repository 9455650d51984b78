import { Timestamp } from 'firebase-admin/firestore';
import { confirmPushReceipt } from '../../../functions/src/notifications/confirmPushReceipt';
import { createFirestorePushSender } from '../../../functions/src/notifications/firestorePushSender';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { buildInvocation } from '../support/invocation';
import { readDocument } from '../support/readDatabase';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

const pushSender = createFirestorePushSender(dependencies.firestore);

function sendPush(userId: string) {
  return pushSender.sendPush(userId, {
    id: 'push-1',
    kind: 'message',
    watchId: watch.id,
    alertId: null,
    title: 'Mia sent a voice message',
    body: 'Tap to listen.',
  });
}

function readPushMessage(userId: string) {
  return readDocument(dependencies, `users/${userId}/pushMessages/push-1`);
}

it('writes an unconfirmed push message for an active guardian', async () => {
  await sendPush('sam');

  expect(await readPushMessage('sam')).toEqual({
    kind: 'message',
    watchId: watch.id,
    alertId: null,
    title: 'Mia sent a voice message',
    body: 'Tap to listen.',
    createdAt: expect.any(Timestamp),
    confirmedAt: null,
  });
});

it('keeps confirmedAt when a confirmed push is sent again', async () => {
  await sendPush('sam');
  await confirmPushReceipt(
    dependencies,
    buildInvocation('sam', { pushMessageId: 'push-1' }),
  );

  await sendPush('sam');

  expect(await readPushMessage('sam')).toMatchObject({
    confirmedAt: Timestamp.fromMillis(START_TIME),
  });
});

it('writes nothing for a removed guardian', async () => {
  await watch.removeGuardian('alex');

  await sendPush('alex');

  expect(await readPushMessage('alex')).toBeUndefined();
});
