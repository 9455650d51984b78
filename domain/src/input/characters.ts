/** Zero-width characters and direction marks, which Contacts and mail apps add to copied text. */
const FORMAT_CHARACTER_PATTERN =
  /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Arabic-Indic, Persian and full-width digits. Each block starts at a multiple of 16. */
const NON_ASCII_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

export function removeFormatCharacters(input: string): string {
  return input.replace(FORMAT_CHARACTER_PATTERN, '');
}

/** Returns the digits of input as ASCII and drops every other character. */
export function extractDigits(input: string): string {
  return input
    .replace(NON_ASCII_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}
