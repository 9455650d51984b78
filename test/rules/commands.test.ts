import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { LOCATION_INTERVALS_MIN } from '@pipit/domain/limits';
import { buildCommand } from './support/clientDocuments';
import { setUpRules, type Role } from './support/rulesEnvironment';
import { PAST_TIME } from './support/seedDocuments';

const { getClient } = setUpRules();

const PHONE_E164 = '+15415550163';
const RANGE = { weekdays: [1, 2, 3, 4, 5], startMinute: 510, endMinute: 900 };
const CALLER = { name: 'Grandma', phoneE164: PHONE_E164 };

function createCommand(role: Role, fields: object) {
  return getClient(role)
    .collection('watches/mia/commands')
    .add({ ...buildCommand(role), ...fields });
}

describe('any command', () => {
  it.each([{ type: 'locate' }, { type: 'ring' }, { ackedAt: null }])(
    'allows %j',
    async fields => {
      await assertSucceeds(createCommand('co', fields));
    },
  );

  it.each([
    { ownerId: 'primary' },
    { state: 'acked' },
    { createdAt: PAST_TIME },
    { ackedAt: PAST_TIME },
    { isApplied: true },
    { role: 'primary' },
    { type: 'factory_reset' },
    { payload: { plan: 'premium' } },
  ])('denies %j', async fields => {
    await assertFails(createCommand('co', fields));
  });

  it.each([
    {},
    { locationIntervalMin: 5 },
    { enabled: true, ranges: [] },
    { phonesE164: [] },
    { enabled: true, callers: [] },
  ])('denies an unknown type with the valid payload %j', async payload => {
    await assertFails(createCommand('primary', { type: 'unknown', payload }));
  });
});

describe('listen', () => {
  it('allows a guardian with a verified number', async () => {
    await assertSucceeds(createCommand('primary', { type: 'listen' }));
  });

  it('denies a guardian without a verified number', async () => {
    await assertFails(createCommand('co', { type: 'listen' }));
  });

  it('denies a number chosen by the client', async () => {
    const payload = { phoneE164: PHONE_E164 };

    await assertFails(createCommand('primary', { type: 'listen', payload }));
  });
});

describe('set_interval', () => {
  function sendInterval(payload: object) {
    return createCommand('co', { type: 'set_interval', payload });
  }

  it.each(LOCATION_INTERVALS_MIN)(
    'allows %i min',
    async locationIntervalMin => {
      await assertSucceeds(sendInterval({ locationIntervalMin }));
    },
  );

  it.each([
    { locationIntervalMin: 2 },
    { locationIntervalMin: 5, plan: 'premium' },
  ])('denies %j', async payload => {
    await assertFails(sendInterval(payload));
  });
});

describe('set_school_mode', () => {
  function sendSchoolMode(fields: object) {
    const payload = { enabled: true, ranges: [], ...fields };
    return createCommand('co', { type: 'set_school_mode', payload });
  }

  it.each([0, 4])('allows %i ranges', async rangeCount => {
    await assertSucceeds(
      sendSchoolMode({ ranges: Array(rangeCount).fill(RANGE) }),
    );
  });

  it('denies 5 ranges', async () => {
    await assertFails(sendSchoolMode({ ranges: Array(5).fill(RANGE) }));
  });

  it.each([{ enabled: 'yes' }, { plan: 'premium' }])(
    'denies %j',
    async fields => {
      await assertFails(sendSchoolMode(fields));
    },
  );

  it.each([
    { weekdays: [7] },
    { startMinute: -1 },
    { endMinute: 510 },
    { endMinute: 1441 },
    { plan: 'premium' },
  ])('denies a range with %j', async fields => {
    await assertFails(sendSchoolMode({ ranges: [{ ...RANGE, ...fields }] }));
  });

  it.each([1, 2, 3])('denies an invalid range at index %i', async index => {
    await assertFails(
      sendSchoolMode({ ranges: [...Array(index).fill(RANGE), {}] }),
    );
  });
});

describe('set_contacts', () => {
  function sendContacts(payload: object, role: Role = 'primary') {
    return createCommand(role, { type: 'set_contacts', payload });
  }

  it.each([0, 3])('allows %i numbers', async phoneCount => {
    await assertSucceeds(
      sendContacts({ phonesE164: Array(phoneCount).fill(PHONE_E164) }),
    );
  });

  it('denies a co-guardian', async () => {
    await assertFails(sendContacts({ phonesE164: [PHONE_E164] }, 'co'));
  });

  it.each([
    { phonesE164: Array(4).fill(PHONE_E164) },
    { phonesE164: ['911'] },
    { phonesE164: [PHONE_E164, `${PHONE_E164}@example.com`] },
    { phonesE164: [PHONE_E164, PHONE_E164, `${PHONE_E164}\n`] },
    { phonesE164: [], plan: 'premium' },
  ])('denies %j', async payload => {
    await assertFails(sendContacts(payload));
  });
});

describe('set_allowed_callers', () => {
  function sendCallers(fields: object, role: Role = 'primary') {
    const payload = { enabled: true, callers: [], ...fields };
    return createCommand(role, { type: 'set_allowed_callers', payload });
  }

  it.each([0, 20])('allows %i callers', async callerCount => {
    await assertSucceeds(
      sendCallers({ callers: Array(callerCount).fill(CALLER) }),
    );
  });

  it('denies 21 callers', async () => {
    await assertFails(sendCallers({ callers: Array(21).fill(CALLER) }));
  });

  it('denies a co-guardian', async () => {
    await assertFails(sendCallers({}, 'co'));
  });

  it.each([{ enabled: 'yes' }, { plan: 'premium' }])(
    'denies %j',
    async fields => {
      await assertFails(sendCallers(fields));
    },
  );

  it.each([
    { name: '' },
    { name: 'a'.repeat(41) },
    { phoneE164: '911' },
    { role: 'primary' },
  ])('denies a caller with %j', async fields => {
    await assertFails(sendCallers({ callers: [{ ...CALLER, ...fields }] }));
  });

  it.each([...Array(20).keys()])(
    'denies an invalid caller at index %i',
    async index => {
      await assertFails(
        sendCallers({ callers: [...Array(index).fill(CALLER), {}] }),
      );
    },
  );
});
