import type { ParseResult } from '../types/common';
import { extractDigits } from './characters';

export const IMEI_LENGTH = 15;
/** Matches `IMEI:`, and `IMEI1:` as printed on dual-SIM labels. */
const LABEL_PATTERN = /^\s*imei(\s?[12]\s*:|[12]\s)?/i;

export function parseImei(input: string): ParseResult<string> {
  const unlabelledInput = input.replace(LABEL_PATTERN, '');
  if (/[a-z]/i.test(unlabelledInput)) {
    return { isValid: false, message: 'An IMEI has digits only, no letters.' };
  }
  const imei = extractDigits(unlabelledInput);
  if (imei.length !== IMEI_LENGTH) {
    return {
      isValid: false,
      message: `An IMEI has ${IMEI_LENGTH} digits. You’ve entered ${imei.length}.`,
    };
  }
  return { isValid: true, value: imei };
}
