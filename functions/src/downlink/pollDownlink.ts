import { SECOND_MS } from '@pipit/domain/limits';
import type { WithId } from '@pipit/domain/types/common';
import type { Downlink } from '@pipit/domain/types/watchApi';
import type { Firestore } from 'firebase-admin/firestore';
import {
  authenticateDevice,
  type DeviceCredentials,
} from '../devices/authentication';
import { buildBoundConfig, buildUnboundConfig } from '../devices/watchConfig';
import { loadRecipients } from '../notifications/recipients';
import type { Dependencies } from '../runtime/dependencies';
import {
  getCollection,
  getWatchCollection,
  getWatchRef,
  queryActiveGuardianships,
  type Device,
} from '../runtime/references';
import { createChangeMonitor, type SnapshotSource } from './changeMonitor';
import { deliverCommands, queryOpenCommands } from './deliverCommands';
import { deliverMessages, queryUndeliveredMessages } from './deliverMessages';

interface PollOptions {
  timeoutS: number;
  /** The version that the watch has. */
  configVersion?: string;
  /** Ends the wait early. */
  signal?: AbortSignal;
}

async function loadDevice(
  firestore: Firestore,
  { imei, deviceSecret }: DeviceCredentials,
): Promise<WithId<Device>> {
  return authenticateDevice(
    await getCollection(firestore, 'devices').doc(imei).get(),
    deviceSecret,
  );
}

/** A guardian's phoneE164 is copied to their Guardianship, so User documents need no listener. */
function listDownlinkSources(
  firestore: Firestore,
  device: WithId<Device>,
): SnapshotSource[] {
  const deviceRef = getCollection(firestore, 'devices').doc(device.id);
  if (!device.watchId) {
    return [deviceRef];
  }
  const watchRef = getWatchRef(firestore, device.watchId);
  return [
    deviceRef,
    watchRef,
    queryActiveGuardianships(watchRef),
    queryOpenCommands(watchRef),
    queryUndeliveredMessages(watchRef),
    getWatchCollection(watchRef, 'emergencyContacts'),
  ];
}

async function loadDownlink(
  { firestore, getCurrentTime }: Dependencies,
  credentials: DeviceCredentials,
): Promise<Downlink> {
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
  // Read after the items, so that they include each item's sender and each applied setting.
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

/** Resolves as soon as an item waits or the config differs from configVersion, else after timeoutS. */
export async function pollDownlink(
  dependencies: Dependencies,
  credentials: DeviceCredentials,
  { timeoutS, configVersion, signal }: PollOptions,
): Promise<Downlink> {
  if (timeoutS === 0) {
    return loadDownlink(dependencies, credentials);
  }
  const wait = new AbortController();
  signal?.addEventListener('abort', () => wait.abort());
  const device = await loadDevice(dependencies.firestore, credentials);
  const monitor = createChangeMonitor(
    listDownlinkSources(dependencies.firestore, device),
    wait.signal,
  );
  const timer = setTimeout(() => wait.abort(), timeoutS * SECOND_MS);
  try {
    while (true) {
      await monitor.waitForChange();
      const downlink = await loadDownlink(dependencies, credentials);
      const { commands, messages, config } = downlink;
      if (
        wait.signal.aborted ||
        commands.length > 0 ||
        messages.length > 0 ||
        config.configVersion !== configVersion
      ) {
        return downlink;
      }
    }
  } finally {
    clearTimeout(timer);
    monitor.close();
  }
}
