import type { ParseResult } from '../types/common';
import { removeFormatCharacters } from './characters';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d-]+\.)+[a-z\d-]{2,}$/;
/** Matches `Sam <sam@example.com>`, the form in which mail apps copy an address. */
const NAMED_ADDRESS_PATTERN = /^[^<>@]*<([^<>]+)>$/;

/** Returns the trimmed, lowercase address. */
export function parseEmail(input: string): ParseResult<string> {
  const email = removeFormatCharacters(input)
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto:/, '');
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    return {
      isValid: false,
      message: 'Enter an email address like sam@example.com.',
    };
  }
  return { isValid: true, value: email };
}
