import { placeSchema } from '@stopfolio/core/maps/place';
import { findAirports } from 'airport-data-js';
import type { GazetteerEntry } from './gazetteer-entry';

const LARGE_AIRPORT_PROMINENCE = 5.5;
const SCHEDULED_AIRPORT_PROMINENCE = 4;
const AIRFIELD_PROMINENCE = 2;

/** Every airport with an IATA code. */
export async function readAirports(): Promise<GazetteerEntry[]> {
  return (await findAirports({}))
    .filter(airport => airport.iata)
    .flatMap(airport => {
      const { data: place } = placeSchema.safeParse({
        name: `${airport.airport.replace(` (${airport.iata})`, '')} (${airport.iata})`,
        lat: Number(airport.latitude),
        lon: Number(airport.longitude),
        // The data set spells one zone "Asia/ Bangkok".
        timeZone: airport.time?.replaceAll(' ', ''),
        countryCode: airport.country_code,
        kind: 'airport',
      });
      if (!place) {
        return [];
      }
      const hasScheduledService = String(airport.scheduled_service).toLowerCase() === 'true';
      const scheduledProminence =
        airport.type === 'large_airport' ? LARGE_AIRPORT_PROMINENCE : SCHEDULED_AIRPORT_PROMINENCE;
      const shortNames = hasScheduledService ? listShortNames(airport.airport) : [];
      return {
        place,
        prominence: hasScheduledService ? scheduledProminence : AIRFIELD_PROMINENCE,
        synonyms: shortNames.map(name => `${name} Airport`),
        alternateNames: shortNames,
        iataCode: airport.iata,
      };
    });
}

/** "London Heathrow Airport" gives "London", "Heathrow" and "London Heathrow". */
function listShortNames(airportName: string): string[] {
  const words = airportName
    .split(/[\s/–-]+/)
    .filter(word => !/^(International|Airport)$/.test(word));
  return words
    .flatMap((_word, index) => [words.slice(index), words.slice(0, index + 1)])
    .map(nameWords => nameWords.join(' '));
}
