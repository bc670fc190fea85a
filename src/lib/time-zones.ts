// Hermes has no `Intl.supportedValuesOf`, so the zones come from a package.
import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

import { createTextMatcher, foldText } from '@/lib/search-text';
import { joinDetails } from '@/lib/text';

export interface TimeZoneOption {
  /** The IANA name. */
  id: string;
  /** The zone's largest city that matches the query, or else its largest. */
  city: string;
  description: string;
  countryCode: string;
}

/** Also finds the zone under a deprecated name, or that of a smaller city with the same time. */
export function findTimeZone(ianaName: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find((zone) => zone.name === ianaName) ??
    rawTimeZones.find((zone) => zone.group.includes(ianaName))
  );
}

function describeZone(zone: RawTimeZone): string {
  return joinDetails(zone.alternativeName, zone.countryName);
}

/** "Central Time · United States", or `ianaName` itself for a zone of no country, such as UTC. */
export function formatTimeZone(ianaName: string): string {
  const zone = findTimeZone(ianaName);
  return zone ? describeZone(zone) : ianaName;
}

function listZones(preferredNames: string[]): RawTimeZone[] {
  const preferredZones = preferredNames.flatMap((name) => findTimeZone(name) ?? []);
  const countryCodes = preferredZones.map((zone) => zone.countryCode);
  const domesticZones = rawTimeZones.filter((zone) => countryCodes.includes(zone.countryCode));
  return [...new Set([...preferredZones, ...domesticZones, ...rawTimeZones])];
}

/** Lists `preferredNames` first, then the other zones of their countries, then west to east. */
export function searchTimeZones(query: string, preferredNames: string[]): TimeZoneOption[] {
  const matchesFoldedText = createTextMatcher(query);
  const matchesQuery = (text: string) => matchesFoldedText(foldText(text));
  return listZones(preferredNames)
    .filter((zone) =>
      matchesQuery([describeZone(zone), ...zone.mainCities, ...zone.group].join(' ')),
    )
    .map((zone) => ({
      id: zone.name,
      city: zone.mainCities.find(matchesQuery) ?? zone.mainCities[0] ?? zone.name,
      description: describeZone(zone),
      countryCode: zone.countryCode,
    }));
}
