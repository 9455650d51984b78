import { MAX_NAME_LENGTH } from '../limits';
import type { ParseResult } from '../types/common';

/** Trims input and replaces each run of white space, line breaks included, with one space. */
export function parseName(input: string): ParseResult<string> {
  const name = input.replace(/\s+/g, ' ').trim();
  if (name === '') {
    return { isValid: false, message: 'Enter a name.' };
  }
  if (name.length > MAX_NAME_LENGTH) {
    return {
      isValid: false,
      message: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    };
  }
  return { isValid: true, value: name };
}
