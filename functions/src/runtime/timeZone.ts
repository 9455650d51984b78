/**
 * Returns timeZone, or UTC if the runtime does not know it. Security rules can
 * check only the format of Watch.timeZone, and an unknown name must not block an SOS.
 */
export function resolveTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    return 'UTC';
  }
}
