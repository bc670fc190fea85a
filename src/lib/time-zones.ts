// Hermes has no `Intl.supportedValuesOf`, so the zones come from a package.
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

import { createTextMatcher, foldText } from '@/lib/search-text';
import { joinDetails } from '@/lib/text';

export interface TimeZoneOption {
  /** The IANA name. */
  id: string;
  /** Every IANA name in this country that shows the same time, deprecated ones included. */
  aliases: string[];
  /** Such as "Central Time". */
  label: string;
  description: string;
  countryCode: string;
  countryName: string;
}

function createOption(zone: RawTimeZone): TimeZoneOption {
  return {
    id: zone.name,
    aliases: zone.group,
    label: zone.alternativeName,
    description: joinDetails(zone.countryName, zone.mainCities.join(', ')),
    countryCode: zone.countryCode,
    countryName: zone.countryName,
  };
}

const TIME_ZONES = rawTimeZones.map(createOption);

export function findTimeZone(ianaName: string): TimeZoneOption | undefined {
  return (
    TIME_ZONES.find((zone) => zone.id === ianaName) ??
    TIME_ZONES.find((zone) => zone.aliases.includes(ianaName))
  );
}

/** "Central Time · United States", or `ianaName` itself for a zone of no country, such as UTC. */
export function formatTimeZone(ianaName: string): string {
  const zone = findTimeZone(ianaName);
  return zone ? joinDetails(zone.label, zone.countryName) : ianaName;
}

/** Lists `preferredNames` first, then the other zones of their countries, then west to east. */
export function searchTimeZones(query: string, preferredNames: string[]): TimeZoneOption[] {
  const preferredZones = preferredNames.flatMap((name) => findTimeZone(name) ?? []);
  const countryCodes = preferredZones.map((zone) => zone.countryCode);
  const domesticZones = TIME_ZONES.filter((zone) => countryCodes.includes(zone.countryCode));
  const matchesQuery = createTextMatcher(query);
  return [...new Set([...preferredZones, ...domesticZones, ...TIME_ZONES])].filter((zone) =>
    matchesQuery(foldText([zone.label, zone.description, ...zone.aliases].join(' '))),
  );
}
