import { parseImei } from '@pipit/domain/input/imei';
import { formatPairingUri } from '@pipit/domain/pairingUri';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/references';
import { hasGrpcStatus } from '../runtime/writeConflicts';
import { createDeviceSecret, hashDeviceSecret } from './deviceSecret';
import { createPairingToken } from './pairingToken';

interface ProvisionedDevice {
  imei: string;
  /** Returned only here: Firestore holds its hash. */
  deviceSecret: string;
  pairingUri: string;
}

/** Registers a watch. Rejects when imeiInput is malformed or already registered. */
export async function provisionDevice(
  firestore: Firestore,
  imeiInput: string,
): Promise<ProvisionedDevice> {
  const parsedImei = parseImei(imeiInput);
  if (!parsedImei.isValid) {
    throw new Error(`imei must be 15 digits, received "${imeiInput}"`);
  }
  const imei = parsedImei.value;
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
