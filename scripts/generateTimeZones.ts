// Regenerates the bundled time zone list: npx tsx scripts/generateTimeZones.ts
import { readFileSync, writeFileSync } from 'node:fs';

/** Part of the IANA time zone database, which is in the public domain. */
const ZONE_TABLE_PATH = '/usr/share/zoneinfo/zone.tab';
const OUTPUT_PATH = 'src/assets/timeZones.json';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

const zones = readFileSync(ZONE_TABLE_PATH, 'utf8')
  .split('\n')
  .filter(line => /^[A-Z]/.test(line) && !line.includes('Antarctica/'))
  .map(line => {
    const [countryCode, , timeZone] = line.split('\t');
    const formatter = new Intl.DateTimeFormat('en', {
      timeZone,
      timeZoneName: 'longGeneric',
    });
    return {
      timeZone,
      country: countryNames.of(countryCode) ?? countryCode,
      genericName: formatter.formatToParts().at(-1)?.value,
      // ICU resolves a renamed zone to its former name.
      formerName: formatter.resolvedOptions().timeZone,
    };
  })
  .sort((first, second) => first.country.localeCompare(second.country, 'en'));

const zonesByRegion: Record<string, string[]> = {};
for (const { timeZone, country, genericName } of zones) {
  const hasSeveralNames = zones.some(
    zone => zone.country === country && zone.genericName !== genericName,
  );
  const region = hasSeveralNames ? `${country}, ${genericName}` : country;
  (zonesByRegion[region] ??= []).push(timeZone);
}

const aliases = zones
  .filter(({ timeZone, formerName }) => timeZone !== formerName)
  .map(({ timeZone, formerName }) => [timeZone, formerName]);

writeFileSync(OUTPUT_PATH, JSON.stringify({ zonesByRegion, aliases }));
