import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import type { ParseResult } from '../types/common';
import { removeFormatCharacters } from './characters';

/**
 * Returns the number in E.164. regionCode (ISO 3166-1 alpha-2) applies to
 * input that has no country calling code.
 */
export function parsePhoneNumber(
  input: string,
  regionCode?: string,
): ParseResult<string> {
  const text = removeFormatCharacters(input).normalize('NFKC').trim();
  if (text === '') {
    return { isValid: false, message: 'Enter a phone number.' };
  }
  const defaultCountry =
    regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  if (!phoneNumber?.isValid()) {
    return {
      isValid: false,
      message: text.includes('+')
        ? 'That number doesn’t look right. Check the digits.'
        : 'Check the number and start it with its country code, like +1 or +44.',
    };
  }
  if (phoneNumber.ext) {
    return {
      isValid: false,
      message: 'Enter a direct number, without an extension.',
    };
  }
  return { isValid: true, value: phoneNumber.number };
}

/** Formats +15415550117 as +1 541 555 0117. */
export function formatPhoneNumber(phoneE164: string): string {
  return (
    parsePhoneNumberFromString(phoneE164)?.formatInternational() ?? phoneE164
  );
}
