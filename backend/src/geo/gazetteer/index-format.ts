// The index is UTF-8 text in three parts, and every offset counts bytes:
// 1. One JSON `IndexedEntry` a line.
// 2. Sorted lines of `<name>\t<entry offset>\t<score>`.
// 3. The JSON `IndexDirectory`, then its offset in `FOOTER_LENGTH` digits.
import type { Coordinates } from '@stopfolio/core/foundation/coordinates';
import type { Place } from '@stopfolio/core/maps/place';
import { getForecastPosition } from '@stopfolio/core/weather/forecast';
import { join } from 'node:path';

export const INDEX_PATH = join(__dirname, '../../../dist/gazetteer.index');
export const FOOTER_LENGTH = 12;
export const MAX_ENTRY_BYTE_COUNT = 512;

export type ReadText = (start: number, end: number) => string;

export interface IndexedEntry {
  place: Place;
  /** Ranks equal matches, on a logarithmic scale: 3 for a village, 8 for a capital. */
  prominence: number;
  /** The postal abbreviation of the region, such as `TX`, where there is one. */
  regionCode?: string;
  elevationM?: number;
}

export interface NameBlock {
  firstRow: string;
  start: number;
  end: number;
}

/** The only part that the server keeps in memory. */
export interface IndexDirectory {
  blocks: NameBlock[];
  /** The normalized names of each country code. */
  countryNames: Record<string, string[]>;
}

// These share the rows of the names, which hold no punctuation.

export function getAirportKey(iataCode: string): string {
  return `#${iataCode.toLowerCase()}`;
}

export function getPositionKey(coordinates: Coordinates): string {
  const { lat, lon } = getForecastPosition(coordinates);
  return `@${lat},${lon}`;
}
