import type { WithId } from '@pipit/domain/types/common';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Device } from '../runtime/references';
import { hashDeviceSecret, matchesSecretHash } from './deviceSecret';
import { WatchApiError } from './watchApiError';

const BASIC_AUTHORIZATION_PATTERN = /^Basic +(\S+)$/i;
const CREDENTIALS_PATTERN = /^(\d{15}):(.+)$/;
/** Compared for an unknown IMEI, so that it takes as long as a wrong secret. */
const PLACEHOLDER_SECRET_HASH = hashDeviceSecret('');

export interface DeviceCredentials {
  imei: string;
  deviceSecret: string;
}

function createAuthenticationError(): WatchApiError {
  return new WatchApiError(
    401,
    'Basic authentication with a registered imei:deviceSecret is required',
  );
}

export function parseAuthorizationHeader(
  header: string = '',
): DeviceCredentials {
  const encodedCredentials =
    BASIC_AUTHORIZATION_PATTERN.exec(header)?.[1] ?? '';
  const match = CREDENTIALS_PATTERN.exec(
    Buffer.from(encodedCredentials, 'base64').toString(),
  );
  if (!match) {
    throw createAuthenticationError();
  }
  return { imei: match[1], deviceSecret: match[2] };
}

/** Returns the device, whose id is its IMEI, or throws status 401. */
export function authenticateDevice(
  snapshot: DocumentSnapshot<Device>,
  deviceSecret: string,
): WithId<Device> {
  const device = snapshot.data();
  const isSecretValid = matchesSecretHash(
    deviceSecret,
    device?.secretHash ?? PLACEHOLDER_SECRET_HASH,
  );
  if (!device || !isSecretValid) {
    throw createAuthenticationError();
  }
  return { ...device, id: snapshot.id };
}
