import { MINUTE_MS } from '@pipit/domain/limits';
import { applyCommand } from '../../../functions/src/commands/applyCommand';
import { setUpDependencies } from '../support/dependencies';
import {
  ALEX_PHONE,
  CONTACT_PHONE,
  SAM_PHONE,
  setUpWatch,
} from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);

const SCHOOL_RANGE = {
  weekdays: [1, 2, 3, 4, 5],
  startMinute: 510,
  endMinute: 900,
};
const GRANDMA = { name: 'Grandma', phoneE164: '+15415550199' };

function triggerCommand(commandId: string) {
  return applyCommand(dependencies, { watchId: watch.id, commandId });
}

async function sendCommand(type: string, payload: object, ownerId = 'sam') {
  const commandId = await watch.addCommand(type, { payload, ownerId });
  await triggerCommand(commandId);
  return commandId;
}

it.each([
  [
    'set_interval',
    'alex',
    { locationIntervalMin: 1 },
    { locationIntervalMin: 1 },
  ],
  [
    'set_school_mode',
    'alex',
    { enabled: true, ranges: [SCHOOL_RANGE] },
    { schoolModeRanges: [SCHOOL_RANGE] },
  ],
  [
    'set_contacts',
    'sam',
    { phonesE164: [CONTACT_PHONE] },
    { emergencyPhonesE164: [CONTACT_PHONE] },
  ],
  [
    'set_allowed_callers',
    'sam',
    { enabled: true, callers: [GRANDMA] },
    { allowedCallerPhonesE164: [SAM_PHONE, ALEX_PHONE, GRANDMA.phoneE164] },
  ],
])(
  'applies %s by %s to the config',
  async (type, ownerId, payload, expectedConfig) => {
    await sendCommand(type, payload, ownerId);

    expect((await watch.pollDownlink()).config).toMatchObject(expectedConfig);
  },
);

it.each([
  ['set_interval', 'sam', { locationIntervalMin: 7 }],
  ['set_interval', 'kim', { locationIntervalMin: 1 }],
  ['set_contacts', 'alex', { phonesE164: [CONTACT_PHONE] }],
  ['set_contacts', 'sam', { phonesE164: ['555-0191'] }],
  [
    'set_contacts',
    'sam',
    { phonesE164: [SAM_PHONE, ALEX_PHONE, CONTACT_PHONE, GRANDMA.phoneE164] },
  ],
  [
    'set_school_mode',
    'sam',
    { enabled: true, ranges: [{ ...SCHOOL_RANGE, endMinute: 510 }] },
  ],
  ['set_allowed_callers', 'alex', { enabled: true, callers: [] }],
  [
    'set_allowed_callers',
    'sam',
    { enabled: true, callers: [{ ...GRANDMA, name: ' ' }] },
  ],
])(
  'fails %s by %s with payload %j and keeps the config',
  async (type, ownerId, payload) => {
    const { config } = await watch.pollDownlink();

    const commandId = await sendCommand(type, payload, ownerId);

    expect(await watch.readDocument('commands', commandId)).toMatchObject({
      state: 'failed',
    });
    expect((await watch.pollDownlink()).config).toEqual(config);
  },
);

it('does not copy extra payload keys to the watch', async () => {
  await sendCommand(
    'set_interval',
    { locationIntervalMin: 1, nickname: 'Forged' },
    'alex',
  );

  expect(await watch.readWatch()).toMatchObject({
    locationIntervalMin: 1,
    nickname: 'Mia',
  });
});

it('replaces the emergency contacts and drops duplicates', async () => {
  await watch.setEmergencyContacts(SAM_PHONE, ALEX_PHONE, GRANDMA.phoneE164);

  await sendCommand('set_contacts', {
    phonesE164: [CONTACT_PHONE, CONTACT_PHONE],
  });

  expect(await watch.readCollection('emergencyContacts')).toEqual([
    { phoneE164: CONTACT_PHONE, order: 1 },
  ]);
});

it('does not let an older command override a newer one', async () => {
  const olderCommandId = await watch.addCommand('set_interval', {
    payload: { locationIntervalMin: 30 },
  });
  dependencies.advanceTime(1);
  await sendCommand('set_interval', { locationIntervalMin: 1 });

  await triggerCommand(olderCommandId);

  expect(await watch.readWatch()).toMatchObject({ locationIntervalMin: 1 });
});

it('gives an offline watch the setting after the command has timed out', async () => {
  await sendCommand('set_interval', { locationIntervalMin: 30 });

  await watch.processDeadlinesAfter(5 * MINUTE_MS);

  expect((await watch.sendReport()).config.locationIntervalMin).toBe(30);
});

it('lists a setting in pendingSettings until the next report', async () => {
  await sendCommand('set_interval', { locationIntervalMin: 30 });
  expect(await watch.readWatch()).toMatchObject({
    pendingSettings: ['set_interval'],
  });

  await watch.sendReport();

  expect(await watch.readWatch()).toMatchObject({ pendingSettings: [] });
});

it.each([
  ['listen', 'listen_requested', {}],
  ['set_contacts', 'contacts_changed', { phonesE164: [] }],
  ['set_school_mode', 'school_mode_changed', { enabled: false, ranges: [] }],
  [
    'set_allowed_callers',
    'allowed_callers_changed',
    { enabled: false, callers: [] },
  ],
])(
  'audits %s as one %s event when the trigger fires twice',
  async (commandType, type, payload) => {
    const commandId = await sendCommand(commandType, payload);

    await triggerCommand(commandId);

    expect(await watch.readCollection('auditEvents')).toMatchObject([
      { type, actorId: 'sam', actorLabel: 'Mom' },
    ]);
  },
);

it('audits a listen request whose requester left before the trigger fired', async () => {
  const commandId = await watch.addCommand('listen', { ownerId: 'alex' });
  await watch.removeGuardian('alex');

  await triggerCommand(commandId);

  expect(await watch.readCollection('auditEvents')).toMatchObject([
    { type: 'listen_requested', actorLabel: 'Dad' },
  ]);
});
