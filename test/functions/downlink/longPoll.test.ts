import { EventEmitter, once } from 'node:events';
import { unpairWatch } from '../../../functions/src/deletion/unpairWatch';
import { hashDeviceSecret } from '../../../functions/src/devices/deviceSecret';
import { pollDownlink } from '../../../functions/src/downlink/pollDownlink';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { formatAuthorization } from '../support/formatAuthorization';
import { buildInvocation } from '../support/invocation';
import { INSIDE } from '../support/reportItems';
import { CONTACT_PHONE, SAM_PHONE, setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

/** Starts a 300 s poll and returns once it has found nothing to deliver, which is when it first reads the clock. */
async function startIdlePoll(signal?: AbortSignal) {
  const { configVersion } = (await watch.pollDownlink()).config;
  const clock = new EventEmitter();
  function getCurrentTime() {
    clock.emit('read');
    return START_TIME;
  }
  const response = pollDownlink(
    { ...dependencies, getCurrentTime },
    watch.credentials,
    { timeoutS: 300, configVersion, signal },
  );
  await once(clock, 'read');
  return { response };
}

it.each([
  [
    'a command',
    () => watch.addCommand('ring'),
    { commands: [{ type: 'ring' }] },
  ],
  [
    'a message',
    () => watch.addMessage(),
    { messages: [{ text: 'On my way' }] },
  ],
  [
    'a setting',
    () => watch.ref.update({ timeZone: 'Europe/Berlin' }),
    { config: { timeZone: 'Europe/Berlin' } },
  ],
  [
    'a contact',
    () => watch.setEmergencyContacts(CONTACT_PHONE),
    { config: { emergencyPhonesE164: [CONTACT_PHONE] } },
  ],
  [
    'a removal',
    () => watch.removeGuardian('alex'),
    { config: { callKeyPhonesE164: [SAM_PHONE] } },
  ],
  [
    'an unpairing',
    () =>
      unpairWatch(dependencies, buildInvocation('sam', { watchId: watch.id })),
    { config: { bindingState: 'unbound' } },
  ],
])(
  'answers an idle poll as soon as %s is stored',
  async (_description, storeChange, expectedDownlink) => {
    const { response } = await startIdlePoll();

    await storeChange();

    expect(await response).toMatchObject(expectedDownlink);
  },
);

it('keeps waiting after a report that leaves the config unchanged', async () => {
  const { response } = await startIdlePoll();

  await watch.sendFix(INSIDE);
  await watch.addCommand('ring');

  expect((await response).commands).toHaveLength(1);
});

it('reads only the device document outside its listeners while it is idle', async () => {
  const { configVersion } = (await watch.pollDownlink()).config;
  const getAll = jest.spyOn(dependencies.firestore, 'getAll');

  await watch.pollDownlink({ timeoutS: 2, configVersion });

  const readPaths = getAll.mock.calls.flat().map(({ path }) => path);
  getAll.mockRestore();
  expect(readPaths).toEqual([`devices/${watch.credentials.imei}`]);
});

it('gives a listen command the verified number while its Guardianship copy is stale', async () => {
  const { response } = await startIdlePoll();
  await watch.updateUser('sam', { phoneE164: CONTACT_PHONE });

  await watch.addCommand('listen');

  expect((await response).commands).toMatchObject([
    { payload: { phoneE164: CONTACT_PHONE } },
  ]);
});

it('ends with 401 when the device secret is replaced during the wait', async () => {
  const { response } = await startIdlePoll();
  const failure = response.catch(error => error);

  await dependencies.firestore
    .doc(`devices/${watch.credentials.imei}`)
    .update({ secretHash: hashDeviceSecret('another secret') });

  expect(await failure).toMatchObject({ status: 401 });
});

it('stops waiting when the connection closes', async () => {
  const connection = new AbortController();
  const { response } = await startIdlePoll(connection.signal);

  connection.abort();

  expect((await response).commands).toEqual([]);
});

it('answers with no items after timeoutS', async () => {
  const { config } = await watch.pollDownlink();
  const startTime = Date.now();

  const downlink = await watch.pollDownlink({
    timeoutS: 0.3,
    configVersion: config.configVersion,
  });

  expect(downlink).toEqual({ commands: [], messages: [], config });
  expect(Date.now() - startTime).toBeGreaterThanOrEqual(300);
});

it.each([
  [{ timeoutS: '300', configVersion: 'outdated' }, 200],
  [{}, 200],
  [{ timeoutS: '301' }, 400],
  [{ timeoutS: '-1' }, 400],
  [{ timeoutS: 'soon' }, 400],
])('answers the query %j at once with %d', async (query, expectedStatus) => {
  const { status } = await watch.requestDownlink(query);

  expect(status).toBe(expectedStatus);
});

it('answers a wrong secret at once with 401', async () => {
  const authorization = formatAuthorization({
    ...watch.credentials,
    deviceSecret: 'wrong',
  });

  const { status } = await watch.requestDownlink(
    { timeoutS: '300' },
    { authorization },
  );

  expect(status).toBe(401);
});
