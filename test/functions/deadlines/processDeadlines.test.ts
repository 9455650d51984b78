import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { processDueDeadlines } from '../../../dev/backend/processDueDeadlines';
import { processUpcomingDeadlines } from '../../../functions/src/deadlines/processDeadlines';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { ALEX_PHONE, SAM_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

async function readCommandStates() {
  return (await watch.readCollection('commands')).map(({ state }) => state);
}

it.each([
  ['queued', MINUTE_MS - 1, 'queued'],
  ['queued', MINUTE_MS, 'timeout'],
  ['sent', MINUTE_MS, 'timeout'],
  ['acked', MINUTE_MS, 'acked'],
])(
  'leaves a %s command of age %d ms as %s',
  async (state, ageMs, expectedState) => {
    await watch.addCommand('locate', { state });

    await watch.processDeadlinesAfter(ageMs);

    expect(await readCommandStates()).toEqual([expectedState]);
  },
);

describe('with more deadlines than one page holds', () => {
  beforeEach(() =>
    Promise.all(Array.from({ length: 101 }, () => watch.addCommand('locate'))),
  );

  it('applies all of them', async () => {
    await watch.processDeadlinesAfter(MINUTE_MS);

    expect(await readCommandStates()).toEqual(Array(101).fill('timeout'));
  });

  it('leaves the second page to the next run when the first takes over 65 s', async () => {
    dependencies.advanceTime(MINUTE_MS);
    function getCurrentTime() {
      dependencies.advanceTime(SECOND_MS);
      return dependencies.getCurrentTime();
    }

    await processDueDeadlines({ ...dependencies, getCurrentTime });

    expect((await readCommandStates()).sort()).toEqual([
      'queued',
      ...Array(100).fill('timeout'),
    ]);
  });
});

it('retries an SOS SMS before the older deliveries of other alerts', async () => {
  captureLogs();
  await watch.sendReport({ batteryPct: 10 });
  dependencies.advanceTime(MINUTE_MS);
  dependencies.mailer.beforeSend = () => Promise.reject(new Error('421'));
  await watch.sendEvent('sos');
  dependencies.mailer.beforeSend = () => Promise.resolve();

  await watch.processDeadlinesAfter(30 * SECOND_MS);

  expect(dependencies.mailer.smsMessages.map(({ text }) => text)).toEqual([
    expect.stringContaining('sent an SOS'),
    expect.stringContaining('sent an SOS'),
    expect.stringContaining('battery is low'),
    expect.stringContaining('battery is low'),
  ]);
});

it('applies the other deadlines when one fails', async () => {
  const logEntries = captureLogs();
  const arrivalCheckAt = Timestamp.fromMillis(START_TIME);
  await watch.addGeofence({
    arrivalCheckAt,
    expectedArrival: { minuteOfDay: 0, weekdays: null },
  });
  const geofenceId = await watch.addGeofence({
    arrivalCheckAt,
    expectedArrival: null,
  });

  await processDueDeadlines(dependencies);

  expect(logEntries).toHaveLength(1);
  expect(await watch.readDocument('geofences', geofenceId)).toMatchObject({
    arrivalCheckAt: null,
  });
});

it('waits in a scheduled run until an upcoming deadline is due', async () => {
  const dueTime = Date.now() + 500;
  const commandId = await watch.addCommand('locate', {
    createdAt: Timestamp.fromMillis(dueTime - MINUTE_MS),
  });

  await processUpcomingDeadlines({ ...dependencies, getCurrentTime: Date.now });

  const command = await watch.ref.collection('commands').doc(commandId).get();
  expect(command.get('state')).toBe('timeout');
  expect(command.updateTime?.toMillis()).toBeGreaterThanOrEqual(dueTime);
});

it('sends one SOS repeat, not a burst, after 10 minutes without a run', async () => {
  await watch.sendEvent('sos');

  await watch.processDeadlinesAfter(10 * MINUTE_MS);
  await watch.processDeadlinesAfter(SECOND_MS);

  expect(watch.listPushesTo('sam')).toHaveLength(2);
});

it('sends the overdue fallbacks after 10 minutes without a run', async () => {
  await watch.sendReport({ batteryPct: 10 });

  await watch.processDeadlinesAfter(10 * MINUTE_MS);

  expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
});

describe('two concurrent runs', () => {
  function processDeadlinesTwiceAfter(durationMs: number) {
    dependencies.advanceTime(durationMs);
    return Promise.all([
      processDueDeadlines(dependencies),
      processDueDeadlines(dependencies),
    ]);
  }

  it('send an SOS repeat once', async () => {
    await watch.sendEvent('sos');

    await processDeadlinesTwiceAfter(2 * MINUTE_MS);

    expect(watch.listPushesTo('sam')).toHaveLength(2);
  });

  it('send a fallback once', async () => {
    await watch.sendReport({ batteryPct: 10 });

    await processDeadlinesTwiceAfter(MINUTE_MS);

    expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
  });

  it('raise watch_off once', async () => {
    await processDeadlinesTwiceAfter(15 * MINUTE_MS);

    expect(await watch.readAlertTypes()).toEqual(['watch_off']);
  });
});
