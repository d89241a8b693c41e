import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';

import { matchesQuery } from './textSearch';

export interface TimeZoneChoice {
  /** The IANA name. */
  name: string;
  /** The country and the common name of the zone. */
  description: string;
}

/** Searches by IANA name, common name, country and main cities. Matches of the IANA name come first. */
export function searchTimeZones(query: string): TimeZoneChoice[] {
  const matches = rawTimeZones.filter(zone =>
    matchesQuery(
      [
        zone.name,
        zone.alternativeName,
        zone.countryName,
        ...zone.mainCities,
        ...zone.group,
      ].join(' '),
      query,
    ),
  );
  return [
    ...matches.filter(zone => matchesQuery(zone.name, query)),
    ...matches.filter(zone => !matchesQuery(zone.name, query)),
  ].map(({ name, countryName, alternativeName }) => ({
    name,
    description: `${countryName} · ${alternativeName}`,
  }));
}

/** Turns `America/New_York` into `America / New York`, which can wrap between words. */
export function formatTimeZone(name: string): string {
  return name.replace(/_/g, ' ').replace(/\//g, ' / ');
}
