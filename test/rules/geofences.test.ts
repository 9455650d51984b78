import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { GEOFENCE_ICON_IDS } from '@pipit/domain/types/geofence';
import { serverTimestamp } from 'firebase/firestore';
import { buildGeofence } from './support/clientDocuments';
import { setUpRules, type Role } from './support/rulesEnvironment';
import { PAST_TIME } from './support/seedDocuments';

const { getClient, storeDocuments } = setUpRules();

const GEOFENCE_PATH = 'watches/mia/geofences/school';
const ARRIVAL = { minuteOfDay: 510, weekdays: [1, 2], pausedUntil: null };

function createGeofence(fields: object) {
  return getClient('co')
    .collection('watches/mia/geofences')
    .add({ ...buildGeofence('co'), ...fields });
}

function storeGeofence(fields: object = {}) {
  return storeDocuments({
    [GEOFENCE_PATH]: {
      ...buildGeofence('co'),
      insideState: 'inside',
      crossedAt: PAST_TIME,
      arrivalCheckAt: PAST_TIME,
      ...fields,
    },
  });
}

function updateGeofence(fields: object, role: Role = 'co') {
  return getClient(role)
    .doc(GEOFENCE_PATH)
    .update({ updatedAt: serverTimestamp(), ...fields });
}

describe('create', () => {
  it.each([
    { radiusM: 100 },
    { radiusM: 2000 },
    { centerLat: -90, centerLng: 180 },
    { trigger: 'enter' },
    { trigger: 'leave' },
    { expectedArrival: null, arrivalCheckAt: null, crossedAt: null },
    { expectedArrival: ARRIVAL, arrivalCheckAt: serverTimestamp() },
    { expectedArrival: { ...ARRIVAL, pausedUntil: '2027-08-31' } },
    ...GEOFENCE_ICON_IDS.map(iconId => ({ iconId })),
  ])('allows %j', async fields => {
    await assertSucceeds(createGeofence(fields));
  });

  it.each([
    { ownerId: 'primary' },
    { plan: 'premium' },
    { name: '' },
    { iconId: 'castle' },
    { centerLat: 90.1 },
    { centerLat: '44' },
    { centerLng: -180.1 },
    { radiusM: 99 },
    { radiusM: 2001 },
    { radiusM: 150.5 },
    { trigger: 'never' },
    { enabled: 'yes' },
    { insideState: 'inside' },
    { crossedAt: PAST_TIME },
    { arrivalCheckAt: PAST_TIME },
    { updatedAt: PAST_TIME },
  ])('denies %j', async fields => {
    await assertFails(createGeofence(fields));
  });

  it('denies a centerLat of NaN', async () => {
    await assertFails(createGeofence({ centerLat: NaN }));
  });

  it.each([
    { role: 'primary' },
    { minuteOfDay: -1 },
    { minuteOfDay: 1440 },
    { weekdays: [] },
    { weekdays: [7] },
    { pausedUntil: 'Monday' },
  ])('denies an expectedArrival with %j', async fields => {
    await assertFails(
      createGeofence({ expectedArrival: { ...ARRIVAL, ...fields } }),
    );
  });
});

describe('update by the owner', () => {
  const SHAPE_CHANGES = [
    { centerLat: 44 },
    { centerLng: -123 },
    { radiusM: 300 },
  ];

  beforeEach(() => storeGeofence());

  it.each([
    { name: 'Old school' },
    { enabled: false },
    { expectedArrival: ARRIVAL, arrivalCheckAt: serverTimestamp() },
  ])('allows %j with insideState unchanged', async fields => {
    await assertSucceeds(updateGeofence(fields));
  });

  it.each(SHAPE_CHANGES)('allows %j with insideState reset', async fields => {
    await assertSucceeds(updateGeofence({ ...fields, insideState: 'unknown' }));
  });

  it.each(SHAPE_CHANGES)(
    'denies %j with insideState unchanged',
    async fields => {
      await assertFails(updateGeofence(fields));
    },
  );

  it.each([
    { insideState: 'outside' },
    { crossedAt: serverTimestamp() },
    { arrivalCheckAt: new Date('2035-01-01') },
    { ownerId: 'primary' },
    { plan: 'premium' },
  ])('denies %j', async fields => {
    await assertFails(updateGeofence(fields));
  });
});

describe('a disabled geofence', () => {
  beforeEach(() => storeGeofence({ enabled: false }));

  it('can be renamed with insideState unchanged', async () => {
    await assertSucceeds(updateGeofence({ name: 'Old school' }));
  });

  it('can be enabled with insideState reset', async () => {
    await assertSucceeds(
      updateGeofence({ enabled: true, insideState: 'unknown' }),
    );
  });

  it('cannot be enabled with insideState unchanged', async () => {
    await assertFails(updateGeofence({ enabled: true }));
  });
});

it('denies the primary taking over another guardian’s geofence', async () => {
  await storeGeofence();

  await assertFails(updateGeofence({ ownerId: 'primary' }, 'primary'));
});

describe('an owner who is no longer a guardian', () => {
  beforeEach(() => storeGeofence({ ownerId: 'removed' }));

  it('cannot update', async () => {
    await assertFails(updateGeofence({ name: 'Old school' }, 'removed'));
  });

  it('cannot delete', async () => {
    await assertFails(getClient('removed').doc(GEOFENCE_PATH).delete());
  });
});
