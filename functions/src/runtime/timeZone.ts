export function isKnownTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns timeZone, or UTC if the runtime does not know it. Security rules can
 * check only the format of Watch.timeZone, and an unknown name must not block an SOS.
 */
export function resolveTimeZone(timeZone: string): string {
  return isKnownTimeZone(timeZone) ? timeZone : 'UTC';
}
