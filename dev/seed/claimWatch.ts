import type { EpochMs } from '@pipit/domain/types/common';
import type { Firestore } from 'firebase-admin/firestore';
import { provisionDevice } from '../../functions/src/devices/provisionDevice';
import { buildPendingWatch } from '../../functions/src/pairing/pendingWatch';
import {
  getCollection,
  type WatchRef,
} from '../../functions/src/runtime/references';
import type { WatchCredentials } from '../simulator/watchApiClient';
import type { SeedChild } from './children';
import { PRIMARY_GUARDIAN } from './guardians';

export interface ClaimedWatch extends WatchCredentials {
  watchRef: WatchRef;
}

/** Provisions a watch and claims it for the seeded primary guardian. Its first report binds it. */
export async function claimWatch(
  firestore: Firestore,
  profile: SeedChild['profile'],
  createdAt: EpochMs,
): Promise<ClaimedWatch> {
  const { imei, deviceSecret } = await provisionDevice(firestore, profile.imei);
  const { userId, relationship } = PRIMARY_GUARDIAN;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const watchRef = await getCollection(firestore, 'watches').add({
    ...buildPendingWatch(
      { ...profile, relationship, timeZone },
      userId,
      createdAt,
    ),
    confirmationCode: null,
  });
  await getCollection(firestore, 'devices')
    .doc(imei)
    .update({ watchId: watchRef.id });
  return { imei, deviceSecret, watchRef };
}
