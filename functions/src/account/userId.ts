import { computeSha256 } from '../runtime/sha256';

const USER_ID_LENGTH = 32;

/** Returns the uid for an address that parseEmail normalized, so that an invitee needs no account yet. */
export function getUserId(email: string): string {
  return computeSha256(email).slice(0, USER_ID_LENGTH);
}
