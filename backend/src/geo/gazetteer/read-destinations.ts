import type { Place } from '@stopfolio/core/maps/place';
import { findTimeZone } from '../find-time-zone';
import { AREAS, ISLANDS, type DestinationRow } from './destinations';
import type { GazetteerEntry } from './gazetteer-entry';

/** That of a well-known city, so that Bali precedes Bāli in India. */
const DESTINATION_PROMINENCE = 7;

export function readDestinations(): Promise<GazetteerEntry[]> {
  return Promise.all([
    ...ISLANDS.map(row => convertRow(row, 'island')),
    ...AREAS.map(row => convertRow(row, 'area')),
  ]);
}

async function convertRow(
  [countryCode, lat, lon, name, ...synonyms]: DestinationRow,
  kind: Place['kind'],
): Promise<GazetteerEntry> {
  const timeZone = await findTimeZone({ lat, lon });
  return {
    place: { name, lat, lon, timeZone, countryCode, region: '', kind },
    prominence: DESTINATION_PROMINENCE,
    synonyms,
    alternateNames: [],
  };
}
