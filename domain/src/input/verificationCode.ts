import { VERIFICATION_CODE_LENGTH } from '../limits';
import type { ParseResult } from '../types/common';
import { extractDigits } from './characters';

export function parseVerificationCode(input: string): ParseResult<string> {
  const code = extractDigits(input);
  return code.length === VERIFICATION_CODE_LENGTH
    ? { isValid: true, value: code }
    : {
        isValid: false,
        message: `The code has ${VERIFICATION_CODE_LENGTH} digits.`,
      };
}
