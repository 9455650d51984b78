import { MINUTE_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { formatAuthorization } from '../support/formatAuthorization';
import { buildFix } from '../support/reportItems';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

it('answers a heartbeat with 200 and the config', async () => {
  expect(await watch.postReport('{}')).toMatchObject({
    status: 200,
    body: { rejectedItems: [], config: { bindingState: 'bound' } },
  });
});

it.each(['', '{"batteryPct":', '[]', 'null', '"text"', '7'])(
  'answers 400 for the body %j',
  async body => {
    expect((await watch.postReport(body)).status).toBe(400);
  },
);

it.each([
  undefined,
  'Bearer token',
  'Basic',
  `Basic ${btoa('devices/a:secret')}`,
])('answers 401 for the Authorization header %j', async authorization => {
  expect((await watch.postReport('{}', { authorization })).status).toBe(401);
});

it('answers an unknown IMEI and a wrong secret with the same 401', async () => {
  const unknownImei = formatAuthorization({
    ...watch.credentials,
    imei: '990000000000000',
  });
  const wrongSecret = formatAuthorization({
    ...watch.credentials,
    deviceSecret: 'wrong',
  });

  const response = await watch.postReport('{}', { authorization: unknownImei });

  expect(response.status).toBe(401);
  expect(await watch.postReport('{}', { authorization: wrongSecret })).toEqual(
    response,
  );
});

it('answers 405 for GET', async () => {
  expect((await watch.postReport('{}', { method: 'GET' })).status).toBe(405);
});

it.each([
  ['a body over 1 MB', { padding: 'x'.repeat(1_000_000) }],
  ['501 fixes', { fixes: Array(501).fill(buildFix(START_TIME)) }],
])('answers 413 for %s', async (_description, report) => {
  expect((await watch.postReport(JSON.stringify(report))).status).toBe(413);
});

describe('after 119 reports in a minute', () => {
  beforeEach(() =>
    watch.ref.update({
      reportWindow: {
        startsAt: Timestamp.fromMillis(START_TIME),
        reportCount: 119,
      },
    }),
  );

  it('accepts one more report and answers the next with 429', async () => {
    expect((await watch.postReport('{}')).status).toBe(200);
    expect((await watch.postReport('{}')).status).toBe(429);
  });

  it('accepts an SOS beyond the limit', async () => {
    await watch.postReport('{}');

    await watch.sendEvent('sos');

    expect(await watch.readAlertTypes()).toEqual(['sos']);
  });

  it('accepts reports again in the next minute', async () => {
    await watch.postReport('{}');

    dependencies.advanceTime(MINUTE_MS);

    expect((await watch.postReport('{}')).status).toBe(200);
  });
});
