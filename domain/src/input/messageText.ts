import { MAX_MESSAGE_LENGTH } from '../limits';
import type { ParseResult } from '../types/common';

/** Returns the length of the trimmed text in UTF-16 code units, the unit of string.size() in firestore.rules. */
export function getMessageLength(text: string): number {
  return text.trim().length;
}

/** Returns the trimmed text. */
export function parseMessageText(text: string): ParseResult<string> {
  const length = getMessageLength(text);
  if (length === 0) {
    return { isValid: false, message: 'Write a message.' };
  }
  if (length > MAX_MESSAGE_LENGTH) {
    return {
      isValid: false,
      message: `Use ${MAX_MESSAGE_LENGTH} characters or fewer.`,
    };
  }
  return { isValid: true, value: text.trim() };
}
