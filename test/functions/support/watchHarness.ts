import { SECOND_MS } from '@pipit/domain/limits';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { processDueDeadlines } from '../../../dev/backend/processDueDeadlines';
import { respondToWatch } from '../../../functions/src/devices/watchEndpoint';
import { downlinkEndpoint } from '../../../functions/src/downlink/downlinkEndpoint';
import { pollDownlink } from '../../../functions/src/downlink/pollDownlink';
import { ingestEndpoint } from '../../../functions/src/ingest/ingestEndpoint';
import { ingestReport } from '../../../functions/src/ingest/ingestReport';
import type { TestDependencies } from './dependencies';
import { createFamily, type Family } from './family';
import { buildGeofence } from './fixtures';
import { formatAuthorization } from './formatAuthorization';
import { buildEvent, buildFix } from './reportItems';

/** Creates the family of createFamily before each test, and returns the operations on its watch. */
export function setUpWatch(dependencies: TestDependencies) {
  const { getCurrentTime, advanceTime, firestore } = dependencies;
  let family: Family;
  beforeEach(async () => {
    family = await createFamily(dependencies);
  });

  async function addDocument(collectionName: string, data: object) {
    return (await family.watchRef.collection(collectionName).add(data)).id;
  }

  const watch = {
    get id() {
      return family.watchId;
    },
    get ref() {
      return family.watchRef;
    },
    get credentials() {
      return { imei: family.imei, deviceSecret: family.deviceSecret };
    },

    /** Passes an HTTP request with this body to the endpoint, and returns its status and body. */
    postReport: (body: string, overrides: object = {}) =>
      respondToWatch(dependencies, ingestEndpoint, {
        method: 'POST',
        authorization: formatAuthorization(family),
        query: {},
        rawBody: Buffer.from(body),
        ...overrides,
      }),
    /** Passes an HTTP request with this query to the endpoint, and returns its status and body. */
    requestDownlink: (query: unknown, overrides: object = {}) =>
      respondToWatch(dependencies, downlinkEndpoint, {
        method: 'GET',
        authorization: formatAuthorization(family),
        query,
        ...overrides,
      }),

    sendReport: (body: unknown = {}) =>
      ingestReport(dependencies, family, body),
    /** Advances the clock by a second and reports a fix recorded then. */
    sendFix(overrides: object) {
      advanceTime(SECOND_MS);
      return watch.sendReport({
        fixes: [buildFix(getCurrentTime(), overrides)],
      });
    },
    /** Returns the event's id, which for an SOS is also the alert's. */
    async sendEvent(type: string) {
      const event = buildEvent(type, getCurrentTime());
      await watch.sendReport({ events: [event] });
      return event.id;
    },
    pollDownlink: (options: object = {}) =>
      pollDownlink(dependencies, family, { timeoutS: 0, ...options }),
    processDeadlinesAfter(durationMs: number) {
      advanceTime(durationMs);
      return processDueDeadlines(dependencies);
    },

    addGeofence: (overrides: object = {}) =>
      addDocument('geofences', {
        ...buildGeofence(getCurrentTime()),
        ...overrides,
      }),
    addCommand: (type: string, overrides: object = {}) =>
      addDocument('commands', {
        type,
        payload: {},
        ownerId: 'sam',
        state: 'queued',
        createdAt: Timestamp.fromMillis(getCurrentTime()),
        ...overrides,
      }),
    addMessage: (overrides: object = {}) =>
      addDocument('messages', {
        senderType: 'guardian',
        senderUserId: 'sam',
        kind: 'text',
        text: 'On my way',
        status: 'sent',
        createdAt: Timestamp.fromMillis(getCurrentTime()),
        ...overrides,
      }),
    setEmergencyContacts: (...phonesE164: string[]) =>
      Promise.all(
        phonesE164.map((phoneE164, index) =>
          family.watchRef
            .collection('emergencyContacts')
            .doc(String(index + 1))
            .set({ phoneE164, order: index + 1 }),
        ),
      ),
    updateUser: (userId: string, fields: object) =>
      firestore.doc(`users/${userId}`).update(fields),
    removeGuardian: (userId: string) =>
      firestore
        .doc(`guardianships/${family.watchId}_${userId}`)
        .update({ state: 'removed' }),

    readWatch: async () => (await family.watchRef.get()).data(),
    readDocument: async (collectionName: string, id: string) =>
      (await family.watchRef.collection(collectionName).doc(id).get()).data(),
    async readCollection(collectionName: string): Promise<DocumentData[]> {
      const { docs } = await family.watchRef.collection(collectionName).get();
      return docs.map(snapshot => snapshot.data());
    },
    /** Sorted by occurredAt. */
    async readAlerts() {
      const alerts = await watch.readCollection('alerts');
      return alerts.sort(
        (first, second) =>
          first.occurredAt.toMillis() - second.occurredAt.toMillis(),
      );
    },
    readAlertTypes: async () =>
      (await watch.readAlerts()).map(({ type }) => type),
    /** Sorted. */
    listPushRecipients: () =>
      dependencies.pushSender.pushes.map(({ userId }) => userId).sort(),
    listPushesTo: (userId: string) =>
      dependencies.pushSender.pushes.filter(push => push.userId === userId),
    /** Sorted. */
    listSmsRecipients: () =>
      dependencies.mailer.smsMessages.map(({ phoneE164 }) => phoneE164).sort(),
  };
  return watch;
}

/** The verified numbers of createFamily's guardians, and an emergency contact's, in ascending order. */
export const SAM_PHONE = '+15415550117';
export const ALEX_PHONE = '+15415550163';
export const CONTACT_PHONE = '+15415550191';
