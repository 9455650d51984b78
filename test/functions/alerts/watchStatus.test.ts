import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { buildEvent, buildFix } from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

describe('low_battery', () => {
  it('is raised once per discharge cycle', async () => {
    for (const batteryPct of [16, 15, 14, 16, 15, 60, 15]) {
      await watch.sendReport({ batteryPct });
    }

    expect(await watch.readAlertTypes()).toEqual([
      'low_battery',
      'low_battery',
    ]);
  });

  it('is raised only once the watch leaves the charger', async () => {
    await watch.sendReport({ batteryPct: 4, isCharging: true });
    await watch.sendReport({ batteryPct: 12, isCharging: false });

    expect(watch.listPushesTo('sam')).toMatchObject([
      {
        title: 'Mia’s battery is low',
        body: '12% left. Charge the watch soon.',
      },
    ]);
  });
});

describe('power_off', () => {
  it('raises watch_off with the battery level', async () => {
    await watch.sendReport({
      batteryPct: 55,
      events: [buildEvent('power_off', START_TIME)],
    });

    expect(await watch.readAlerts()).toMatchObject([
      { type: 'watch_off', reason: 'power_off', batteryPct: 55 },
    ]);
  });

  it('leaves the watch offline when it is resent', async () => {
    const report = { events: [buildEvent('power_off', START_TIME)] };

    await watch.sendReport(report);
    await watch.sendReport(report);

    expect(await watch.readWatch()).toMatchObject({ online: false });
  });

  it('is not followed by a report_timeout alert', async () => {
    await watch.sendEvent('power_off');

    await watch.processDeadlinesAfter(HOUR_MS);

    expect(await watch.readAlerts()).toMatchObject([{ reason: 'power_off' }]);
  });

  it('leaves the watch online when it arrives after the restart', async () => {
    await watch.sendReport({
      events: [buildEvent('power_off', START_TIME - 10 * MINUTE_MS)],
    });

    expect(await watch.readWatch()).toMatchObject({ online: true });
  });

  it('raises no second alert for an outage that report_timeout has covered', async () => {
    await watch.processDeadlinesAfter(HOUR_MS);
    const report = { events: [buildEvent('power_off', START_TIME)] };

    await watch.sendReport(report);
    await watch.sendReport(report);

    expect(await watch.readAlerts()).toMatchObject([
      { reason: 'report_timeout' },
    ]);
  });
});

describe('wrist_removed', () => {
  it('raises watch_off once per removal', async () => {
    for (const type of [
      'wrist_removed',
      'wrist_removed',
      'wrist_attached',
      'wrist_removed',
    ]) {
      await watch.sendEvent(type);
    }

    expect(await watch.readAlerts()).toMatchObject([
      { reason: 'wrist_removed' },
      { reason: 'wrist_removed' },
    ]);
  });

  it('clears isOnWrist and leaves the watch online', async () => {
    await watch.sendEvent('wrist_removed');

    expect(await watch.readWatch()).toMatchObject({
      isOnWrist: false,
      online: true,
    });
  });

  it('is ignored when it is resent after wrist_attached', async () => {
    const report = { events: [buildEvent('wrist_removed', START_TIME)] };
    await watch.sendReport(report);
    await watch.sendEvent('wrist_attached');

    await watch.sendReport(report);

    expect(await watch.readWatch()).toMatchObject({ isOnWrist: true });
  });
});

describe('report_timeout', () => {
  it.each([
    [15 * MINUTE_MS - 1, true],
    [15 * MINUTE_MS, false],
  ])('%d ms after the last report, online is %s', async (elapsedMs, online) => {
    await watch.processDeadlinesAfter(elapsedMs);

    expect(await watch.readWatch()).toMatchObject({ online });
  });

  it('raises watch_off once per outage', async () => {
    await watch.processDeadlinesAfter(15 * MINUTE_MS);
    await watch.processDeadlinesAfter(15 * MINUTE_MS);
    await watch.sendReport();
    await watch.processDeadlinesAfter(15 * MINUTE_MS);

    expect(await watch.readAlerts()).toMatchObject([
      { reason: 'report_timeout' },
      { reason: 'report_timeout' },
    ]);
  });
});

describe('a watch whose clock is 2 minutes ahead', () => {
  const watchTime = START_TIME + 2 * MINUTE_MS;

  function sendEventWithFix(type: string) {
    return watch.sendReport({
      events: [buildEvent(type, watchTime)],
      fixes: [buildFix(watchTime, { lat: 44.06 })],
    });
  }

  it('is offline after power_off', async () => {
    await sendEventWithFix('power_off');

    expect(await watch.readWatch()).toMatchObject({ online: false });
  });

  it('gets an alert at the fix that was sent with the event', async () => {
    await watch.sendFix({ lat: 44.05 });

    await sendEventWithFix('sos');

    expect(await watch.readAlerts()).toMatchObject([{ lat: 44.06 }]);
  });

  it('gets an alert at the server time', async () => {
    await sendEventWithFix('sos');

    const [{ occurredAt }] = await watch.readAlerts();
    expect(occurredAt.toMillis()).toBe(START_TIME);
  });
});
