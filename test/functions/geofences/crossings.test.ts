import { HOUR_MS, MINUTE_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { buildFix, INSIDE, OUTSIDE } from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

it('only sets insideState at the first fix', async () => {
  const geofenceId = await watch.addGeofence({
    crossedAt: Timestamp.fromMillis(START_TIME),
  });

  await watch.sendFix(INSIDE);

  expect(await watch.readDocument('geofences', geofenceId)).toMatchObject({
    insideState: 'inside',
    crossedAt: null,
  });
  expect(await watch.readAlerts()).toEqual([]);
});

it('raises fence_leave at the fix that is outside', async () => {
  const geofenceId = await watch.addGeofence({ insideState: 'inside' });

  await watch.sendFix(OUTSIDE);

  expect(await watch.readAlerts()).toMatchObject([
    {
      type: 'fence_leave',
      geofenceId,
      geofenceName: 'School',
      isDelayed: false,
      ...OUTSIDE,
    },
  ]);
  expect(watch.listPushesTo('sam')).toMatchObject([
    { kind: 'alert', watchId: watch.id, title: 'Mia left School' },
  ]);
});

it.each([
  [{ trigger: 'both' }, ['fence_enter', 'fence_leave']],
  [{ trigger: 'enter' }, ['fence_enter']],
  [{ trigger: 'leave' }, ['fence_leave']],
  [{ enabled: false }, []],
])(
  'for a visit to a geofence with %j, raises %j',
  async (settings, expectedTypes) => {
    await watch.addGeofence({ insideState: 'outside', ...settings });

    await watch.sendFix(INSIDE);
    await watch.sendFix(OUTSIDE);

    expect(await watch.readAlertTypes()).toEqual(expectedTypes);
  },
);

it('does not test a buffered fix that is older than latestFix', async () => {
  await watch.addGeofence({ insideState: 'inside' });

  await watch.sendReport({
    fixes: [buildFix(START_TIME - MINUTE_MS, OUTSIDE)],
  });
  await watch.sendReport({
    fixes: [buildFix(START_TIME - 9 * MINUTE_MS, INSIDE)],
  });
  await watch.sendReport({ fixes: [buildFix(START_TIME, OUTSIDE)] });

  expect(await watch.readAlertTypes()).toEqual(['fence_leave']);
});

it('raises no alert for a fix at (0, 0)', async () => {
  await watch.addGeofence({ insideState: 'inside' });

  await watch.sendFix({ lat: 0, lng: 0 });
  await watch.sendFix(INSIDE);

  expect(await watch.readAlerts()).toEqual([]);
});

it('skips a coarse fix and raises the alert at the next accurate one', async () => {
  await watch.addGeofence({ insideState: 'inside' });

  await watch.sendFix({ ...OUTSIDE, accuracyM: 1200 });
  await watch.sendFix({ ...OUTSIDE, accuracyM: 10 });

  expect(await watch.readAlerts()).toMatchObject([
    { type: 'fence_leave', accuracyM: 10 },
  ]);
});

it('raises one alert for five concurrent reports of the same crossing', async () => {
  await watch.addGeofence({ insideState: 'outside' });

  await Promise.all(Array.from({ length: 5 }, () => watch.sendFix(INSIDE)));

  expect(await watch.readAlertTypes()).toEqual(['fence_enter']);
  expect(watch.listPushRecipients()).toEqual(['alex', 'sam']);
});

it('tests every geofence of a watch that has more than 20', async () => {
  await Promise.all(Array.from({ length: 21 }, () => watch.addGeofence()));

  await watch.sendFix(INSIDE);

  expect(await watch.readCollection('geofences')).toMatchObject(
    Array(21).fill({ insideState: 'inside' }),
  );
});

describe('four hours of buffered fixes with three crossings', () => {
  beforeEach(async () => {
    await watch.addGeofence({ insideState: 'outside' });
    await watch.sendReport({
      fixes: [
        buildFix(START_TIME - 4 * HOUR_MS, INSIDE),
        buildFix(START_TIME - 3 * HOUR_MS, OUTSIDE),
        buildFix(START_TIME - HOUR_MS, INSIDE),
      ],
    });
  });

  it('stores each alert with the time of its crossing, marked delayed', async () => {
    expect(await watch.readAlerts()).toMatchObject([
      {
        type: 'fence_enter',
        isDelayed: true,
        occurredAt: Timestamp.fromMillis(START_TIME - 4 * HOUR_MS),
      },
      {
        type: 'fence_leave',
        isDelayed: true,
        occurredAt: Timestamp.fromMillis(START_TIME - 3 * HOUR_MS),
      },
      {
        type: 'fence_enter',
        isDelayed: true,
        occurredAt: Timestamp.fromMillis(START_TIME - HOUR_MS),
      },
    ]);
  });

  it('pushes only the newest alert', () => {
    expect(watch.listPushesTo('sam')).toMatchObject([
      {
        title: 'Mia arrived at School',
        body: 'Delayed: this happened 1 h ago. Tap to see it on the map.',
      },
    ]);
  });
});
