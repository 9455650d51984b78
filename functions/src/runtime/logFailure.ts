import { write } from 'firebase-functions/logger';

/**
 * Writes a structured error entry. It omits error.message, in which SMTP and
 * Firestore errors quote recipients and field values.
 */
export function logFailure(
  message: string,
  error: unknown,
  context: Record<string, string> = {},
): void {
  const { name, code, responseCode, stack } = Object(error);
  write({
    severity: 'ERROR',
    message,
    ...context,
    errorName: name,
    errorCode: code,
    smtpResponseCode: responseCode,
    stackFrames: String(stack).match(/(?<=^ +at ).+/gm),
  });
}
