import type { Command } from '@pipit/domain/types/command';
import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import type { Downlink } from '@pipit/domain/types/watchApi';
import type {
  Firestore,
  QuerySnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import {
  authenticateDevice,
  type DeviceCredentials,
} from '../devices/authentication';
import { buildBoundConfig, buildUnboundConfig } from '../devices/watchConfig';
import { loadRecipients } from '../notifications/recipients';
import type { Dependencies } from '../runtime/dependencies';
import {
  getCollection,
  getWatchRef,
  type Device,
  type WatchRef,
} from '../runtime/references';
import { deliverCommands, queryOpenCommands } from './deliverCommands';
import { deliverMessages, queryUndeliveredMessages } from './deliverMessages';

export interface PendingItems {
  openCommands: QuerySnapshot<Command<Timestamp>>;
  undeliveredMessages: QuerySnapshot<Message<Timestamp>>;
}

export async function loadDevice(
  firestore: Firestore,
  { imei, deviceSecret }: DeviceCredentials,
): Promise<WithId<Device>> {
  return authenticateDevice(
    await getCollection(firestore, 'devices').doc(imei).get(),
    deviceSecret,
  );
}

/** Reads the watch and its guardians after the items, so that they include each item's sender and each applied setting. */
export async function deliverItems(
  { getCurrentTime }: Dependencies,
  device: WithId<Device>,
  watchRef: WatchRef,
  { openCommands, undeliveredMessages }: PendingItems,
): Promise<Downlink> {
  const [watchSnapshot, recipients] = await Promise.all([
    watchRef.get(),
    loadRecipients(watchRef),
  ]);
  const watch = watchSnapshot.data();
  const currentTime = getCurrentTime();
  if (watch?.bindingState !== 'bound') {
    return {
      commands: [],
      messages: [],
      config: buildUnboundConfig(device, watch, currentTime),
    };
  }
  const [commands, messages] = await Promise.all([
    deliverCommands(openCommands.docs, recipients.guardians, currentTime),
    deliverMessages(undeliveredMessages.docs, recipients.guardians),
  ]);
  return {
    commands,
    messages,
    config: buildBoundConfig(device, watch, recipients, currentTime),
  };
}

export async function loadDownlink(
  dependencies: Dependencies,
  credentials: DeviceCredentials,
): Promise<Downlink> {
  const { firestore, getCurrentTime } = dependencies;
  const device = await loadDevice(firestore, credentials);
  if (!device.watchId) {
    return {
      commands: [],
      messages: [],
      config: buildUnboundConfig(device, undefined, getCurrentTime()),
    };
  }
  const watchRef = getWatchRef(firestore, device.watchId);
  const [openCommands, undeliveredMessages] = await Promise.all([
    queryOpenCommands(watchRef).get(),
    queryUndeliveredMessages(watchRef).get(),
  ]);
  return deliverItems(dependencies, device, watchRef, {
    openCommands,
    undeliveredMessages,
  });
}
