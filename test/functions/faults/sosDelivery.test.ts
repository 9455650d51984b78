import { createRandomGenerator, injectFaults } from '../support/faultInjection';
import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { respondToWatch } from '../../../functions/src/devices/watchEndpoint';
import { ingestEndpoint } from '../../../functions/src/ingest/ingestEndpoint';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { readDatabase } from '../support/readDatabase';
import { buildEvent, buildFix } from '../support/reportItems';
import { CONTACT_PHONE, setUpWatch } from '../support/watchHarness';
import { buildReportRequest } from '../support/watchRequest';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

const EVENT_COUNT = Number(process.env.FAULT_EVENT_COUNT ?? 20);
const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);
const EVENTS_PER_SEED = 20;
const FAULT_PROBABILITY = 0.2;
const SEEDS = Array.from(
  { length: Math.ceil(EVENT_COUNT / EVENTS_PER_SEED) },
  (_, index) => FIRST_SEED + index,
);

/** Resends the event after each 503, as a watch does. */
async function sendUntilAccepted(event: object) {
  const request = buildReportRequest(
    watch.credentials,
    JSON.stringify({ events: [event] }),
  );
  let status;
  do {
    ({ status } = await respondToWatch(dependencies, ingestEndpoint, request));
  } while (status === 503);
  expect(status).toBe(200);
}

/** Sends each event twice in random order, the first three reports concurrently, and runs one round of retries. */
async function sendWithFaults(events: object[], seed: number) {
  const getRandomNumber = createRandomGenerator(seed);
  const shuffledEvents = [...events, ...events]
    .map(event => ({ event, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ event }) => event);
  const endFaults = injectFaults(
    dependencies,
    () => getRandomNumber() < FAULT_PROBABILITY,
  );
  try {
    await Promise.all(
      [shuffledEvents[0], ...shuffledEvents.slice(0, 2)].map(sendUntilAccepted),
    );
    for (const event of shuffledEvents.slice(2)) {
      await sendUntilAccepted(event);
    }
    await watch.processDeadlinesAfter(30 * SECOND_MS);
  } finally {
    endFaults();
  }
}

it.each(SEEDS)(
  'gives every accepted SOS one alert and reaches every recipient once the faults end (seed %d)',
  async seed => {
    const logEntries = captureLogs();
    await watch.setEmergencyContacts(CONTACT_PHONE);
    // One minute apart, so that the SMS text identifies the event.
    const events = Array.from({ length: EVENTS_PER_SEED }, (_, index) =>
      buildEvent('sos', START_TIME - index * MINUTE_MS),
    );

    await sendWithFaults(events, seed);
    await watch.processDeadlinesAfter(MINUTE_MS);

    const { pushes } = dependencies.pushSender;
    const { smsMessages } = dependencies.mailer;
    expect(logEntries).not.toEqual([]);
    expect(await watch.readAlerts()).toMatchObject(
      Array(EVENTS_PER_SEED).fill({ type: 'sos', smsSent: true }),
    );
    expect(
      new Set(pushes.map(({ userId, alertId }) => userId + alertId)).size,
    ).toBe(2 * EVENTS_PER_SEED);
    expect(
      new Set(smsMessages.map(({ phoneE164, text }) => phoneE164 + text)).size,
    ).toBe(3 * EVENTS_PER_SEED);
    expect(await watch.readCollection('deliveries')).toEqual([]);
  },
);

it('answers 503 and stores nothing when a step of the ingest transaction throws', async () => {
  captureLogs();
  await watch.ref.update('awaitedArrivals', 0);
  const documentsBefore = await readDatabase(dependencies);
  const report = {
    fixes: [buildFix(START_TIME)],
    events: [buildEvent('sos', START_TIME)],
  };

  const { status } = await respondToWatch(
    dependencies,
    ingestEndpoint,
    buildReportRequest(watch.credentials, JSON.stringify(report)),
  );

  expect(status).toBe(503);
  expect(await readDatabase(dependencies)).toEqual(documentsBefore);
});
