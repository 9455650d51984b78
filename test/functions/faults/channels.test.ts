import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { EventEmitter, once } from 'node:events';
import { waitUntil } from '../../support/fixtures/waitUntil';
import { captureLogs } from '../support/captureLogs';
import { setUpDependencies } from '../support/dependencies';
import { INSIDE } from '../support/reportItems';
import { ALEX_PHONE, SAM_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

const SEND_TIMEOUT_MS = 25 * SECOND_MS;

it.each([
  ['mailer', 'pushSender'],
  ['pushSender', 'mailer'],
] as const)(
  'while the %s hangs, calls the %s for every guardian',
  async (hangingChannel, otherChannel) => {
    const progress = new EventEmitter();
    const otherChannelFinished = once(progress, 'finished');
    let sendCount = 0;
    dependencies[hangingChannel].beforeSend = async () => {
      await otherChannelFinished;
    };
    dependencies[otherChannel].beforeSend = async () => {
      sendCount += 1;
      if (sendCount === 2) {
        progress.emit('finished');
      }
    };
    const logEntries = captureLogs();

    await watch.sendEvent('sos');

    // If one channel waited for the other, the hanging send would time out and be logged.
    expect(logEntries).toEqual([]);
    expect(sendCount).toBe(2);
  },
);

describe('when the push sender throws', () => {
  beforeEach(() => {
    captureLogs();
    dependencies.pushSender.beforeSend = () =>
      Promise.reject(new Error('The push service is unavailable'));
  });

  it('still sends the SMS of an SOS', async () => {
    await watch.sendEvent('sos');

    expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
  });

  it('still sends the fallback of another alert after 60 s', async () => {
    await watch.sendReport({ batteryPct: 10 });

    await watch.processDeadlinesAfter(MINUTE_MS);

    expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
  });

  it('pushes once after the sender has recovered', async () => {
    await watch.sendEvent('sos');

    dependencies.pushSender.beforeSend = async () => {};
    await watch.processDeadlinesAfter(30 * SECOND_MS);
    await watch.processDeadlinesAfter(MINUTE_MS);

    expect(watch.listPushRecipients()).toEqual(['alex', 'sam']);
  });
});

it.each([
  ['the newest position', 30 * SECOND_MS, '?q=44.06000,'],
  ['the position of the SOS', HOUR_MS, '?q=44.05000,'],
])(
  'links to %s when an SOS SMS is retried after %d ms',
  async (_description, elapsedMs, expectedQuery) => {
    captureLogs();
    dependencies.mailer.beforeSend = jest
      .fn()
      .mockRejectedValueOnce(new Error('421 Service unavailable'));
    await watch.sendFix(INSIDE);
    await watch.sendEvent('sos');
    await watch.sendFix({ lat: 44.06 });

    await watch.processDeadlinesAfter(elapsedMs);

    expect(dependencies.mailer.smsMessages[1].text).toContain(expectedQuery);
  },
);

it('ends the retries of an SMS that is accepted after its timeout', async () => {
  captureLogs();
  await watch.sendReport({ batteryPct: 10 });
  const gateway = new EventEmitter();
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  dependencies.mailer.beforeSend = async () => {
    setImmediate(() =>
      setTimeoutSpy.mock.calls
        .filter(([, delayMs]) => delayMs === SEND_TIMEOUT_MS)
        .forEach(([expireTimer]) => expireTimer()),
    );
    await once(gateway, 'accepted');
  };
  await watch.processDeadlinesAfter(MINUTE_MS);
  expect(await watch.readCollection('deliveries')).toHaveLength(2);

  gateway.emit('accepted');

  await waitUntil(
    async () => (await watch.readCollection('deliveries')).length === 0,
  );
  expect(watch.listSmsRecipients()).toEqual([SAM_PHONE, ALEX_PHONE]);
});
