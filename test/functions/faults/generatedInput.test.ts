import fc from 'fast-check';
import { acknowledgeAlert } from '../../../functions/src/alerts/acknowledgeAlert';
import { sendSosTest } from '../../../functions/src/alerts/sendSosTest';
import { respondToWatch } from '../../../functions/src/devices/watchEndpoint';
import { downlinkEndpoint } from '../../../functions/src/downlink/downlinkEndpoint';
import { deleteGeofence } from '../../../functions/src/geofences/deleteGeofence';
import { ingestEndpoint } from '../../../functions/src/ingest/ingestEndpoint';
import { confirmPushReceipt } from '../../../functions/src/notifications/confirmPushReceipt';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { buildInvocation } from '../support/invocation';
import { readDatabase } from '../support/readDatabase';
import {
  buildEvent,
  buildFix,
  buildVoiceMessage,
} from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';
import {
  buildPollRequest,
  buildReportRequest,
  formatAuthorization,
} from '../support/watchRequest';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

const SEED = 20270111;

const badValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '.',
    '..',
    'a/b',
    '__name__',
    '\ud800',
    'x'.repeat(2000),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
    1e308,
    -1e308,
    -1,
    0.5,
  ),
);

/** Generates copies of validItem in which one field has a bad value. */
function corruptField(validItem: object) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validItem)), badValue)
    .map(([key, value]) => ({ ...validItem, [key]: value }));
}

function corruptList(...validItems: object[]) {
  return fc.oneof(
    badValue,
    fc.array(fc.oneof(badValue, ...validItems.map(corruptField)), {
      maxLength: 3,
    }),
  );
}

function postReport(body: string, overrides: object = {}) {
  return respondToWatch(dependencies, ingestEndpoint, {
    ...buildReportRequest(watch.credentials, body),
    ...overrides,
  });
}

it('ingestWatchReport answers 200 to any object with corrupt items', async () => {
  const report = fc.record(
    {
      batteryPct: badValue,
      isCharging: badValue,
      fixes: corruptList(buildFix(START_TIME, { steps: 1 })),
      events: corruptList(
        buildEvent('sos', START_TIME),
        buildEvent('power_off', START_TIME),
        buildEvent('pairing_confirmed', START_TIME, {
          confirmationCode: '1234',
        }),
      ),
      voiceMessages: corruptList(buildVoiceMessage()),
      commandAcks: corruptList({ id: 'command-1', result: 'ok' }),
      messageAcks: corruptList(),
    },
    { requiredKeys: [] },
  );

  await fc.assert(
    fc.asyncProperty(report, async body => {
      expect((await postReport(JSON.stringify(body))).status).toBe(200);
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it('ingestWatchReport answers 401 to any other Authorization header', async () => {
  const header = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .record({
        imei: badValue.map(value => JSON.stringify(value)),
        deviceSecret: fc.string(),
      })
      .map(formatAuthorization),
    fc
      .string({ unit: 'binary' })
      .map(deviceSecret =>
        formatAuthorization({ ...watch.credentials, deviceSecret }),
      ),
  );

  await fc.assert(
    fc.asyncProperty(header, async authorization => {
      expect((await postReport('{}', { authorization })).status).toBe(401);
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it('pollWatchDownlink answers 200 or 400 to any query', async () => {
  await fc.assert(
    fc.asyncProperty(
      corruptField({ timeoutS: '0', configVersion: 'outdated' }),
      async query => {
        const { status } = await respondToWatch(
          dependencies,
          downlinkEndpoint,
          buildPollRequest(watch.credentials, query),
        );
        expect([200, 400]).toContain(status);
      },
    ),
    { seed: SEED, numRuns: 40 },
  );
});

it.each([
  ['acknowledgeAlert', acknowledgeAlert, ['watchId', 'alertId']],
  ['confirmPushReceipt', confirmPushReceipt, ['pushMessageId']],
  ['deleteGeofence', deleteGeofence, ['watchId', 'geofenceId']],
  ['sendSosTest', sendSosTest, ['watchId']],
])(
  '%s neither fails internally nor writes for a corrupt request',
  async (_name, handler, keys) => {
    const documentsBefore = await readDatabase(dependencies);
    const wellFormedRequest = Object.fromEntries(
      keys.map(key => [key, watch.id]),
    );

    await fc.assert(
      fc.asyncProperty(
        fc.oneof(badValue, corruptField(wellFormedRequest)),
        async request => {
          const code = await handler(
            dependencies,
            buildInvocation('sam', request),
          ).then(
            () => 'ok',
            error => error.code,
          );
          expect([
            'ok',
            'invalid-argument',
            'permission-denied',
            'not-found',
          ]).toContain(code);
        },
      ),
      { seed: SEED },
    );

    expect(await readDatabase(dependencies)).toEqual(documentsBefore);
  },
);
