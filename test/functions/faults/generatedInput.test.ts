import fc from 'fast-check';
import { acknowledgeAlert } from '../../../functions/src/alerts/acknowledgeAlert';
import { sendSosTest } from '../../../functions/src/alerts/sendSosTest';
import { deleteGeofence } from '../../../functions/src/geofences/deleteGeofence';
import { confirmPushReceipt } from '../../../functions/src/notifications/confirmPushReceipt';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { formatAuthorization } from '../support/formatAuthorization';
import { corruptField, fieldValueArbitrary } from '../support/invalidInput';
import { buildInvocation } from '../support/invocation';
import { readDatabase } from '../support/readDatabase';
import {
  buildEvent,
  buildFix,
  buildVoiceMessage,
} from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

const SEED = 20270111;

function corruptList(...validItems: object[]) {
  return fc.oneof(
    fieldValueArbitrary,
    fc.array(fc.oneof(fieldValueArbitrary, ...validItems.map(corruptField)), {
      maxLength: 3,
    }),
  );
}

it('ingestWatchReport answers 200 to any object with corrupt items', async () => {
  const report = fc.record(
    {
      batteryPct: fieldValueArbitrary,
      isCharging: fieldValueArbitrary,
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
      expect((await watch.postReport(JSON.stringify(body))).status).toBe(200);
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it('ingestWatchReport answers 401 to any other Authorization header', async () => {
  const header = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .record({
        imei: fieldValueArbitrary.map(value => JSON.stringify(value)),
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
      expect((await watch.postReport('{}', { authorization })).status).toBe(
        401,
      );
    }),
    { seed: SEED, numRuns: 60 },
  );
});

it('pollWatchDownlink answers 200 or 400 to any query', async () => {
  await fc.assert(
    fc.asyncProperty(
      corruptField({ timeoutS: '0', configVersion: 'outdated' }),
      async query => {
        const { status } = await watch.requestDownlink(query);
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
        fc.oneof(fieldValueArbitrary, corruptField(wellFormedRequest)),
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
