import { parseImei } from '@pipit/domain/input/imei';
import { formatPairingUri } from '@pipit/domain/pairingUri';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/references';
import { attemptWrite, hasGrpcStatus } from '../runtime/writeConflicts';
import { createDeviceSecret, hashDeviceSecret } from './deviceSecret';
import { createPairingToken } from './pairingToken';

interface ProvisionedDevice {
  imei: string;
  /** Returned only here: Firestore holds its hash. */
  deviceSecret: string;
  pairingUri: string;
}

function requireImei(imeiInput: string): string {
  const parsedImei = parseImei(imeiInput);
  if (!parsedImei.isValid) {
    throw new Error(`imei must be 15 digits, received "${imeiInput}"`);
  }
  return parsedImei.value;
}

/** Registers a watch. Rejects when imeiInput is malformed or already registered. */
export async function provisionDevice(
  firestore: Firestore,
  imeiInput: string,
): Promise<ProvisionedDevice> {
  const imei = requireImei(imeiInput);
  const deviceSecret = createDeviceSecret();
  const pairingToken = createPairingToken();
  try {
    await getCollection(firestore, 'devices')
      .doc(imei)
      .create({
        secretHash: hashDeviceSecret(deviceSecret),
        pairingToken,
        watchId: null,
      });
  } catch (error) {
    throw hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)
      ? new Error(`imei ${imei} is already registered`)
      : error;
  }
  return {
    imei,
    deviceSecret,
    pairingUri: formatPairingUri({ imei, pairingToken }),
  };
}

/** Replaces a registered watch's secret, and keeps its binding. */
export async function rotateDeviceSecret(
  firestore: Firestore,
  imeiInput: string,
): Promise<Omit<ProvisionedDevice, 'pairingUri'>> {
  const imei = requireImei(imeiInput);
  const deviceSecret = createDeviceSecret();
  const isUpdated = await attemptWrite(
    getCollection(firestore, 'devices')
      .doc(imei)
      .update({ secretHash: hashDeviceSecret(deviceSecret) }),
  );
  if (!isUpdated) {
    throw new Error(`imei ${imei} is not registered`);
  }
  return { imei, deviceSecret };
}
