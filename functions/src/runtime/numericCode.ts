import { randomInt } from 'node:crypto';

/** Returns digitCount cryptographically random digits. */
export function generateNumericCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
