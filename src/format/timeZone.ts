import timeZones from '../assets/timeZones.json';

/** Returns the current IANA name of timeZone, followed by its former name if it has one. */
export function getTimeZoneNames(timeZone: string): string[] {
  return (
    timeZones.aliases.find(names => names.includes(timeZone)) ?? [timeZone]
  );
}

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/**
 * Returns the name of timeZone that Intl accepts on this phone, if any. Hermes
 * on iOS may know only one of a renamed zone's names, and the security rules
 * check only the format of Watch.timeZone.
 */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  return getTimeZoneNames(timeZone).find(isTimeZoneSupported);
}

/** Formats America/Los_Angeles as "Los Angeles". */
export function formatTimeZoneCity(timeZone: string): string {
  const [currentName] = getTimeZoneNames(timeZone);
  return currentName.replace(/.*\//, '').replaceAll('_', ' ');
}
