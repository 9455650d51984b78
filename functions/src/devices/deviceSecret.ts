import { randomBytes, timingSafeEqual } from 'node:crypto';
import { computeSha256 } from '../runtime/sha256';

const DEVICE_SECRET_BYTES = 32;

export function createDeviceSecret(): string {
  return randomBytes(DEVICE_SECRET_BYTES).toString('hex');
}

/** The secret has 256 random bits, so it needs neither a salt nor a slow hash. */
export function hashDeviceSecret(deviceSecret: string): string {
  return computeSha256(deviceSecret);
}

export function matchesSecretHash(
  deviceSecret: string,
  secretHash: string,
): boolean {
  return timingSafeEqual(
    Buffer.from(hashDeviceSecret(deviceSecret)),
    Buffer.from(secretHash),
  );
}
