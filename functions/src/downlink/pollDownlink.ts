import { SECOND_MS } from '@pipit/domain/limits';
import type { WithId } from '@pipit/domain/types/common';
import type { Guardianship } from '@pipit/domain/types/family';
import type { EmergencyContact } from '@pipit/domain/types/watch';
import type { Downlink } from '@pipit/domain/types/watchApi';
import type {
  DocumentSnapshot,
  Firestore,
  QuerySnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import {
  authenticateDevice,
  type DeviceCredentials,
} from '../devices/authentication';
import { buildBoundConfig } from '../devices/watchConfig';
import {
  listEmergencyPhones,
  listGuardianships,
} from '../notifications/recipients';
import type { Dependencies } from '../runtime/dependencies';
import {
  getCollection,
  getWatchCollection,
  getWatchRef,
  queryActiveGuardianships,
  type Device,
} from '../runtime/references';
import type { StoredWatch } from '../runtime/serverDocuments';
import { createChangeMonitor, type SnapshotSources } from './changeMonitor';
import { queryOpenCommands } from './deliverCommands';
import { queryUndeliveredMessages } from './deliverMessages';
import {
  deliverItems,
  loadDevice,
  loadDownlink,
  type PendingItems,
} from './loadDownlink';

interface PollOptions {
  timeoutS: number;
  /** The version that the watch has. */
  configVersion?: string;
  /** Ends the wait early. */
  signal?: AbortSignal;
}

interface DeviceSnapshots {
  device: DocumentSnapshot<Device>;
}

/** A guardian's phoneE164 is copied to their Guardianship, so User documents need no listener. */
interface WatchSnapshots extends DeviceSnapshots, PendingItems {
  watch: DocumentSnapshot<StoredWatch>;
  guardianships: QuerySnapshot<Guardianship<Timestamp>>;
  contacts: QuerySnapshot<EmergencyContact>;
}

type DownlinkSnapshots = DeviceSnapshots | WatchSnapshots;

function getDownlinkSources(
  firestore: Firestore,
  device: WithId<Device>,
): SnapshotSources<DownlinkSnapshots> {
  const deviceRef = getCollection(firestore, 'devices').doc(device.id);
  if (!device.watchId) {
    return { device: deviceRef };
  }
  const watchRef = getWatchRef(firestore, device.watchId);
  return {
    device: deviceRef,
    watch: watchRef,
    guardianships: queryActiveGuardianships(watchRef),
    contacts: getWatchCollection(watchRef, 'emergencyContacts'),
    openCommands: queryOpenCommands(watchRef),
    undeliveredMessages: queryUndeliveredMessages(watchRef),
  };
}

/**
 * Makes no read while no item is pending and the config is unchanged. Listeners
 * are not consistent with each other, so a config that differs is read again.
 */
async function resolveDownlink(
  dependencies: Dependencies,
  credentials: DeviceCredentials,
  snapshots: WatchSnapshots,
  configVersion: string | undefined,
): Promise<Downlink> {
  const device = authenticateDevice(snapshots.device, credentials.deviceSecret);
  const watch = snapshots.watch.data();
  if (watch?.bindingState !== 'bound') {
    return loadDownlink(dependencies, credentials);
  }
  if (!snapshots.openCommands.empty || !snapshots.undeliveredMessages.empty) {
    return deliverItems(dependencies, device, snapshots.watch.ref, snapshots);
  }
  const familyPhones = {
    guardians: listGuardianships(snapshots.guardianships),
    emergencyPhonesE164: listEmergencyPhones(snapshots.contacts),
  };
  const currentTime = dependencies.getCurrentTime();
  const config = buildBoundConfig(device, watch, familyPhones, currentTime);
  return config.configVersion === configVersion
    ? { commands: [], messages: [], config }
    : loadDownlink(dependencies, credentials);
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
  const monitor = createChangeMonitor<DownlinkSnapshots>(
    getDownlinkSources(dependencies.firestore, device),
    wait.signal,
  );
  const timer = setTimeout(() => wait.abort(), timeoutS * SECOND_MS);
  try {
    while (true) {
      const snapshots = await monitor.waitForChange();
      const downlink =
        snapshots && 'watch' in snapshots
          ? await resolveDownlink(
              dependencies,
              credentials,
              snapshots,
              configVersion,
            )
          : await loadDownlink(dependencies, credentials);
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
