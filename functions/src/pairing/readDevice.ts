import type { Watch } from '@pipit/domain/types/watch';
import type {
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { readWatch } from '../family/readWatch';
import { createFailure } from '../runtime/failure';
import {
  getCollection,
  getWatchRef,
  type Device,
  type WatchRef,
} from '../runtime/references';

/** The pending or bound watch document of a device. */
export interface CurrentWatch {
  watchRef: WatchRef;
  watch: Watch<Timestamp>;
}

/** Throws watch_unknown if imei was never provisioned. */
export async function readDevice(
  transaction: Transaction,
  firestore: Firestore,
  imei: string,
): Promise<{ device: Device; currentWatch: CurrentWatch | null }> {
  const deviceRef = getCollection(firestore, 'devices').doc(imei);
  const device = (await transaction.get(deviceRef)).data();
  if (!device) {
    throw createFailure('watch_unknown', `Device ${imei} is not provisioned`);
  }
  if (!device.watchId) {
    return { device, currentWatch: null };
  }
  const watchRef = getWatchRef(firestore, device.watchId);
  const watch = await readWatch(transaction, watchRef);
  return { device, currentWatch: { watchRef, watch } };
}
