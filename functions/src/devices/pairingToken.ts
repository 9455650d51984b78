import { randomBytes } from 'node:crypto';

const PAIRING_TOKEN_BYTES = 16;

export function createPairingToken(): string {
  return randomBytes(PAIRING_TOKEN_BYTES).toString('base64url');
}
