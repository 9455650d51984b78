import type { Guardianship } from '@pipit/domain/types/family';
import type { Geofence } from '@pipit/domain/types/geofence';
import type { User } from '@pipit/domain/types/user';
import type { Watch } from '@pipit/domain/types/watch';
import { Timestamp } from 'firebase-admin/firestore';
import { randomInt, randomUUID } from 'node:crypto';
import { buildUser } from '../../../functions/src/account/buildUser';
import { provisionDevice } from '../../../functions/src/devices/provisionDevice';
import { buildGuardianship } from '../../../functions/src/family/guardianship';
import { buildPendingWatch } from '../../../functions/src/pairing/pendingWatch';
import type { Dependencies } from '../../../functions/src/runtime/dependencies';
import {
  getCollection,
  getGuardianshipRef,
  getWatchRef,
} from '../../../functions/src/runtime/references';
import { buildPairingRequest } from './pairingRequest';
import { INSIDE } from './reportItems';

type FixtureDependencies = Pick<Dependencies, 'firestore' | 'getCurrentTime'>;
export type BoundWatch = Awaited<ReturnType<typeof createBoundWatch>>;

/** Registers an unpaired watch with a random IMEI. */
export function createDevice({ firestore }: FixtureDependencies) {
  return provisionDevice(firestore, `35${randomInt(1e12, 1e13)}`);
}

/** Creates a User document, but no Auth user, and returns its id: `authSubject` if given. */
export async function createUser(
  { firestore, getCurrentTime }: FixtureDependencies,
  overrides: Partial<User<Timestamp>> = {},
) {
  const userId = overrides.authSubject ?? randomUUID();
  await getCollection(firestore, 'users')
    .doc(userId)
    .set({
      ...buildUser(`${userId}@example.com`, getCurrentTime()),
      authSubject: userId,
      displayName: 'Sam Rivera',
      ...overrides,
    });
  return userId;
}

/** Adds an active co-guardian "Dad" and returns their id. Creates the user unless `userId` is given. */
export async function addGuardian(
  dependencies: FixtureDependencies,
  watchId: string,
  overrides: Partial<Guardianship<Timestamp>> = {},
) {
  const { firestore, getCurrentTime } = dependencies;
  const userId = overrides.userId ?? (await createUser(dependencies));
  const user = await getCollection(firestore, 'users').doc(userId).get();
  await getGuardianshipRef(getWatchRef(firestore, watchId), userId).set({
    ...buildGuardianship({
      watchId,
      watchNickname: 'Mia',
      user: user.data()!,
      role: 'co',
      state: 'active',
      relationship: 'Dad',
      createdAt: getCurrentTime(),
    }),
    ...overrides,
  });
  return userId;
}

/** Creates the online watch "Mia" with its primary guardian "Mom". Creates the user unless `primaryId` is given. */
export async function createBoundWatch(
  dependencies: FixtureDependencies,
  {
    primaryId: existingUserId,
    ...overrides
  }: Partial<Watch<Timestamp>> & { primaryId?: string } = {},
) {
  const { firestore, getCurrentTime } = dependencies;
  const device = await createDevice(dependencies);
  const primaryId = existingUserId ?? (await createUser(dependencies));
  const watchRef = getCollection(firestore, 'watches').doc();
  await Promise.all([
    watchRef.set({
      ...buildBoundWatch(device.imei, getCurrentTime()),
      ...overrides,
    }),
    getCollection(firestore, 'devices')
      .doc(device.imei)
      .update({ watchId: watchRef.id }),
    addGuardian(dependencies, watchRef.id, {
      userId: primaryId,
      role: 'primary',
      relationship: 'Mom',
    }),
  ]);
  return { ...device, watchId: watchRef.id, watchRef, primaryId };
}

export function buildBoundWatch(
  imei: string,
  currentTime: number,
): Watch<Timestamp> {
  const request = buildPairingRequest(imei, {
    nickname: 'Mia',
    simE164: '+15415550142',
  });
  return {
    ...buildPendingWatch(request, 'sam', currentTime),
    bindingState: 'bound',
    claimantId: null,
    claimantRelationship: null,
    confirmationCode: null,
    pairingExpiresAt: null,
    online: true,
    lastSeenAt: Timestamp.fromMillis(currentTime),
    batteryPct: 80,
  };
}

export function buildGeofence(currentTime: number): Geofence<Timestamp> {
  return {
    ownerId: 'sam',
    name: 'School',
    centerLat: INSIDE.lat,
    centerLng: INSIDE.lng,
    radiusM: 200,
    trigger: 'both',
    enabled: true,
    insideState: 'unknown',
    updatedAt: Timestamp.fromMillis(currentTime),
  };
}
