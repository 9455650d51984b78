import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { createRandomGenerator, injectFaults } from '../support/faultInjection';
import { readDatabase } from '../support/readDatabase';
import { buildEvent, buildFix } from '../support/reportItems';
import { CONTACT_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

// For a long run: FAULT_EVENT_COUNT=1000 npm test -- sosDelivery --testTimeout=900000
const EVENT_COUNT = Number(process.env.FAULT_EVENT_COUNT ?? 15);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const FAULT_PROBABILITY = 0.2;
/** Concurrent transactions stall the emulator for seconds, so only one report in this many is concurrent with others. */
const CONCURRENCY_INTERVAL = 100;

/** Resends the event after each 503, as a watch does. */
async function sendEventUntilAccepted(event: object) {
  const body = JSON.stringify({ events: [event] });
  let status;
  do {
    ({ status } = await watch.postReport(body));
  } while (status === 503);
  expect(status).toBe(200);
}

/** Sends each event at least twice, in random order, and runs one round of retries. */
async function sendEventsWithFaults(events: object[]) {
  const getRandomNumber = createRandomGenerator(SEED);
  const shuffledEvents = [...events, ...events]
    .map(event => ({ event, sortKey: getRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ event }) => event);
  const endFaults = injectFaults(
    dependencies,
    () => getRandomNumber() < FAULT_PROBABILITY,
  );
  try {
    for (const [index, event] of shuffledEvents.entries()) {
      const concurrentEvents =
        index % CONCURRENCY_INTERVAL === 0
          ? shuffledEvents.slice(index, index + 2)
          : [];
      await Promise.all(
        [event, ...concurrentEvents].map(sendEventUntilAccepted),
      );
    }
    await watch.processDeadlinesAfter(30 * SECOND_MS);
  } finally {
    endFaults();
  }
}

it('gives every accepted SOS one alert and reaches every recipient once the faults end', async () => {
  const logEntries = captureLogs();
  await watch.setEmergencyContacts(CONTACT_PHONE);
  // One minute apart, so that the SMS text identifies the event.
  const events = Array.from({ length: EVENT_COUNT }, (_, index) =>
    buildEvent('sos', START_TIME - index * MINUTE_MS),
  );

  await sendEventsWithFaults(events);
  await watch.processDeadlinesAfter(MINUTE_MS);

  const distinctPushes = new Set(
    dependencies.pushSender.pushes.map(push => push.userId + push.alertId),
  );
  const distinctSmsMessages = new Set(
    dependencies.mailer.smsMessages.map(sms => sms.phoneE164 + sms.text),
  );
  expect(logEntries).not.toEqual([]);
  expect(await watch.readAlerts()).toMatchObject(
    Array(EVENT_COUNT).fill({ type: 'sos', smsSent: true }),
  );
  expect(distinctPushes.size).toBe(2 * EVENT_COUNT);
  expect(distinctSmsMessages.size).toBe(3 * EVENT_COUNT);
  expect(await watch.readCollection('deliveries')).toEqual([]);
});

it('answers 503 and stores nothing when a step of the ingest transaction throws', async () => {
  captureLogs();
  await watch.ref.update('awaitedArrivals', 0);
  const documentsBefore = await readDatabase(dependencies);
  const report = {
    fixes: [buildFix(START_TIME)],
    events: [buildEvent('sos', START_TIME)],
  };

  const { status } = await watch.postReport(JSON.stringify(report));

  expect(status).toBe(503);
  expect(await readDatabase(dependencies)).toEqual(documentsBefore);
});
