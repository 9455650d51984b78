import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { sendSosTest } from '../../../functions/src/alerts/sendSosTest';
import { ingestReport } from '../../../functions/src/ingest/ingestReport';
import { createVoiceClipUrl } from '../../../functions/src/media/createVoiceClipUrl';
import type { TestDependencies } from './dependencies';
import type { Family } from './family';
import { buildInvocation } from './invocation';

/** Adds a fix, an SOS and an SOS test, and for `alex` a voice message, a command, a push message and a read marker. */
export async function addWatchHistory(
  dependencies: TestDependencies,
  family: Family,
) {
  const { firestore, getCurrentTime } = dependencies;
  const { watchId, watchRef } = family;
  const isoTime = new Date(getCurrentTime()).toISOString();

  await ingestReport(dependencies, family, {
    fixes: [
      { recordedAt: isoTime, lat: 44, lng: -123, accuracyM: 10, source: 'gps' },
    ],
    events: [{ id: randomUUID(), type: 'sos', occurredAt: isoTime }],
  });
  await sendSosTest(dependencies, buildInvocation('sam', { watchId }));
  await firestore
    .batch()
    .set(watchRef.collection('media').doc('byAlex'), {
      ownerId: 'alex',
      kind: 'voice',
    })
    .set(watchRef.collection('messages').doc('byAlex'), {
      senderUserId: 'alex',
      audioUri: 'media/byAlex',
    })
    .set(watchRef.collection('commands').doc('byAlex'), { ownerId: 'alex' })
    .set(firestore.collection('users/alex/pushMessages').doc(), { watchId })
    .update(firestore.doc('users/alex'), {
      [`messagesReadAt.${watchId}`]: Timestamp.fromMillis(getCurrentTime()),
    })
    .commit();
  await createVoiceClipUrl(
    dependencies,
    buildInvocation('alex', { watchId, messageId: 'byAlex' }),
  );
}
