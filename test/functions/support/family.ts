import { buildUser } from '../../../functions/src/account/buildUser';
import { hashDeviceSecret } from '../../../functions/src/devices/deviceSecret';
import { buildGuardianship } from '../../../functions/src/family/guardianship';
import {
  getCollection,
  getGuardianshipRef,
} from '../../../functions/src/runtime/references';
import type { TestDependencies } from './dependencies';
import { buildBoundWatch } from './fixtures';

export type Family = Awaited<ReturnType<typeof createFamily>>;

const IMEI = '990000862471854';
const DEVICE_SECRET = 'device-secret';

function buildNamedUser(
  displayName: string,
  phoneE164: string,
  createdAt: number,
) {
  const userId = displayName.toLowerCase();
  return {
    ...buildUser(`${userId}@example.com`, createdAt),
    authSubject: userId,
    displayName,
    phoneE164,
  };
}

/**
 * Creates the watch "Mia" with the primary `sam` ("Mom") and the co-guardian `alex` ("Dad"),
 * and the unrelated user `kim`. Most tests start with it, so it makes one request.
 */
export async function createFamily({
  firestore,
  getCurrentTime,
}: TestDependencies) {
  const createdAt = getCurrentTime();
  const watchRef = getCollection(firestore, 'watches').doc();
  const watchId = watchRef.id;
  const sam = buildNamedUser('Sam', '+15415550117', createdAt);
  const alex = buildNamedUser('Alex', '+15415550163', createdAt);
  const kim = buildNamedUser('Kim', '+15415550171', createdAt);
  const sharedFields = {
    watchId,
    watchNickname: 'Mia',
    state: 'active',
    createdAt,
  } as const;
  const primary = buildGuardianship({
    ...sharedFields,
    user: sam,
    role: 'primary',
    relationship: 'Mom',
  });
  const coGuardian = buildGuardianship({
    ...sharedFields,
    user: alex,
    role: 'co',
    relationship: 'Dad',
    inviter: primary,
  });

  await firestore
    .batch()
    .set(firestore.doc('users/sam'), sam)
    .set(firestore.doc('users/alex'), alex)
    .set(firestore.doc('users/kim'), kim)
    .set(firestore.doc(`devices/${IMEI}`), {
      secretHash: hashDeviceSecret(DEVICE_SECRET),
      pairingToken: 'pairing-token',
      watchId,
    })
    .set(watchRef, buildBoundWatch(IMEI, createdAt))
    .set(getGuardianshipRef(watchRef, 'sam'), primary)
    .set(getGuardianshipRef(watchRef, 'alex'), coGuardian)
    .commit();
  return { imei: IMEI, deviceSecret: DEVICE_SECRET, watchId, watchRef };
}

export async function readGuardianship({ watchRef }: Family, userId: string) {
  const path = `guardianships/${watchRef.id}_${userId}`;
  return (await watchRef.firestore.doc(path).get()).data();
}

export async function readAuditEvents({ watchRef }: Family) {
  const { docs } = await watchRef.collection('auditEvents').get();
  return docs.map(event => event.data());
}
